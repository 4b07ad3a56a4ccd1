import { object } from 'yup';

import * as fields from './fields.js';
import { VISIBILITIES } from './players.js';
import { isGameCount, isValidScore, SCORE_MESSAGE } from './score.js';

export const FEEDBACK_CATEGORIES = ['idea', 'bug', 'question', 'other'];
export const MAX_NOTE_LENGTH = 280;
export const MAX_LINKED_AT_ONCE = 1000;

const optional = { optional: true };
const isGiven = value => value !== undefined && value !== null;

/** A rule over several fields, reported at one of them. */
const across = (path, message, holds) => ({
  name: path,
  test: (values, { createError }) => holds(values) || createError({ path, message }),
});

const clientId = fields.id('The id must be a UUID.', optional);

export const signUpSchema = object({ email: fields.email, password: fields.password(8) });

// A short password at sign-in is simply a wrong one.
export const signInSchema = object({ email: fields.email, password: fields.password(1) });

export const resetRequestSchema = object({ email: fields.email });

export const resetSchema = signUpSchema.shape({ code: fields.resetCode });

export const profileSchema = object({
  display_name: fields.personName('Display name'),
  country: fields.country,
  region: fields.placeName('Region', 1, 80, optional),
  home_venue_id: fields.id('Choose a home venue from the list.', optional),
  visibility: fields.oneOf(VISIBILITIES, 'Choose who can find you.', optional),
});

export const positionSchema = object({
  lat: fields.coordinate('Latitude', 90),
  lng: fields.coordinate('Longitude', 180),
}).test(across('lat', 'Give both coordinates or neither.', v => isGiven(v.lat) === isGiven(v.lng)));

export const venueSchema = positionSchema.shape({
  id: clientId,
  name: fields.placeName('Name', 3, 80),
  city: fields.placeName('City', 1, 80),
  country: fields.country,
  dry_run: fields.flag('dry_run'),
});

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

export const guestSchema = object({ guest_name: fields.personName('Name') });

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

export const linkSchema = object({
  opponent_id: fields.id('Choose a player.'),
  match_ids: fields.field(
    ids =>
      !(
        Array.isArray(ids) &&
        ids[0] &&
        ids.length <= MAX_LINKED_AT_ONCE &&
        ids.every(fields.isId)
      ) && `Send from 1 to ${MAX_LINKED_AT_ONCE} match ids.`,
  ),
});

export const blockSchema = object({ decline_pending: fields.flag('decline_pending') });

export const feedbackSchema = object({
  category: fields.oneOf(FEEDBACK_CATEGORIES, 'Choose a category.'),
  message: fields.paragraphs('Message', 10, 2000),
});

/**
 * The tidied values of a schema's own fields. Throws yup's ValidationError, whose `inner` lists
 * each problem with its `path`. Other keys never reach yup, which trips over "constructor".
 */
export const validate = (schema, input) => {
  const known = {};
  for (const key of Object.keys(schema.fields)) {
    if (input?.[key] !== undefined) known[key] = input[key];
  }
  return schema.validateSync(known, { abortEarly: false, disableStackTrace: true });
};
