import { validate } from '../../../../rules/schemas/validate.js';
import { positionSchema, venueSchema } from '../../../../rules/schemas/venues.js';
import { searchKey } from '../../http/input.js';
import { perHour } from '../../http/limits.js';
import { cursorFor, pageRequest } from '../../http/paging.js';
import { VENUE_CURSOR, venuePage } from './search.js';
import { addVenue, similarVenues } from './venues.js';

const numberFrom = text => (typeof text === 'string' && text.trim() ? Number(text) : text);

const positionOf = ({ lat, lng }) => {
  const position = validate(positionSchema, { lat: numberFrom(lat), lng: numberFrom(lng) });
  return typeof position.lat === 'number' ? position : null;
};

export const venueRoutes = (app, { db }) => {
  app.get('/venues', { config: { access: 'account' } }, async ({ query }) => {
    const search = { key: searchKey(query), from: positionOf(query) };
    const { rows, after } = await venuePage(db, search, pageRequest(query, VENUE_CURSOR));
    return { venues: rows, next: cursorFor(after) };
  });

  app.post(
    '/venues',
    { config: { access: 'account', rateLimit: perHour(600) } },
    async ({ player, body }, reply) => {
      const values = validate(venueSchema, body);
      if (values.dry_run) return { similar: await similarVenues(db, values) };
      const { venue, isNew } = await addVenue(db, player.id, values);
      return reply.code(isNew ? 201 : 200).send({ venue, similar: await similarVenues(db, venue) });
    },
  );
};
