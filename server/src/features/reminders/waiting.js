import { sql } from 'kysely';

const RIVAL_ID = sql`case when m.recorder_id = a.user_id then m.opponent_id else m.recorder_id end`;

/**
 * Selects from the unread alerts, as `a`, whose match still waits for their player's answer. The
 * conditions on `a` are literals, since only then can a planner tell which partial indexes apply.
 */
export const fromWaitingAlerts = db =>
  db.selectFrom('alerts as a').where(sql`a.read = 0 and a.kind <> 'approved' and exists (
    select 1 from matches as m
    where m.id = a.match_id
      and m.status = case when a.kind = 'correction' then 'disputed' else 'pending' end
      and m.declined = 0
      and exists (select 1 from profiles where profiles.id = ${RIVAL_ID} and deleted = 0)
      and not exists (select 1 from blocks where blocker_id = a.user_id and blocked_id = ${RIVAL_ID})
  )`);

/** True for a row of `accounts` that gets reminders. */
export const GETS_REMINDERS = sql`accounts.reminders = 1 and email_confirmed_at is not null`;
