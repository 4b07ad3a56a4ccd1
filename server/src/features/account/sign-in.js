import { Refusal, whenRefused } from '../../http/refusal.js';
import { issueToken } from '../../http/tokens.js';
import { withAccountLocked } from '../../players/locks.js';
import { findAccountsByEmail, insertAccount, requireAccount } from './accounts.js';
import { refundAttempt, spendAttempt } from './attempts.js';
import { ensureUncommon, hashPassword, isPasswordRight } from './passwords.js';

export const signUp = async (services, { email, password }, network) => {
  await ensureUncommon(password, 'password');
  await spendAttempt(services, 'signUp', { network });
  const passwordHash = await hashPassword(password);
  return services.db
    .transaction()
    .execute(async trx => issueToken(trx, await insertAccount(trx, email, passwordHash)));
};

const accountOpenedBy = async (db, email, password) => {
  // With no account, `first` is checked all the same, to take the same time.
  const [first, ...others] = await findAccountsByEmail(db, email);
  for (const account of [first, ...others]) {
    if (await isPasswordRight(account?.password_hash, password)) return account;
  }
  throw new Refusal('wrong_credentials');
};

export const signIn = async (services, { email, password }, network) => {
  await spendAttempt(services, 'signIn', { email, network });
  const account = await accountOpenedBy(services.db, email, password);

  return withAccountLocked(services.db, account.id, async trx => {
    // A reset that came between the check and the lock has signed every device out, this one too.
    const { password_hash } = await requireAccount(trx, account.id);
    if (password_hash !== account.password_hash) throw new Refusal('wrong_credentials');
    await refundAttempt(trx, 'signIn', { email, network });
    return issueToken(trx, account.id);
  }).catch(whenRefused('account_deleted', () => Promise.reject(new Refusal('wrong_credentials'))));
};
