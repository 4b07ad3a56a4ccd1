// Confirming an account's e-mail address, and changing it. A new one counts only once the code that
// was mailed to it comes back, so a typo cannot cost a player their account.

import { timestamp } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { queueMail } from '../../mail/queue.js';
import { withAccountLocked } from '../../players/locks.js';
import { announceProfiles } from '../../players/news.js';
import { newUnsubscribeKey } from '../reminders/subscription.js';
import { emailTaken, findAccountByEmail, requireAccount, updateAccount } from './accounts.js';
import { clearAttempts, countAttempt } from './attempts.js';
import { addressCodes, cancelCodes } from './codes.js';
import { checkPassword } from './credentials.js';

const issueCode = async (context, account, email) => {
  await countAttempt(context, 'addressMail', account);
  return addressCodes.issue(context.trx, account.id, email, { email });
};

/** Mails a code to the account's present address. */
export const requestConfirmation = async ({ db, mailer, settings }, playerId) => {
  const mail = await withAccountLocked(db, playerId, async trx => {
    const account = await requireAccount(trx, playerId);
    return issueCode({ trx, settings }, account, account.email);
  });
  await mailer.send(mail);
};

export const requestAddressChange = async (services, { email, password }, network, player) => {
  const { mailer, settings } = services;
  const locked = await checkPassword(services, player.id, password, network);
  const mail = await locked(async (trx, account) => {
    const holder = await findAccountByEmail(trx, email);
    if (holder && holder.id !== account.id) throw emailTaken();
    await countAttempt({ trx, settings }, 'newAddressMail', { email });
    return issueCode({ trx, settings }, account, email);
  });
  await mailer.send(mail);
};

/** Returns the queued notice to the old address, if that was known to be the player's. */
const leaveAddress = async (trx, { id, email, email_confirmed_at }) => {
  await cancelCodes(trx, id);
  await clearAttempts(trx, email);
  return email_confirmed_at && queueMail(trx, id, { kind: 'address_changed', to: email });
};

/** Returns the address that is now confirmed and in use. */
export const confirmAddress = async ({ db, mailer }, playerId, code) => {
  const confirmed = await withAccountLocked(db, playerId, async trx => {
    const { email } = (await addressCodes.guess(trx, playerId, code)) ?? {};
    if (!email) return null;

    const before = await requireAccount(trx, playerId);
    const isNew = email !== before.email;
    await updateAccount(trx, playerId, {
      email,
      email_alias: isNew ? null : before.email_alias,
      email_confirmed_at: timestamp(),
      unsubscribe_key: (!isNew && before.unsubscribe_key) || newUnsubscribeKey(),
    });
    await addressCodes.cancel(trx, playerId);
    await announceProfiles(trx, [playerId]);
    return { email, notice: isNew && (await leaveAddress(trx, before)) };
  });

  if (!confirmed) throw new Refusal('bad_code', { field: 'code' });
  if (confirmed.notice) await mailer.send(confirmed.notice);
  return confirmed.email;
};

/** The addresses that have been sent a code which has yet to come back. */
export const pendingAddressesOf = (db, playerId) =>
  db
    .selectFrom('address_codes')
    .select(['email', 'expires_at'])
    .where('player_id', '=', playerId)
    .orderBy('expires_at')
    .execute();
