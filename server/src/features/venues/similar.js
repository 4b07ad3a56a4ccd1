import { sql } from 'kysely';

import { searchKey } from '../../../../rules/search.js';
import { similarAmong, tellingWords } from '../../../../rules/venueLikeness.js';
import { prepared } from '../../db/prepared.js';
import { venuePage } from './search.js';
import { isListed, VENUE_FIELDS } from './venues.js';

const MAX_SIMILAR = 10;
const MAX_OF_THE_CITY = 200;
const MAX_PER_SEARCH = 20;

const findInCity = prepared((db, $) =>
  db
    .selectFrom('venues')
    .select(VENUE_FIELDS)
    .where(isListed)
    .where('city_key', '=', $.cityKey)
    .limit(sql.lit(MAX_OF_THE_CITY)),
);

/** Listed venues that may be the same place as this one. */
export const similarVenues = async (db, venue) => {
  const candidates = await findInCity(db, { cityKey: searchKey(venue.city) });
  // Searching reaches what that leaves out: the rest of a large city, and the city spelt otherwise.
  const telling = tellingWords(venue).join(' ') || venue.name;
  for (const query of new Set([
    `${venue.name} ${venue.city}`,
    `${telling} ${venue.city}`,
    telling,
  ])) {
    candidates.push(...(await venuePage(db, { query }, { limit: MAX_PER_SEARCH })).rows);
  }
  const distinct = new Map(candidates.map(candidate => [candidate.id, candidate]));
  return similarAmong([...distinct.values()], venue).slice(0, MAX_SIMILAR);
};
