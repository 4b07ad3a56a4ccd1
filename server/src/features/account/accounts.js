import { randomUUID } from 'node:crypto';

import { sql } from 'kysely';

import { timestamp } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { canonicalEmail } from '../../utils/email-address.js';

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE'];

export const emailTaken = () => new Refusal('email_taken', { field: 'email' });

/** The address's account, then any that release 0.1.0 opened under another spelling of it. */
export const findAccountsByEmail = (db, address) => {
  const email = canonicalEmail(address);
  return db
    .selectFrom('accounts')
    .selectAll()
    .where(eb => eb.or({ email, email_alias: email }))
    .orderBy(sql`email_alias is not null`)
    .execute();
};

export const findAccountByEmail = async (db, email) => (await findAccountsByEmail(db, email))[0];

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
  if (!inserted) throw emailTaken();
  return id;
};

// Only the unique index can judge two players who take one address at the same moment.
export const updateAccount = (trx, id, columns) =>
  trx
    .updateTable('accounts')
    .set(columns)
    .where('id', '=', id)
    .execute()
    .catch(error => Promise.reject(UNIQUE_VIOLATIONS.includes(error.code) ? emailTaken() : error));
