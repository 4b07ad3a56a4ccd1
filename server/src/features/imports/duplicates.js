import { sql } from 'kysely';

import { guestKey } from '../../../../rules/guests.js';
import { FORMER_PLAYER } from '../../../../rules/imports.js';
import { roleOf, scoreFor } from '../../../../rules/matches.js';
import { isAmong } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { memoize } from './memoize.js';
import { nameHashOf } from './name-hash.js';

const selectSide = (db, $, mine, theirs) =>
  db
    .selectFrom('matches')
    .leftJoin('profiles', 'profiles.id', theirs)
    .select(['recorder_id', 'opponent_id', 'played_on', 'recorder_games', 'opponent_games'])
    .select(sql`coalesce(guest_name, display_name)`.as('name'))
    .where(mine, '=', $.playerId)
    .where(isAmong(db, 'played_on', $.days));

const findOnDays = prepared((db, $) =>
  selectSide(db, $, 'recorder_id', 'opponent_id')
    .select('imported_name_hash as name_hash')
    .unionAll(
      selectSide(db, $, 'opponent_id', 'recorder_id')
        .select('twin_name_hash as name_hash')
        .where('declined', '=', 0),
    ),
);

/**
 * Returns a function that takes a file's rows, batch by batch, and marks those that the record
 * already holds. Each stored match answers for one row, so two equal rows need two.
 */
export const createDuplicateMarker = (db, playerId) => {
  const byName = memoize(name => `name ${guestKey(name)}`);
  const hashOf = memoize(nameHashOf);
  const keyOf = (day, mine, theirs, opponent) => `${day}${mine}${theirs}${opponent}`;
  const daysSeen = new Set();
  const stored = new Map();

  const remember = match => {
    const { mine, theirs } = scoreFor(roleOf(match, playerId), match);
    const copy = { isTaken: false };
    for (const opponent of [byName(match.name ?? FORMER_PLAYER), match.name_hash]) {
      if (!opponent) continue;
      const key = keyOf(match.played_on, mine, theirs, opponent);
      if (!stored.has(key)) stored.set(key, []);
      stored.get(key).push(copy);
    }
  };

  const takeAgainst = (opponent, row) => {
    const copies = stored.get(keyOf(row.played_on, row.my_games, row.their_games, opponent));
    while (copies?.at(-1)?.isTaken) copies.pop();
    const copy = copies?.pop();
    if (copy) copy.isTaken = true;
    return Boolean(copy);
  };

  const take = row =>
    takeAgainst(hashOf(row.opponent), row) || takeAgainst(byName(row.opponent), row);

  return async rows => {
    const fresh = rows.filter(({ state }) => state === 'new');
    // A day is read before its first row is stored, so the file never meets itself.
    const days = [...new Set(fresh.map(row => row.played_on))].filter(day => !daysSeen.has(day));
    days.forEach(day => daysSeen.add(day));
    (await findOnDays(db, { playerId, days: JSON.stringify(days) })).forEach(remember);
    for (const row of fresh.filter(take)) {
      Object.assign(row, { state: 'duplicate', message: 'Your record already has this match.' });
    }
  };
};
