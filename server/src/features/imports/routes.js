import { Readable } from 'node:stream';

import { latestDayOnEarth } from '../../../../rules/dates.js';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '../../../../rules/imports.js';
import { importSchema } from '../../../../rules/schemas/imports.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { newId } from '../../db/values.js';
import { pathId } from '../../http/input.js';
import { perHour } from '../../http/limits.js';
import { Refusal } from '../../http/refusal.js';
import { findProfile } from '../profile/profiles.js';
import { importCareer, previewImport } from './importing.js';
import { importsOf, undoImport } from './past-imports.js';
import { createReader } from './reader.js';

// Each answer to a question sends the file again.
const FILES_PER_HOUR = 300;

const tooLarge = () => new Refusal('too_large', { field: 'file', message: FILE_TOO_LARGE });

const answersIn = ({ me, date_order, columns }) => ({
  me: [me ?? []].flat(),
  dateOrder: date_order,
  columns: columns?.split(','),
});

const choicesIn = ({ venue_id, venues }) => ({
  venueId: venue_id,
  venueChoices: new Map(venues?.split(',').map(pair => pair.split(':'))),
});

const jsonWithRows = (fields, batches) => [
  `${JSON.stringify(fields).slice(0, -1)},"rows":[`,
  ...batches.map((text, index) => (index === 0 ? text : `,${text}`)),
  ']}',
];

/** In a scope of its own, since its body is a file whatever its label says. */
const uploadRoute = async (app, { db }) => {
  const reader = createReader();
  app.addHook('onClose', async () => reader.close());
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, async (request, bytes) => bytes);

  const options = {
    bodyLimit: MAX_IMPORT_BYTES,
    config: { rateLimit: perHour(FILES_PER_HOUR) },
    errorHandler: (error, ...rest) =>
      app.errorHandler(error.statusCode === 413 ? tooLarge() : error, ...rest),
  };
  app.post('/imports', options, async ({ player, body = Buffer.alloc(0), query }, reply) => {
    const values = validate(importSchema, query);
    const career = await reader.read({
      bytes: body,
      answers: answersIn(values),
      profileName: (await findProfile(db, player.id))?.display_name ?? '',
      today: latestDayOnEarth(),
    });

    const id = ['true', '1'].includes(values.dry_run) ? null : (values.id ?? newId());
    const { rows, ...result } = id
      ? await importCareer(db, player.id, id, career, choicesIn(values))
      : await previewImport(db, player.id, career, choicesIn(values));
    const json = Readable.from(jsonWithRows({ id, ...result, ...career.reading }, rows));
    return reply.type('application/json; charset=utf-8').send(json);
  });
};

export const importRoutes = (app, { db }) => {
  app.register(uploadRoute, { db });

  app.get('/imports', async ({ player }) => ({
    imports: await db.longRead(lane => importsOf(lane, player.id)),
  }));

  app.delete('/imports/:id', async (request, reply) => {
    await undoImport(db, request.player.id, pathId(request));
    return reply.code(204).send();
  });
};
