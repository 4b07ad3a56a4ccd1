import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { MAX_UNANSWERED } from '../../rules/actions.js';
import { DAY, timestamp } from '../src/db/values.js';
import { removeSettledLinks } from '../src/features/guests/links.js';
import {
  handoversOf,
  linkGuest,
  opponentsOf,
  seedGuestMatches,
  unlinkGuest,
} from './support/guests.js';
import { assertInvariants } from './support/invariants.js';
import { openPhone } from './support/phone.js';
import { ok } from './support/players.js';
import { idsOf, refused, useServer } from './support/suite.js';

const rename = (player, guest_name, new_name, merge) =>
  player.post('/guests/rename', { guest_name, new_name, merge });

const recordAgainst = async (player, ...names) => {
  const matches = [];
  for (const name of names) matches.push(await player.record(name));
  return matches;
};

describe('renaming and merging guests', () => {
  const server = useServer();

  test("a rename covers every spelling of one guest, and nobody else's", async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await recordAgainst(ann, 'Paul A', 'PAUL A', 'Paula');
    await bob.record('Paul A');
    const phone = await openPhone(ann);

    assert.deepEqual(await ok(rename(ann, ' paul  a', 'Paul Adams')), { matches: 2 });
    assert.deepEqual(await opponentsOf(ann), ['Paul Adams', 'Paul Adams', 'Paula']);
    assert.deepEqual(await opponentsOf(bob), ['Paul A']);
    await phone.assertCatchesUp();

    const before = await ann.matches();
    assert.deepEqual(await ok(rename(ann, 'Paul A', 'Paul Adams')), { matches: 2 });
    assert.deepEqual(await ann.matches(), before);
  });

  test('a change of case is a rename, and no merge', async () => {
    const [ann] = await server.players('Ann');
    await recordAgainst(ann, 'tom reed', 'Tom Reed');
    await ok(rename(ann, 'tom reed', 'Tom Reed'));
    assert.deepEqual(await opponentsOf(ann), ['Tom Reed', 'Tom Reed']);
  });

  test('two guests are merged only when that is asked for', async () => {
    const [ann] = await server.players('Ann');
    await recordAgainst(ann, 'T. Reed', 'Tom Reed');
    await refused(rename(ann, 'T. Reed', 'tom reed'), 422, 'invalid', 'new_name');
    await refused(rename(ann, 'T. Reed', 'Deleted player'), 422, 'invalid', 'new_name');
    assert.deepEqual(await opponentsOf(ann), ['T. Reed', 'Tom Reed']);

    assert.deepEqual(await ok(rename(ann, 'T. Reed', 'Tom Reed', true)), { matches: 2 });
    assert.deepEqual(await opponentsOf(ann), ['Tom Reed', 'Tom Reed']);
  });
});

describe('linking a guest, and undoing it', () => {
  const server = useServer();

  test("only that guest's matches go, with nothing of how they were edited", async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const matches = await recordAgainst(ann, 'Jan', 'JAN', 'Ján', cy);
    await ann.edit(matches[0], { opponent_games: 0 });
    const strangers = await cy.record('Jan Secret');
    const phones = [await openPhone(ann), await openPhone(bob)];

    for (const attempt of ['first', 'repeat']) {
      const reply = await ok(linkGuest(ann, 'jan', bob, [...matches, strangers]));
      assert.deepEqual(reply, { linked: 2, remaining: 0 }, attempt);
      assert.equal((await bob.alerts()).length, 2);
    }
    assert.deepEqual(await opponentsOf(ann), ['Bob', 'Bob', 'Cy', 'Ján']);
    assert.deepEqual((await bob.match(matches[0])).edits, []);
    assert.deepEqual(await cy.match(strangers), strangers);
    const { links } = await handoversOf(ann);
    assert.deepEqual(
      links.map(link => [
        link.guest_name.toLowerCase(),
        link.player_id,
        link.invited,
        link.unapproved,
      ]),
      [['jan', bob.id, false, 2]],
    );
    for (const phone of phones) await phone.assertCatchesUp();
  });

  test('a player who may not be named gets nothing', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', {
      name: 'Cy',
      visibility: 'private',
    });
    const matches = await recordAgainst(ann, 'Jan');
    await ok(bob.put(`/blocks/${ann.id}`));
    await refused(linkGuest(ann, 'Jan', bob, matches), 422, 'opponent_unavailable');
    await refused(linkGuest(ann, 'Jan', cy, matches), 422, 'opponent_unavailable');
    await refused(
      linkGuest(ann, 'Jan', { id: randomUUID() }, matches),
      422,
      'opponent_unavailable',
    );
    await refused(linkGuest(ann, 'Jan', ann, matches), 422, 'invalid');
    assert.deepEqual(await opponentsOf(ann), ['Jan']);
  });

  test('an undo takes back all but the approved, and leaves other matches alone', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const matches = await recordAgainst(ann, 'Jan', 'Jan', 'Jan', 'Jan');
    const others = await recordAgainst(ann, 'Bobby', bob);
    await ok(linkGuest(ann, 'Jan', bob, matches));
    await ok(linkGuest(ann, 'Bobby', bob, others));
    await bob.approve(await bob.match(matches[0]));
    await bob.correct(await bob.match(matches[1]), { opponent_games: 2, note: 'Who is Jan?' });
    await bob.decline(matches[2]);
    const phones = [await openPhone(ann), await openPhone(bob)];

    assert.deepEqual(await ok(unlinkGuest(bob, 'Jan', ann)), { unlinked: 0 });
    assert.deepEqual(await ok(unlinkGuest(ann, 'Jan', bob)), { unlinked: 3 });
    assert.deepEqual(await ok(unlinkGuest(ann, 'Jan', bob)), { unlinked: 0 });

    for (const match of matches.slice(1)) {
      const { guest_name, status, declined, corrections } = await ann.match(match);
      assert.deepEqual([guest_name, status, declined, corrections], ['Jan', 'pending', false, []]);
    }
    const kept = idsOf([matches[0], ...others]).sort();
    assert.deepEqual(idsOf(await bob.matches()).sort(), kept);
    assert.deepEqual((await bob.alerts()).map(alert => alert.match_id).sort(), kept);
    for (const phone of phones) await phone.assertCatchesUp();
    await assertInvariants(server.db);
  });

  test('a match that was linked before it was sent can be taken back too', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const unsent = { id: randomUUID() };
    assert.deepEqual(await ok(linkGuest(ann, 'Jan', bob, [unsent])), { linked: 0, remaining: 0 });
    await ann.record(bob, unsent);
    assert.deepEqual(await ok(unlinkGuest(ann, 'Jan', bob)), { unlinked: 1 });
    assert.deepEqual(await opponentsOf(ann), ['Jan']);
  });

  test('of an undo and an approval at once, exactly one happens', async () => {
    for (let round = 0; round < 10; round += 1) {
      const [ann, bob] = await server.players('Ann', 'Bob');
      const match = await ann.record('Jan');
      await ok(linkGuest(ann, 'Jan', bob, [match]));
      const [{ unlinked }, approval] = await Promise.all([
        ok(unlinkGuest(ann, 'Jan', bob)),
        bob.post(`/matches/${match.id}/approve`, { version: 2 }),
      ]);
      const { status, guest_name } = await ann.match(match);
      assert.deepEqual(
        [approval.status, status, guest_name],
        unlinked ? [404, 'pending', 'Jan'] : [200, 'approved', null],
      );
    }
    await assertInvariants(server.db);
  });

  test('an old link is forgotten once there is nothing to undo', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record('Jan');
    await ok(linkGuest(ann, 'Jan', bob, [match]));
    await server.db
      .updateTable('linked_matches')
      .set({ linked_at: timestamp(-31 * DAY) })
      .execute();

    await removeSettledLinks(server.db);
    assert.equal((await handoversOf(ann)).links.length, 1);
    await bob.approve(await bob.match(match));
    await removeSettledLinks(server.db);
    assert.deepEqual((await handoversOf(ann)).links, []);
  });
});

describe('a rivalry longer than the limit on unanswered results', () => {
  const server = useServer({ env: { RATE_LIMITS: 'on' } });

  test('is linked in parts', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const matches = await seedGuestMatches(server.db, ann, ['Jan'], MAX_UNANSWERED);
    const earlier = await recordAgainst(ann, bob, bob);
    const allOrNone = { opponent_id: bob.id, match_ids: idsOf(matches) };
    await refused(ann.post('/matches/link', allOrNone), 422, 'too_many_unanswered');

    const link = () => ok(linkGuest(ann, 'Jan', bob, matches));
    assert.deepEqual(await link(), { linked: MAX_UNANSWERED - 2, remaining: 2 });
    assert.deepEqual(await link(), { linked: MAX_UNANSWERED - 2, remaining: 2 });
    for (const match of earlier) await bob.approve(match);
    assert.deepEqual(await link(), { linked: MAX_UNANSWERED, remaining: 0 });
  });
});
