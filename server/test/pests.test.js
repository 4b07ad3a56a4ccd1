import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { MAX_UNANSWERED } from '../../rules/actions.js';
import { assertInvariants } from './support/invariants.js';
import { openPhone } from './support/phone.js';
import { ok, resultOf } from './support/players.js';
import { seedMatches } from './support/seed.js';
import { refused, times, useServer } from './support/suite.js';

const flooded = async (server, count) => {
  const [pest, ann, bob] = await server.players('Pest', 'Ann', 'Bob');
  const first = await pest.record(ann);
  const copy = { ...resultOf(first), recorder_id: pest.id, opponent_id: ann.id, status: 'pending' };
  await seedMatches(
    server.db,
    times(count - 1, () => copy),
  );
  const recording = async () => pest.post('/matches', await pest.entryAgainst(ann));
  return { pest, ann, bob, first, recording };
};

describe('a player who sends too many results', () => {
  const server = useServer({ env: { RATE_LIMITS: 'on' } });

  test('is stopped at the limit, however many arrive at once', async () => {
    const { pest, ann, bob, first, recording } = await flooded(server, MAX_UNANSWERED - 2);
    const replies = await Promise.all(times(5, recording));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 201, 422, 422, 422]);
    assert.match(await refused(recording(), 422, 'too_many_unanswered', 'opponent_id'), /1,000/);

    assert.equal((await pest.post('/matches', first)).status, 200);
    await pest.record(bob);
    await ann.record(pest);
    await ann.approve(await pest.edit(first, { opponent_games: 0 }));
    await ok(recording());
  });

  test('cannot pass it by moving a match, or by asking again about a declined one', async () => {
    const { pest, ann, first, recording } = await flooded(server, MAX_UNANSWERED);
    const declined = await ann.decline(first);
    await ok(recording());
    const edits = [
      [declined, { opponent_games: 0 }],
      [await pest.record('Ann'), { opponent_id: ann.id }],
    ];
    for (const [{ id, version }, edit] of edits) {
      await refused(pest.patch(`/matches/${id}`, { version, ...edit }), 422, 'too_many_unanswered');
    }
  });

  test('meets a block as they would a private player', async () => {
    const { pest, ann, recording } = await flooded(server, MAX_UNANSWERED);
    await ok(ann.put(`/blocks/${pest.id}`));
    await refused(recording(), 422, 'opponent_unavailable');
  });
});

describe('a pest on a server without limits', () => {
  const server = useServer();

  test('has a whole flood declined in one step, which reaches both phones', async () => {
    const { pest, ann, first, recording } = await flooded(server, MAX_UNANSWERED + 200);
    await ok(recording());
    await ann.correct(first);
    const phones = await Promise.all([pest, ann].map(openPhone));
    await ok(ann.put(`/blocks/${pest.id}`, { decline_pending: true }));

    const declined = (await ann.matches()).filter(match => match.declined);
    assert.equal(declined.length, MAX_UNANSWERED + 201);
    assert.equal((await ok(ann.get('/alerts'))).unread, 0);
    for (const phone of phones) await phone.assertCatchesUp();
    await assertInvariants(server.db);
  });

  test('keeps the name they were blocked under, in the list and in the export', async () => {
    const [pest, ann] = await server.players('Pest', 'Ann');
    await ok(ann.put(`/blocks/${pest.id}`));
    await pest.updateProfile({ visibility: 'private', display_name: 'New Name' });
    await ok(ann.put(`/blocks/${pest.id}`));

    const listed = [{ id: pest.id, display_name: 'Pest' }];
    assert.deepEqual((await ok(ann.get('/blocks'))).players, listed);
    assert.deepEqual((await ok(ann.get('/account/export'))).blocks, listed);
    await ok(ann.delete(`/blocks/${pest.id}`));
    await refused(ann.put(`/blocks/${pest.id}`), 404, 'not_found');
  });
});
