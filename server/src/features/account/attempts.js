// The limits that guard passwords and mailboxes. They are counted in the database, so they hold
// across processes and restarts.

import { sql } from 'kysely';

import { CODE_MINUTES } from '../../../../rules/codes.js';
import { digest, HOUR, MINUTE, timestamp } from '../../db/values.js';
import { rateLimited } from '../../http/limits.js';

export const LIMITS = {
  signIn: [
    { per: ['email', 'network'], max: 10, window: 15 * MINUTE },
    { per: ['email'], max: 50, window: 15 * MINUTE },
    // A whole club can share one network address, so past this each account still has a few tries.
    { per: ['network'], max: 300, window: 15 * MINUTE, sparesFirst: 3 },
  ],
  signUp: [{ per: ['network'], max: 100, window: HOUR }],
  reset: [{ per: ['network'], max: 200, window: HOUR }],
  resetMail: [
    { per: ['email', 'network'], max: 5, window: HOUR },
    { per: ['email'], max: 10, window: HOUR },
  ],
  // One stranger's guesses can spoil three codes an hour and six more can grow old, which leaves
  // the owner some of these.
  spareResetMail: [{ per: ['email'], max: 12, window: HOUR }],
  resetGuess: [{ per: ['email', 'network'], max: 15, window: HOUR }],
  addressMail: [{ per: ['email'], max: 5, window: HOUR }],
  // By the address that is mailed, whoever asks. It lasts no longer than the codes that it counts.
  newAddressMail: [{ per: ['email'], max: 5, window: CODE_MINUTES * MINUTE }],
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

/** Counts under each limit in turn, as far as the first that is passed. Returns that one's row. */
const findPassedLimit = async ({ trx, settings }, kind, who) => {
  if (!settings.rateLimits) return null;
  let narrowest;
  for (const limit of LIMITS[kind]) {
    const counted = await countOne(trx, keyOf(kind, limit, who), limit);
    narrowest ??= counted;
    if (counted.count > limit.max && narrowest.count > (limit.sparesFirst ?? 0)) return counted;
  }
  return null;
};

/** Counts an attempt by `who`, an `{ email, network }`, and says whether it is within the limits. */
export const tryAttempt = async (context, kind, who) =>
  !(await findPassedLimit(context, kind, who));

/**
 * Counts an attempt or refuses it. The refusal undoes the transaction, so it counts nowhere, and one
 * network address cannot use up an account's allowance.
 */
export const countAttempt = async (context, kind, who) => {
  const passed = await findPassedLimit(context, kind, who);
  if (passed) throw rateLimited(Date.parse(passed.expires_at) - Date.now());
};

/** Commits the count before the attempt is made, or many at once would all pass. */
export const spendAttempt = async ({ db, settings }, kind, who) => {
  if (!settings.rateLimits) return;
  await db.transaction().execute(trx => countAttempt({ trx, settings }, kind, who));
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
