import { object } from 'yup';

import * as fields from '../fields.js';
import { isGameCount, isValidScore, SCORE_MESSAGE } from '../score.js';
import { across, clientId, isGiven, optional } from './common.js';

export const MAX_NOTE_LENGTH = 280;

const resultSchema = object({
  id: clientId,
  venue_id: fields.id('Choose a venue.'),
  played_on: fields.playedOn,
  recorder_games: fields.games,
  opponent_games: fields.games,
}).test(
  across(
    'score',
    SCORE_MESSAGE,
    // A side that is out of range has its own message.
    ({ recorder_games: a, opponent_games: b }) =>
      !isGameCount(a) || !isGameCount(b) || isValidScore(a, b),
  ),
);

/** A new match. An edit is checked with it too, once laid over the stored values. */
export const matchSchema = resultSchema
  .shape({
    opponent_id: fields.id('Choose an opponent.', optional),
    guest_name: fields.personName('Name', optional),
  })
  .test(
    across(
      'opponent_id',
      'Choose an opponent.',
      v => isGiven(v.opponent_id) !== isGiven(v.guest_name),
    ),
  );

export const versionSchema = object({ version: fields.version });

export const correctionSchema = resultSchema.shape({
  version: fields.version,
  note: fields.paragraphs('Note', 1, MAX_NOTE_LENGTH, optional),
});

export const UNCHANGED_CORRECTION_MESSAGE = 'Change the score, the date or the venue.';
