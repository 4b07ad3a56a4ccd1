import { fold } from '../../../../rules/text.js';
import { preparedRow } from '../../db/prepared.js';
import { newId, timestamp } from '../../db/values.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withAccountLocked } from '../../players/locks.js';
import { pointOf } from './position.js';

/** A venue as a match or a profile shows it. */
export const VENUE_SUMMARY = ['id', 'name', 'city', 'country'];

/** All that anyone may see of a venue: never who added it. */
export const VENUE_FIELDS = [...VENUE_SUMMARY, 'lat', 'lng'];

const MAX_SIMILAR = 10;

const findSummary = preparedRow((db, $) =>
  db.selectFrom('venues').select(VENUE_SUMMARY).where('id', '=', $.id),
);

export const findVenueSummary = (db, id) => findSummary(db, { id });

export const requireVenue = async (db, id, field) => {
  if (!(await findVenueSummary(db, id))) throw invalid(field, 'Choose a venue from the list.');
};

/** Other venues with the same name in the same city. A visitor often leaves the country as their own. */
export const similarVenues = (db, { id, name, city }) =>
  db
    .selectFrom('venues')
    .select(VENUE_FIELDS)
    .where('name_key', '=', fold(name))
    .where('city_key', '=', fold(city))
    .where('id', '<>', id ?? '')
    .orderBy('id')
    .limit(MAX_SIMILAR)
    .execute();

export const selectVenuesAddedBy = (db, playerId) =>
  db.selectFrom('venues').select(VENUE_FIELDS).where('created_by', '=', playerId);

export const venueRow = ({ id, name, city, country, lat = null, lng = null }, createdBy) => ({
  id: id ?? newId(),
  name,
  city,
  country,
  name_key: fold(name),
  city_key: fold(city),
  lat,
  lng,
  ...(lat === null ? { x: null, y: null, z: null } : pointOf({ lat, lng })),
  created_by: createdBy,
  created_at: timestamp(),
});

/** Returns `{ venue, isNew }`. Repeating one's own id returns the stored venue. */
export const addVenue = (db, playerId, values) =>
  withAccountLocked(db, playerId, async trx => {
    const row = venueRow(values, playerId);
    const added = await trx
      .insertInto('venues')
      .values(row)
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning(VENUE_FIELDS)
      .executeTakeFirst();
    const venue =
      added ??
      (await selectVenuesAddedBy(trx, playerId).where('id', '=', row.id).executeTakeFirst());
    if (!venue) throw new Refusal('id_taken');
    return { venue, isNew: Boolean(added) };
  });
