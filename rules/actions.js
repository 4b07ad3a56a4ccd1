import { roleOf } from './matches.js';

const UNAPPROVED = ['pending', 'disputed'];

/** How many results one player may leave waiting for another's answer. */
export const MAX_UNANSWERED = 1000;

/** Who may do what in which status. The server enforces it, and screens draw buttons from it. */
export const ACTIONS = {
  approve: { role: 'opponent', statuses: UNAPPROVED },
  correct: { role: 'opponent', statuses: ['pending'] },
  withdraw: { role: 'opponent', statuses: ['disputed'] },
  decline: { role: 'opponent', statuses: UNAPPROVED, evenFrozen: true },
  undecline: { role: 'opponent', statuses: UNAPPROVED, evenFrozen: true },
  accept: { role: 'recorder', statuses: ['disputed'] },
  reject: { role: 'recorder', statuses: ['disputed'] },
  edit: { role: 'recorder', statuses: UNAPPROVED },
  delete: { role: 'recorder', statuses: UNAPPROVED, evenFrozen: true },
  keep: { role: 'recorder', statuses: ['pending'], onlyDeclined: true, evenFrozen: true },
};

/** Once a player has deleted their account, nobody is left to agree to a change. */
export const isFrozen = match => Boolean(match.recorder.deleted || match.opponent?.deleted);

/**
 * Why the player may not take the action ('outsider', 'wrong_role', 'wrong_status' or 'frozen'),
 * or null if they may.
 */
export const obstacleTo = (action, match, playerId) => {
  const { role, statuses, onlyDeclined, evenFrozen } = ACTIONS[action];
  const playerRole = roleOf(match, playerId);
  if (!playerRole) return 'outsider';
  if (playerRole !== role) return 'wrong_role';
  if (!statuses.includes(match.status) || (onlyDeclined && !match.declined)) return 'wrong_status';
  return isFrozen(match) && !evenFrozen ? 'frozen' : null;
};

export const may = (action, match, playerId) => obstacleTo(action, match, playerId) === null;

/** The id of the player whose move it is, or null when the match waits for nobody. */
export const awaitedPlayer = match => {
  if (match.declined) return match.kept ? null : match.recorder_id;
  if (match.status === 'approved' || isFrozen(match)) return null;
  return match.status === 'disputed' ? match.recorder_id : match.opponent_id;
};
