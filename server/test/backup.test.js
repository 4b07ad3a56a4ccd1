import assert from 'node:assert/strict';
import { copyFile, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { backUp } from '../src/backup/back-up.js';
import { restore } from '../src/backup/restore.js';
import { TABLES, UNSAVED_TABLES } from '../src/backup/tables.js';
import { MIGRATIONS } from '../src/db/migrate.js';
import { foundClub } from './support/club.js';
import { failsWith, succeeds } from './support/command.js';
import { dumpFiles, dumpTables, tableNames } from './support/dump.js';
import { erasuresEnd } from './support/erasures.js';
import { assertInvariants } from './support/invariants.js';
import { clientFor, ok } from './support/players.js';
import { seedCareer } from './support/seed.js';
import { createSite } from './support/site.js';
import { isPostgres, refused, times } from './support/suite.js';

const SQLITE = { clusterUrl: '' };

// A backup adds to the first, and a restore finishes what the second lists.
const BOOKKEEPING = ['backups', 'pending_erasures'];

const contentsOf = async site => {
  const dump = await site.inspect(dumpTables);
  const tables = Object.keys(TABLES).filter(table => !BOOKKEEPING.includes(table));
  return Object.fromEntries(tables.map(table => [table, dump[table]]));
};

/** A running site with a club on it, and a backup of that in `file`. */
const backedUpClub = async (t, options) => {
  const site = await createSite(t, options);
  const server = await site.start({ RATE_LIMITS: 'on' });
  const players = await foundClub(site.url);
  const file = site.pathOf('club.backup');
  await backUp(site.settings, file);
  return { site, server, file, ...players };
};

const moveTo = async (t, from, file, options) => {
  const site = await createSite(t, options);
  await copyFile(from.settings.deletedIdsFile, site.settings.deletedIdsFile);
  const previous = from.settings.databaseUrl ?? from.settings.databaseFile;
  await restore(site.settings, file, { previous });
  return site;
};

describe('a backup', () => {
  test('covers every table, by its primary key', async t => {
    const site = await createSite(t, SQLITE);
    await site.inspect(async db => {
      assert.deepEqual([...UNSAVED_TABLES, ...Object.keys(TABLES)].sort(), await tableNames(db));
      for (const [table, key] of Object.entries(TABLES)) {
        const query = sql`select name from pragma_table_info(${table}) where pk order by pk`;
        const columns = (await query.execute(db)).rows.map(({ name }) => name);
        assert.deepEqual(key, columns, table);
      }
    });
  });

  test('is private, and never takes the place of another file', async t => {
    const { site, file } = await backedUpClub(t);
    const saved = await readFile(file);
    assert.equal((await stat(file)).mode & 0o777, 0o600);
    await failsWith(site.run('backup', file), /already exists/);
    await failsWith(site.run('backup', site.pathOf('no/folder')), /^No backup was made: ENOENT/);
    assert.deepEqual(await readFile(file), saved);
    assert.ok(!(await readdir(site.env.DATA_DIR)).some(name => name.endsWith('.partial')));
  });

  test('holds one moment, although players write meanwhile', async t => {
    const { site, file, ann, bob } = await backedUpClub(t);
    const venues = [await ann.addVenue()];
    await site.inspect(db =>
      seedCareer(db, { player: ann, opponents: [bob], venues, count: 3000 }),
    );
    const acknowledged = [];
    let isDone = false;
    const writers = times(4, async () => {
      while (!isDone) acknowledged.push(await bob.approve(await ann.record(bob)));
    });
    await backUp(site.settings, `${file}.busy`).finally(() => (isDone = true));
    await Promise.all(writers);

    const copy = await moveTo(t, site, `${file}.busy`);
    await copy.inspect(async db => {
      await assertInvariants(db);
      const { rows } = await sql`select
        (select count(*) from matches where status = 'approved') as approved,
        (select sum(matches) from activity) as tallied,
        (select count(*) from alerts where kind = 'approved') as alerted`.execute(db);
      const { approved, tallied, alerted } = rows[0];
      assert.ok(approved > 2900 && acknowledged.length > 0);
      // One approval alert went with the account of the club's leaver.
      assert.deepEqual([tallied, alerted], [approved, approved - 1]);
    });
  });
});

describe('a restore', () => {
  test('brings back the original, and has phones start again', async t => {
    const { site, server, ann, bob } = await backedUpClub(t);
    const venues = [await ann.addVenue()];
    await site.inspect(db =>
      seedCareer(db, { player: ann, opponents: [bob], venues, count: 1100 }),
    );
    const [original, history] = [await contentsOf(site), await ann.matches()];
    const { sync } = await ok(ann.get('/matches'));
    const file = site.pathOf('career.backup');
    assert.match(await succeeds(site.run('backup', file)), /accounts: 3, matches: 1111/);
    const lost = await ann.entryAgainst(bob);
    await ok(ann.post('/matches', lost));
    await server.stop();

    await succeeds(site.run('restore', file, '--replace'));
    assert.deepEqual(await contentsOf(site), original);
    await site.start();
    await refused(ann.get(`/matches?since=${sync}`), 409, 'sync_reset');
    assert.deepEqual(await ann.matches(), history);
    assert.equal((await ann.post('/matches', lost)).status, 201);
  });

  test('leaves out the accounts deleted since, to the last byte', async t => {
    const { site, server, file, ann, bob } = await backedUpClub(t);
    await ok(bob.delete('/account'));
    const undated = async () => (await ann.matches()).map(({ updated_at, ...match }) => match);
    const history = await undated();
    await server.stop();

    const output = await succeeds(site.run('restore', file, '--replace'));
    assert.match(output, /left out: 1\./);
    assert.doesNotMatch(await dumpFiles(site.env.DATA_DIR), /bob@example|Rourke|Uncle Ray/);
    await site.inspect(assertInvariants);
    await site.start();
    await refused(bob.get('/profile'), 401, 'account_deleted');
    await refused(clientFor(site.url).post('/auth/signin', bob), 401, 'wrong_credentials');
    assert.deepEqual(await undated(), history);
  });

  test("knows of deletions that only another machine's file holds", async t => {
    const { site, server, file, bob } = await backedUpClub(t);
    await ok(bob.delete('/account'));
    await server.stop();
    await writeFile(site.settings.deletedIdsFile, 'a torn li');

    assert.equal((await restore(site.settings, file, { replace: true })).deletedAgain, 1);
    assert.ok((await readFile(site.settings.deletedIdsFile, 'utf8')).split('\n').includes(bob.id));
  });

  test('on a new machine insists on the list of deleted accounts', async t => {
    const { site, file, bob } = await backedUpClub(t);
    await ok(bob.delete('/account'));
    const fresh = await createSite(t);
    await failsWith(fresh.run('restore', file), /deleted-accounts\.txt is missing/);

    await copyFile(site.settings.deletedIdsFile, fresh.settings.deletedIdsFile);
    await succeeds(fresh.run('restore', file));
    assert.deepEqual((await contentsOf(fresh)).accounts, (await contentsOf(site)).accounts);
  });

  test('moves a database from SQLite to PostgreSQL and back', { skip: !isPostgres }, async t => {
    const { site, file } = await backedUpClub(t, SQLITE);
    const onPostgres = await moveTo(t, site, file);
    await backUp(onPostgres.settings, `${file}.back`);
    const back = await moveTo(t, onPostgres, `${file}.back`, SQLITE);

    const original = await contentsOf(site);
    assert.deepEqual([await contentsOf(onPostgres), await contentsOf(back)], [original, original]);
  });

  test('takes an older backup through the migrations made since', async t => {
    const { site, file } = await backedUpClub(t);
    MIGRATIONS['999-later'] = {
      up: db => sql`alter table feedback rename column message to body`.execute(db),
    };
    t.after(() => delete MIGRATIONS['999-later']);
    const later = await moveTo(t, site, file);
    assert.equal(JSON.parse((await contentsOf(later)).feedback).body, 'Doubles, please.');
  });

  test('refuses while a server runs, and discards no players unasked', async t => {
    const { site, server, file, ann, bob } = await backedUpClub(t);
    await ann.record(bob);
    await erasuresEnd(site);
    const before = await site.inspect(dumpTables);

    await failsWith(site.run('restore', file, '--replace'), /in use/);
    await ok(ann.get('/matches'));
    await server.stop();
    await failsWith(site.run('restore', file), /--replace/);
    assert.deepEqual(await site.inspect(dumpTables), before);
  });

  test('changes nothing when the file is bad', async t => {
    const { site, server, file, ann, bob } = await backedUpClub(t);
    await ann.record(bob);
    await server.stop();
    const before = await site.inspect(dumpTables);

    const good = await readFile(file);
    const edited = (from, to) => gzipSync(gunzipSync(good).toString().replace(from, to));
    const flipped = at => good.map((byte, index) => (index === at ? byte ^ 1 : byte));
    const cases = [
      [Buffer.alloc(0), /damaged/],
      ['Not gzip', /damaged/],
      [gzipSync('{"other":"file"}\n'), /damaged/],
      [good.subarray(0, good.length / 2), /damaged/],
      [flipped(good.length - 6), /damaged/],
      [edited('"end"\n', ''), /damaged/],
      [edited(/"migration":"[^"]+"/, '"migration":"999-future"'), /newer release/],
      [edited(/.*"table":"venues".*\n/, ''), /^Nothing was restored: .*foreign key/i],
    ];
    for (const [bytes, message] of cases) {
      await writeFile(file, bytes);
      await assert.rejects(restore(site.settings, file, { replace: true }), { message });
    }
    await failsWith(site.run('restore', `${file}.typo`, '--replace'), /^Cannot read .*ENOENT/);
    assert.deepEqual(await site.inspect(dumpTables), before);
  });
});
