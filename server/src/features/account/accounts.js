import { randomUUID } from 'node:crypto';

import { timestamp } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';

export const findAccountByEmail = (db, email) =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

/** The account of a request that passed its token check, unless a deletion has overtaken it. */
export const requireAccount = async (db, id) => {
  const account = await db
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!account) throw new Refusal('account_deleted');
  return account;
};

/** Makes an account with a profile that is not yet set up, and returns their id. */
export const insertAccount = async (trx, email, passwordHash) => {
  const id = randomUUID();
  await trx.insertInto('profiles').values({ id }).execute();
  const inserted = await trx
    .insertInto('accounts')
    .values({ id, email, password_hash: passwordHash, created_at: timestamp() })
    .onConflict(conflict => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('email_taken', { field: 'email' });
  return id;
};

export const setPasswordHash = (trx, id, passwordHash) =>
  trx.updateTable('accounts').set({ password_hash: passwordHash }).where('id', '=', id).execute();
