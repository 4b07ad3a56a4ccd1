import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { sql } from 'kysely';

import { MAX_UNANSWERED } from '../../rules/actions.js';
import { playerTag } from '../../rules/players.js';
import { DAY, timestamp } from '../src/db/values.js';
import { removeExpiredInvitations } from '../src/features/guests/invitations.js';
import {
  handoversOf,
  invite,
  linkGuest,
  opponentsOf,
  seedGuestMatches,
  unlinkGuest,
} from './support/guests.js';
import { assertInvariants } from './support/invariants.js';
import { openPhone } from './support/phone.js';
import { clientFor, ok } from './support/players.js';
import { idsOf, refused, useServer } from './support/suite.js';

const ROUNDS = 10;

const accept = (player, token) => player.post('/invitations/accept', { token });
const revoke = player => player.post('/invitations/revoke', { guest_name: 'tom reed' });

describe('invitations', () => {
  const server = useServer();
  const preview = token => clientFor(server.url).post('/invitations/preview', { token });
  const rowsOf = table => server.db.selectFrom(table).selectAll().execute();

  /** Ann has invited her guest Tom Reed, whom she has played twice. */
  const setUp = async () => {
    const [ann, tom, cy] = await server.players('Ann', 'Thomas', 'Cy');
    const matches = [await ann.record('Tom Reed'), await ann.record('TOM REED')];
    await ann.record('T. Reed');
    return { ann, tom, cy, matches, token: await invite(ann, 'Tom Reed') };
  };

  test('a link lasts 30 days, is stored hashed, and shows two names and a count', async () => {
    const { ann } = await setUp();
    const { status, body } = await ann.post('/invitations', { guest_name: 'Tom  Reed' });
    assert.equal(status, 201);
    assert.equal(Math.round((Date.parse(body.expires_at) - Date.now()) / DAY), 30);
    assert.ok(!JSON.stringify(await rowsOf('invitations')).includes(body.token));
    assert.deepEqual(await ok(preview(body.token)), {
      inviter: 'Ann',
      guest_name: 'Tom Reed',
      matches: 2,
    });
    assert.deepEqual((await handoversOf(ann)).invitations, [
      { guest_name: 'Tom Reed', expires_at: body.expires_at },
    ]);
    await refused(ann.post('/invitations', { guest_name: 'Nobody' }), 422, 'invalid', 'guest_name');
  });

  test("accepting links that guest's matches, each still to be confirmed", async () => {
    const { ann, tom, matches, token } = await setUp();
    const phones = [await openPhone(ann), await openPhone(tom)];
    for (const attempt of ['first', 'repeat']) {
      const reply = await ok(accept(tom, token));
      assert.deepEqual(reply, { linked: 2, remaining: 0, inviter_id: ann.id }, attempt);
      assert.deepEqual(
        (await tom.alerts()).map(({ kind }) => kind),
        ['new_result', 'new_result'],
      );
    }
    assert.deepEqual(await opponentsOf(ann), ['T. Reed', 'Thomas', 'Thomas']);
    assert.equal((await tom.match(matches[0])).status, 'pending');
    for (const phone of phones) await phone.assertCatchesUp();

    const { invitations, links } = await handoversOf(ann);
    assert.deepEqual(invitations, []);
    assert.deepEqual(
      links.map(link => [link.player_id, link.invited]),
      [[tom.id, true]],
    );
  });

  test('what the sender has undone, a repeat does not link again', async () => {
    const { ann, tom, token } = await setUp();
    await ok(accept(tom, token));
    await ok(unlinkGuest(ann, 'Tom Reed', tom));
    await ok(accept(tom, token));
    assert.deepEqual(await tom.matches(), []);
  });

  const DEATHS = {
    'is used': ({ cy, token }) => ok(accept(cy, token)),
    'has a sibling that is used': async ({ ann, cy }) =>
      ok(accept(cy, await invite(ann, 'Tom Reed'))),
    'is revoked': ({ ann }) => ok(revoke(ann)),
    'has expired': ({ ann }) =>
      server.db
        .updateTable('invitations')
        .set({ expires_at: timestamp(-1) })
        .where('sender_id', '=', ann.id)
        .execute(),
    'is for a guest who was linked by hand': ({ ann, cy, matches }) =>
      ok(linkGuest(ann, 'Tom Reed', cy, matches)),
  };

  for (const [death, kill] of Object.entries(DEATHS)) {
    test(`a link that ${death} fails, also for a later guest of the name`, async () => {
      const scene = await setUp();
      await kill(scene);
      await scene.ann.record('Tom Reed');
      await refused(preview(scene.token), 404, 'not_found');
      await refused(accept(scene.tom, scene.token), 404, 'not_found');
      assert.deepEqual((await handoversOf(scene.ann)).invitations, []);
    });
  }

  test('a token that was never given out fails as a dead one does', async () => {
    const { tom, token } = await setUp();
    for (const wrong of ['', token.slice(1), `${token}\0`]) {
      await refused(preview(wrong), 404, 'not_found');
      await refused(accept(tom, wrong), 404, 'not_found');
    }
    await refused(preview([token]), 422, 'invalid', 'token');
  });

  test('expired invitations are removed, and live ones stay', async () => {
    const [expired, live] = [await setUp(), await setUp()];
    await DEATHS['has expired'](expired);
    await removeExpiredInvitations(server.db);
    const senders = (await rowsOf('invitations')).map(row => row.sender_id);
    assert.deepEqual(
      [senders.includes(expired.ann.id), senders.includes(live.ann.id)],
      [false, true],
    );
  });

  test('a refusal does not use the link up', async () => {
    const { ann, tom, cy, token } = await setUp();
    const [shy, pest] = await server.players({ name: 'Shy', visibility: 'private' }, 'Pest');
    await ok(cy.put(`/blocks/${ann.id}`));
    await ok(ann.put(`/blocks/${pest.id}`));
    await refused(accept(ann, token), 422, 'invalid');
    for (const player of [shy, cy, pest]) {
      await refused(accept(player, token), 422, 'opponent_unavailable');
    }
    assert.equal((await ok(accept(tom, token))).linked, 2);
  });

  test('a link follows its guest through a rename and a merge', async () => {
    const { ann, tom, token } = await setUp();
    await ok(ann.post('/guests/rename', { guest_name: 'Tom Reed', new_name: 'Tommy' }));
    await ann.record('Tom Reed');
    assert.deepEqual(await ok(preview(token)), { inviter: 'Ann', guest_name: 'Tommy', matches: 2 });
    await ok(ann.post('/guests/rename', { guest_name: 'Tommy', new_name: 'T. Reed', merge: true }));
    assert.equal((await ok(accept(tom, token))).linked, 3);
  });

  test('a link whose guest is gone does not pass to another who is given the name', async () => {
    const { ann, matches, token } = await setUp();
    for (const { id } of matches) await ok(ann.delete(`/matches/${id}`));
    await refused(preview(token), 404, 'not_found');
    await ok(ann.post('/guests/rename', { guest_name: 'T. Reed', new_name: 'Tom Reed' }));
    await refused(preview(token), 404, 'not_found');
  });

  test('of two people who accept at once, one wins', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const { ann, tom, cy, token } = await setUp();
      const other = round % 2 ? token : await invite(ann, 'Tom Reed');
      const outcomeOf = async (player, its) => {
        const { status } = await accept(player, its);
        return `${status} ${(await player.matches()).length}`;
      };
      const outcomes = await Promise.all([outcomeOf(tom, token), outcomeOf(cy, other)]);
      assert.deepEqual(outcomes.sort(), ['200 2', '404 0']);
    }
    await assertInvariants(server.db);
  });

  const RIVALS = { 'a revocation': revoke, "the sender's deletion": ann => ann.delete('/account') };

  for (const [name, act] of Object.entries(RIVALS)) {
    test(`accepting at the moment of ${name} links all or nothing`, async () => {
      for (let round = 0; round < ROUNDS; round += 1) {
        const { ann, tom, token } = await setUp();
        const first = round % 2 && act(ann);
        const [{ status }] = await Promise.all([accept(tom, token), ok(first || act(ann))]);
        assert.equal((await tom.matches()).length, { 200: 2, 404: 0 }[status]);
      }
      await assertInvariants(server.db);
    });
  }

  test('both players find it in their export, without its token', async () => {
    const { ann, tom, token } = await setUp();
    await ok(accept(tom, token));
    const [sent, accepted] = [
      await ok(ann.get('/account/export')),
      await ok(tom.get('/account/export')),
    ];
    const [{ created_at, expires_at, ...invitation }] = sent.invitations;
    assert.deepEqual(invitation, {
      sender_id: ann.id,
      guest_name: 'Tom Reed',
      accepted_by: tom.id,
    });
    assert.ok(created_at < expires_at);
    assert.deepEqual(accepted.invitations, sent.invitations);
    assert.deepEqual(sent.guest_links, (await handoversOf(ann)).links);
  });

  for (const leaver of ['ann', 'tom']) {
    test(`deleting the ${leaver === 'ann' ? 'sender' : 'acceptor'} erases it`, async () => {
      const scene = await setUp();
      const unused = await invite(scene.ann, 'T. Reed');
      await ok(accept(scene.tom, scene.token));
      for (const match of await scene.tom.matches()) await scene.tom.approve(match);
      await ok(scene[leaver].delete('/account'));

      const rows = [await rowsOf('invitations'), await rowsOf('linked_matches')];
      assert.ok(!JSON.stringify(rows).includes(scene[leaver].id));
      await refused(accept(scene.cy, scene.token), 404, 'not_found');
      assert.equal((await preview(unused)).status, leaver === 'ann' ? 404 : 200);
    });
  }

  test('what the wrong person accepted can be taken back after they have left', async () => {
    const { ann, cy, token } = await setUp();
    const phone = await openPhone(ann);
    await ok(accept(cy, token));
    await ok(cy.delete('/account'));

    const [{ guest_name, unapproved }] = (await handoversOf(ann)).links;
    assert.deepEqual([guest_name, unapproved], [`Former player ${playerTag(cy.id)}`, 2]);
    assert.deepEqual(await ok(unlinkGuest(ann, guest_name, cy)), { unlinked: 2 });
    await ok(ann.post('/guests/rename', { guest_name, new_name: 'Tom Reed' }));
    assert.deepEqual(await opponentsOf(ann), ['T. Reed', 'Tom Reed', 'Tom Reed']);
    await phone.assertCatchesUp();
    await assertInvariants(server.db);
  });

  test('no token reaches the log, even from a request that fails', async () => {
    const { tom, token } = await setUp();
    await sql`alter table invitations rename to mislaid`.execute(server.db);
    const statuses = [(await preview(token)).status, (await accept(tom, token)).status];
    await sql`alter table mislaid rename to invitations`.execute(server.db);
    assert.deepEqual([statuses, server.logged.length], [[500, 500], 2]);
    assert.ok(!server.logged.join().includes(token));
  });
});

describe('an invitation to a rivalry longer than the limit on unanswered results', () => {
  const server = useServer({ env: { RATE_LIMITS: 'on' } });

  test('links the latest matches, and leaves the rest for later', async () => {
    const [ann, tom] = await server.players('Ann', 'Thomas');
    const matches = await seedGuestMatches(server.db, ann, ['Tom Reed'], MAX_UNANSWERED + 2);
    const { linked, remaining } = await ok(accept(tom, await invite(ann, 'Tom Reed')));
    assert.deepEqual([linked, remaining], [MAX_UNANSWERED, 2]);
    assert.deepEqual(idsOf(await tom.matches()), idsOf(matches.slice(2)).reverse());

    const token = await invite(ann, 'Tom Reed');
    await refused(accept(tom, token), 422, 'too_many_unanswered');
    await tom.approve(await tom.match(matches[2]));
    assert.equal((await ok(accept(tom, token))).linked, 1);
  });
});
