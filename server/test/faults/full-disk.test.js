// A limit on the size of files stands in for the full disk, so no real disk is filled. On PostgreSQL
// the disk is the database's own affair, and the server sees what two-processes.test.js tries.

import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readdir } from 'node:fs/promises';
import { describe, test } from 'node:test';

import { backUp } from '../../src/backup/back-up.js';
import { failsWith, succeeds } from '../support/command.js';
import { dumpTables } from '../support/dump.js';
import { clientFor, ok } from '../support/players.js';
import { seedCareer, seedVenues } from '../support/seed.js';
import { createSite } from '../support/site.js';
import { refused, times } from '../support/suite.js';
import { openLedger, roundTheTable } from './support/ledger.js';

const KIB = 1024;

const limitFiles = (pid, bytes) => execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

/** The process that `launch` starts inherits the limit. */
const launchLimited = (bytes, launch) => {
  limitFiles(process.pid, bytes);
  try {
    return launch();
  } finally {
    limitFiles(process.pid, 'unlimited');
  }
};

const siteWithCareer = async t => {
  const site = await createSite(t, { clusterUrl: '' });
  const [player, ...opponents] = await site.players('Ann', 'Bob', 'Cy');
  await site.inspect(async db => {
    const venues = await seedVenues(db, [{ name: 'The Courts', city: 'Leeds', country: 'GB' }]);
    await seedCareer(db, { player, opponents, venues, count: 3000 });
  });
  return site;
};

describe('a full disk', () => {
  test('gives errors, loses nothing, and is forgotten once there is room', async t => {
    const site = await createSite(t, { clusterUrl: '' });
    const pairs = roundTheTable(await site.players(...times(6, index => `Player ${index}`)));
    const [ann] = pairs[0];
    const ledger = openLedger();
    let server = await site.start();
    await Promise.all(pairs.map(pair => ledger.play(pair)));

    const health = () => clientFor(site.url).get('/health');
    await ok(health());

    const fillUp = async pair => {
      for (let round = 0; round < 2000; round += 1) await ledger.play(pair);
    };
    limitFiles(server.pid, 2048 * KIB);
    await Promise.all(pairs.map(pair => assert.rejects(fillUp(pair), /got 500 .*server_error/)));

    // Not a byte more, so that not even the smallest write fits.
    limitFiles(server.pid, 0);
    const entry = await ann.entryAgainst('Uncle Ray');
    await refused(ann.post('/matches', entry), 500, 'server_error');
    await refused(health(), 500, 'server_error');
    await refused(ann.delete('/account'), 500, 'server_error');
    await ledger.assertHonoured(site);

    assert.match((await server.stop('SIGKILL')).stderr, /"error":"SQLITE_(IOERR|FULL)/);
    server = await launchLimited(64 * KIB, site.start);
    await refused(health(), 500, 'server_error');
    await refused(ann.post('/matches', entry), 500, 'server_error');
    const deleting = launchLimited(64 * KIB, () => site.run('delete-account', ann.email));
    await failsWith(deleting, /^The account was not deleted: .*disk/);
    await ledger.assertHonoured(site);

    limitFiles(server.pid, 'unlimited');
    await ok(health());
    assert.equal((await ann.post('/matches', entry)).status, 201);
    await Promise.all(pairs.map(pair => ledger.play(pair)));
    await ledger.assertHonoured(site);
    await ok(ann.delete('/account'));
  });

  test('leaves no half of a backup', async t => {
    const site = await siteWithCareer(t);
    const backingUp = launchLimited(64 * KIB, () => site.run('backup', site.pathOf('a.backup')));
    await failsWith(backingUp, /^No backup was made: EFBIG/);
    assert.doesNotMatch(String(await readdir(site.env.DATA_DIR)), /backup/);
  });

  test('leaves no half of a restore', async t => {
    const site = await siteWithCareer(t);
    const file = site.pathOf('a.backup');
    await backUp(site.settings, file);
    await site.players('Newcomer');
    const before = await site.inspect(dumpTables);

    const restore = () => site.run('restore', file, '--replace');
    await failsWith(launchLimited(512 * KIB, restore), /^Nothing was restored: .*disk/);
    assert.deepEqual(await site.inspect(dumpTables), before);
    await succeeds(restore());
  });
});
