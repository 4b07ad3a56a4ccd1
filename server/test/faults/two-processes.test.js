import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import fc from 'fast-check';

import { MIGRATIONS } from '../../src/db/migrate.js';
import { LIMITS } from '../../src/features/account/attempts.js';
import { failsWith, succeeds } from '../support/command.js';
import { assertInvariants } from '../support/invariants.js';
import { openPhone } from '../support/phone.js';
import { clientFor, ok, playerFor, resultOf } from '../support/players.js';
import { createSite } from '../support/site.js';
import { refused, times } from '../support/suite.js';
import { until } from '../support/until.js';
import { useCluster } from './support/databases.js';
import { openLedger, roundTheTable } from './support/ledger.js';

const RACES = 150;

// What two players can try at the same moment with a pending match.
const MOVES = {
  approve: ({ opponent, path, version }) => opponent.post(`${path}/approve`, { version }),
  correct: ({ opponent, path, version, entry }) =>
    opponent.post(`${path}/corrections`, { ...resultOf(entry), version, opponent_games: 0 }),
  decline: ({ opponent, path }) => opponent.post(`${path}/decline`),
  edit: ({ recorder, path, version }) => recorder.patch(path, { version, opponent_games: 2 }),
  move: ({ recorder, path, version, third }) =>
    recorder.patch(path, { version, opponent_id: third.id }),
  remove: ({ recorder, path }) => recorder.delete(path),
  repeat: ({ recorder, entry }) => recorder.post('/matches', entry),
  rename: ({ opponent, entry }) =>
    opponent.put('/profile', { display_name: entry.id, country: 'GB' }),
};
const NEED_THE_VERSION = ['approve', 'correct', 'edit', 'move'];

const statusesOf = async replying => (await Promise.all(replying)).map(({ status }) => status);

describe('two processes on one PostgreSQL', { timeout: 600_000 }, () => {
  const cluster = useCluster();

  /** Both start at once on an empty database. `via(n, player)` is a client of process n % 2. */
  const startTwo = async (t, env) => {
    const site = await createSite(t, { clusterUrl: cluster.url, env });
    const servers = await Promise.all([site.start(), site.start({ PORT: '0' })]);
    const via = (index, player) => playerFor(servers[index % 2].url, player);
    return { site, servers, via };
  };

  test('migrate an empty database once, however they interleave', async t => {
    for (let round = 0; round < 10; round += 1) {
      // Opening from one process lines them up more closely than starting processes can.
      const site = await createSite(t, { clusterUrl: cluster.url });
      const read = db => db.selectFrom(['epoch', 'kysely_migration']).selectAll().execute();
      const [first, ...others] = await Promise.all(times(4, () => site.inspect(read)));
      assert.equal(first.length, Object.keys(MIGRATIONS).length);
      for (const other of others) assert.deepEqual(other, first);
    }
  });

  test('put racing actions in a line', async t => {
    const { site, servers, via } = await startTwo(t);
    const players = await site.players('Ann', 'Bob', 'Cy');
    const phones = await Promise.all(players.map(openPhone));
    const venue_id = (await players[0].addVenue()).id;
    const winners = new Set();

    const race = async (moves, index) => {
      const [recorder, opponent, third] = times(3, seat => players[(index + seat) % 3]);
      const entry = await recorder.entryAgainst(opponent, { venue_id });
      const sentTwice = times(2, side => via(side, recorder).post('/matches', entry));
      assert.deepEqual((await statusesOf(sentTwice)).sort(), [200, 201]);

      const scene = { entry, third, path: `/matches/${entry.id}`, version: 1 };
      const statuses = await statusesOf(
        moves.map((move, side) =>
          MOVES[move]({ ...scene, recorder: via(side, recorder), opponent: via(side, opponent) }),
        ),
      );
      const won = moves.filter((_, side) => statuses[side] < 300);
      assert.ok(won.filter(move => NEED_THE_VERSION.includes(move)).length <= 1, String(won));
      if (won.includes('approve')) {
        const stored = await recorder.match(entry);
        assert.deepEqual([stored.status, resultOf(stored)], ['approved', resultOf(entry)]);
      }
      for (const move of won) winners.add(move);
    };

    const lineUps = fc.shuffledSubarray(Object.keys(MOVES), { minLength: 2, maxLength: 5 });
    const races = fc.sample(lineUps, { seed: 20260402, numRuns: RACES });
    while (races.length > 0) {
      await Promise.all([...races.splice(0, 6).map(race), ...phones.map(phone => phone.poll())]);
    }

    assert.deepEqual([...winners].sort(), Object.keys(MOVES).sort());
    await site.inspect(assertInvariants);
    for (const phone of phones) await phone.assertCatchesUp();
    for (const server of servers) await succeeds(server.stop());
  });

  test('let no write slip past the deletion of an account', async t => {
    const { site, servers, via } = await startTwo(t);
    const players = await site.players(...times(40, index => `Player ${index}`));
    for (let round = 0; players.length > 0; round += 1) {
      const [ann, bob] = players.splice(0, 2).map((player, side) => via(side, player));
      const [pending, entry] = [await ann.record(bob), await bob.entryAgainst(ann)];
      const [annLeaving] = await statusesOf([
        ann.delete('/account'),
        bob.post('/matches', entry),
        bob.post(`/matches/${pending.id}/corrections`, { ...resultOf(entry), version: 1 }),
        via(1, ann).post('/feedback', { category: 'other', message: 'One last word.' }),
        round % 2 ? bob.delete('/account') : bob.put(`/blocks/${ann.id}`),
      ]);
      assert.equal(annLeaving, 204);
    }
    await site.inspect(assertInvariants);
    for (const server of servers) await succeeds(server.stop());
  });

  test('share the limit on sign-ins, which outlasts a database restart', async t => {
    const { site, servers } = await startTwo(t, { RATE_LIMITS: 'on' });
    const [{ email, password }] = await site.players('Ann');
    const signIn = (index, guess) =>
      clientFor(servers[index % 2].url).post('/auth/signin', { email, password: guess });

    const { max } = LIMITS.signIn[0];
    const statuses = await statusesOf(times(3 * max, index => signIn(index, 'a guess')));
    assert.deepEqual(statuses.sort(), [...Array(max).fill(401), ...Array(2 * max).fill(429)]);
    await cluster.restart();
    for (const index of [0, 1]) await refused(signIn(index, password), 429, 'rate_limited');
  });

  test('ride out a database restart in the midst of writes', async t => {
    const { site, servers, via } = await startTwo(t);
    const players = await site.players(...times(6, index => `Player ${index}`));
    const pairs = roundTheTable(players.map((player, index) => via(index, player)));
    const phone = await openPhone(players[0]);
    const ledger = openLedger();
    await Promise.all(pairs.map(pair => ledger.play(pair)));

    let isOver = false;
    const failures = [];
    const writers = pairs.map(async pair => {
      while (!isOver) await ledger.play(pair).catch(error => sleep(20, failures.push(error)));
    });
    const moreWrites = (goal = ledger.writes + 100) => until(() => ledger.writes >= goal);
    const health = () => statusesOf(servers.map(({ url }) => clientFor(url).get('/health')));
    try {
      await moreWrites();
      assert.deepEqual(failures, []);
      await cluster.pause();
      assert.deepEqual(await health().finally(cluster.resume), [500, 500]);
      await moreWrites();
    } finally {
      isOver = true;
      await Promise.all(writers);
    }

    assert.deepEqual(await health(), [200, 200]);
    assert.ok(failures.length > 0);
    for (const { message } of failures) assert.match(message, /got 500 .*server_error/);
    await ledger.assertHonoured(site);
    await phone.assertCatchesUp();
    for (const server of servers) assert.equal((await server.stop()).code, 0);
  });

  test('keep a restore out, although they have been idle since a database restart', async t => {
    const { site } = await startTwo(t);
    const [ann] = await site.players('Ann');
    const file = site.pathOf('a.backup');
    await succeeds(site.run('backup', file));
    await cluster.restart();

    const connections = db =>
      db.selectFrom('pg_stat_activity').select('pid').where('application_name', 'like', 'squash%');
    await until(async () => (await site.inspect(db => connections(db).execute())).length > 2);
    await failsWith(site.run('restore', file, '--replace'), /in use/);
    await ok(ann.get('/profile'));
  });
});
