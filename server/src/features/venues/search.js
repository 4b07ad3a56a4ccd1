// Every list of venues is ordered by (rank, distance, name_key, id). `rank` is 0 for the very name
// searched for, and `distance` is the squared distance from the player, or UNPLACED.

import { sql } from 'kysely';

import { distanceKm } from '../../../../rules/distance.js';
import { prepared, rowLimit } from '../../db/prepared.js';
import { cutPage, isCursorInteger, isCursorText } from '../../http/paging.js';
import { GLOBE_RADIUS_M, pointOf } from './position.js';
import { VENUE_FIELDS } from './venues.js';

const FIRST_REACH_M = 2000;
const REACH_GROWTH = 3;
const WHOLE_GLOBE_M = 2.1 * GLOBE_RADIUS_M;
const UNPLACED = Math.ceil(WHOLE_GLOBE_M ** 2);
const INEXACT = 1;
const AXES = ['x', 'y', 'z'];

const isDistance = value => Number.isInteger(value) && value >= 0 && value <= UNPLACED;

export const VENUE_CURSOR = [isCursorInteger, isDistance, isCursorText, isCursorText];

const squaredDistance = $ =>
  sql`(${sql.join(
    AXES.map(axis => sql`(${sql.ref(axis)} - ${$[axis]}) * (${sql.ref(axis)} - ${$[axis]})`),
    sql` + `,
  )})`;

const selectVenues = (db, $, rank, distance) =>
  db
    .selectFrom('venues')
    .select([...VENUE_FIELDS, 'name_key', rank.as('rank'), distance.as('distance')])
    .limit(rowLimit($.limit));

const inOrder = (db, $, rank, distance) =>
  selectVenues(db, $, rank, distance)
    .where(
      sql`(${rank}, ${distance}, name_key, id) > (${$.rank}, ${$.distance}, ${$.name}, ${$.id})`,
    )
    .orderBy('rank')
    .orderBy('distance')
    .orderBy('name_key')
    .orderBy('id');

const byName = (db, $) =>
  selectVenues(db, $, sql.lit(INEXACT), sql.lit(UNPLACED))
    .where(sql`(name_key, id) > (${$.name}, ${$.id})`)
    .orderBy('name_key')
    .orderBy('id');

const findAlphabetical = prepared(byName);

const findUnplaced = prepared((db, $) => byName(db, $).where('z', 'is', null));

const findMatching = prepared((db, $) => {
  const rank = sql`case when name_key = ${$.key} then 0 else ${sql.lit(INEXACT)} end`;
  const distance = sql`coalesce(${squaredDistance($)}, ${sql.lit(UNPLACED)})`;
  return inOrder(db, $, rank, distance).where(
    sql`(name_key like '%' || ${$.key} || '%' or city_key like '%' || ${$.key} || '%')`,
  );
});

// The index can rule out what lies outside this cube without reading a row.
const isWithinReach = ($, axis) => {
  const [centre, reach] = [$[axis], sql`cast(${$.reach} as double precision)`];
  return sql`${sql.ref(axis)} between ${centre} - ${reach} and ${centre} + ${reach}`;
};

const findWithinReach = prepared((db, $) =>
  inOrder(db, $, sql.lit(INEXACT), squaredDistance($))
    .where(eb => eb.and(AXES.map(axis => isWithinReach($, axis))))
    .where(squaredDistance($), '<=', $.squaredReach),
);

/** Looks ever further out until the page is full, so that it reads little more than it returns. */
const findNearest = async (db, values) => {
  if (values.distance === UNPLACED) return findUnplaced(db, values);

  for (let step = FIRST_REACH_M; ; step *= REACH_GROWTH) {
    const reach = Math.sqrt(values.distance) + step;
    const rows = await findWithinReach(db, { ...values, reach, squaredReach: reach ** 2 });
    if (rows.length === values.limit) return rows;
    if (reach > WHOLE_GLOBE_M) {
      const rest = { name: '', id: '', limit: values.limit - rows.length };
      return [...rows, ...(await findUnplaced(db, rest))];
    }
  }
};

const findVenues = (db, values, from) => {
  if (values.key === '') return [];
  if (values.key) return findMatching(db, values);
  return from ? findNearest(db, values) : findAlphabetical(db, values);
};

const asSeenFrom = (from, { id, name, city, country, lat, lng }) => {
  const venue = { id, name, city, country, lat, lng };
  if (from && lat !== null) venue.distance_km = Math.round(distanceKm(from, venue) * 1000) / 1000;
  return venue;
};

/** A page of venues. `key` is a folded search and `from` a `{ lat, lng }`; either may be null. */
export const venuePage = async (db, { key, from }, { limit, after = [0, 0, '', ''] }) => {
  const [rank, distance, name, id] = after;
  const values = { key, ...(from && pointOf(from)), rank, distance, name, id, limit: limit + 1 };
  const found = await findVenues(db, values, from);
  const page = cutPage(found, limit, row => [row.rank, row.distance, row.name_key, row.id]);
  return { rows: page.rows.map(row => asSeenFrom(from, row)), after: page.after };
};
