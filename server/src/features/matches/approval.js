import { RESULT_FIELDS } from '../../../../rules/matches.js';
import { countMatch } from '../community/activity.js';
import { markMatchRead, raiseAlert } from '../inbox/alerts.js';
import { actOnMatch, requireAllowed, requireRole, requireVersion } from './guards.js';
import { closeCorrections } from './steps.js';
import { updateMatch } from './store.js';
import { removeReplaced, requireNoDuplicate } from './twins.js';

/** Stores the actor's answer, which undoes a decline and settles their own alerts about the match. */
export const storeAnswer = async (change, match, values) => {
  await updateMatch(change, match, { declined: false, ...values });
  await markMatchRead(change.trx, change.actorId, match.id);
};

/** Locks the match with the values of `result`, and counts it. */
export const agreeOn = async (change, match, result, aboutTwins) => {
  const agreed = Object.fromEntries(RESULT_FIELDS.map(field => [field, result[field]]));
  const distinct_from = await requireNoDuplicate(change.trx, { ...match, ...agreed }, aboutTwins);
  await storeAnswer(change, match, { ...agreed, distinct_from, status: 'approved' });
  await countMatch(change.trx, change.players.get(match.recorder_id).country, agreed.played_on);
};

/** A match approved by accepting a correction holds other values than the opponent is approving. */
export const isApprovedAsRecorded = match =>
  match.status === 'approved' && match.corrections.at(-1)?.state !== 'accepted';

/** `aboutTwins` is `{ rematch, distinct_from, replaces }`. */
export const approveMatch = (db, actorId, matchId, version, aboutTwins = {}) =>
  actOnMatch(db, { actorId, matchId }, async (change, match) => {
    requireRole('approve', match, actorId);
    const isRepeat = isApprovedAsRecorded(match);
    if (!isRepeat) {
      requireAllowed('approve', match, actorId);
      requireVersion(match, version);
    }
    await removeReplaced(change, match, aboutTwins.replaces);
    if (isRepeat) return;

    await closeCorrections(change.trx, [match], 'approval');
    await agreeOn(change, match, match, aboutTwins);
    await raiseAlert(change, match.recorder_id, match.id, 'approved');
  });
