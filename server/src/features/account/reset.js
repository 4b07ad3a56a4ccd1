import { randomInt } from 'node:crypto';

import { sql } from 'kysely';

import { digest, MINUTE, timestamp } from '../../db/values.js';
import { Refusal, whenRefused } from '../../http/refusal.js';
import { issueToken, revokeTokensOf } from '../../http/tokens.js';
import { withAccountLocked } from '../../players/locks.js';
import { findAccountByEmail, setPasswordHash } from './accounts.js';
import { clearAttempts, spendAttempt } from './attempts.js';
import { hashPassword } from './passwords.js';

const CODE_DIGITS = 8;
const CODE_MINUTES = 15;
const MAX_TRIES = 5;

const nothing = () => null;

const hashOf = (account, code) => digest(`${account.id}:${code}`);

const messageWith = code => ({
  subject: 'Your Squash Match Record code',
  text: [
    'Enter this code in the app to choose a new password:',
    code,
    `It works once, for ${CODE_MINUTES} minutes.`,
    'If you did not ask for it, ignore this mail. Your password is unchanged.',
  ].join('\n\n'),
});

const mailCode = async (services, email) => {
  await spendAttempt(services, 'resetMail', { email });
  const account = await findAccountByEmail(services.db, email);
  if (!account) return;

  const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
  await withAccountLocked(services.db, account.id, async trx => {
    await trx
      .insertInto('reset_codes')
      .values({
        player_id: account.id,
        hash: hashOf(account, code),
        expires_at: timestamp(CODE_MINUTES * MINUTE),
      })
      .onConflict(conflict => conflict.doNothing())
      .execute();
    // Under the lock, so that no mail file can appear after the account's deletion.
    await services.mailer.send(account, messageWith(code));
  });
};

/** Mails a code if the address has an account and has not had too many. The caller learns neither. */
export const requestReset = async (services, { email }, network) => {
  await spendAttempt(services, 'reset', { network });
  await mailCode(services, email)
    .catch(whenRefused('rate_limited', nothing))
    .catch(whenRefused('account_deleted', nothing));
};

/** Each guess uses up a try of every live code. */
const tryCode = async (trx, account, code) => {
  const live = await trx
    .updateTable('reset_codes')
    .set({ tries: sql`tries + 1` })
    .where('player_id', '=', account.id)
    .where('expires_at', '>', timestamp())
    .where('tries', '<', MAX_TRIES)
    .returning('hash')
    .execute();
  return live.some(({ hash }) => hash === hashOf(account, code));
};

export const completeReset = async (services, { email, code, password }, network) => {
  await spendAttempt(services, 'reset', { network });
  const passwordHash = await hashPassword(password);
  const account = await findAccountByEmail(services.db, email);

  const reset = async trx => {
    // Not thrown from here, which would roll back the try.
    if (!(await tryCode(trx, account, code))) return null;
    await trx.deleteFrom('reset_codes').where('player_id', '=', account.id).execute();
    await setPasswordHash(trx, account.id, passwordHash);
    await revokeTokensOf(trx, account.id);
    await clearAttempts(trx, email, ['signIn']);
    return issueToken(trx, account.id);
  };
  const signedIn =
    account &&
    (await withAccountLocked(services.db, account.id, reset).catch(
      whenRefused('account_deleted', nothing),
    ));
  if (!signedIn) throw new Refusal('bad_code', { field: 'code' });
  return signedIn;
};

export const removeExpiredCodes = db =>
  db.deleteFrom('reset_codes').where('expires_at', '<', timestamp()).execute();
