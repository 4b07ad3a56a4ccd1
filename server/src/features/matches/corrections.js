import { openCorrectionOf, RESULT_FIELDS } from '../../../../rules/matches.js';
import { newId, timestamp } from '../../db/values.js';

export const findCorrection = (db, id) =>
  db
    .selectFrom('corrections')
    .select(['match_id', 'state', 'reviewed', ...RESULT_FIELDS])
    .where('id', '=', id)
    .executeTakeFirst();

/** Opens a correction, with the values that it would replace. False if its id is taken. */
export const insertCorrection = async (trx, match, proposal) => {
  const results = RESULT_FIELDS.flatMap(field => [
    [field, proposal[field]],
    [`previous_${field}`, match[field]],
  ]);
  const inserted = await trx
    .insertInto('corrections')
    .values({
      ...Object.fromEntries(results),
      id: proposal.id ?? newId(),
      match_id: match.id,
      position: match.corrections.length + 1,
      proposed_by: match.opponent_id,
      note: proposal.note ?? null,
      state: 'open',
      created_at: timestamp(),
    })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  return Boolean(inserted);
};

const setOn = (trx, id, values) =>
  trx.updateTable('corrections').set(values).where('id', '=', id).execute();

/** Stores the recorder's verdict, 'accepted' or 'rejected'. */
export const storeReview = (trx, id, state) => setOn(trx, id, { state, reviewed: 1 });

/** Closes the open correction, if any, because another action has overtaken it. */
export const dropOpenCorrection = async (trx, match) => {
  const open = openCorrectionOf(match);
  if (open) await setOn(trx, open.id, { state: 'rejected' });
};

export const removeCorrections = (trx, matchId) =>
  trx.deleteFrom('corrections').where('match_id', '=', matchId).execute();
