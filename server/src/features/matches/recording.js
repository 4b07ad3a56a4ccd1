// What a recorder does with their own entry: record, edit and delete.

import { isId } from '../../../../rules/fields.js';
import { changedFields, ENTRY_FIELDS } from '../../../../rules/matches.js';
import { matchSchema } from '../../../../rules/schemas/matches.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { preparedRow } from '../../db/prepared.js';
import { newId } from '../../db/values.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { withPlayersLocked } from '../../players/locks.js';
import { markMatchRead, raiseAlert, removeAlerts, removeUnreadResult } from '../inbox/alerts.js';
import { requireVenue, selectCurrentId, unknownVenue } from '../venues/venues.js';
import {
  actOnMatch,
  playerIdsOf,
  requireAllowed,
  requireAskable,
  requireMatch,
  requireNotBlockedBy,
  requireRole,
  requireStanding,
  requireVersion,
  selectStanding,
} from './guards.js';
import { closeCorrections, insertEdit, removeSteps } from './steps.js';
import {
  announceRemovals,
  findDeletedMatch,
  findMatchText,
  insertMatch,
  removeMatches,
  updateMatch,
} from './store.js';
import { roomForResults, tooManyUnanswered } from './unanswered.js';

const MAX_EDITS = 100;

// All that a recording has to check, in one statement.
const findCircumstances = preparedRow((db, $) =>
  selectStanding(db, $.actorId, $.opponentId).select([
    db.selectFrom('matches').select('recorder_id').where('id', '=', $.id).as('recordedBy'),
    db.selectFrom('deleted_matches').select('id').where('id', '=', $.id).as('deletedId'),
    selectCurrentId(db, $.venueId).as('venueId'),
  ]),
);

const record = async (change, entry, settings) => {
  const { trx, actorId } = change;
  const id = entry.id ?? newId();
  const opponentId = entry.opponent_id;
  const found = await findCircumstances(trx, { id, actorId, opponentId, venueId: entry.venue_id });
  if (found.recordedBy === actorId) return { match: await findMatchText(trx, id), isNew: false };
  if (found.recordedBy || found.deletedId) throw new Refusal('id_taken');
  if (opponentId) requireStanding(change, opponentId, found, settings);
  if (!found.venueId) throw unknownVenue('venue_id');

  const [isStored, , match] = await Promise.all([
    insertMatch(change, id, found.venueId, entry),
    raiseAlert(change, opponentId, id, 'new_result'),
    findMatchText(trx, id),
  ]);
  if (!isStored) throw new Refusal('id_taken');
  return { match, isNew: true };
};

/**
 * Returns `{ match, isNew }`, with the match as JSON text. Repeating an id returns the stored match,
 * whatever else is sent.
 */
export const recordMatch = (db, actorId, entry, settings) =>
  withPlayersLocked(
    db,
    actorId,
    () => [entry.opponent_id],
    change => record(change, entry, settings),
  );

/** The match's entry with an edit laid over it. Naming one kind of opponent clears the other. */
const editedEntry = (match, edit) => {
  const namesOpponent = Boolean(edit.opponent_id || edit.guest_name);
  const stored = namesOpponent ? { ...match, opponent_id: null, guest_name: null } : match;
  return validate(matchSchema, { ...stored, ...edit, id: match.id });
};

/** Even a blocked recorder may do this, since the former opponent only loses the match. */
const replaceOpponent = async (change, match, entry, settings) => {
  if (entry.opponent_id) await requireAskable(change, entry.opponent_id, settings);
  await removeSteps(change.trx, [match.id]);
  await removeAlerts(change.trx, match.id);
  await announceRemovals(change, match.opponent_id, [match.id]);
};

const askAgain = async (change, match, entry, settings) => {
  const { trx, actorId } = change;
  if (match.edits.length >= MAX_EDITS) {
    throw invalid('edits', `A match can be edited at most ${MAX_EDITS} times.`);
  }
  if (match.declined && (await roomForResults(trx, actorId, match.opponent_id, settings)) === 0) {
    throw tooManyUnanswered();
  }
  await closeCorrections(trx, [match], 'edit');
  await insertEdit(trx, match, entry);
  await markMatchRead(trx, actorId, match.id);
  await removeUnreadResult(trx, match.opponent_id, match.id);
};

/** `edit` is checked only once it lies over the stored values, since a score needs both sides. */
export const editMatch = (db, actorId, matchId, version, edit, settings) => {
  const named = typeof edit.opponent_id === 'string' && edit.opponent_id.toLowerCase();
  const newcomerId = isId(named) ? named : null;

  return actOnMatch(db, { actorId, matchId, newcomerId }, async (change, match) => {
    requireRole('edit', match, actorId);
    const entry = editedEntry(match, edit);
    entry.venue_id = await requireVenue(change.trx, entry.venue_id, 'venue_id');
    const changed = changedFields(match, entry, ENTRY_FIELDS);
    if (changed.length === 0) return;

    requireAllowed('edit', match, actorId);
    const isMoved = changed.includes('opponent_id') || changed.includes('guest_name');
    if (!isMoved) await requireNotBlockedBy(change, match.opponent_id);
    requireVersion(match, version);

    await (isMoved ? replaceOpponent : askAgain)(change, match, entry, settings);
    await updateMatch(change, match, {
      ...entry,
      status: 'pending',
      declined: false,
      distinct_from: isMoved ? [] : match.distinct_from,
    });
    await raiseAlert(change, entry.opponent_id, match.id, 'new_result');
  });
};

export const deleteMatch = (db, actorId, matchId) =>
  withPlayersLocked(
    db,
    actorId,
    trx => playerIdsOf(trx, matchId, actorId),
    async change => {
      if ((await findDeletedMatch(change.trx, matchId))?.recorder_id === actorId) return;
      const match = await requireMatch(change.trx, matchId, actorId);
      requireAllowed('delete', match, actorId);
      await removeMatches(change, match.opponent_id, [matchId]);
    },
  );
