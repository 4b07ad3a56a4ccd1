// "I didn't play this", and what the recorder may say to that.

import { ACTIONS } from '../../../../rules/actions.js';
import { markMatchesRead } from '../inbox/alerts.js';
import { storeAnswer } from './approval.js';
import { actOnMatch, requireAllowed } from './guards.js';
import { closeCorrections } from './steps.js';
import { annotateMatch, setStatuses } from './store.js';

/** Declines matches that one player recorded against the actor. Each needs only `{ id, status }`. */
export const declineMatches = async (change, recorderId, matches) => {
  const ids = matches.map(({ id }) => id);
  await closeCorrections(change.trx, matches, 'decline');
  await setStatuses(change, recorderId, ids, { status: 'pending', declined: true });
  await markMatchesRead(change.trx, change.actorId, ids);
};

export const declineMatch = (db, actorId, matchId) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireAllowed('decline', match, actorId);
    if (!match.declined) await declineMatches(change, match.recorder_id, [match]);
  });

export const undeclineMatch = (db, actorId, matchId) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireAllowed('undecline', match, actorId);
    if (match.declined) await storeAnswer(change, match, { declined: false });
  });

/** Declines every unapproved match that a player recorded against the actor. Both are locked. */
export const declineAllFrom = async (change, recorderId) => {
  const matches = await change.trx
    .selectFrom('matches')
    .select(['id', 'status'])
    .where('recorder_id', '=', recorderId)
    .where('opponent_id', '=', change.actorId)
    .where('status', 'in', ACTIONS.decline.statuses)
    .where('declined', '=', 0)
    .execute();
  await declineMatches(change, recorderId, matches);
};

/** The recorder stands by a declined match, which then waits for nobody. */
export const keepMatch = (db, actorId, matchId) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireAllowed('keep', match, actorId);
    if (!match.kept) await annotateMatch(change, match, { kept: true });
  });
