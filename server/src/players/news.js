// How a write tells the requests that wait for news. It names players and nothing else: each
// request then finds out for itself what, if anything, has changed.

import { sql } from 'kysely';

const listeners = new WeakMap();

// The one object that every handle on a database shares.
const keyOf = db => db.getExecutor().adapter;

/** Has `listener(playerIds)` called after each commit, in this process, that locked those players. */
export const listenForNews = (db, listener) => listeners.set(keyOf(db), listener);

export const publishNews = (db, playerIds) => listeners.get(keyOf(db))?.(playerIds);

/**
 * Makes the players' phones fetch their profile and blocks again. `playerIds` is a list or a
 * subquery.
 */
export const announceProfiles = (trx, playerIds) =>
  trx
    .updateTable('profiles')
    .set({ revision: sql`revision + 1` })
    .where('id', 'in', playerIds)
    .execute();
