import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { sql } from 'kysely';

import { prepared, preparedWrite } from '../src/db/prepared.js';
import { isPostgres, useServer } from './support/suite.js';

const insert = preparedWrite((db, $) => db.insertInto('notes').values({ text: $.text }));
const findAll = prepared(db => db.selectFrom('notes').select('text').orderBy('text'));

describe('prepared statements that a transaction starts together', () => {
  const server = useServer();
  const run = text => sql.raw(text).execute(server.db);
  const together = async start => {
    await run('drop table if exists notes');
    await run('create table notes (text text not null unique)');
    return server.db.transaction().execute(trx => Promise.all(start(trx)));
  };

  test('run in the order in which they were started', async () => {
    const results = await together(trx => [findAll(trx), insert(trx, { text: 'a' }), findAll(trx)]);
    assert.deepEqual(results, [[], true, [{ text: 'a' }]]);
  });

  test('leave nothing behind if one is refused', async () => {
    const writes = trx => ['a', 'a', 'b'].map(text => insert(trx, { text }));
    await assert.rejects(together(writes), /unique/i);
    assert.deepEqual(await findAll(server.db), []);
  });

  test('are refused once their transaction has ended', async () => {
    let ended;
    await together(trx => [findAll((ended = trx))]);
    await assert.rejects(insert(ended, { text: 'late' }), /already ended/);
    assert.deepEqual(await findAll(server.db), []);
  });

  test('leave nothing behind if one fills the disk', { skip: isPostgres }, async t => {
    const [{ page_count }] = (await run('pragma page_count')).rows;
    await run(`pragma max_page_count = ${page_count + 20}`);
    t.after(() => run('pragma max_page_count = 1000000'));
    const writes = trx => ['a'.repeat(1e6), 'b'].map(text => insert(trx, { text }));
    await assert.rejects(together(writes), { code: 'SQLITE_FULL' });
    assert.deepEqual(await findAll(server.db), []);
  });
});
