// Every write for a player goes through one of the two transactions here. Each starts by locking
// the profiles that it touches, in id order. That one step puts racing actions in a line, keeps a
// write from slipping past an account's deletion, and numbers each player's changes in the order in
// which they commit. Once it has committed, those players' waiting phones are told to look.

import { sql } from 'kysely';

import { isLockTimeout } from '../db/dead-rows.js';
import { preparedRow } from '../db/prepared.js';
import { Refusal } from '../http/refusal.js';
import { publishNews } from './news.js';

const MAX_TRIES = 20;

/** Thrown before any work is done, so the transaction can safely start again. */
class NotLocked extends Error {}

// An UPDATE is the one row lock that both databases have.
const lockProfile = preparedRow((db, $) =>
  db
    .updateTable('profiles')
    .set({ seq: sql`seq + ${$.step}` })
    .where('id', '=', $.id)
    .where('deleted', '=', 0)
    .returning(['seq', 'visibility', 'country']),
);

const lockPlayers = async (trx, actorId, ids, step) => {
  const inOrder = [...ids].sort();
  const profiles = await Promise.all(inOrder.map(id => lockProfile(trx, { id, step }))).catch(
    // A long job holds one of them. PostgreSQL has answered, so it is worth waiting on.
    error => Promise.reject(isLockTimeout(error) ? new NotLocked('A player is busy.') : error),
  );
  const players = new Map();
  for (const [index, profile] of profiles.entries()) {
    if (profile) players.set(inOrder[index], profile);
  }
  if (actorId && !players.has(actorId)) throw new Refusal('account_deleted');
  return players;
};

const transact = async (db, attempt) => {
  for (let tries = 1; ; tries += 1) {
    try {
      return await db.transaction().execute(attempt);
    } catch (error) {
      if (!(error instanceof NotLocked) || tries === MAX_TRIES) throw error;
    }
  }
};

/** Runs `work(trx)` for a write that changes nobody's matches. */
export const withAccountLocked = async (db, actorId, work) => {
  const result = await transact(db, async trx => {
    await lockPlayers(trx, actorId, [actorId], 0);
    return work(trx);
  });
  publishNews(db, [actorId]);
  return result;
};

/**
 * Runs `work({ trx, actorId, players })` for a write that may change matches of the actor and of
 * the players whose ids `findOthers(trx)` returns. `players` maps the id of each one who is not
 * deleted to their `{ seq, visibility, country }`, with `seq` already raised for this change.
 * The operator's changes have null for an actor. Once the locks are held, the ids are checked with
 * `findOthers(trx, { areLocked: true })`.
 */
export const withPlayersLocked = async (db, actorId, findOthers, work) => {
  const attempt = async trx => {
    const ids = new Set(
      [actorId, ...(await findOthers(trx, { areLocked: false }))].filter(Boolean),
    );
    const players = await lockPlayers(trx, actorId, ids, 1);
    // Someone may have joined while we waited, and locking them out of order could deadlock.
    const others = await findOthers(trx, { areLocked: true });
    if (others.some(id => id && !ids.has(id))) throw new NotLocked('The players keep changing.');
    return { ids, result: await work({ trx, actorId, players }) };
  };

  const { ids, result } = await transact(db, attempt);
  publishNews(db, [...ids]);
  return result;
};

/** A deleted player has no feed, and so no number. */
export const seqOf = ({ players }, playerId) => players.get(playerId)?.seq ?? 0;
