import { sql } from 'kysely';

import { DAY, timestamp } from '../../db/values.js';
import { fromWaitingAlerts, GETS_REMINDERS } from './waiting.js';

// A count and a link: a mailbox is no place for names and scores.
const reminderOf = (count, { email, unsubscribe_key }, publicUrl) => {
  const waiting =
    count === 1 ? '1 squash result is waiting' : `${count} squash results are waiting`;
  const message = { to: email, subject: `${waiting} for you` };
  const news = `${waiting} for your answer in Squash Match Record.`;
  if (!publicUrl) {
    return {
      ...message,
      paragraphs: [news, "You can stop these reminders in the app's Settings."],
    };
  }

  const unsubscribeUrl = `${publicUrl}/unsubscribe/${unsubscribe_key}`;
  return {
    ...message,
    paragraphs: [news, `${publicUrl}/app/inbox`, `To stop these reminders:\r\n${unsubscribeUrl}`],
    headers: {
      // Left on one line, since some mail providers miss a folded one.
      'List-Unsubscribe': { prepared: true, value: `<${unsubscribeUrl}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
    },
  };
};

/** Writes a reminder of all that waits now, and counts it against its alerts and the day's limit. */
export const writeReminder = async (trx, { id, player_id }, { publicUrl }) => {
  // An earlier try of this same mail did not arrive, so it does not count.
  await trx
    .deleteFrom('reminders')
    .where('player_id', '=', player_id)
    .where(sql`(id = ${id} or sent_at <= ${timestamp(-DAY)})`)
    .execute();

  const account = await trx
    .selectFrom('accounts')
    .select(['email', 'unsubscribe_key'])
    .where('id', '=', player_id)
    .where(GETS_REMINDERS)
    .executeTakeFirst();
  const waiting = fromWaitingAlerts(trx).where('a.user_id', '=', player_id);
  const { count } = await waiting
    .select(trx.fn.count('a.match_id').distinct().as('count'))
    .executeTakeFirst();
  if (!account || count === 0) return null;

  await trx
    .updateTable('alerts')
    .set({ mailed: 1 })
    .where('id', 'in', waiting.select('a.id').where('a.mailed', '=', 0))
    .execute();
  await trx.insertInto('reminders').values({ id, player_id, sent_at: timestamp() }).execute();
  return reminderOf(count, account, publicUrl);
};

export const remindersSentTo = (db, playerId) =>
  db
    .selectFrom('reminders')
    .select('sent_at')
    .where('player_id', '=', playerId)
    .orderBy('sent_at')
    .execute();
