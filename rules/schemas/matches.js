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

/** As many as fit into one request with room to spare. */
export const MAX_ANSWERED_AT_ONCE = 250;

/** More matches than a pair plays in a day. */
export const MAX_KNOWN_TWINS = 50;

const listOf = (isItem, items, { max = MAX_ANSWERED_AT_ONCE, ...options } = {}) =>
  fields.field(
    list =>
      !(Array.isArray(list) && list.length <= max && list.every(isItem)) &&
      `Send a list of at most ${max} ${items}.`,
    options,
  );

const replaces = fields.id('The match to replace must be given by its id.', optional);

export const newMatchSchema = matchSchema.shape({
  distinct_from: listOf(fields.isId, 'match ids', { ...optional, max: MAX_KNOWN_TWINS }),
});

const isVersioned = match => fields.isId(match?.id) && Number.isSafeInteger(match.version);

export const acceptanceSchema = object({
  rematch: fields.flag('rematch'),
  distinct_from: listOf(fields.isId, 'match ids', optional),
});

export const approvalSchema = acceptanceSchema.shape({ version: fields.version, replaces });

export const rematchSchema = object({ distinct_from: listOf(fields.isId, 'match ids') });

export const bulkApprovalSchema = object({
  matches: listOf(isVersioned, 'matches, each with its id and version'),
});

export const twinPairsSchema = object({
  pairs: listOf(
    pair => isVersioned(pair?.keep) && isVersioned(pair.drop),
    'pairs, each with the id and version of a match to keep and of one to drop',
  ),
});

export const correctionSchema = resultSchema.shape({
  version: fields.version,
  note: fields.paragraphs('Note', 1, MAX_NOTE_LENGTH, optional),
  replaces,
});

export const UNCHANGED_CORRECTION_MESSAGE = 'Change the score, the date or the venue.';
