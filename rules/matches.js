import { guestKey } from './guests.js';
import { outcomeOf } from './score.js';

/** What a correction can change. */
export const RESULT_FIELDS = ['venue_id', 'played_on', 'recorder_games', 'opponent_games'];

/** What the recorder enters, and an edit can change. */
export const ENTRY_FIELDS = ['opponent_id', 'guest_name', ...RESULT_FIELDS];

export const resultOf = match => Object.fromEntries(RESULT_FIELDS.map(name => [name, match[name]]));

export const changedFields = (before, after, fields) =>
  fields.filter(field => (before[field] ?? null) !== (after[field] ?? null));

export const roleOf = (match, playerId) => {
  if (match.recorder_id === playerId) return 'recorder';
  return match.opponent_id === playerId ? 'opponent' : null;
};

export const statusLabel = status => (status === 'approved' ? 'Validated' : 'Not Validated');

/** Turns recorder-first games, of a match or a correction, into those of the player in `role`. */
export const scoreFor = (role, { recorder_games, opponent_games }) => {
  const mine = role === 'recorder' ? recorder_games : opponent_games;
  const theirs = role === 'recorder' ? opponent_games : recorder_games;
  return { mine, theirs, outcome: outcomeOf(mine, theirs) };
};

/** The inverse of `scoreFor`. */
export const recorderFirst = (role, { mine, theirs }) =>
  role === 'recorder'
    ? { recorder_games: mine, opponent_games: theirs }
    : { recorder_games: theirs, opponent_games: mine };

// A long career repeats a few guests' names thousands of times, and normalising is slow.
const guestKeys = new WeakMap();

/** One value per person played: a player's id, or a guest's key. */
export const rivalKey = (match, playerId) => {
  if (match.opponent_id) {
    return match.recorder_id === playerId ? match.opponent_id : match.recorder_id;
  }
  if (!guestKeys.has(match)) guestKeys.set(match, `guest:${guestKey(match.guest_name)}`);
  return guestKeys.get(match);
};

/** The other person in a match. A guest has no id. */
export const rivalOf = (match, playerId) => {
  if (!match.opponent_id) return { id: null, display_name: match.guest_name, deleted: false };
  return match.recorder_id === playerId ? match.opponent : match.recorder;
};

export const isDeclinedBy = (match, playerId) => match.declined && match.opponent_id === playerId;

export const openCorrectionOf = match => match.corrections.find(({ state }) => state === 'open');
