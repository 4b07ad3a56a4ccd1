import { Readable } from 'node:stream';

import {
  codeSchema,
  newPasswordSchema,
  resetRequestSchema,
  resetSchema,
  signInSchema,
  signUpSchema,
} from '../../../../rules/schemas/account.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { networkOf, perHour } from '../../http/limits.js';
import { invalid } from '../../http/refusal.js';
import { revokeToken } from '../../http/tokens.js';
import { withAccountLocked } from '../../players/locks.js';
import { canonicalEmail } from '../../utils/email-address.js';
import { confirmAddress, requestAddressChange, requestConfirmation } from './address.js';
import { changePassword } from './credentials.js';
import { deleteAccount, previewDeletion } from './deletion.js';
import { EXPORTS } from './export.js';
import { completeReset, requestReset } from './reset.js';
import { signIn, signUp } from './sign-in.js';

const open = { config: { access: 'open' } };
const beforeProfile = { config: { access: 'account' } };

export const accountRoutes = (app, services) => {
  const { db, mailer } = services;
  const submit = (action, schema, request) => {
    const values = validate(schema, request.body);
    values.email &&= canonicalEmail(values.email);
    return action(services, values, networkOf(request), request.player);
  };

  app.post('/auth/signup', open, async (request, reply) =>
    reply.code(201).send(await submit(signUp, signUpSchema, request)),
  );

  app.post('/auth/signin', open, async request => submit(signIn, signInSchema, request));

  app.post('/auth/reset', open, async (request, reply) => {
    const { code, password } = request.body ?? {};
    if (code !== undefined || password !== undefined) {
      return submit(completeReset, resetSchema, request);
    }
    await submit(requestReset, resetRequestSchema, request);
    return reply.code(202).send({});
  });

  app.post('/auth/signout', beforeProfile, async ({ player }, reply) => {
    await withAccountLocked(db, player.id, trx => revokeToken(trx, player.tokenHash));
    return reply.code(204).send();
  });

  app.get('/mail', open, async () => ({ status: await mailer.status() }));

  app.post('/account/email', beforeProfile, async (request, reply) => {
    if (request.body?.email === undefined) await requestConfirmation(services, request.player.id);
    else await submit(requestAddressChange, signInSchema, request);
    return reply.code(202).send({});
  });

  app.post('/account/email/confirm', beforeProfile, async ({ player, body }) => ({
    email: await confirmAddress(services, player.id, validate(codeSchema, body).code),
    email_confirmed: true,
  }));

  app.post('/account/password', beforeProfile, async (request, reply) => {
    await submit(changePassword, newPasswordSchema, request);
    return reply.code(204).send();
  });

  app.get('/account', beforeProfile, async ({ player }) => previewDeletion(db, player.id));

  app.get(
    '/account/export',
    { config: { access: 'account', rateLimit: perHour(30) } },
    async ({ player, query: { format = 'json' } }, reply) => {
      if (!EXPORTS.has(format)) throw invalid('format', 'The format must be json or csv.');
      const { type, write } = EXPORTS.get(format);
      return reply
        .type(`${type}; charset=utf-8`)
        .header('content-disposition', `attachment; filename="squash-match-record.${format}"`)
        .send(Readable.from(write(db, player.id), { objectMode: false }));
    },
  );

  app.delete('/account', beforeProfile, async ({ player }, reply) => {
    await deleteAccount(services, player.id);
    return reply.code(204).send();
  });
};
