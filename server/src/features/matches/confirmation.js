// How a result comes to be agreed: the opponent approves, corrects or declines it, and the recorder
// reviews a correction. Each action returns early when it finds that it has already happened.

import { ACTIONS } from '../../../../rules/actions.js';
import { changedFields, openCorrectionOf, RESULT_FIELDS } from '../../../../rules/matches.js';
import { UNCHANGED_CORRECTION_MESSAGE } from '../../../../rules/schemas/matches.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { countMatch } from '../community/activity.js';
import { markMatchRead, raiseAlert } from '../inbox/alerts.js';
import { requireVenue } from '../venues/venues.js';
import {
  dropOpenCorrection,
  findCorrection,
  insertCorrection,
  storeReview,
} from './corrections.js';
import {
  actOnMatch,
  noSuchMatch,
  requireAllowed,
  requireNotBlockedBy,
  requireRole,
  requireVersion,
} from './guards.js';
import { findMatch, updateMatch } from './store.js';

const MAX_CORRECTIONS = 50;

/** Stores the actor's answer, which also settles their own alerts about the match. */
const answer = async (change, match, values) => {
  await updateMatch(change, match, { declined: false, ...values });
  await markMatchRead(change.trx, change.actorId, match.id);
};

const agreeOn = async (change, match, result) => {
  const agreed = Object.fromEntries(RESULT_FIELDS.map(field => [field, result[field]]));
  await answer(change, match, { ...agreed, status: 'approved' });
  await countMatch(change.trx, change.players.get(match.recorder_id).country, agreed.played_on);
};

// A match approved by accepting a correction holds other values than the opponent is approving.
const isApprovedAsRecorded = match =>
  match.status === 'approved' && match.corrections.at(-1)?.state !== 'accepted';

export const approveMatch = (db, actorId, matchId, version) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireRole('approve', match, actorId);
    if (isApprovedAsRecorded(match)) return;
    requireAllowed('approve', match, actorId);
    requireVersion(match, version);

    await dropOpenCorrection(change.trx, match);
    await agreeOn(change, match, match);
    await raiseAlert(change, match.recorder_id, match.id, 'approved');
  });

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
    if (changedFields(match, proposal, RESULT_FIELDS).length === 0) {
      throw invalid('score', UNCHANGED_CORRECTION_MESSAGE);
    }
    if (match.corrections.length >= MAX_CORRECTIONS) {
      throw invalid('corrections', `A match can be corrected at most ${MAX_CORRECTIONS} times.`);
    }
    await requireVenue(change.trx, proposal.venue_id, 'venue_id');

    if (!(await insertCorrection(change.trx, match, proposal))) throw new Refusal('id_taken');
    await answer(change, match, { status: 'disputed' });
    await raiseAlert(change, match.recorder_id, match.id, 'correction');
  });
  return { match: corrected, isNew };
};

const VERDICTS = {
  accept: { state: 'accepted', alert: 'approved', apply: agreeOn },
  reject: {
    state: 'rejected',
    alert: 'rejected',
    apply: (change, match) => answer(change, match, { status: 'pending' }),
  },
};

/** `action` is 'accept' or 'reject'. A correction never changes, so its id serves as the version. */
export const reviewCorrection = async (db, actorId, correctionId, action) => {
  const { state, alert, apply } = VERDICTS[action];
  const matchId = (await findCorrection(db, correctionId))?.match_id;
  if (!matchId) throw noSuchMatch();

  return actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireRole(action, match, actorId);
    const correction = await findCorrection(change.trx, correctionId);
    if (correction?.match_id !== matchId) throw new Refusal('stale_version');
    if (correction.reviewed && correction.state === state) return;
    if (correction.state !== 'open') throw new Refusal('stale_version');
    requireAllowed(action, match, actorId);

    await storeReview(change.trx, correctionId, state);
    await apply(change, match, correction);
    await raiseAlert(change, match.opponent_id, match.id, alert);
  });
};

const decline = async (change, match) => {
  await dropOpenCorrection(change.trx, match);
  await answer(change, match, { status: 'pending', declined: true });
};

export const declineMatch = (db, actorId, matchId) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireAllowed('decline', match, actorId);
    if (!match.declined) await decline(change, match);
  });

export const undeclineMatch = (db, actorId, matchId) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireAllowed('undecline', match, actorId);
    if (match.declined) await answer(change, match, { declined: false });
  });

/** Declines every unapproved match that a player recorded against the actor. Both are locked. */
export const declineAllFrom = async (change, recorderId) => {
  const rows = await change.trx
    .selectFrom('matches')
    .select('id')
    .where('recorder_id', '=', recorderId)
    .where('opponent_id', '=', change.actorId)
    .where('status', 'in', ACTIONS.decline.statuses)
    .where('declined', '=', 0)
    .execute();
  for (const { id } of rows) await decline(change, await findMatch(change.trx, id));
};
