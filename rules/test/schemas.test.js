import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { signUpSchema } from '../schemas/account.js';
import { matchSchema } from '../schemas/matches.js';
import { profileSchema } from '../schemas/profile.js';
import { validate } from '../schemas/validate.js';
import { venueSchema } from '../schemas/venues.js';
import { SCORE_MESSAGE } from '../score.js';

const problemsWith = (schema, input) => {
  try {
    validate(schema, input);
    return {};
  } catch (error) {
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
};
const wrongFields = (schema, input) => Object.keys(problemsWith(schema, input));

const match = {
  opponent_id: randomUUID(),
  venue_id: randomUUID(),
  played_on: '2024-05-04',
  recorder_games: 3,
  opponent_games: 1,
};

test('input is tidied, and unknown keys are left behind', () => {
  const input = { display_name: ' Maya  Lind ', country: 'gb', region: ' ', constructor: 1 };
  assert.deepEqual(validate(profileSchema, input), {
    display_name: 'Maya Lind',
    country: 'GB',
    region: null,
  });
  assert.deepEqual(validate(signUpSchema, { email: ' Maya@Example.COM ', password: ' 6 long ' }), {
    email: 'maya@example.com',
    password: ' 6 long ',
  });
});

test('a name is 2–40 visible characters, and not the one for deleted players', () => {
  const profile = display_name => wrongFields(profileSchema, { display_name, country: 'GB' });
  for (const name of ['Al', '王伟', '𠀋'.repeat(40)]) assert.deepEqual(profile(name), []);
  for (const name of ['A', 'a'.repeat(41), '\u3164\u3164', 'deleted  PLAYER', 'a\uD800', 42]) {
    assert.deepEqual(profile(name), ['display_name']);
  }
});

test('an impossible score gets the one message, and nothing is coerced', () => {
  assert.deepEqual(problemsWith(matchSchema, match), {});
  assert.deepEqual(problemsWith(matchSchema, { ...match, opponent_games: 3 }), {
    score: SCORE_MESSAGE,
  });
  assert.deepEqual(wrongFields(matchSchema, { ...match, recorder_games: '3' }), ['recorder_games']);
});

test('a match names a player or a guest, never both or neither', () => {
  assert.deepEqual(
    wrongFields(matchSchema, { ...match, opponent_id: null, guest_name: 'Ray' }),
    [],
  );
  assert.deepEqual(wrongFields(matchSchema, { ...match, guest_name: 'Ray' }), ['opponent_id']);
  assert.deepEqual(wrongFields(matchSchema, { ...match, opponent_id: null }), ['opponent_id']);
});

test('a venue has both coordinates or neither', () => {
  const venue = { name: 'Old Mill', city: 'York', country: 'GB' };
  assert.deepEqual(wrongFields(venueSchema, { ...venue, lat: 0, lng: 0 }), []);
  assert.deepEqual(wrongFields(venueSchema, { ...venue, lat: 0 }), ['lat']);
  assert.deepEqual(wrongFields(venueSchema, { ...venue, lat: 0, lng: 181 }), ['lng']);
});
