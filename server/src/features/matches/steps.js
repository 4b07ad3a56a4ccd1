// The steps in a match's history: the recorder's edits and the opponent's corrections. Each keeps
// the values that it replaced, or would replace.

import { RESULT_FIELDS } from '../../../../rules/matches.js';
import { isAmong } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { newId, timestamp } from '../../db/values.js';

const beforeAndAfter = (before, after) =>
  Object.fromEntries(
    RESULT_FIELDS.flatMap(field => [
      [field, after[field]],
      [`previous_${field}`, before[field]],
    ]),
  );

export const insertEdit = (trx, match, entry) =>
  trx
    .insertInto('edits')
    .values({
      ...beforeAndAfter(match, entry),
      match_id: match.id,
      position: match.edits.length + 1,
      corrections_before: match.corrections.length,
      created_at: timestamp(),
    })
    .execute();

/** Opens a correction. False if its id is taken. */
export const insertCorrection = async (trx, match, proposal) => {
  const inserted = await trx
    .insertInto('corrections')
    .values({
      ...beforeAndAfter(match, proposal),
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

export const matchIdOfCorrection = async (db, id) =>
  (await db.selectFrom('corrections').select('match_id').where('id', '=', id).executeTakeFirst())
    ?.match_id;

const closeOpen = prepared((db, $) =>
  db
    .updateTable('corrections')
    .set({ state: $.state, closed_by: $.closedBy })
    .where(isAmong(db, 'match_id', $.ids))
    .where('state', '=', 'open'),
);

/** Closes whichever corrections are open on these matches, and stores what closed them. */
export const closeCorrections = async (trx, matches, closedBy, state = 'rejected') => {
  const ids = matches.filter(({ status }) => status === 'disputed').map(({ id }) => id);
  if (ids.length > 0) await closeOpen(trx, { ids: JSON.stringify(ids), closedBy, state });
};

/** A new opponent starts with an empty history. `matchIds` is a list or a subquery. */
export const removeSteps = async (trx, matchIds) => {
  const isOfThem = eb =>
    Array.isArray(matchIds)
      ? isAmong(trx, 'match_id', JSON.stringify(matchIds))
      : eb('match_id', 'in', matchIds);
  await trx.deleteFrom('corrections').where(isOfThem).execute();
  await trx.deleteFrom('edits').where(isOfThem).execute();
};
