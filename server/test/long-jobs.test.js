import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { usingDatabase } from '../src/db/open.js';
import { recordMatch } from '../src/features/matches/recording.js';
import { withAccountLocked } from '../src/players/locks.js';
import { clientFor, ok } from './support/players.js';
import { isPostgres, times, useServer } from './support/suite.js';

const SLOW_QUERY = sql`
  with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < 5000000)
  select count(*) as count from numbers`;

/** Resolves, once `db` holds the player's lock, to the function that commits. */
const holdLock = (db, player) =>
  new Promise(resolve => {
    const holding = db.longWrite(lane =>
      withAccountLocked(
        lane,
        player.id,
        () => new Promise(release => resolve(() => Promise.all([release(), holding]))),
      ),
    );
  });

describe('a long job', () => {
  const server = useServer();

  for (const lane of ['longRead', 'longWrite']) {
    test(`lets others read during one slow statement of a ${lane}`, async () => {
      const [ann] = await server.players('Ann');
      await server.db[lane](db => sql`select 1`.execute(db));
      let result;
      const job = server.db[lane](db => SLOW_QUERY.execute(db)).then(({ rows }) => (result = rows));
      for (let reads = 0; reads < 3; reads += 1) await ok(ann.get('/matches'));
      assert.equal(result, undefined);
      assert.deepEqual(await job, [{ count: 5_000_000 }]);
    });
  }

  const assertOnlyWritesWait = async db => {
    const [pro, ann] = await server.players('Pro', 'Ann');
    const entries = await Promise.all(times(30, () => pro.entryAgainst('Uncle Ray')));
    const commit = await holdLock(db, pro);
    const writes = entries.map(entry => ok(pro.post('/matches', entry)));
    try {
      await sleep(200);
      await ok(ann.get('/matches'));
      await ok(clientFor(server.url).get('/health'));
    } finally {
      await commit();
    }
    await Promise.all(writes);
    assert.deepEqual(server.logged, []);
  };

  test('leaves room for reads, however many writes wait for it', () =>
    assertOnlyWritesWait(server.db));

  test("does so too when it is another process's", () =>
    usingDatabase(server.settings, assertOnlyWritesWait));

  test(
    'fails no write that has to wait out more than one lock timeout',
    { skip: !isPostgres },
    async () => {
      const [pro, rival] = await server.players('Pro', 'Rival');
      const entry = await rival.entryAgainst(pro);
      const impatient = {
        ...server.settings,
        databaseUrl: `${server.env.DATABASE_URL}?lock_timeout=100`,
      };
      await usingDatabase(impatient, async db => {
        const commit = await holdLock(server.db, pro);
        await Promise.all([
          recordMatch(db, rival.id, entry, server.settings),
          sleep(500).then(commit),
        ]);
      });
      assert.equal((await pro.matches()).length, 1);
    },
  );

  test('lets a waiting write go before the next long job', async () => {
    const [pro] = await server.players('Pro');
    const order = [];
    const note = (db, name) => withAccountLocked(db, pro.id, async () => order.push(name));
    const commit = await holdLock(server.db, pro);
    const jobs = times(3, () => server.db.longWrite(db => note(db, 'long')));
    const write = note(server.db, 'short');
    await sleep(200);
    await Promise.all([commit(), write, ...jobs]);
    assert.deepEqual(order, ['short', 'long', 'long', 'long']);
  });

  test('that fails is undone, and the next one runs', async () => {
    const [ann] = await server.players('Ann');
    const failing = server.db.longWrite(db =>
      db.transaction().execute(async trx => {
        await trx.deleteFrom('tokens').execute();
        await trx.insertInto('profiles').values({ id: ann.id }).execute();
      }),
    );
    await assert.rejects(failing, { code: isPostgres ? '23505' : 'SQLITE_CONSTRAINT_PRIMARYKEY' });
    await ok(ann.delete('/account'));
  });
});
