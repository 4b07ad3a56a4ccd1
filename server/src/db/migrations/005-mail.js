import { sql } from 'kysely';

import { canonicalEmail } from '../../utils/email-address.js';
import { isSqlite } from '../dialect.js';

const statements = text => [
  `alter table accounts add column email_confirmed_at ${text}`,
  'alter table accounts add column reminders integer not null default 1',

  // Made when an address is confirmed. Its holder can turn reminders off, and nothing else.
  `alter table accounts add column unsubscribe_key ${text}`,
  'create unique index accounts_by_unsubscribe_key on accounts (unsubscribe_key)',

  // The canonical spelling of an address, where another account already has that as its own.
  `alter table accounts add column email_alias ${text}`,
  'create index accounts_by_alias on accounts (email_alias)',

  `create table address_codes (
    player_id ${text} not null references profiles,
    hash ${text} not null,
    email ${text} not null,
    tries integer not null default 0,
    expires_at ${text} not null,
    primary key (player_id, hash)
  )`,

  // `details` is JSON, from which the mail is written as it leaves.
  `create table mail_queue (
    id ${text} primary key,
    player_id ${text} not null references profiles,
    kind ${text} not null,
    details ${text} not null,
    tries integer not null default 0,
    created_at ${text} not null,
    due_at ${text} not null,
    expires_at ${text} not null
  )`,
  'create index mail_queue_by_player on mail_queue (player_id)',

  // The last day's reminders, each under the id that its mail had.
  `create table reminders (
    id ${text} primary key,
    player_id ${text} not null references profiles,
    sent_at ${text} not null
  )`,
  'create index reminders_by_player on reminders (player_id)',

  'alter table alerts add column mailed integer not null default 0',
  `create index alerts_to_mail on alerts (created_at)
   where read = 0 and mailed = 0 and kind <> 'approved'`,
];

// Release 0.1.0 told an address's spellings apart, so two accounts may now turn out to share one.
const respellAddresses = async db => {
  const accounts = await db.selectFrom('accounts').select(['id', 'email']).orderBy('id').execute();
  const taken = new Set(accounts.map(({ email }) => email));
  for (const account of accounts) {
    const email = canonicalEmail(account.email);
    if (email === account.email) continue;
    const change = taken.has(email) ? { email_alias: email } : { email };
    await db.updateTable('accounts').set(change).where('id', '=', account.id).execute();
    taken.add(email);
  }
};

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of statements(text)) await sql.raw(statement).execute(db);
  await respellAddresses(db);
};
