import { awaitedPlayer, isFrozen } from '../../../rules/actions';
import { changedFields, rivalOf, scoreFor } from '../../../rules/matches';
import { fold } from '../../../rules/text';
import { formatDay } from './days';

/** "You beat Tom 3-1": always the reader's games first, with a verb that says who won. */
export const resultPhrase = (role, result, rivalName, subject = 'You') => {
  const { mine, theirs, outcome } = scoreFor(role, result);
  const score = `${mine}-${theirs}`;
  return {
    win: `${subject} beat ${rivalName} ${score}`,
    loss: `${subject} lost ${score} to ${rivalName}`,
    draw: `${subject} drew ${score} with ${rivalName}`,
  }[outcome];
};

export const markedAsYou = name => `${name} (you)`;

/**
 * The recorder and the opponent of a match, each with their games in `result`. Where they share a
 * name, that of `me` is marked.
 */
export const sidesOf = (match, result, me) => {
  const names = [match.recorder.display_name, match.opponent?.display_name ?? match.guest_name];
  const areNamesakes = me && fold(names[0]) === fold(names[1]);
  return ['recorder', 'opponent'].map((role, index) => ({
    role,
    id: match[role]?.id,
    name: areNamesakes && match[role]?.id === me ? markedAsYou(names[index]) : names[index],
    games: result[`${role}_games`],
  }));
};

/** "Maya 3, Tom 1": each number beside its player. */
export const namedScore = (match, result, me) =>
  sidesOf(match, result, me)
    .map(({ name, games }) => `${name} ${games}`)
    .join(', ');

export const venueLabel = ({ name, city }) => (city ? `${name}, ${city}` : name);

/** Where the match stands, and whose move it is. */
export const standingOf = (match, me) => {
  const name = rivalOf(match, me).display_name;
  if (match.unsent) return match.held ? 'Needs your attention' : 'Saved on this phone';
  if (match.status === 'approved') return 'Approved by both players';
  if (!match.opponent_id) return 'Pending · not on the app';
  if (match.declined) return `Pending · declined by ${match.opponent_id === me ? 'you' : name}`;
  if (isFrozen(match)) return 'Pending · cannot be confirmed';
  const status = match.status === 'disputed' ? 'Disputed' : 'Pending';
  return `${status} · waiting for ${awaitedPlayer(match) === me ? 'you' : name}`;
};

/** The same for a sent match, as a sentence. */
export const standingSentence = (match, me) => {
  const name = rivalOf(match, me).display_name;
  if (match.status === 'approved') return 'Both players have approved the match.';
  if (!match.opponent_id) return `${name} is not on the app.`;
  if (isFrozen(match)) return 'The other player has deleted their account.';
  if (match.declined) return `${match.opponent_id === me ? 'You' : name} declined the match.`;
  const awaited = awaitedPlayer(match) === me ? 'you' : name;
  return `${match.status === 'disputed' ? 'A correction' : 'The result'} is waiting for ${awaited}.`;
};

const ASPECTS = [
  { label: 'Score', fields: ['recorder_games', 'opponent_games'], show: namedScore },
  { label: 'Date', fields: ['played_on'], show: (match, result) => formatDay(result.played_on) },
  { label: 'Venue', fields: ['venue_id'], show: (match, result) => venueLabel(result.venue) },
];

/** What differs between two versions of a match's result, as `{ label, from, to }`. */
export const differences = (match, before, after, me) =>
  ASPECTS.filter(({ fields }) => changedFields(before, after, fields).length > 0).map(
    ({ label, show }) => ({ label, from: show(match, before, me), to: show(match, after, me) }),
  );
