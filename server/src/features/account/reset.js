import { Refusal, whenRefused } from '../../http/refusal.js';
import { issueToken } from '../../http/tokens.js';
import { withAccountLocked } from '../../players/locks.js';
import { findAccountByEmail, requireAccount } from './accounts.js';
import { spendAttempt, tryAttempt } from './attempts.js';
import { resetCodes } from './codes.js';
import { replacePassword } from './credentials.js';
import { ensureUncommon, hashPassword } from './passwords.js';

/** Runs `work(trx, account)` under the lock of the address's account. Null where there is none. */
const withAccountOf = async (db, email, work) => {
  const account = await findAccountByEmail(db, email);
  if (!account) return null;
  return withAccountLocked(db, account.id, async trx => {
    const hasMoved = (await requireAccount(trx, account.id)).email !== account.email;
    return hasMoved ? null : work(trx, account);
  }).catch(whenRefused('account_deleted', () => null));
};

/**
 * Sees to it that the mailbox holds a code that works, if the address has an account. Anyone can
 * use up the hour's mails, so past them one still goes where no earlier code is left. The caller
 * learns none of this.
 */
export const requestReset = async (services, { email }, network) => {
  const { db, mailer, settings } = services;
  await spendAttempt(services, 'reset', { network });
  const mail = await withAccountOf(db, email, async (trx, { id }) => {
    const allows = kind => tryAttempt({ trx, settings }, kind, { email, network });
    const mayMail =
      (await allows('resetMail')) ||
      (!(await resetCodes.hasUsable(trx, id)) && (await allows('spareResetMail')));
    return mayMail && resetCodes.issue(trx, id, email);
  });
  if (mail) await mailer.send(mail);
};

export const completeReset = async (services, { email, code, password }, network) => {
  await ensureUncommon(password, 'password');
  await spendAttempt(services, 'reset', { network });
  await spendAttempt(services, 'resetGuess', { email, network });
  const passwordHash = await hashPassword(password);

  const signedIn = await withAccountOf(services.db, email, async (trx, account) => {
    if (!(await resetCodes.guess(trx, account.id, code))) return null;
    await replacePassword(trx, account, passwordHash);
    return issueToken(trx, account.id);
  });
  if (!signedIn) throw new Refusal('bad_code', { field: 'code' });
  return signedIn;
};
