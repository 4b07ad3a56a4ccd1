import assert from 'node:assert/strict';
import { test } from 'node:test';

import { recorderFirst, scoreFor } from '../matches.js';
import { isValidScore } from '../score.js';

const PAIRS = [0, 1, 2, 3].flatMap(a => [0, 1, 2, 3].map(b => [a, b]));

test('of the sixteen pairs only 0-0 and 3-3 are refused', () => {
  const refused = PAIRS.filter(([a, b]) => !isValidScore(a, b));
  assert.deepEqual(refused, [
    [0, 0],
    [3, 3],
  ]);
});

test('games are whole numbers from 0 to 3', () => {
  for (const games of [-1, 4, 2.5, '3', null, NaN]) assert.equal(isValidScore(games, 1), false);
});

test('each player reads a score from their own side', () => {
  const result = { recorder_games: 3, opponent_games: 1 };
  assert.deepEqual(scoreFor('recorder', result), { mine: 3, theirs: 1, outcome: 'win' });
  assert.deepEqual(scoreFor('opponent', result), { mine: 1, theirs: 3, outcome: 'loss' });
  assert.equal(scoreFor('opponent', { recorder_games: 2, opponent_games: 2 }).outcome, 'draw');
});

test('a score entered from either side is stored recorder-first', () => {
  for (const [recorder_games, opponent_games] of PAIRS) {
    const result = { recorder_games, opponent_games };
    for (const role of ['recorder', 'opponent']) {
      assert.deepEqual(recorderFirst(role, scoreFor(role, result)), result);
    }
  }
});
