import assert from 'node:assert/strict';
import { test } from 'node:test';

import { statisticsOf, totalsOf, twelveMonths } from '../statistics.js';

const player = (id, display_name = id) => ({ id, display_name, deleted: false });
const [me, tom] = [player('me'), player('tom')];

const match = (recorder, opponent, score, rest) => ({
  recorder,
  recorder_id: recorder.id,
  opponent,
  opponent_id: opponent?.id ?? null,
  recorder_games: Number(score[0]),
  opponent_games: Number(score[2]),
  played_on: '2026-12-20',
  status: 'approved',
  declined: false,
  ...rest,
});

test('results count from the player’s side, whoever recorded them', () => {
  const totals = totalsOf(
    [match(me, tom, '3-1'), match(tom, me, '0-3'), match(tom, me, '3-2'), match(me, tom, '2-2')],
    'me',
  );
  assert.deepEqual(totals, {
    played: 4,
    wins: 2,
    losses: 1,
    draws: 1,
    gamesWon: 10,
    gamesLost: 6,
    winPercentage: 50,
  });
});

test('the win percentage is rounded, and absent with no matches', () => {
  const matches = [match(me, tom, '3-0'), match(me, tom, '3-0'), match(me, tom, '0-3')];
  assert.equal(statisticsOf(matches, 'me').winPercentage, 67);
  assert.equal(statisticsOf([], 'me').winPercentage, null);
});

test('what the player declined is left out, and what was declined of theirs is not', () => {
  const declined = { status: 'pending', declined: true };
  const matches = [match(tom, me, '3-0', declined), match(me, tom, '3-0', declined)];
  assert.equal(statisticsOf(matches, 'me').played, 1);
  assert.equal(statisticsOf(matches, 'me').wins, 1);
  assert.equal(statisticsOf(matches, 'me', { approvedOnly: true }).played, 0);
});

test('namesakes stay apart, and a guest’s spellings come together', () => {
  const matches = [
    match(me, tom, '3-0'),
    match(me, player('other', 'tom'), '3-0'),
    match(me, null, '3-0', { guest_name: 'René' }),
    match(me, null, '0-3', { guest_name: 'RENÉ' }),
  ];
  const rows = statisticsOf(matches, 'me').headToHead.map(({ key, played }) => [key, played]);
  assert.deepEqual(rows, [
    ['guest:rené', 2],
    ['tom', 1],
    ['other', 1],
  ]);
});

test('the chart has twelve months, the empty ones included', () => {
  const days = ['2027-01-01', '2026-02-28', '2026-02-01', '2026-01-31'];
  const { perMonth, lastMonth } = statisticsOf(
    days.map(played_on => match(me, tom, '3-0', { played_on })),
    'me',
  );
  const months = twelveMonths(perMonth, lastMonth);
  assert.equal(months[0].month, '2026-02');
  assert.deepEqual(
    months.map(({ matches }) => matches),
    [2, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 1],
  );
});
