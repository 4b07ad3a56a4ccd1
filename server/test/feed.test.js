import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { openPhone } from './support/phone.js';
import { ok } from './support/players.js';
import { seedCareer } from './support/seed.js';
import { idsOf, refused, times, useServer } from './support/suite.js';

const encode = position => Buffer.from(JSON.stringify(position)).toString('base64url');

describe("a player's history", () => {
  const server = useServer();

  test('pages by day, then by when it was recorded, over both roles', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const recorded = [];
    for (const [index, day] of [3, 1, 3, 2, 1, 3, 2].entries()) {
      const [recorder, opponent] = index % 2 ? [ann, bob] : [bob, ann];
      recorded.push(await recorder.record(opponent, { played_on: `2024-05-0${day}` }));
    }
    const keyOf = match => match.played_on + match.created_at + match.id;
    recorded.sort((a, b) => (keyOf(a) < keyOf(b) ? 1 : -1));

    const pages = [await ok(ann.get('/matches?limit=3'))];
    while (pages.at(-1).next) {
      pages.push(await ok(ann.get(`/matches?limit=3&cursor=${pages.at(-1).next}`)));
    }
    assert.deepEqual(idsOf(pages.flatMap(page => page.matches)), idsOf(recorded));
    assert.equal((await ok(ann.get('/matches?limit=7'))).next, null);
  });

  test('refuses a limit, cursor or sync value that it never gave out', async () => {
    const [ann] = await server.players('Ann');
    const wrong = {
      limit: ['0', '1001', '2.5', 'x', '', '1&limit=2'],
      cursor: ['x', '', encode(['a']), encode([1, 2, 3]), encode(['\0', '', '']), 'a&cursor=b'],
      since: ['', '7', 'abc.x', 'abc.1.%00', 'abc.-1'],
    };
    for (const [field, values] of Object.entries(wrong)) {
      for (const value of values) {
        await refused(ann.get(`/matches?${field}=${value}`), 422, 'invalid', field);
      }
    }
  });

  test('starts again for a sync value from another epoch or from the future', async () => {
    const [ann] = await server.players('Ann');
    const [epoch, seq] = (await ok(ann.get('/matches'))).sync.split('.');
    for (const since of [`00.${seq}`, `${epoch}.${Number(seq) + 1}`, `${epoch}.99999999999`]) {
      await refused(ann.get(`/matches?since=${since}`), 409, 'sync_reset');
    }
  });

  test('a poll keeps its sync value until a match changes', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    const { sync } = await ok(bob.get('/matches'));
    const quiet = { matches: [], removed: [], sync, more: false, revision: 0 };
    assert.deepEqual(await ok(bob.get(`/matches?since=${sync}`)), { ...quiet, unread: 1 });

    await ok(bob.post(`/matches/${match.id}/read`));
    assert.equal((await ok(bob.get('/matches'))).sync, sync);
    await ann.edit(match, {});
    await ann.updateProfile({ region: 'Yorkshire' });
    await bob.updateProfile({ region: 'Kent' });
    const feed = await ok(bob.get(`/matches?since=${sync}`));
    assert.deepEqual(feed, { ...quiet, unread: 0, revision: feed.revision });
  });

  test('a rename reaches both phones without raising the version', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    const phones = [await openPhone(ann), await openPhone(bob)];
    await ann.updateProfile({ display_name: 'Annie' });
    for (const phone of phones) {
      assert.deepEqual((await phone.poll()).matches, [
        { ...match, recorder: { ...match.recorder, display_name: 'Annie' } },
      ]);
    }
  });

  test('a match that leaves is removed, and one that comes back is not', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const [deleted, moved, returned] = await Promise.all(times(3, () => ann.record(bob)));
    const phone = await openPhone(bob);
    await ok(ann.delete(`/matches/${deleted.id}`));
    await ann.edit(moved, { opponent_id: cy.id });
    await ann.edit(await ann.edit(returned, { opponent_id: cy.id }), { opponent_id: bob.id });

    const { matches, removed } = await phone.poll();
    assert.deepEqual([idsOf(matches), removed], [[returned.id], [deleted.id, moved.id]]);
  });

  test('one change to 2,300 matches arrives a thousand at a time', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const venues = [await ann.addVenue()];
    await seedCareer(server.db, { player: ann, opponents: [bob], venues, count: 2300 });
    const phone = await openPhone(bob);
    await ann.updateProfile({ display_name: 'Annie' });

    const replies = [await phone.poll(), await phone.poll(), await phone.poll()];
    assert.deepEqual(
      replies.map(({ matches, more }) => `${matches.length} ${more}`),
      ['1000 true', '1000 true', '300 false'],
    );
    await phone.assertCatchesUp();

    await ann.updateProfile({ display_name: 'Anna' });
    await phone.poll();
    await ann.updateProfile({ display_name: 'Anne' });
    await phone.assertCatchesUp();
  });

  test('the feed skips nothing while many players write at once', async () => {
    const [hub, ...rivals] = await server.players(...times(9, index => `Player ${index}`));
    const phone = await openPhone(hub);
    const play = async rival => {
      for (let round = 0; round < 12; round += 1) {
        const match = await rival.record(hub);
        if (round % 4 === 1) await hub.approve(match);
        if (round % 4 === 2) await ok(rival.delete(`/matches/${match.id}`));
        if (round === 7) await rival.updateProfile({ display_name: `${rival.name} II` });
      }
    };

    let isPlaying = true;
    const playing = Promise.all(rivals.map(play)).finally(() => (isPlaying = false));
    while (isPlaying) await phone.poll();
    await playing;
    await phone.assertCatchesUp();
    assert.equal(phone.matches.size, 8 * 9);
  });
});
