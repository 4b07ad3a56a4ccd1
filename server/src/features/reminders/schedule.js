// Decides who is due a reminder, and queues it.

import { sql } from 'kysely';

import { prepared } from '../../db/prepared.js';
import { DAY, MINUTE, timestamp } from '../../db/values.js';
import { whenRefused } from '../../http/refusal.js';
import { queueMail } from '../../mail/queue.js';
import { withAccountLocked } from '../../players/locks.js';
import { everySecond } from '../../utils/repeat.js';
import { fromWaitingAlerts, GETS_REMINDERS } from './waiting.js';

const MAX_PER_DAY = 3;

// Each second's look covers the alerts that have just come due. A slower look at every player finds
// those that had to wait: for a confirmed address, the daily limit or a server that was stopped.
const JUST_DUE_MS = 15_000;
const EVERYONE_INTERVAL = MINUTE;

const selectDue = (db, $) =>
  db
    .selectFrom('accounts')
    .select('id')
    .where(GETS_REMINDERS)
    .where(({ exists }) =>
      exists(
        fromWaitingAlerts(db)
          .select('a.id')
          .where(sql`a.user_id = accounts.id and a.mailed = 0 and a.created_at <= ${$.raisedBy}`),
      ),
    )
    .where(
      sql`not exists (select 1 from mail_queue where player_id = accounts.id and kind = 'reminder')`,
    ).where(sql`${sql.lit(MAX_PER_DAY)} > (
      select count(*) from reminders where player_id = accounts.id and sent_at > ${$.dayAgo}
    )`);

const findEveryoneDue = prepared(selectDue);

const findPlayerDue = prepared((db, $) => selectDue(db, $).where('id', '=', $.playerId));

const findJustDue = prepared((db, $) =>
  selectDue(db, $).where(sql`id in (
    select user_id from alerts
    where read = 0 and mailed = 0 and kind <> 'approved'
      and created_at between ${$.raisedFrom} and ${$.raisedBy}
  )`),
);

const remind = (db, playerId, times) =>
  withAccountLocked(db, playerId, async trx => {
    // Asked again under the lock, since another process looks at the same alerts.
    const [isDue] = await findPlayerDue(trx, { ...times, playerId });
    if (isDue) await queueMail(trx, playerId, { kind: 'reminder' });
  }).catch(whenRefused('account_deleted', () => {}));

export const queueReminders = async ({ db, settings: { reminderDelayMs } }, { everyone }) => {
  const times = {
    raisedFrom: timestamp(-reminderDelayMs - JUST_DUE_MS),
    raisedBy: timestamp(-reminderDelayMs),
    dayAgo: timestamp(-DAY),
  };
  const due = await (everyone ? findEveryoneDue : findJustDue)(db, times);
  for (const { id } of due) await remind(db, id, times);
};

/** Returns the function that stops it. */
export const startReminding = services => {
  let lookAtEveryoneAt = 0;
  return everySecond(
    async () => {
      const everyone = Date.now() >= lookAtEveryoneAt;
      await queueReminders(services, { everyone });
      if (everyone) lookAtEveryoneAt = Date.now() + EVERYONE_INTERVAL;
    },
    error => services.log('queueing reminders failed', error),
  );
};
