import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { MAX_WAITERS_PER_PLAYER } from '../src/features/feed/waiters.js';
import { holdFeed } from './support/held-feed.js';
import { clientFor, ok } from './support/players.js';
import { idsOf, refused, times, useServer } from './support/suite.js';

// Each request would wait 25 seconds if nothing ended it.
describe('a request for news', { timeout: 20_000, concurrency: true }, () => {
  const server = useServer();

  test('is held until a match changes, and then tells both players', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const held = await Promise.all([holdFeed(ann), holdFeed(bob)]);
    const match = await ann.record(bob);
    for (const { reply } of held) assert.deepEqual((await ok(reply)).matches, [match]);

    const { reply } = await holdFeed(bob);
    await ok(ann.delete(`/matches/${match.id}`));
    assert.deepEqual((await ok(reply)).removed, [match.id]);
  });

  test('is answered at once if there is news already, and empty when its time is up', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const { sync } = await ok(bob.get('/matches'));
    const quiet = await ok(bob.get(`/matches?since=${sync}&wait=0.2`));
    assert.deepEqual([quiet.matches, quiet.sync], [[], sync]);
    await ann.record(bob);
    assert.equal((await ok(bob.get(`/matches?since=${sync}&wait=25`))).matches.length, 1);
  });

  test('goes on waiting through writes that change nothing for its player', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const match = await ann.record(bob);
    const held = await holdFeed(bob);
    await ann.edit(match, {});
    await ann.record(cy);
    await held.assertWaiting();
    await ann.edit(match, { opponent_games: 2 });
    assert.deepEqual(idsOf((await ok(held.reply)).matches), [match.id]);
  });

  test('tells of alerts read on another phone, also just before it came', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await ann.record(bob);
    const { reply } = await holdFeed(bob);
    await ok(bob.post('/alerts/read'));
    const { sync, unread } = await ok(reply);
    assert.equal(unread, 0);
    assert.equal((await ok(bob.get(`/matches?since=${sync}&wait=25&unread=1`))).unread, 0);
  });

  test('tells of a changed profile, and of a block', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const changes = [
      () => ann.updateProfile({ region: 'Kent' }),
      () => ann.put(`/blocks/${bob.id}`),
    ];
    for (const [index, change] of changes.entries()) {
      const { reply } = await holdFeed(ann);
      await change();
      assert.equal((await ok(reply)).revision, index + 1);
    }
  });

  test('ends at sign-out, for that phone alone, and at deletion', async () => {
    const [ann] = await server.players('Ann');
    const { email, password } = ann;
    const { token } = await ok(ann.post('/auth/signin', { email, password }));
    const tablet = clientFor(server.url, token);
    const [onPhone, onTablet] = await Promise.all([holdFeed(ann), holdFeed(tablet)]);

    await ok(tablet.post('/auth/signout'));
    await refused(onTablet.reply, 401, 'unauthorized');
    await onPhone.assertWaiting();
    await ok(ann.delete('/account'));
    await refused(onPhone.reply, 401, 'account_deleted');
  });

  test("gives way to the player's newer ones, past the limit", async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const oldest = await holdFeed(bob);
    const newer = await Promise.all(times(MAX_WAITERS_PER_PLAYER, () => holdFeed(bob)));
    assert.deepEqual((await ok(oldest.reply)).matches, []);
    await ann.record(bob);
    for (const { reply } of newer) assert.equal((await ok(reply)).matches.length, 1);
  });

  test('is refused for a wait that is too long, or no number', async () => {
    const [ann] = await server.players('Ann');
    const { sync } = await ok(ann.get('/matches'));
    for (const wait of ['26', '-1', 'soon', '', '1&wait=2']) {
      await refused(ann.get(`/matches?since=${sync}&wait=${wait}`), 422, 'invalid', 'wait');
    }
  });
});

// A missed write shows as an empty reply, so these rounds need no deadline.
describe('a request for news that races a write', () => {
  const server = useServer();

  test('never misses it', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    let { sync } = await ok(bob.get('/matches'));
    for (let round = 0; round < 60; round += 1) {
      const asking = sleep(round % 6).then(() => ok(bob.get(`/matches?since=${sync}&wait=25`)));
      const [feed, match] = await Promise.all([asking, ann.record(bob)]);
      assert.deepEqual(idsOf(feed.matches), [match.id]);
      sync = feed.sync;
    }
  });
});
