// One player cannot bury another in results to confirm.

import { sql } from 'kysely';

import { MAX_UNANSWERED } from '../../../../rules/actions.js';
import { preparedRow } from '../../db/prepared.js';
import { Refusal } from '../../http/refusal.js';

export const selectUnansweredCount = (db, recorderId, opponentId) =>
  db
    .selectFrom('matches')
    .select(db.fn.countAll().as('unanswered'))
    .where('recorder_id', '=', recorderId)
    .where('opponent_id', '=', opponentId)
    .where(sql`status = 'pending' and declined = 0`);

const countUnanswered = preparedRow((db, $) =>
  selectUnansweredCount(db, $.recorderId, $.opponentId),
);

/** How many more results the recorder may send to the opponent. Both must be locked. */
export const roomForResults = async (trx, recorderId, opponentId, { rateLimits }) => {
  if (!rateLimits) return Infinity;
  const { unanswered } = await countUnanswered(trx, { recorderId, opponentId });
  return Math.max(0, MAX_UNANSWERED - unanswered);
};

export const tooManyUnanswered = () => new Refusal('too_many_unanswered', { field: 'opponent_id' });
