// Three numbers say whether a phone has anything to fetch: `seq` for its player's matches,
// `revision` for their profile and blocks, and `unread` for their alerts. They are found by token,
// so a phone that has been signed out has none.

import { sql } from 'kysely';

import { isAmong } from '../../db/id-lists.js';
import { prepared, preparedRow } from '../../db/prepared.js';
import { selectUnreadCount } from '../inbox/alerts.js';

const selectCounters = db =>
  db
    .selectFrom('tokens')
    .innerJoin('profiles', 'profiles.id', 'tokens.player_id')
    .select([
      'hash',
      'seq',
      'revision',
      selectUnreadCount(db, sql.ref('profiles.id')).as('unread'),
    ]);

const findOne = preparedRow((db, $) => selectCounters(db).where('hash', '=', $.hash));

const findMany = prepared((db, $) => selectCounters(db).where(isAmong(db, 'hash', $.hashes)));

export const findCounters = (db, hash) => findOne(db, { hash });

/** The counters of each token that still works, by its hash. */
export const findAllCounters = async (db, hashes) =>
  new Map((await findMany(db, { hashes: JSON.stringify(hashes) })).map(row => [row.hash, row]));

export const areSameCounters = (a, b) =>
  ['seq', 'revision', 'unread'].every(name => a?.[name] === b?.[name]);
