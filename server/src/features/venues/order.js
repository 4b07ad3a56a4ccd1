// Every list of venues is ordered by (rank, distance, name_key, id). `rank` is EXACT for the very name
// searched for, and `distance` is the squared distance from the player, or UNPLACED.

import { sql } from 'kysely';

import { hasEveryWord, hasExactName } from '../../db/name-index.js';
import { rowLimit } from '../../db/prepared.js';
import { isCursorInteger, isCursorText } from '../../http/paging.js';
import { GLOBE_RADIUS_M } from './position.js';
import { isListed, VENUE_FIELDS } from './venues.js';

export const EXACT = 0;
export const INEXACT = 1;
export const UNPLACED = Math.ceil((2.1 * GLOBE_RADIUS_M) ** 2);

const isDistance = value => Number.isInteger(value) && value >= 0 && value <= UNPLACED;

export const VENUE_CURSOR = [isCursorInteger, isDistance, isCursorText, isCursorText];

export const sortKeyOf = row => [row.rank, row.distance, row.name_key, row.id];

// The databases sort text by its bytes, and JavaScript by its UTF-16 units.
const compareText = (a, b) => Buffer.compare(Buffer.from(a), Buffer.from(b));

/** Sorts rows of one rank as the database would. */
export const inListOrder = (a, b) =>
  a.distance - b.distance || compareText(a.name_key, b.name_key) || compareText(a.id, b.id);

export const rankOf = $ =>
  sql`case when ${hasExactName($)} then ${sql.lit(EXACT)} else ${sql.lit(INEXACT)} end`;

export const distanceOf = $ => {
  const gaps = ['x', 'y', 'z'].map(axis => sql`(${sql.ref(axis)} - ${$[axis]})`);
  const squares = gaps.map(gap => sql`${gap} * ${gap}`);
  return sql`coalesce(${sql.join(squares, sql` + `)}, ${sql.lit(UNPLACED)})`;
};

/** A page's worth of the venues that the search finds, in no order yet. */
export const selectFound = (db, $) =>
  db
    .selectFrom('venues')
    .select([...VENUE_FIELDS, 'name_key', rankOf($).as('rank'), distanceOf($).as('distance')])
    .where(isListed)
    .where(hasEveryWord($))
    .limit(rowLimit($.limit));

/** The next page of them. It sorts every row that it finds, so the caller must narrow it to a few. */
export const selectSorted = (db, $) =>
  selectFound(db, $)
    .where(
      sql`(${rankOf($)}, ${distanceOf($)}, name_key, id) > (${$.rank}, ${$.distance}, ${$.name}, ${$.id})`,
    )
    .orderBy('rank')
    .orderBy('distance')
    .orderBy('name_key')
    .orderBy('id');
