import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { statisticsOf, yearsOf } from '../statistics.js';

const GAMES = { W: [3, 1], L: [0, 3], D: [2, 2] };

/** Matches from `[year, letter]` pairs in order of play, listed newest first as a history is. */
const historyOf = results =>
  results
    .map(([year, letter]) => ({
      recorder_id: 'me',
      opponent_id: 'them',
      played_on: `${year}-01-01`,
      recorder_games: GAMES[letter][0],
      opponent_games: GAMES[letter][1],
    }))
    .reverse();

const yearly = letters => historyOf([...letters].map((letter, index) => [2000 + index, letter]));

test('a draw ends a winning run, and of equal runs the latest is told', () => {
  assert.deepEqual(statisticsOf(yearly('WWDWWL'), 'me').longestRun, {
    wins: 2,
    from: '2003-01-01',
    to: '2004-01-01',
  });
  assert.equal(statisticsOf(yearly('LD'), 'me').longestRun, null);
});

test('form, the longest run and the years agree with a plain reading of any career', () => {
  const result = fc.tuple(fc.integer({ min: 1980, max: 2025 }), fc.constantFrom(...'WWLD'));
  const property = fc.property(fc.array(result, { minLength: 1, size: 'medium' }), results => {
    results.sort(([a], [b]) => a - b);
    const letters = results.map(([, letter]) => letter).join('');
    const { form, longestRun } = statisticsOf(historyOf(results), 'me');
    assert.equal(form.map(outcome => outcome[0].toUpperCase()).join(''), letters.slice(-10));
    assert.equal(longestRun?.wins ?? 0, Math.max(...letters.split(/[LD]/).map(run => run.length)));

    const years = yearsOf(historyOf(results), 'me');
    assert.equal(years.length, results.at(-1)[0] - results[0][0] + 1);
    years.forEach(({ year, played }, index) => {
      assert.equal(year, String(results[0][0] + index));
      assert.equal(played, results.filter(([when]) => when === Number(year)).length);
    });
  });
  fc.assert(property, { seed: 1986 });
});
