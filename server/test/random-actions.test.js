import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import fc from 'fast-check';

import { assertInvariants } from './support/invariants.js';
import { openPhone } from './support/phone.js';
import { resultOf } from './support/players.js';
import { useServer } from './support/suite.js';

const dayOf = n => `2024-05-${10 + n}`;
const correctionPath = match => `/corrections/${match.corrections.at(-1)?.id ?? match.id}`;

// Each takes a scene and returns the request as a function, so that it can be sent twice.
const MOVES = {
  record: s => () => s.recorder.post('/matches', s.entry),
  approve: s => () => s.opponent.post(`${s.path}/approve`, { version: s.version }),
  correct: s => () =>
    s.opponent.post(`${s.path}/corrections`, {
      ...resultOf(s.match),
      version: s.version,
      played_on: dayOf(s.n),
      note: 'A note',
    }),
  accept: s => () => s.recorder.post(`${correctionPath(s.match)}/accept`),
  reject: s => () => s.recorder.post(`${correctionPath(s.match)}/reject`),
  withdraw: s => () => s.opponent.delete(correctionPath(s.match)),
  keep: s => () => s.recorder.post(`${s.path}/keep`),
  edit: s => () => s.recorder.patch(s.path, { version: s.version, played_on: dayOf(s.n) }),
  move: s => () => s.recorder.patch(s.path, { version: s.version, opponent_id: s.other.id }),
  toGuest: s => () => s.recorder.patch(s.path, { version: s.version, guest_name: 'Guest' }),
  link: s => () =>
    s.recorder.post('/matches/link', { opponent_id: s.other.id, match_ids: [s.match.id] }),
  decline: s => () => s.opponent.post(`${s.path}/decline`),
  undecline: s => () => s.opponent.delete(`${s.path}/decline`),
  remove: s => () => s.recorder.delete(s.path),
  block: s => () => s.opponent.put(`/blocks/${s.recorder.id}`, { decline_pending: true }),
  unblock: s => () => s.opponent.delete(`/blocks/${s.recorder.id}`),
  rename: s => () => s.other.put('/profile', { display_name: `Name ${s.n}`, country: 'GB' }),
  leave: s => () => s.other.delete('/account'),
};
const COMMON = ['record', 'record', 'correct', 'correct', 'correct', 'accept', 'reject', 'edit'];

const step = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES), ...COMMON, ...COMMON),
  pick: fc.nat(99),
  n: fc.nat(5),
  twist: fc.constantFrom('none', 'none', 'none', 'none', 'stale', 'intruder', 'poll'),
});

describe('random actions by four players', () => {
  const server = useServer();
  const all = table => server.db.selectFrom(table).selectAll().orderBy('id').execute();
  const tally = async () =>
    (await server.db.selectFrom('activity').select('matches').execute()).reduce(
      (sum, row) => sum + row.matches,
      0,
    );

  const sceneFor = async ({ pick, n, twist }, players, match, venue_id) => {
    const other = players[pick % players.length];
    const actor = id => (twist === 'intruder' ? other : (players.find(p => p.id === id) ?? other));
    return {
      match,
      n,
      other,
      path: `/matches/${match.id}`,
      version: twist === 'stale' ? match.version + 1 : match.version,
      recorder: actor(match.recorder_id),
      opponent: actor(match.opponent_id),
      entry: await other.entryAgainst(players[n] ?? 'Guest', { venue_id }),
    };
  };

  test('keep the invariants, do nothing twice and reach every phone', async () => {
    const succeeded = new Set();

    const play = async steps => {
      const players = await server.players('Ann', 'Bob', 'Cy', 'Di');
      const phones = await Promise.all(players.map(openPhone));
      const first = await players[0].record(players[1]);
      const seen = new Map([[first.id, first]]);
      const approved = new Map();
      const talliedBefore = await tally();

      for (const each of steps) {
        const match = [...seen.values()].at(-1 - (each.pick % Math.min(seen.size, 3)));
        const send = MOVES[each.move](await sceneFor(each, players, match, first.venue_id));
        const { status, body } = await send();
        assert.ok(status < 500);
        if (status >= 300) continue;
        succeeded.add(each.move);

        if (body.recorder) seen.set(body.id, body);
        if (body.status === 'approved' && !approved.has(body.id)) approved.set(body.id, body);
        if (each.move !== 'leave') {
          const alerts = await all('alerts');
          const repeat = await send();
          assert.deepEqual([repeat.status < 300, repeat.body], [true, body]);
          assert.deepEqual(await all('alerts'), alerts);
        }
        if (each.twist === 'poll') await Promise.allSettled(phones.map(phone => phone.poll()));
      }

      await assertInvariants(server.db);
      assert.equal((await tally()) - talliedBefore, approved.size);
      for (const [index, player] of players.entries()) {
        if ((await player.get('/profile')).status === 401) continue;
        await phones[index].assertCatchesUp();
        for (const was of approved.values()) {
          if (![was.recorder_id, was.opponent_id].includes(player.id)) continue;
          const now = await player.match(was);
          assert.deepEqual([now.version, resultOf(now)], [was.version, resultOf(was)]);
        }
      }
    };

    const steps = fc.array(step, { minLength: 25, maxLength: 40 });
    await fc.assert(fc.asyncProperty(steps, play), { seed: 20260331, numRuns: 25 });
    assert.deepEqual([...succeeded].sort(), Object.keys(MOVES).sort());
  });
});
