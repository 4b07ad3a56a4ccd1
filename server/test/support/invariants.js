import assert from 'node:assert/strict';

import { sql } from 'kysely';

const DELETED = '(select id from profiles where deleted = 1)';

const corrections = state =>
  `(select count(*) from corrections where match_id = m.id and state = '${state}')`;

const alerts = kind => `(select count(*) from alerts where match_id = m.id and kind = '${kind}')`;

// Each query finds the rows that break the rule which names it.
const BREACHES = {
  'a match has one open correction if it is disputed, and otherwise none': `
    select id from matches m
    where ${corrections('open')} <> case when status = 'disputed' then 1 else 0 end`,
  'only an approved match has an accepted correction or an approval alert, and at most one': `
    select id from matches m
    where ${corrections('accepted')} > case when status = 'approved' then 1 else 0 end
       or ${alerts('approved')} > case when status = 'approved' then 1 else 0 end`,
  'no correction or rejection alerts twice': `
    select id from matches m
    where ${alerts('correction')} > (select count(*) from corrections where match_id = m.id)
       or ${alerts('rejected')} > ${corrections('rejected')}`,
  'a match has at most one unread result to confirm': `
    select match_id from alerts where kind = 'new_result' and read = 0
    group by match_id having count(*) > 1`,
  'declined matches and guest matches are pending': `
    select id from matches where (declined = 1 or opponent_id is null) and status <> 'pending'`,
  'only a declined match is kept': 'select id from matches where kept = 1 and declined = 0',
  'an open correction has no ending, and an accepted one was reviewed': `
    select id from corrections
    where (state = 'open' and closed_by is not null)
       or (state = 'accepted' and coalesce(closed_by, '') <> 'review')`,
  'alerts belong to the living players of their match': `
    select a.id from alerts a join matches m on m.id = a.match_id
    where user_id not in (recorder_id, coalesce(opponent_id, '')) or user_id in ${DELETED}`,
  'corrections come from the opponent, and keep no note of a deleted one': `
    select c.id from corrections c join matches m on m.id = c.match_id
    where proposed_by <> coalesce(opponent_id, '')
       or (note is not null and proposed_by in ${DELETED})`,
  'every match has a living player': `
    select id from matches
    where recorder_id in ${DELETED} and (opponent_id is null or opponent_id in ${DELETED})`,
  'no frozen match is disputed': `
    select id from matches
    where status = 'disputed' and (recorder_id in ${DELETED} or opponent_id in ${DELETED})`,
  'a deleted player owns nothing': `
    select id from (
      select id from accounts union all select player_id from tokens
      union all select player_id from reset_codes union all select player_id from removals
      union all select created_by from venues union all select user_id from feedback
      union all select blocker_id from blocks union all select blocked_id from blocks
      union all select recorder_id from deleted_matches
      union all select id from profiles where display_name is not null
    ) owners where id in ${DELETED}`,
  'a deleted match stays deleted': 'select id from matches join deleted_matches using (id)',
};

/** Fails if the database is in a state that no order of whole actions could have left. */
export const assertInvariants = async db => {
  for (const [rule, query] of Object.entries(BREACHES)) {
    assert.deepEqual((await sql.raw(query).execute(db)).rows, [], rule);
  }
};
