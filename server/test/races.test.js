import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, describe, test } from 'node:test';

import { assertInvariants } from './support/invariants.js';
import { openPhone } from './support/phone.js';
import { clientFor, PASSWORD, resultOf } from './support/players.js';
import { alertKinds, times, useServer } from './support/suite.js';

const ROUNDS = 12;

/** Starts the moves together, a different one first in each round. Returns replies by name. */
const race = async (round, moves) => {
  const entries = Object.entries(moves);
  const order = entries.map((_, index) => entries[(index + round) % entries.length]);
  return Object.fromEntries(await Promise.all(order.map(async ([name, go]) => [name, await go()])));
};

const winnersOf = replies => Object.keys(replies).filter(name => replies[name].status < 300);

const statusesOf = replies => replies.map(reply => reply.status).sort();

describe('actions that race', () => {
  const server = useServer();

  afterEach(async () => {
    assert.deepEqual(server.logged, []);
    await assertInvariants(server.db);
  });

  const approve = (player, { id, version }) => player.post(`/matches/${id}/approve`, { version });
  const edit = (player, { id, version }, values) =>
    player.patch(`/matches/${id}`, { version, ...values });
  const correct = (player, match) =>
    player.post(`/matches/${match.id}/corrections`, {
      ...resultOf(match),
      version: match.version,
      opponent_games: 2,
      note: 'Closer than that',
    });

  test('of approve, edit and correct, exactly one wins, whole', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const ends = { approve: ['approved', 1], edit: ['pending', 0], correct: ['disputed', 1] };
    for (let round = 0; round < ROUNDS; round += 1) {
      const match = await ann.record(bob);
      const replies = await race(round, {
        approve: () => approve(bob, match),
        edit: () => edit(ann, match, { opponent_games: 0 }),
        correct: () => correct(bob, match),
      });
      const { status, opponent_games, version } = await ann.match(match);
      assert.deepEqual(statusesOf(Object.values(replies)).slice(1), [409, 409]);
      assert.deepEqual([status, opponent_games, version], [...ends[winnersOf(replies)], 2]);
    }
  });

  test('a match is approved or deleted, never both', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    for (let round = 0; round < ROUNDS; round += 1) {
      const match = await ann.record(bob);
      const replies = await race(round, {
        approve: () => approve(bob, match),
        remove: () => ann.delete(`/matches/${match.id}`),
      });
      const { status } = await ann.get(`/matches/${match.id}`);
      assert.match(
        `${replies.approve.status} ${replies.remove.status} ${status}`,
        /^(200 409 200|404 204 404)$/,
      );
    }
  });

  test('of accept, reject and approve, exactly one wins', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const games = { accept: 2, reject: 3, approve: 3 };
    for (let round = 0; round < ROUNDS; round += 1) {
      const match = await bob.correct(await ann.record(bob));
      const path = `/corrections/${match.corrections[0].id}`;
      const replies = await race(round, {
        accept: () => ann.post(`${path}/accept`),
        reject: () => ann.post(`${path}/reject`),
        approve: () => approve(bob, match),
      });
      assert.deepEqual(statusesOf(Object.values(replies)), [200, 409, 409]);
      assert.equal((await ann.match(match)).recorder_games, games[winnersOf(replies)]);
    }
  });

  test('a former opponent cannot approve a match that has moved on', async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const phones = await Promise.all([ann, bob, cy].map(openPhone));
    for (let round = 0; round < ROUNDS; round += 1) {
      const match = await ann.record(bob);
      const replies = await race(round, {
        approve: () => approve(bob, match),
        move: () => edit(ann, match, { opponent_id: cy.id, opponent_games: 2 }),
        moveOnAnotherPhone: () => edit(ann, match, { opponent_id: cy.id, opponent_games: 0 }),
      });
      const { status, opponent_id } = await ann.match(match);
      assert.equal(winnersOf(replies).length, 1);
      assert.equal(status === 'approved', opponent_id === bob.id);
    }
    for (const phone of phones) await phone.assertCatchesUp();
  });

  test('five taps at once record once, approve once and count once', async () => {
    const [ann, bob] = await server.players({ name: 'Ann', country: 'IS' }, 'Bob');
    const entry = await ann.entryAgainst(bob);
    const saves = await Promise.all(times(5, () => ann.post('/matches', entry)));
    const approvals = await Promise.all(times(5, () => approve(bob, saves[0].body)));

    assert.deepEqual(statusesOf(saves), [200, 200, 200, 200, 201]);
    assert.deepEqual(statusesOf(approvals), [200, 200, 200, 200, 200]);
    assert.deepEqual(await alertKinds(bob, entry), ['new_result']);
    assert.deepEqual(await alertKinds(ann, entry), ['approved']);
    const tally = server.db.selectFrom('activity').select('matches').where('country', '=', 'IS');
    assert.deepEqual(await tally.execute(), [{ matches: 1 }]);
  });

  test('one id or one address goes to one of those who claim it', async () => {
    const players = await server.players('Ann', 'Bob', 'Cy');
    const id = randomUUID();
    const entries = await Promise.all(players.map(each => each.entryAgainst('Guest', { id })));
    const saves = players.map((player, index) => player.post('/matches', entries[index]));
    assert.deepEqual(statusesOf(await Promise.all(saves)), [201, 409, 409]);

    const account = { email: 'twin@example.com', password: PASSWORD };
    const signUps = times(3, () => clientFor(server.url).post('/auth/signup', account));
    assert.deepEqual(statusesOf(await Promise.all(signUps)), [201, 409, 409]);
  });

  test('a deletion lets no write slip past, whichever side the leaver is on', async () => {
    for (let round = 0; round < ROUNDS; round += 1) {
      const [leaver, bob, cy] = await server.players('Lee', 'Bob', 'Cy');
      const [mine, mineToo] = [await leaver.record(bob), await leaver.record(bob)];
      const [his, hisToo] = [await bob.record(leaver), await bob.record(leaver)];
      const queue = await Promise.all(times(4, n => leaver.entryAgainst(n % 2 ? cy : 'Guest')));
      const newcomer = await cy.entryAgainst(leaver);
      const phones = [await openPhone(bob), await openPhone(cy)];

      const replies = await race(round, {
        leave: () => leaver.delete('/account'),
        approve: () => approve(bob, mine),
        approveHis: () => approve(leaver, his),
        correct: () => correct(bob, mineToo),
        correctHis: () => correct(leaver, hisToo),
        named: () => cy.post('/matches', newcomer),
        block: () => bob.put(`/blocks/${leaver.id}`),
        rename: () => leaver.put('/profile', { display_name: 'Still Here', country: 'GB' }),
        venue: () => leaver.post('/venues', { name: 'Last Club', city: 'Hull', country: 'GB' }),
        feedback: () => leaver.post('/feedback', { category: 'bug', message: 'One last thing' }),
        signIn: () => clientFor(server.url).post('/auth/signin', leaver),
        flush: async () => {
          let reply;
          for (const entry of queue) reply = await leaver.post('/matches', entry);
          return reply;
        },
      });
      assert.equal(replies.leave.status, 204);
      for (const phone of phones) await phone.assertCatchesUp();
    }
  });

  test('when a whole club leaves at once, none of their matches is left', async () => {
    for (let round = 0; round < 4; round += 1) {
      const club = await server.players('Ann', 'Bob', 'Cy', 'Di');
      for (const one of club) {
        for (const other of club) if (one !== other) await other.correct(await one.record(other));
      }
      const replies = await Promise.all([...club, club[0]].map(each => each.delete('/account')));
      assert.deepEqual(statusesOf(replies), [204, 204, 204, 204, 401]);
    }
  });
});
