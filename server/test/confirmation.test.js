import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { ok, resultOf } from './support/players.js';
import { alertKinds, idsOf, refused, useServer } from './support/suite.js';

describe('confirming a match', () => {
  const server = useServer();

  const recorded = async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    return { ann, bob, match: await ann.record(bob) };
  };
  const suggest = (player, match, values) =>
    player.post(`/matches/${match.id}/corrections`, {
      version: match.version,
      ...resultOf(match),
      ...values,
    });
  const unread = async player => (await ok(player.get('/alerts'))).unread;

  test('approval alerts the recorder once, and settles the alert that asked', async () => {
    const { ann, bob, match } = await recorded();
    const approved = await bob.approve(match);
    assert.deepEqual(await bob.approve(match), approved);
    assert.deepEqual(await alertKinds(ann, match), ['approved']);
    assert.deepEqual([await unread(ann), await unread(bob)], [1, 0]);
  });

  test('nobody approves or corrects a version that they did not see', async () => {
    const { ann, bob, match } = await recorded();
    await ann.edit(match, { opponent_games: 0 });
    const path = `/matches/${match.id}/approve`;
    await refused(bob.post(path, { version: 1 }), 409, 'stale_version');
    await refused(bob.post(path), 422, 'invalid', 'version');
    await refused(suggest(bob, match, { opponent_games: 2 }), 409, 'stale_version');
  });

  test('an accepted correction is applied, and keeps what it replaced', async () => {
    const { ann, bob, match } = await recorded();
    const { id, name, city, country } = await bob.addVenue({ name: 'Old Mill', city: 'York' });
    const result = { venue_id: id, played_on: '2024-05-03', recorder_games: 1, opponent_games: 2 };
    const reply = await suggest(bob, match, { ...result, note: 'It was "Friday".\nSorry!' });
    assert.deepEqual([reply.status, reply.body.status], [201, 'disputed']);
    assert.deepEqual(resultOf(reply.body), resultOf(match));

    const accepted = await ann.accept(reply.body);
    const [correction] = accepted.corrections;
    assert.deepEqual([accepted.status, resultOf(accepted)], ['approved', result]);
    assert.deepEqual(correction, {
      ...result,
      id: correction.id,
      created_at: correction.created_at,
      match_id: match.id,
      proposed_by: bob.id,
      venue: { id, name, city, country },
      note: 'It was "Friday".\nSorry!',
      state: 'accepted',
      closed_by: 'review',
      previous: { ...resultOf(match), venue: match.venue },
    });
    await ann.accept(accepted);
    assert.deepEqual(await alertKinds(ann, match), ['correction']);
    assert.deepEqual(await alertKinds(bob, match), ['new_result', 'approved']);
  });

  test('a rejection returns the match to pending, and its repeat spares the next', async () => {
    const { ann, bob, match } = await recorded();
    const rejected = await ann.reject(await bob.correct(match));
    assert.deepEqual([rejected.status, resultOf(rejected)], ['pending', resultOf(match)]);

    const again = await bob.correct(rejected, { opponent_games: 2 });
    assert.deepEqual(await ann.reject(rejected), again);
    assert.deepEqual(await alertKinds(bob, match), ['new_result', 'rejected']);
  });

  test('a correction that something else closed can no longer be reviewed', async () => {
    const overtakers = [
      ({ bob }, match) => bob.approve(match),
      ({ bob }, match) => bob.decline(match),
      ({ ann }, match) => ann.edit(match, { opponent_games: 0 }),
    ];
    for (const overtake of overtakers) {
      const cast = await recorded();
      const after = await overtake(cast, await cast.bob.correct(cast.match));
      const [{ id, state }] = after.corrections;
      assert.deepEqual([state, after.recorder_games], ['rejected', 3]);
      await refused(cast.ann.post(`/corrections/${id}/accept`), 409, 'stale_version');
      await refused(cast.ann.post(`/corrections/${id}/reject`), 409, 'stale_version');
    }
  });

  test('a repeated correction is one correction, with or without an id', async () => {
    for (const id of [randomUUID(), undefined]) {
      const { ann, bob, match } = await recorded();
      const first = await suggest(bob, match, { id, opponent_games: 2 });
      const second = await suggest(bob, match, { id, opponent_games: 2 });
      assert.deepEqual([first.status, second.status, second.body], [201, 200, first.body]);
      assert.deepEqual(await alertKinds(ann, match), ['correction']);
    }
  });

  test('a correction is checked like a match, and must differ from it', async () => {
    const { ann, bob, match } = await recorded();
    const wrong = {
      score: [{ note: 'No change' }, { opponent_games: 3 }],
      venue_id: [{ venue_id: randomUUID() }],
      note: [{ opponent_games: 2, note: 'x'.repeat(281) }],
    };
    for (const [field, cases] of Object.entries(wrong)) {
      for (const values of cases) await refused(suggest(bob, match, values), 422, 'invalid', field);
    }
    const [{ id }] = (await bob.correct(await ann.record(bob))).corrections;
    await refused(suggest(bob, match, { id, opponent_games: 2 }), 409, 'id_taken');
  });

  test('a match holds fifty corrections, oldest first', async () => {
    const { ann, bob, match: first } = await recorded();
    let match = first;
    for (let count = 0; count < 50; count += 1) {
      match = await ann.reject(await bob.correct(match, { opponent_games: 2, note: `${count}` }));
    }
    assert.ok(match.corrections.every(({ note }, index) => note === `${index}`));
    await refused(suggest(bob, match, { opponent_games: 2 }), 422, 'invalid');
    assert.equal((await bob.approve(match)).status, 'approved');
  });

  test('a decline shows to the recorder, and approving or correcting undoes it', async () => {
    const { ann, bob, match } = await recorded();
    await bob.decline(match);
    assert.deepEqual([(await ann.match(match)).declined, await unread(bob)], [true, 0]);
    const corrected = await bob.correct(await bob.match(match));
    const approved = await bob.approve(await bob.decline(corrected));
    assert.deepEqual([corrected.declined, approved.declined], [false, false]);
  });

  describe('with a block', () => {
    test('everything pending from that player is declined in one step', async () => {
      const { ann, bob, match } = await recorded();
      const [cy] = await server.players('Cy');
      const disputed = await bob.correct(await ann.record(bob));
      await bob.approve(await ann.record(bob));
      await Promise.all([bob.record(ann), cy.record(bob)]);

      await ok(bob.put(`/blocks/${ann.id}`, { decline_pending: true }));
      const declined = (await bob.matches()).filter(each => each.declined);
      assert.deepEqual(idsOf(declined).sort(), idsOf([match, disputed]).sort());
      assert.equal(await unread(bob), 1);
    });

    test('the blocked player can neither edit nor correct, and raises no alert', async () => {
      const { ann, bob, match } = await recorded();
      const his = await bob.record(ann);
      await ok(bob.put(`/blocks/${ann.id}`));

      const edit = ann.patch(`/matches/${match.id}`, { version: 1, opponent_games: 0 });
      await refused(edit, 422, 'opponent_unavailable');
      await refused(suggest(ann, his, { opponent_games: 2 }), 422, 'opponent_unavailable');
      await ann.approve(his);
      assert.deepEqual(await alertKinds(bob, his), []);
      assert.equal((await bob.match(match)).declined, false);
    });

    test('it is listed for the blocker alone, and can be undone', async () => {
      const [ann, bob] = await server.players('Ann', 'Bob');
      await ok(bob.put(`/blocks/${ann.id}`, {}));
      await ok(bob.put(`/blocks/${ann.id}`));
      assert.deepEqual((await bob.get('/blocks')).body.players, [
        { id: ann.id, display_name: 'Ann' },
      ]);
      assert.deepEqual((await ann.get('/blocks')).body.players, []);

      await ok(bob.delete(`/blocks/${ann.id}`));
      assert.equal((await ann.record(bob)).status, 'pending');
    });

    test('a private player can be blocked only by someone who has met them', async () => {
      const [ann, hid] = await server.players('Ann', { name: 'Hid', visibility: 'private' });
      await refused(ann.put(`/blocks/${hid.id}`), 404, 'not_found');
      await refused(ann.put(`/blocks/${randomUUID()}`), 404, 'not_found');
      await refused(ann.put(`/blocks/${ann.id}`), 422, 'invalid');
      await hid.record(ann);
      assert.equal((await ann.put(`/blocks/${hid.id}`)).status, 204);
    });
  });

  describe('from the inbox', () => {
    test('alerts page newest first, and are read one by one or by match', async () => {
      const { ann, bob, match } = await recorded();
      const [second, third] = [await ann.record(bob), await ann.record(bob)];
      const page = await ok(bob.get('/alerts?limit=2'));
      const rest = await ok(bob.get(`/alerts?limit=2&cursor=${page.next}`));
      const alerts = [...page.alerts, ...rest.alerts];
      assert.deepEqual(
        alerts.map(alert => [alert.match_id, alert.read]),
        [third, second, match].map(({ id }) => [id, false]),
      );
      assert.deepEqual([page.unread, rest.next], [3, null]);

      const path = `/alerts/${alerts[0].id}/read`;
      await refused(ann.post(path), 404, 'not_found');
      await ok(bob.post(path));
      await ok(bob.post(path, {}));
      await ok(ann.post(`/matches/${second.id}/read`));
      await ok(bob.post(`/matches/${match.id}/read`));
      assert.deepEqual(
        (await bob.alerts()).map(alert => alert.read),
        [true, false, true],
      );
    });

    test("all of a player's alerts can be read at once, and nobody else's", async () => {
      const { ann, bob } = await recorded();
      await Promise.all([ann.record(bob), bob.record(ann)]);
      assert.equal((await bob.post('/alerts/read')).status, 204);
      assert.deepEqual([await unread(bob), await unread(ann)], [0, 1]);
    });
  });
});
