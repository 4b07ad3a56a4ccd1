import { sql } from 'kysely';

import { distanceKm } from '../../../../rules/distance.js';
import { hasExactName } from '../../db/name-index.js';
import { prepared } from '../../db/prepared.js';
import { cutPage } from '../../http/paging.js';
import { findNearest } from './nearest.js';
import { EXACT, INEXACT, rankOf, selectFound, selectSorted, sortKeyOf, UNPLACED } from './order.js';
import { pointOf } from './position.js';
import { venueIndex } from './venues.js';

const findAmongCandidates = prepared((db, $) =>
  selectSorted(db, $).where('id', 'in', venueIndex.candidates($)),
);

const findExact = prepared((db, $) => selectSorted(db, $).where(hasExactName($)));

const selectByName = (db, $) =>
  selectFound(db, $)
    .where(rankOf($), '=', sql.lit(INEXACT))
    .where(sql`(name_key, id) > (${$.name}, ${$.id})`)
    .orderBy('name_key')
    .orderBy('id');

const findAlphabetical = prepared(selectByName);

const findUnplaced = prepared((db, $) => selectByName(db, $).where('z', 'is', null));

/** Where there are too many to sort, reads each stretch of the list from an index that is in order. */
const findInOrder = async (db, values, from) => {
  const rows = values.key && values.rank === EXACT ? await findExact(db, values) : [];
  const rest =
    values.rank === INEXACT ? values : { ...values, rank: INEXACT, distance: 0, name: '', id: '' };
  const fillWith = async (find, start) => {
    const limit = values.limit - rows.length;
    if (limit > 0) rows.push(...(await find(db, { ...start, limit }, from)));
  };

  const isPastThePlaced = rest.distance === UNPLACED;
  if (from && !isPastThePlaced) await fillWith(findNearest, rest);
  await fillWith(
    from ? findUnplaced : findAlphabetical,
    isPastThePlaced ? rest : { ...rest, name: '', id: '' },
  );
  return rows;
};

const findVenues = async (db, query, from, page) => {
  if (!query) return findInOrder(db, page, from);
  const plan = await venueIndex.plan(db, query);
  if (!plan) return [];
  const values = { ...plan.values, ...page };
  return plan.isNarrow ? findAmongCandidates(db, values) : findInOrder(db, values, from);
};

const asSeenFrom = (from, { id, name, city, country, lat, lng }) => {
  const venue = { id, name, city, country, lat, lng };
  if (from && lat !== null) venue.distance_km = Math.round(distanceKm(from, venue) * 1000) / 1000;
  return venue;
};

/** A page of venues. `query` is a search as typed and `from` a `{ lat, lng }`; either may be null. */
export const venuePage = async (db, { query, from }, { limit, after = [EXACT, 0, '', ''] }) => {
  const [rank, distance, name, id] = after;
  const wanted = { ...(from && pointOf(from)), rank, distance, name, id, limit: limit + 1 };
  const page = cutPage(await findVenues(db, query, from, wanted), limit, sortKeyOf);
  return { rows: page.rows.map(row => asSeenFrom(from, row)), after: page.after };
};
