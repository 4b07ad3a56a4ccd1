// The eight digits by which a player shows that a mailbox is theirs. Callers hold the account's lock.

import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { CODE_DIGITS, CODE_MINUTES } from '../../../../rules/codes.js';
import { digest, MINUTE, timestamp } from '../../db/values.js';
import { cancelMail, queueMail } from '../../mail/queue.js';

const LIFETIME = CODE_MINUTES * MINUTE;
const MAX_TRIES = 5;
// Long enough to find the mail and type its code.
const TIME_TO_USE = 5 * MINUTE;

const hashOf = (playerId, code) => digest(`${playerId}:${code}`);

const liveAt = (playerId, moment) =>
  sql`player_id = ${playerId} and expires_at > ${moment} and tries < ${MAX_TRIES}`;

const codesIn = (table, kind) => ({
  /** Stores a new code with any further `columns`, and returns its queued mail. */
  issue: async (trx, playerId, to, columns) => {
    const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
    const row = { player_id: playerId, hash: hashOf(playerId, code), ...columns };
    await trx
      .insertInto(table)
      .values({ ...row, expires_at: timestamp(LIFETIME) })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return queueMail(trx, playerId, { kind, lifetime: LIFETIME, to, code });
  },

  /**
   * The code's row, if it is live. Each guess uses up a try of every live code, so the caller must
   * commit before refusing a wrong one.
   */
  guess: async (trx, playerId, code) => {
    const live = await trx
      .updateTable(table)
      .set({ tries: sql`tries + 1` })
      .where(liveAt(playerId, timestamp()))
      .returningAll()
      .execute();
    return live.find(({ hash }) => hash === hashOf(playerId, code));
  },

  hasUsable: async (trx, playerId) => {
    const usable = trx
      .selectFrom(table)
      .select('hash')
      .where(liveAt(playerId, timestamp(TIME_TO_USE)));
    return Boolean(await usable.executeTakeFirst());
  },

  /** Ends all of the player's codes, also those that have yet to be mailed. */
  cancel: async (trx, playerId) => {
    await trx.deleteFrom(table).where('player_id', '=', playerId).execute();
    await cancelMail(trx, playerId, kind);
  },

  removeExpired: db => db.deleteFrom(table).where('expires_at', '<', timestamp()).execute(),
});

export const resetCodes = codesIn('reset_codes', 'reset_code');
export const addressCodes = codesIn('address_codes', 'address_code');

/** A code stands on the address and the password that the account had when it was asked for. */
export const cancelCodes = async (trx, playerId) => {
  for (const codes of [resetCodes, addressCodes]) await codes.cancel(trx, playerId);
};

export const removeExpiredCodes = async db => {
  for (const codes of [resetCodes, addressCodes]) await codes.removeExpired(db);
};
