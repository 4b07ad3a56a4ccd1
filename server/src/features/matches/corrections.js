// The opponent suggests a correction and may withdraw it, and the recorder reviews it. Each action
// returns early when it finds that it has already happened.

import { changedFields, openCorrectionOf, RESULT_FIELDS } from '../../../../rules/matches.js';
import { UNCHANGED_CORRECTION_MESSAGE } from '../../../../rules/schemas/matches.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { markMatchRead, raiseAlert } from '../inbox/alerts.js';
import { requireVenue } from '../venues/venues.js';
import { agreeOn, storeAnswer } from './approval.js';
import {
  actOnMatch,
  noSuchMatch,
  requireAllowed,
  requireNotBlockedBy,
  requireRole,
  requireVersion,
} from './guards.js';
import { closeCorrections, insertCorrection, matchIdOfCorrection } from './steps.js';
import { removeReplaced } from './twins.js';

const MAX_CORRECTIONS = 50;

const isSuggestedAlready = (match, proposal) => {
  if (proposal.id) return match.corrections.some(({ id }) => id === proposal.id);
  const open = openCorrectionOf(match);
  return Boolean(open) && changedFields(open, proposal, [...RESULT_FIELDS, 'note']).length === 0;
};

/** Returns `{ match, isNew }`. */
export const suggestCorrection = async (db, actorId, matchId, proposal) => {
  let isNew;
  const corrected = await actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireRole('correct', match, actorId);
    isNew = !isSuggestedAlready(match, proposal);
    if (!isNew) return;
    requireAllowed('correct', match, actorId);
    await requireNotBlockedBy(change, match.recorder_id);
    requireVersion(match, proposal.version);
    const venue_id = await requireVenue(change.trx, proposal.venue_id, 'venue_id');
    const correction = { ...proposal, venue_id };
    if (changedFields(match, correction, RESULT_FIELDS).length === 0) {
      throw invalid('score', UNCHANGED_CORRECTION_MESSAGE);
    }
    if (match.corrections.length >= MAX_CORRECTIONS) {
      throw invalid('corrections', `A match can be corrected at most ${MAX_CORRECTIONS} times.`);
    }

    await removeReplaced(change, match, proposal.replaces);
    if (!(await insertCorrection(change.trx, match, correction))) throw new Refusal('id_taken');
    await storeAnswer(change, match, { status: 'disputed' });
    await raiseAlert(change, match.recorder_id, match.id, 'correction');
  });
  return { match: corrected, isNew };
};

/**
 * Takes an `action` that ends a correction as `state`, by `closedBy`, and runs `close(change, match,
 * correction)` unless it has ended so already. A correction never changes, so its id serves as the
 * version.
 */
const endCorrection = async (db, { actorId, correctionId, action, closedBy, state }, close) => {
  const matchId = await matchIdOfCorrection(db, correctionId);
  if (!matchId) throw noSuchMatch();

  return actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireRole(action, match, actorId);
    const correction = match.corrections.find(({ id }) => id === correctionId);
    if (correction?.closed_by === closedBy && correction.state === state) return;
    if (correction?.state !== 'open') throw new Refusal('stale_version');
    requireAllowed(action, match, actorId);

    await closeCorrections(change.trx, [match], closedBy, state);
    await close(change, match, correction);
  });
};

/** `aboutTwins` is `{ rematch, distinct_from }`, as for an approval. */
export const acceptCorrection = (db, actorId, correctionId, aboutTwins = {}) =>
  endCorrection(
    db,
    { actorId, correctionId, action: 'accept', closedBy: 'review', state: 'accepted' },
    async (change, match, correction) => {
      await agreeOn(change, match, correction, aboutTwins);
      await raiseAlert(change, match.opponent_id, match.id, 'approved');
    },
  );

export const rejectCorrection = (db, actorId, correctionId) =>
  endCorrection(
    db,
    { actorId, correctionId, action: 'reject', closedBy: 'review', state: 'rejected' },
    async (change, match) => {
      await storeAnswer(change, match, { status: 'pending' });
      await raiseAlert(change, match.opponent_id, match.id, 'rejected');
    },
  );

export const withdrawCorrection = (db, actorId, correctionId) =>
  endCorrection(
    db,
    { actorId, correctionId, action: 'withdraw', closedBy: 'withdrawal', state: 'rejected' },
    async (change, match) => {
      await storeAnswer(change, match, { status: 'pending' });
      // The recorder has nothing left to review.
      await markMatchRead(change.trx, match.recorder_id, match.id);
    },
  );
