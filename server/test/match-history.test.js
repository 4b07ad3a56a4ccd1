import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertInvariants } from './support/invariants.js';
import { ok, resultOf } from './support/players.js';
import { alertKinds, refused, times, useServer } from './support/suite.js';

describe("a match's history", () => {
  const server = useServer();

  const disputed = async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const match = await bob.correct(await ann.record(bob));
    return { ann, bob, cy, match, path: `/corrections/${match.corrections[0].id}` };
  };

  test('holds each edit with what it replaced, placed among the corrections', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const recorded = await ann.record(bob);
    const venue = await ann.addVenue({ name: 'Old Mill' });
    const first = await ann.edit(recorded, { venue_id: venue.id });
    await ann.edit(recorded, { venue_id: venue.id });
    const second = await ann.edit(await bob.correct(first), { played_on: '2024-05-01' });

    const told = (await bob.approve(second)).edits.map(edit => [
      edit.corrections_before,
      { ...resultOf(edit.previous), venue: edit.previous.venue },
      { ...resultOf(edit), venue: edit.venue },
    ]);
    const [a, b, c] = [recorded, first, second].map(m => ({ ...resultOf(m), venue: m.venue }));
    assert.deepEqual(told, [
      [0, a, b],
      [1, b, c],
    ]);
  });

  test('says what closed each correction', async () => {
    const endings = [
      ['review', 'accepted', ({ ann, match }) => ann.accept(match)],
      ['review', 'rejected', ({ ann, match }) => ann.reject(match)],
      ['edit', 'rejected', ({ ann, match }) => ann.edit(match, resultOf(match.corrections[0]))],
      ['approval', 'rejected', ({ bob, match }) => bob.approve(match)],
      ['decline', 'rejected', ({ bob, match }) => bob.decline(match)],
      [
        'decline',
        'rejected',
        ({ ann, bob }) => bob.put(`/blocks/${ann.id}`, { decline_pending: true }),
      ],
      ['withdrawal', 'rejected', ({ bob, match }) => bob.withdraw(match)],
      ['deletion', 'rejected', ({ bob }) => bob.delete('/account')],
    ];
    for (const [closedBy, state, end] of endings) {
      const cast = await disputed();
      assert.equal(cast.match.corrections[0].closed_by, null);
      await end(cast);
      const [correction] = (await cast.ann.match(cast.match)).corrections;
      assert.deepEqual([correction.closed_by, correction.state], [closedBy, state]);
    }
  });

  test('starts afresh with a new opponent, even after the former one has blocked', async () => {
    for (const toGuest of [false, true]) {
      const { ann, bob, cy, match } = await disputed();
      await ann.edit(match, { opponent_games: 0 });
      await ok(bob.put(`/blocks/${ann.id}`, { decline_pending: true }));
      const opponent = toGuest ? { guest_name: 'Other Bob' } : { opponent_id: cy.id };
      const moved = await ann.edit(await ann.match(match), { ...opponent, opponent_games: 2 });

      assert.deepEqual([moved.edits, moved.corrections, moved.declined], [[], [], false]);
      assert.deepEqual([await bob.matches(), await bob.alerts()], [[], []]);
    }
  });

  test('holds at most a hundred edits', async () => {
    const [ann] = await server.players('Ann');
    let match = await ann.record('Uncle Ray');
    for (let count = 0; count < 100; count += 1) {
      match = await ann.edit(match, { opponent_games: count % 2 });
    }
    const edit = { version: match.version, opponent_games: 2 };
    await refused(ann.patch(`/matches/${match.id}`, edit), 422, 'invalid', 'edits');
  });

  test('lets only its author withdraw a correction, which can then not be reviewed', async () => {
    const { ann, bob, cy, match, path } = await disputed();
    await refused(ann.delete(path), 403, 'wrong_role');
    await refused(cy.delete(path), 404, 'not_found');

    const withdrawn = await bob.withdraw(match);
    assert.deepEqual([withdrawn.status, withdrawn.version], ['pending', match.version + 1]);
    assert.equal((await ok(ann.get('/alerts'))).unread, 0);
    await refused(ann.post(`${path}/accept`), 409, 'stale_version');
    await refused(ann.post(`${path}/reject`), 409, 'stale_version');

    const again = await bob.correct(withdrawn);
    assert.deepEqual(await ok(bob.delete(path)), again);
  });

  test('has one winner when a withdrawal races an acceptance', async () => {
    const race = async () => {
      const { ann, bob, match, path } = await disputed();
      const replies = await Promise.all([bob.delete(path), ann.post(`${path}/accept`)]);
      assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409]);
      assert.deepEqual(await ann.match(match), replies.find(({ status }) => status === 200).body);
    };
    await Promise.all(times(10, race));
    await assertInvariants(server.db);
  });

  test('remembers that its recorder kept it, for as long as that decline stands', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    const keep = player => player.post(`/matches/${match.id}/keep`);
    await refused(keep(ann), 409, 'wrong_status');
    const declined = await bob.decline(match);
    await refused(keep(bob), 403, 'wrong_role');

    await ok(keep(ann));
    assert.deepEqual(await ok(keep(ann)), { ...declined, kept: true });
    assert.deepEqual(await alertKinds(bob, match), ['new_result']);
    await ann.edit(declined, { opponent_games: 0 });
    assert.equal((await bob.decline(match)).kept, false);
  });
});
