// The limits that guard passwords and mailboxes. They are counted in the database, so they hold
// across processes and restarts.

import { sql } from 'kysely';

import { digest, HOUR, MINUTE, timestamp } from '../../db/values.js';
import { rateLimited } from '../../http/limits.js';

export const LIMITS = {
  signIn: [
    { per: ['email', 'network'], max: 10, window: 15 * MINUTE },
    { per: ['email'], max: 50, window: 15 * MINUTE },
    { per: ['network'], max: 300, window: 15 * MINUTE },
  ],
  signUp: [{ per: ['network'], max: 100, window: HOUR }],
  reset: [{ per: ['network'], max: 200, window: HOUR }],
  resetMail: [{ per: ['email'], max: 5, window: HOUR }],
};

const keyOf = (kind, { per }, who) => ({
  email_key: per.includes('email') ? digest(who.email) : '',
  network_key: per.includes('network') ? digest(who.network) : '',
  kind,
});

const countOne = (trx, key, { window }) => {
  const isLive = sql`attempts.expires_at > ${timestamp()}`;
  return trx
    .insertInto('attempts')
    .values({ ...key, count: 1, expires_at: timestamp(window) })
    .onConflict(conflict =>
      conflict.columns(Object.keys(key)).doUpdateSet({
        count: sql`case when ${isLive} then attempts.count + 1 else 1 end`,
        expires_at: sql`case when ${isLive} then attempts.expires_at else excluded.expires_at end`,
      }),
    )
    .returning(['count', 'expires_at'])
    .executeTakeFirst();
};

/**
 * Counts an attempt by `who`, an `{ email, network }`, or refuses it. It is counted before it is
 * made, or many at once would all pass. A refused one counts nowhere, so one network address cannot
 * use up an account's allowance.
 */
export const spendAttempt = async ({ db, settings }, kind, who) => {
  if (!settings.rateLimits) return;
  await db.transaction().execute(async trx => {
    for (const limit of LIMITS[kind]) {
      const { count, expires_at } = await countOne(trx, keyOf(kind, limit, who), limit);
      if (count > limit.max) throw rateLimited(Date.parse(expires_at) - Date.now());
    }
  });
};

/** Takes back an attempt that succeeded. */
export const refundAttempt = async (trx, kind, who) => {
  for (const limit of LIMITS[kind]) {
    await trx
      .updateTable('attempts')
      .set({ count: sql`count - 1` })
      .where(eb => eb.and(keyOf(kind, limit, who)))
      .where('count', '>', 0)
      .execute();
  }
};

/** Forgets an address's attempts of the given kinds. */
export const clearAttempts = async (trx, email, kinds = Object.keys(LIMITS)) => {
  // In the order in which `spendAttempt` locks them, or the two could deadlock.
  for (const networkKeyIs of ['<>', '=']) {
    await trx
      .deleteFrom('attempts')
      .where('email_key', '=', digest(email))
      .where('network_key', networkKeyIs, '')
      .where('kind', 'in', kinds)
      .execute();
  }
};

export const removeExpiredAttempts = db =>
  db.deleteFrom('attempts').where('expires_at', '<', timestamp()).execute();
