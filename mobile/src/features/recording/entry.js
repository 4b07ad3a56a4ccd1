import { v7 as timeOrderedId } from 'uuid';

import { localDay } from '../../../../rules/dates';
import { changedFields, resultOf, rivalOf, roleOf } from '../../../../rules/matches';
import { isValidScore } from '../../../../rules/score';
import { resultPhrase } from '../../utils/matchText';

// An entry is a match form's values: the server's fields, and the `rival` and `venue` to show.

export const opponentFields = ({ id, display_name, tag }) => ({
  rival: { id, display_name, tag },
  opponent_id: id,
  guest_name: id ? null : display_name,
});

// The server stores time-ordered ids faster than random ones.
export const newMatchId = () => timeOrderedId();

/** A new entry has its id from the start, so however often it is sent it is one match. */
export const newEntry = (me, kept) => ({
  rival: null,
  opponent_id: null,
  guest_name: null,
  played_on: localDay(),
  ...kept,
  id: newMatchId(),
  recorder_id: me,
  venue_id: kept.venue?.id ?? null,
  recorder_games: 0,
  opponent_games: 0,
});

export const entryOf = (match, me) => ({
  ...resultOf(match),
  id: match.id,
  recorder_id: match.recorder_id,
  opponent_id: match.opponent_id,
  guest_name: match.guest_name,
  rival: rivalOf(match, me),
  venue: match.venue,
});

const differIn = (fields, a, b) => changedFields(a, b, fields).length > 0;

/** Whether two entries differ in who was played or when. */
export const isAnotherMeeting = (a, b) =>
  differIn(['opponent_id', 'guest_name', 'played_on'], a, b);

// Each input of the form: its fields, and what is shown for them.
const INPUTS = [
  [['opponent_id', 'guest_name'], 'rival'],
  [['recorder_games', 'opponent_games']],
  [['venue_id'], 'venue'],
  [['played_on']],
];

/** The inputs of an entry, each one whole, that the player has changed from the match's. */
export const ownChanges = (match, entry) => {
  const names = INPUTS.filter(([fields]) => differIn(fields, match, entry)).flat(2);
  return Object.fromEntries(names.map(name => [name, entry[name]]));
};

export const entryPhrase = (entry, me) =>
  resultPhrase(roleOf(entry, me), entry, entry.rival.display_name);

/** What saving will record, or what is still missing. */
export const entrySentence = (entry, me, consequence) => {
  if (!entry.rival) return 'Choose your opponent and the score.';
  if (!isValidScore(entry.recorder_games, entry.opponent_games)) return 'Now the score, in games.';
  let next = 'They will be asked to confirm.';
  if (roleOf(entry, me) === 'opponent') next = 'They will be asked to review this.';
  else if (!entry.opponent_id) next = 'Only you will see it.';
  return `${entryPhrase(entry, me)}. ${consequence || next}`;
};
