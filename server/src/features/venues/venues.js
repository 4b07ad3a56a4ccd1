import { sql } from 'kysely';

import { searchKey, searchText } from '../../../../rules/search.js';
import { NO_VENUE, VENUE_DETAILS } from '../../../../rules/venues.js';
import { isSqlite } from '../../db/dialect.js';
import { nameIndex } from '../../db/name-index.js';
import { preparedRow } from '../../db/prepared.js';
import { HOUR, newId, timestamp } from '../../db/values.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withAccountLocked } from '../../players/locks.js';
import { cellNameOf } from '../../utils/grid.js';
import { pointOf } from './position.js';

/** A venue as a match or a profile shows it. */
export const VENUE_SUMMARY = ['id', 'name', 'city', 'country'];

/** All that anyone may see of a venue: never who added it. */
export const VENUE_FIELDS = ['id', ...VENUE_DETAILS];

// Before there is a profile, a venue is needed only as a home venue.
const PER_HOUR_WITHOUT_PROFILE = 5;

export const venueIndex = nameIndex('venues', 'venue_fragments');

// With the value as a parameter, the partial indexes would not apply.
export const isListed = sql`listed = 1`;

const findSummary = preparedRow((db, $) =>
  db.selectFrom('venues').select(VENUE_SUMMARY).where('id', '=', $.id),
);

export const findVenueSummary = (db, id) => findSummary(db, { id });

const selectSurvivorId = (db, id) =>
  db
    .selectFrom('venues')
    .select(sql`coalesce(merged_into, id)`.as('id'))
    .where('id', '=', id);

/** The id to store for a venue. It waits for a merge under way, and keeps one from starting. */
export const selectCurrentId = (db, id) =>
  selectSurvivorId(db, id).$if(!isSqlite(db), query => query.forKeyShare());

/** Waits for the writes that name the venue, and holds up new ones. SQLite has one writer anyway. */
export const lockVenue = async (trx, id) => {
  if (isSqlite(trx)) return;
  await trx
    .selectFrom('venues')
    .select('id')
    .where('id', '=', selectSurvivorId(trx, id))
    .forUpdate()
    .execute();
};

const findCurrentId = preparedRow((db, $) => selectCurrentId(db, $.id));

export const unknownVenue = field => invalid(field, 'Choose a venue from the list.');

/** The id to store for a venue that a request names: its own, or that of the one it was merged into. */
export const requireVenue = async (db, id, field) => {
  const venue = await findCurrentId(db, { id });
  if (!venue || (id === NO_VENUE.id && field === 'home_venue_id')) throw unknownVenue(field);
  return venue.id;
};

/** The whole row of the listed venue that an id now stands for. */
export const requireListedVenue = async (db, id) => {
  const row = await db
    .selectFrom('venues')
    .selectAll()
    .where('id', '=', selectSurvivorId(db, id))
    .executeTakeFirst();
  if (!row?.listed) throw new Refusal('not_found', { message: 'This venue is not in the list.' });
  return row;
};

export const publicVenue = row =>
  Object.fromEntries(VENUE_FIELDS.map(field => [field, row[field]]));

export const selectVenuesAddedBy = (db, playerId) =>
  db.selectFrom('venues').select(VENUE_FIELDS).where('created_by', '=', playerId);

/** A venue's details, with the columns that follow from them. */
export const detailColumns = ({ name, city, country, lat = null, lng = null }) => ({
  name,
  city,
  country,
  name_key: searchKey(name),
  city_key: searchKey(city),
  search_text: searchText([name, city]),
  lat,
  lng,
  ...(lat === null
    ? { x: null, y: null, z: null, cell: null }
    : { ...pointOf({ lat, lng }), cell: cellNameOf({ lat, lng }) }),
});

export const venueRow = (values, createdBy) => ({
  id: values.id ?? newId(),
  ...detailColumns(values),
  created_by: createdBy,
  created_at: timestamp(),
});

export const requireWithinAllowance = async (trx, playerId) => {
  const { count, first } = await trx
    .selectFrom('profiles')
    .innerJoin('venues', 'created_by', 'profiles.id')
    .select([trx.fn.countAll().as('count'), trx.fn.min('venues.created_at').as('first')])
    .where('profiles.id', '=', playerId)
    .where('display_name', 'is', null)
    .where('venues.created_at', '>', timestamp(-HOUR))
    .executeTakeFirst();
  if (count <= PER_HOUR_WITHOUT_PROFILE) return;
  throw new Refusal('rate_limited', {
    message: 'Save your profile before you add more venues.',
    retryAfter: Math.ceil((Date.parse(first) + HOUR - Date.now()) / 1000),
  });
};

/** Returns `{ venue, isNew }`. Repeating one's own id returns the stored venue. */
export const addVenue = (db, playerId, values, { rateLimits } = {}) =>
  withAccountLocked(db, playerId, async trx => {
    // The built-in venue is stored on first use, and nobody may get there before it.
    if (values.id === NO_VENUE.id) throw new Refusal('id_taken');
    const row = venueRow(values, playerId);
    const added = await trx
      .insertInto('venues')
      .values(row)
      .onConflict(conflict => conflict.column('id').doNothing())
      .returning(VENUE_FIELDS)
      .executeTakeFirst();
    if (added) {
      if (rateLimits) await requireWithinAllowance(trx, playerId);
      await venueIndex.add(trx, sql`id = ${row.id}`);
      return { venue: added, isNew: true };
    }
    const venue = await selectVenuesAddedBy(trx, playerId)
      .where('id', '=', row.id)
      .executeTakeFirst();
    if (!venue) throw new Refusal('id_taken');
    return { venue, isNew: false };
  });
