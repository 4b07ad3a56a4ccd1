// What a signed-in player can do only with their password, so that a stolen token is not enough.

import { Refusal } from '../../http/refusal.js';
import { revokeTokensOf } from '../../http/tokens.js';
import { withAccountLocked } from '../../players/locks.js';
import { requireAccount, updateAccount } from './accounts.js';
import { clearAttempts, refundAttempt, spendAttempt } from './attempts.js';
import { cancelCodes } from './codes.js';
import { ensureUncommon, hashPassword, isPasswordRight } from './passwords.js';

// Not a 401, which would sign the player out.
const wrongPassword = () =>
  new Refusal('wrong_credentials', {
    status: 422,
    field: 'password',
    message: 'That is not your current password.',
  });

/**
 * Checks the player's password, within the limits of a sign-in. Returns `locked(work)`, which runs
 * `work(trx, account)` under the account's lock unless the password has been replaced meanwhile.
 */
export const checkPassword = async (services, playerId, password, network) => {
  const { db } = services;
  const { email, password_hash } = await requireAccount(db, playerId);
  await spendAttempt(services, 'signIn', { email, network });
  if (!(await isPasswordRight(password_hash, password))) throw wrongPassword();
  await db.transaction().execute(trx => refundAttempt(trx, 'signIn', { email, network }));

  return work =>
    withAccountLocked(db, playerId, async trx => {
      const account = await requireAccount(trx, playerId);
      if (account.password_hash !== password_hash) throw wrongPassword();
      return work(trx, account);
    });
};

/** Ends all that the old password gave: every code, and every token but `keptTokenHash`. */
export const replacePassword = async (trx, { id, email }, passwordHash, keptTokenHash) => {
  await updateAccount(trx, id, { password_hash: passwordHash });
  await cancelCodes(trx, id);
  await revokeTokensOf(trx, id, keptTokenHash);
  await clearAttempts(trx, email, ['signIn']);
};

export const changePassword = async (services, { password, new_password }, network, player) => {
  await ensureUncommon(new_password, 'new_password');
  const locked = await checkPassword(services, player.id, password, network);
  const passwordHash = await hashPassword(new_password);
  await locked((trx, account) => replacePassword(trx, account, passwordHash, player.tokenHash));
};
