// Every mail waits in this table until a mail server has taken it. It is queued in the transaction
// that causes it, so neither happens without the other.

import { sql } from 'kysely';

import { prepared } from '../db/prepared.js';
import { DAY, newId, timestamp } from '../db/values.js';

/** Returns the mail as `mailer.send` takes it. It is dropped if still unsent after `lifetime`. */
export const queueMail = (trx, playerId, { kind, lifetime = 7 * DAY, ...details }) =>
  trx
    .insertInto('mail_queue')
    .values({
      id: newId(),
      player_id: playerId,
      kind,
      details: JSON.stringify(details),
      created_at: timestamp(),
      due_at: timestamp(),
      expires_at: timestamp(lifetime),
    })
    .returning(['id', 'player_id'])
    .executeTakeFirst();

const findDue = prepared((db, $) =>
  db
    .selectFrom('mail_queue')
    .select(['id', 'player_id'])
    .where('due_at', '<=', $.now)
    .orderBy('expires_at')
    .limit($.limit),
);

/** What expires soonest comes first, so a code never waits behind reminders. */
export const dueMail = (db, limit) => findDue(db, { now: timestamp(), limit });

/** Takes a due mail, which no other process then sees for `ms`. Undefined if one already has. */
export const claimMail = async (trx, id, ms) => {
  const row = await trx
    .updateTable('mail_queue')
    .set({ due_at: timestamp(ms), tries: sql`tries + 1` })
    .where('id', '=', id)
    .where('due_at', '<=', timestamp())
    .returningAll()
    .executeTakeFirst();
  return row && { ...row, ...JSON.parse(row.details) };
};

export const postponeMail = (trx, id, ms) =>
  trx
    .updateTable('mail_queue')
    .set({ due_at: timestamp(ms) })
    .where('id', '=', id)
    .execute();

export const removeMail = (trx, id) => trx.deleteFrom('mail_queue').where('id', '=', id).execute();

export const cancelMail = (trx, playerId, kind) =>
  trx.deleteFrom('mail_queue').where('player_id', '=', playerId).where('kind', '=', kind).execute();

/** For the export, so without the codes: a token alone must not be able to read them. */
export const queuedMailOf = async (db, playerId) => {
  const rows = await db
    .selectFrom('mail_queue')
    .select(['kind', 'details', 'created_at'])
    .where('player_id', '=', playerId)
    .orderBy('id')
    .execute();
  return rows.map(({ details, ...mail }) => ({ ...mail, to: JSON.parse(details).to }));
};
