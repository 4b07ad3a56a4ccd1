// What goes wrong on a server that nobody watches.

import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rm, truncate, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, test } from 'node:test';

import { sql } from 'kysely';

import { countRecords } from '../../src/backup/tables.js';
import { failsWith, startCommand, succeeds } from '../support/command.js';
import { clientFor, ok, signUpPlayer } from '../support/players.js';
import { createSite } from '../support/site.js';
import { refused } from '../support/suite.js';
import { until } from '../support/until.js';
import { onBothDatabases } from './support/databases.js';

const SQLITE = { clusterUrl: '' };
const WAYS_ON = /has been in use.*restore FILE.*start-afresh/;

describe('the SQLite file alone holds every match', { concurrency: true }, () => {
  const matchesInCopy = async (t, site) => {
    const copy = await createSite(t, SQLITE);
    await copyFile(site.settings.databaseFile, copy.settings.databaseFile);
    return (await copy.inspect(countRecords).catch(() => ({}))).matches;
  };

  test('once the server is idle', async t => {
    const site = await createSite(t, SQLITE);
    await site.start();
    const ann = await signUpPlayer(site.url);
    for (const count of [1, 100]) {
      while ((await ann.matches()).length < count) await ann.record('Uncle Ray');
      await until(async () => (await matchesInCopy(t, site)) === count, 20_000);
    }
  });

  test('once it has stopped, although a command has the file open', async t => {
    const site = await createSite(t, SQLITE);
    const server = await site.start();
    await site.inspect(async () => {
      await (await signUpPlayer(site.url)).record('Uncle Ray');
      await server.stop('SIGHUP');
      assert.equal(await matchesInCopy(t, site), 1);
    });
  });
});

onBothDatabases('a database that has gone stops the server', async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const lose = () =>
    clusterUrl
      ? site.inspect(db => sql`drop schema public cascade; create schema public`.execute(db))
      : rm(site.settings.databaseFile);
  const startAndStop = async () => (await site.start()).stop();
  await site.players('Ann');
  await startAndStop();
  await failsWith(site.run('start-afresh'), /holds players/);

  await lose();
  await failsWith(site.run(), WAYS_ON);
  // This leaves an empty database behind.
  await failsWith(site.run('restore', site.pathOf('typo')), /missing/);
  await failsWith(site.run(), WAYS_ON);
  await succeeds(site.run('start-afresh'));
  await startAndStop();

  await site.players('Bob');
  await succeeds(site.run('backup', site.pathOf('a.backup')));
  await lose();
  await succeeds(site.run('restore', site.pathOf('a.backup')));
  await startAndStop();
});

test('a SQLite file that is deleted under the server fails its health check', async t => {
  const site = await createSite(t, SQLITE);
  await site.start();
  await rm(site.settings.databaseFile);
  await refused(clientFor(site.url).get('/health'), 500, 'server_error');
});

test('a SQLite file that was cut to nothing counts as gone', async t => {
  const site = await createSite(t, SQLITE);
  await (await site.start()).stop();
  await truncate(site.settings.databaseFile);
  await failsWith(site.run(), WAYS_ON);
});

describe('behind a proxy', { concurrency: true }, () => {
  const from = (site, address) => clientFor(site.url, null, { 'x-forwarded-for': address });

  for (const TRUST_PROXY of ['', '10.1.2.3']) {
    test(`that TRUST_PROXY="${TRUST_PROXY}" leaves out, the health check and the log say so`, async t => {
      const site = await createSite(t, SQLITE);
      const server = await site.start({ RATE_LIMITS: 'on', TRUST_PROXY });
      const health = () => ok(clientFor(site.url).get('/health'));
      assert.deepEqual(await health(), { status: 'ok' });
      for (const address of ['192.0.2.1', '192.0.2.2']) await from(site, address).get('/matches');
      assert.match((await health()).warnings.join(), /Set TRUST_PROXY/);
      assert.match((await server.stop()).stderr, /^.*Set TRUST_PROXY.*\n$/);
    });
  }

  test('an address has one limit, however the proxy writes it', async t => {
    const site = await createSite(t, SQLITE);
    await site.start({ RATE_LIMITS: 'on', TRUST_PROXY: 'loopback' });
    const spellings = [
      [port => `192.0.2.1:${port}`, '192.0.2.1'],
      [port => `[2001:db8::1]:${port}`, '2001:db8::2'],
      [port => `[::ffff:192.0.2.2]:${port}`, '192.0.2.2'],
      [port => `hidden-${port}`, 'unknown'],
    ];
    for (const [withPort, plain] of spellings) {
      const [{ email }] = await site.players('Ann');
      const guess = address => from(site, address).post('/auth/signin', { email, password: 'no' });
      for (let port = 5000; port < 5010; port += 1) await guess(withPort(port));
      await refused(guess(plain), 429, 'rate_limited');
      await refused(guess('198.51.100.1:5000'), 401, 'wrong_credentials');
    }
    assert.deepEqual(await ok(clientFor(site.url).get('/health')), { status: 'ok' });
  });
});

describe('an interrupted backup leaves nothing', { concurrency: true }, () => {
  const interrupted = async (t, signal) => {
    const site = await createSite(t, SQLITE);
    const [ann] = await site.players('Ann');
    await site.inspect(db =>
      sql`with recursive numbers (n) as (select 1 union all select n + 1 from numbers where n < 20000)
          insert into feedback (id, user_id, category, message, created_at)
          select n, ${ann.id}, 'idea', hex(randomblob(1000)), '' from numbers`.execute(db),
    );
    const folder = site.pathOf('backups');
    await mkdir(folder);
    const { child, exited } = startCommand(['backup', join(folder, 'monday')], site.env);
    await until(() => existsSync(join(folder, `monday.${child.pid}.partial`)));
    child.kill(signal);
    assert.notEqual((await exited).code, 0);
    return { site, folder };
  };

  test('after Ctrl-C', async t => {
    const { folder } = await interrupted(t, 'SIGINT');
    assert.deepEqual(await readdir(folder), []);
  });

  test('after a hard kill, once the server has noticed', async t => {
    const { site, folder } = await interrupted(t, 'SIGKILL');
    assert.equal((await readdir(folder)).length, 1);
    await site.start();
    await until(async () => (await readdir(folder)).length === 0);
  });

  test("after a hard kill, once the next backup has run, which spares other programs' files", async t => {
    const { site, folder } = await interrupted(t, 'SIGKILL');
    await writeFile(join(folder, 'film.4000000.partial'), 'Not ours');
    await succeeds(site.run('backup', join(folder, 'tuesday')));
    assert.deepEqual(await readdir(folder), ['film.4000000.partial', 'tuesday']);
  });
});
