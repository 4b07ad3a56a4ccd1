import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MAX_ANSWERED_AT_ONCE } from '../../rules/schemas/matches.js';
import { assertInvariants } from './support/invariants.js';
import { ok } from './support/players.js';
import { alertKinds, idsOf, refused, times, useServer } from './support/suite.js';

const seen = ({ id, version }) => ({ id, version });
const on = day => ({ played_on: `2023-03-${String(day + 1).padStart(2, '0')}` });

const approveAll = (player, matches) =>
  player.post('/matches/approve', { matches: matches.map(seen) });

const settleAll = (player, pairs) =>
  player.post('/matches/settle', {
    pairs: pairs.map(([keep, drop]) => ({ keep: seen(keep), drop: seen(drop) })),
  });

describe('answering many results at once', () => {
  const server = useServer();

  test('approves each once, with its alert and its place in the aggregate', async () => {
    const [ann, bob, cy] = await server.players({ name: 'Ann', country: 'NZ' }, 'Bob', 'Cy');
    const results = await Promise.all(times(5, day => ann.record(bob, on(day))));
    results.push(await bob.correct(await ann.record(bob, on(9))), await cy.record(bob));

    const reply = await ok(approveAll(bob, results));
    assert.deepEqual([reply.matches.length, reply.removed, reply.left_out], [7, [], []]);
    assert.ok(reply.matches.every(({ status }) => status === 'approved'));
    assert.deepEqual((await ok(approveAll(bob, results))).left_out, []);

    assert.equal((await bob.match(results[5])).corrections[0].closed_by, 'approval');
    assert.deepEqual(await alertKinds(cy, results[6]), ['approved']);
    assert.equal((await ok(bob.get('/alerts'))).unread, 0);
    const { rows } = await ok(bob.get('/aggregate?period=2023-03'));
    assert.deepEqual(rows, [{ country: 'NZ', period: '2023-03', matches: 6 }]);
  });

  test('leaves out what has changed, has a twin or is not theirs, and says why', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const [plain, edited, twin, gone] = await Promise.all(
      times(4, day => ann.record(bob, on(day))),
    );
    await ann.edit(edited, { opponent_games: 0 });
    const own = await bob.record(ann, on(2));
    await ok(ann.delete(`/matches/${gone.id}`));
    const strangers = await ann.record(cy);

    const reply = await ok(approveAll(bob, [edited, twin, plain, gone, own, strangers]));
    assert.deepEqual(idsOf(reply.matches), [plain.id]);
    assert.deepEqual(reply.left_out, [
      { id: edited.id, code: 'stale_version' },
      { id: twin.id, code: 'possible_duplicate' },
      { id: gone.id, code: 'not_found' },
      { id: own.id, code: 'wrong_role' },
      { id: strangers.id, code: 'not_found' },
    ]);
    const approved = (await ann.matches()).filter(({ status }) => status === 'approved');
    assert.deepEqual(idsOf(approved), [plain.id]);
  });

  test('refuses a list that is malformed, repeats a match or is too long', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    const tooMany = times(MAX_ANSWERED_AT_ONCE + 1, () => ({ id: randomUUID(), version: 1 }));
    for (const matches of [undefined, 'all', [null], [{ id: match.id }], tooMany]) {
      await refused(bob.post('/matches/approve', { matches }), 422, 'invalid', 'matches');
    }
    await refused(approveAll(bob, [match, match]), 422, 'invalid');
    await refused(bob.post('/matches/settle', { pairs: [{ keep: seen(match) }] }), 422, 'invalid');
    assert.deepEqual(await bob.match(match), match);
  });

  const rivalry = async days => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const anns = await Promise.all(times(days, day => ann.record(bob, on(day))));
    const bobs = await Promise.all(times(days, day => bob.record(ann, on(day))));
    return { ann, bob, anns, bobs };
  };

  test('settles twins in every state, and is safe to repeat', async () => {
    const { ann, bob, anns, bobs } = await rivalry(5);
    await ann.edit(anns[3], { opponent_games: 0 });
    const pairs = [
      [anns[0], bobs[0]],
      [await bob.approve(anns[1], {}), bobs[1]],
      [await ann.approve(bobs[2], {}), anns[2]],
      [anns[3], bobs[3]],
      [bobs[4], anns[4]],
    ];
    for (let sent = 0; sent < 2; sent += 1) {
      const reply = await ok(settleAll(bob, pairs));
      assert.deepEqual(reply.removed, [bobs[0].id, bobs[1].id]);
      assert.deepEqual(reply.left_out, [
        { id: anns[3].id, code: 'stale_version' },
        { id: bobs[4].id, code: 'wrong_role' },
      ]);
    }
    assert.equal((await ann.match(anns[0])).status, 'approved');
    assert.equal((await ann.match(anns[2])).declined, true);
    assert.deepEqual(await bob.match(bobs[3]), bobs[3]);
  });

  test('leaves one of each pair when both rivals settle at the same moment', async () => {
    const { ann, bob, anns, bobs } = await rivalry(12);
    const pair = (theirs, own) => theirs.map((match, day) => [match, own[day]]);
    await Promise.all([ok(settleAll(ann, pair(bobs, anns))), ok(settleAll(bob, pair(anns, bobs)))]);
    const left = (await ann.matches()).map(({ played_on, status }) => ({ played_on, status }));
    assert.deepEqual(left, times(12, day => ({ ...on(day), status: 'approved' })).reverse());
    await assertInvariants(server.db);
  });
});
