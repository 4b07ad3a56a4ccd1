// Twins are two matches of one pair on one day, recorded by opposite sides. They are usually one
// match, and an approval cannot be undone, so a second twin is validated only on a player's word.

import { sql } from 'kysely';

import { rivalOf } from '../../../../rules/matches.js';
import { MAX_KNOWN_TWINS } from '../../../../rules/schemas/matches.js';
import { membersOf } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { actOnMatch, requireAllowed } from './guards.js';
import { annotateMatch, findDeletedMatch, findMatch, removeMatches } from './store.js';

/** Selects twins as `twin`. Naming every status lets the index by pair reach the day. */
export const selectTwinsOf = (db, match) =>
  db
    .selectFrom('matches as twin')
    .select(['twin.id', 'twin.status'])
    .where('twin.recorder_id', '=', match.opponent_id)
    .where('twin.opponent_id', '=', match.recorder_id)
    .where(sql`twin.status in ('pending', 'disputed', 'approved') and twin.declined in (0, 1)`)
    .where('twin.played_on', '=', match.played_on);

const findTwins = prepared(selectTwinsOf);

const isValidated = ({ status }) => status === 'approved';

const withDistinct = (match, ids) =>
  [...new Set([...match.distinct_from, ...ids])].slice(-MAX_KNOWN_TWINS);

/**
 * Refuses a match that has a validated twin, unless it is a `rematch`. `distinct_from` limits that
 * word to the twins that the player saw. Returns the match's new `distinct_from`, by which the
 * twins that are still to be answered need no second question.
 */
export const requireNoDuplicate = async (trx, match, { rematch, distinct_from }) => {
  const twins = await findTwins(trx, match);
  const isOtherMatch = ({ id }) => Boolean(rematch) && (distinct_from?.includes(id) ?? true);
  if (!twins.filter(isValidated).every(isOtherMatch)) throw new Refusal('possible_duplicate');
  return withDistinct(
    match,
    twins.filter(twin => !isValidated(twin) && isOtherMatch(twin)).map(({ id }) => id),
  );
};

const copyNameHashes = prepared((db, $) =>
  db
    .updateTable('matches')
    .from(membersOf(db, $.pairs))
    .innerJoin('matches as twin', 'twin.id', 'listed.value')
    .set({ twin_name_hash: sql.ref('twin.imported_name_hash') })
    .whereRef('matches.id', '=', 'listed.key')
    .where('twin.imported_name_hash', 'is not', null),
);

/**
 * For each `[kept, dropped]`, before the second is deleted: if that came from a file, the first now
 * answers for its row, or importing the file again would bring the twin back.
 */
export const inheritImportedRows = async (trx, pairs) => {
  const ids = Object.fromEntries(pairs.map(pair => pair.map(({ id }) => id)));
  if (pairs.length > 0) await copyNameHashes(trx, { pairs: JSON.stringify(ids) });
};

/** Deletes the actor's own copy of `match`, if they named one. */
export const removeReplaced = async (change, match, copyId) => {
  if (!copyId) return;
  const { trx, actorId } = change;
  const copy = await findMatch(trx, copyId);
  if (!copy && (await findDeletedMatch(trx, copyId))?.recorder_id === actorId) {
    if (isValidated(match)) return;
    throw new Refusal('stale_version');
  }
  const rivalId = rivalOf(match, actorId).id;
  if (copy?.recorder_id !== actorId || copy.opponent_id !== rivalId || copyId === match.id) {
    throw invalid('replaces', 'Only your own match against the same player can be replaced.');
  }
  requireAllowed('delete', copy, actorId);
  await inheritImportedRows(trx, [[match, copy]]);
  await removeMatches(change, rivalId, [copyId]);
};

/** "We played twice". A twin that is named may still be on its way from the player's phone. */
export const markRematch = (db, actorId, matchId, twinIds) =>
  actOnMatch(db, { actorId, matchId }, (change, match) =>
    annotateMatch(change, match, { distinct_from: withDistinct(match, twinIds) }),
  );
