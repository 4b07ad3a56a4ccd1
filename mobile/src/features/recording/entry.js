import { v7 as timeOrderedId } from 'uuid';

import { localDay } from '../../../../rules/dates';
import { RESULT_FIELDS, rivalOf, roleOf } from '../../../../rules/matches';
import { isValidScore } from '../../../../rules/score';
import { resultPhrase } from '../../utils/matchText';

// An entry is a match form's values: the server's fields, and the `rival` and `venue` to show.

export const opponentFields = ({ id, display_name, tag }) => ({
  rival: { id, display_name, tag },
  opponent_id: id,
  guest_name: id ? null : display_name,
});

/** A new entry has its id from the start, so however often it is sent it is one match. */
export const newEntry = (me, kept) => ({
  rival: null,
  opponent_id: null,
  guest_name: null,
  played_on: localDay(),
  ...kept,
  // The server stores time-ordered ids faster than random ones.
  id: timeOrderedId(),
  recorder_id: me,
  venue_id: kept.venue?.id ?? null,
  recorder_games: 0,
  opponent_games: 0,
});

export const resultOf = match => Object.fromEntries(RESULT_FIELDS.map(name => [name, match[name]]));

export const entryOf = (match, me) => ({
  ...resultOf(match),
  id: match.id,
  recorder_id: match.recorder_id,
  opponent_id: match.opponent_id,
  guest_name: match.guest_name,
  rival: rivalOf(match, me),
  venue: match.venue,
});

export const entryPhrase = (entry, me) =>
  resultPhrase(roleOf(entry, me), entry, entry.rival.display_name);

/** What saving will record, or what is still missing. */
export const entrySentence = (entry, me) => {
  if (!entry.rival) return 'Choose your opponent and the score.';
  if (!isValidScore(entry.recorder_games, entry.opponent_games)) return 'Now the score, in games.';
  let next = 'They will be asked to confirm.';
  if (roleOf(entry, me) === 'opponent') next = 'They will be asked to review this.';
  else if (!entry.opponent_id) next = 'Only you will see it.';
  return `${entryPhrase(entry, me)}. ${next}`;
};
