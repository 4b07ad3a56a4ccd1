import assert from 'node:assert/strict';
import { stat } from 'node:fs/promises';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';

import { sql } from 'kysely';

import { openDatabase } from '../src/db/open.js';
import { readStorageSettings } from '../src/settings.js';
import { createStorage } from './support/server.js';
import { until } from './support/until.js';

describe('group commit on SQLite', () => {
  let storage;
  let db;
  let otherProcess;

  const run = (on, text) => sql.raw(text).execute(on);
  const stored = async (on = db) =>
    (await run(on, 'select n from t order by n')).rows.map(r => r.n);
  const insert = (n, then) =>
    db.transaction().execute(async trx => {
      await run(trx, `insert into t (n) values (${n})`);
      await then?.(trx);
    });
  const outcomes = async writes => (await Promise.allSettled(writes)).map(({ status }) => status);

  beforeEach(async () => {
    storage = await createStorage(null);
    db = await openDatabase(readStorageSettings(storage.env));
    otherProcess = await openDatabase(readStorageSettings(storage.env));
    await run(
      db,
      'create table t (n unique, filler, up references t (n) deferrable initially deferred)',
    );
  });

  afterEach(async () => {
    await Promise.all([db.destroy(), otherProcess.destroy()]);
    await storage.remove();
  });

  test('every commit is synced, and deleted text is overwritten', async () => {
    const pragmas = await run(db, 'select * from pragma_synchronous, pragma_secure_delete');
    assert.deepEqual(pragmas.rows, [{ synchronous: 2, secure_delete: 1 }]);
  });

  test('a server copies a growing log into the file before SQLite itself would', async () => {
    const settings = readStorageSettings(storage.env);
    // Over half of the 64 MB at which SQLite would.
    const bytes = 40_000_000;
    await db.destroy();
    db = await openDatabase(settings, { isServing: true });
    await insert(1, trx => run(trx, `update t set filler = randomblob(${bytes})`));
    await until(async () => (await stat(settings.databaseFile)).size > bytes);
  });

  test('no transaction returns before its whole group has committed', async () => {
    const [seen] = await Promise.all([
      insert(1).then(() => stored(otherProcess)),
      insert(2, () => nextTurn()),
    ]);
    assert.deepEqual(seen, [1, 2]);
  });

  test('one that fails is undone alone', async () => {
    const writes = [
      insert(1),
      insert(2, trx => run(trx, 'insert into t (n) values (1)')),
      insert(3),
    ];
    assert.deepEqual(await outcomes(writes), ['fulfilled', 'rejected', 'fulfilled']);
    assert.deepEqual(await stored(), [1, 3]);
  });

  test('a reader never sees what is then undone', async () => {
    let reading;
    const write = insert(1, async () => {
      reading = stored();
      await nextTurn();
      throw new Error('Changed my mind');
    });
    await assert.rejects(write, /Changed my mind/);
    assert.deepEqual(await reading, []);
  });

  test('when the commit fails, the whole group hears of it, and the next succeeds', async () => {
    const writes = [insert(1), insert(2, trx => run(trx, 'update t set up = 99'))];
    assert.deepEqual(await outcomes(writes), ['rejected', 'rejected']);
    await insert(3);
    assert.deepEqual(await stored(), [3]);
  });

  test('when the file is full, exactly the acknowledged writes are kept', async () => {
    await run(db, 'pragma max_page_count = 1');
    const overflow = trx => run(trx, 'insert into t (filler) values (zeroblob(1000000))');
    const results = await outcomes([insert(1), insert(2, overflow), insert(3)]);
    assert.deepEqual(results.slice(1), ['rejected', 'fulfilled']);
    assert.deepEqual(await stored(), results[0] === 'fulfilled' ? [1, 3] : [3]);
  });
});
