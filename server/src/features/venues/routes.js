import { validate } from '../../../../rules/schemas/validate.js';
import {
  positionSchema,
  unlistedVenueSchema,
  venueSchema,
} from '../../../../rules/schemas/venues.js';
import { pathId } from '../../http/input.js';
import { perHour } from '../../http/limits.js';
import { cursorFor, pageRequest } from '../../http/paging.js';
import { searchQuery } from '../../http/search-query.js';
import { correctVenue, isAuthorOf } from './editing.js';
import { VENUE_CURSOR } from './order.js';
import { venuePage } from './search.js';
import { similarVenues } from './similar.js';
import { addUnlistedVenue } from './unlisted.js';
import { addVenue, publicVenue, requireListedVenue } from './venues.js';

const numberFrom = text => (typeof text === 'string' && text.trim() ? Number(text) : text);

const positionOf = ({ lat, lng }) => {
  const position = validate(positionSchema, { lat: numberFrom(lat), lng: numberFrom(lng) });
  return typeof position.lat === 'number' ? position : null;
};

export const venueRoutes = (app, { db, settings }) => {
  app.get('/venues', { config: { access: 'account' } }, async ({ query }) => {
    const search = { query: searchQuery(query), from: positionOf(query) };
    const { rows, after } = await venuePage(db, search, pageRequest(query, VENUE_CURSOR));
    return { venues: rows, next: cursorFor(after) };
  });

  app.post(
    '/venues',
    { config: { access: 'account', rateLimit: perHour(600) } },
    async ({ player, body }, reply) => {
      if (body?.listed === false) {
        const unlisted = validate(unlistedVenueSchema, body);
        return { venue: await addUnlistedVenue(db, player.id, unlisted, settings), similar: [] };
      }
      const values = validate(venueSchema, body);
      if (values.dry_run) return { similar: await similarVenues(db, values) };
      const { venue, isNew } = await addVenue(db, player.id, values, settings);
      return reply.code(isNew ? 201 : 200).send({ venue, similar: await similarVenues(db, venue) });
    },
  );

  app.get('/venues/:id', { config: { access: 'account' } }, async request => {
    const row = await requireListedVenue(db, pathId(request));
    return { venue: publicVenue(row), mine: isAuthorOf(row, request.player.id) };
  });

  app.patch(
    '/venues/:id',
    // A new name is sent to everyone who has played there.
    { config: { access: 'account', rateLimit: perHour(30) } },
    async request => ({
      venue: await correctVenue(db, request.player.id, pathId(request), request.body),
    }),
  );
};
