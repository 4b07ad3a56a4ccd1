// What a recorder does with their own entry: record, edit, link and delete.

import { isId } from '../../../../rules/fields.js';
import { changedFields, ENTRY_FIELDS } from '../../../../rules/matches.js';
import { matchSchema } from '../../../../rules/schemas/matches.js';
import { validate } from '../../../../rules/schemas/validate.js';
import { newId } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { withPlayersLocked } from '../../players/locks.js';
import { markMatchRead, raiseAlert, removeAlerts, removeUnreadResult } from '../inbox/alerts.js';
import { requireVenue } from '../venues/venues.js';
import { dropOpenCorrection, removeCorrections } from './corrections.js';
import {
  actOnMatch,
  playerIdsOf,
  requireAllowed,
  requireMatch,
  requireNameable,
  requireNotBlockedBy,
  requireRole,
  requireVersion,
} from './guards.js';
import {
  announceRemoval,
  findDeletedMatch,
  findMatch,
  findMatchPlayers,
  insertMatch,
  removeMatch,
  updateMatch,
} from './store.js';

const isRecordedAlready = async ({ trx, actorId }, id) => {
  const stored = await findMatchPlayers(trx, id);
  if (stored?.recorder_id === actorId) return true;
  if (stored || (await findDeletedMatch(trx, id))) throw new Refusal('id_taken');
  return false;
};

/** Returns `{ match, isNew }`. Repeating an id returns the stored match, whatever else is sent. */
export const recordMatch = (db, actorId, entry) =>
  withPlayersLocked(
    db,
    actorId,
    () => [entry.opponent_id],
    async change => {
      const id = entry.id ?? newId();
      const isNew = !(entry.id && (await isRecordedAlready(change, id)));
      if (isNew) {
        if (entry.opponent_id) await requireNameable(change, entry.opponent_id);
        await requireVenue(change.trx, entry.venue_id, 'venue_id');
        if (!(await insertMatch(change, { ...entry, id }))) throw new Refusal('id_taken');
        await raiseAlert(change, entry.opponent_id, id, 'new_result');
      }
      return { match: await findMatch(change.trx, id), isNew };
    },
  );

/** The match's entry with an edit laid over it. Naming one kind of opponent clears the other. */
const editedEntry = (match, edit) => {
  const namesOpponent = Boolean(edit.opponent_id || edit.guest_name);
  const stored = namesOpponent ? { ...match, opponent_id: null, guest_name: null } : match;
  return validate(matchSchema, { ...stored, ...edit, id: match.id });
};

const replaceOpponent = async (change, match, opponentId) => {
  if (opponentId) await requireNameable(change, opponentId);
  await removeCorrections(change.trx, match.id);
  await removeAlerts(change.trx, match.id);
  await announceRemoval(change, match.opponent_id, match.id);
};

const withdrawQuestion = async ({ trx, actorId }, match) => {
  await dropOpenCorrection(trx, match);
  await markMatchRead(trx, actorId, match.id);
  await removeUnreadResult(trx, match.opponent_id, match.id);
};

/** `edit` is checked only once it lies over the stored values, since a score needs both sides. */
export const editMatch = (db, actorId, matchId, version, edit) => {
  const named = typeof edit.opponent_id === 'string' && edit.opponent_id.toLowerCase();
  const newcomerId = isId(named) ? named : null;

  return actOnMatch(db, { actorId, matchId, newcomerId }, async (change, match) => {
    requireRole('edit', match, actorId);
    const entry = editedEntry(match, edit);
    const changed = changedFields(match, entry, ENTRY_FIELDS);
    if (changed.length === 0) return;

    requireAllowed('edit', match, actorId);
    await requireNotBlockedBy(change, match.opponent_id);
    requireVersion(match, version);
    await requireVenue(change.trx, entry.venue_id, 'venue_id');

    if (changed.includes('opponent_id')) await replaceOpponent(change, match, entry.opponent_id);
    else await withdrawQuestion(change, match);
    await updateMatch(change, match, { ...entry, status: 'pending', declined: false });
    await raiseAlert(change, entry.opponent_id, match.id, 'new_result');
  });
};

/** Gives the actor's guest matches to a player who has joined: all of them, or none. */
export const linkMatches = (db, actorId, opponentId, matchIds) =>
  withPlayersLocked(
    db,
    actorId,
    () => [opponentId],
    async change => {
      const ids = new Set(matchIds);
      const unlinked = [];
      for (const id of ids) {
        const match = await requireMatch(change.trx, id, actorId);
        requireRole('edit', match, actorId);
        if (match.opponent_id === null) unlinked.push(match);
        else if (match.opponent_id !== opponentId) throw new Refusal('stale_version');
      }

      if (unlinked.length > 0) await requireNameable(change, opponentId);
      for (const match of unlinked) {
        await updateMatch(change, match, { opponent_id: opponentId, guest_name: null });
        await raiseAlert(change, opponentId, match.id, 'new_result');
      }
      return ids.size;
    },
  );

export const deleteMatch = (db, actorId, matchId) =>
  withPlayersLocked(
    db,
    actorId,
    trx => playerIdsOf(trx, matchId, actorId),
    async change => {
      if ((await findDeletedMatch(change.trx, matchId))?.recorder_id === actorId) return;
      const match = await requireMatch(change.trx, matchId, actorId);
      requireAllowed('delete', match, actorId);
      await removeMatch(change, match);
    },
  );
