// Things happen after a backup that its restore must not undo.

import assert from 'node:assert/strict';
import { copyFile, readFile, rename } from 'node:fs/promises';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { backUp } from '../src/backup/back-up.js';
import { restore } from '../src/backup/restore.js';
import { succeeds } from './support/command.js';
import { assertInvariants } from './support/invariants.js';
import { codeIn, savedMails } from './support/mail.js';
import { clientFor, ok, playerFor, signUpPlayer } from './support/players.js';
import { createSite } from './support/site.js';
import { isPostgres, refused } from './support/suite.js';

const SQLITE = { clusterUrl: '' };
const NEW_PASSWORD = 'a tight drop shot';

const lastCode = async site => codeIn((await savedMails(site.env.DATA_DIR)).at(-1));
const finds = async (player, name) =>
  (await ok(player.get(`/players?q=${name}`))).players.length > 0;

const unmailedAlerts = site =>
  site.inspect(db => db.selectFrom('alerts').select('match_id').where('mailed', '=', 0).execute());

/** A backup, and then a day on which each player makes themselves safer. The server ends stopped. */
const eventfulDay = async (t, options) => {
  const site = await createSite(t, options);
  const server = await site.start();
  const anyone = clientFor(site.url);
  const scene = { site, file: site.pathOf('a.backup') };
  for (const name of ['robbed', 'shy', 'pestered', 'pest', 'leaver', 'mover']) {
    scene[name] = await signUpPlayer(site.url, { name });
  }
  const { robbed, shy, pestered, pest, leaver, mover } = scene;
  const confirmAddress = async body => {
    await ok(mover.post('/account/email', body));
    await ok(mover.post('/account/email/confirm', { code: await lastCode(site) }));
  };
  await confirmAddress({});
  await ok(pest.put(`/blocks/${mover.id}`));
  const mailed = await shy.record(mover);
  scene.unmailed = await pestered.record(mover);
  await ok(anyone.post('/auth/reset', { email: robbed.email }));
  scene.reset = { email: robbed.email, code: await lastCode(site), password: NEW_PASSWORD };
  await shy.record('Uncle Ray');
  scene.invitation = await ok(shy.post('/invitations', { guest_name: 'Uncle Ray' }));
  scene.home = await shy.addVenue({ lat: 53.8, lng: -1.55 });
  await backUp(site.settings, scene.file);

  await ok(shy.patch(`/venues/${scene.home.id}`, { lat: null, lng: null }));
  await ok(pestered.post('/invitations/accept', scene.invitation));
  scene.owner = await ok(anyone.post('/auth/reset', scene.reset));
  await shy.updateProfile({ visibility: 'private' });
  await ok(pestered.put(`/blocks/${pest.id}`));
  await ok(pest.delete(`/blocks/${mover.id}`));
  scene.secondPhone = await ok(anyone.post('/auth/signin', leaver));
  await ok(leaver.delete('/account'));
  await confirmAddress({ email: 'moved@example.com', password: mover.password });
  await ok(mover.put('/account/reminders', { reminders: false }));
  await site.inspect(db =>
    db.updateTable('alerts').set({ mailed: 1 }).where('match_id', '=', mailed.id).execute(),
  );
  scene.newcomer = await signUpPlayer(site.url, { name: 'newcomer', email: leaver.email });
  await scene.newcomer.updateProfile({ home_venue_id: (await scene.newcomer.addVenue()).id });
  await server.stop();
  return scene;
};

const assertNobodyExposed = async (site, scene) => {
  await site.inspect(assertInvariants);
  const server = await site.start();
  const anyone = clientFor(site.url);
  const as = name => playerFor(site.url, scene[name]);

  assert.equal((await as('robbed').get('/matches')).status, 401);
  await refused(anyone.post('/auth/signin', scene.robbed), 401, 'wrong_credentials');
  await refused(anyone.post('/auth/reset', scene.reset), 422, 'bad_code');
  await ok(anyone.post('/auth/signin', scene.reset));
  await ok(as('owner').get('/matches'));

  assert.equal(await finds(as('pest'), 'shy'), false);
  assert.equal(await finds(as('pest'), 'pestered'), false);
  assert.deepEqual((await ok(as('pest').get('/blocks'))).players, []);

  await refused(as('pest').post('/invitations/accept', scene.invitation), 404, 'not_found');

  assert.equal((await ok(as('pest').get(`/venues/${scene.home.id}`))).venue.lat, null);

  await refused(as('leaver').get('/matches'), 401, 'account_deleted');
  await refused(as('secondPhone').get('/matches'), 401, 'account_deleted');

  await refused(anyone.post('/auth/signin', scene.mover), 401, 'wrong_credentials');
  const { email, reminders } = await ok(as('mover').get('/profile'));
  assert.deepEqual([email, reminders], ['moved@example.com', false]);

  assert.equal((await ok(as('newcomer').get('/profile'))).home_venue_id, null);
  assert.equal(await finds(as('pest'), 'newcomer'), true);
  await server.stop();
};

describe('a restore over the newer database', { concurrency: true }, () => {
  test('exposes nobody, however often it is repeated', async t => {
    const scene = await eventfulDay(t);
    const { site, file } = scene;
    for (let round = 0; round < 2; round += 1) {
      assert.match(
        await succeeds(site.run('restore', file, '--replace')),
        /keep their newer state/,
      );
      assert.deepEqual(await unmailedAlerts(site), [{ match_id: scene.unmailed.id }]);
      await assertNobodyExposed(site, scene);
    }
  });

  test('reads it from wherever the operator has put it', async t => {
    const scene = await eventfulDay(t, SQLITE);
    const site = await createSite(t);
    await copyFile(scene.site.settings.deletedIdsFile, site.settings.deletedIdsFile);
    await succeeds(site.run('restore', scene.file, '--previous', scene.site.settings.databaseFile));
    await assertNobodyExposed(site, scene);
  });

  test('finds the SQLite file in a move to PostgreSQL', { skip: !isPostgres }, async t => {
    const scene = await eventfulDay(t, SQLITE);
    const site = await createSite(t, { env: { DATA_DIR: scene.site.env.DATA_DIR } });
    await succeeds(site.run('restore', scene.file));
    await assertNobodyExposed(site, scene);
  });
});

describe('a restore with nothing newer to read', { concurrency: true }, () => {
  test('closes every way in, and says what it could not carry over', async t => {
    const scene = await eventfulDay(t);
    const site = await createSite(t);
    await copyFile(scene.site.settings.deletedIdsFile, site.settings.deletedIdsFile);
    const output = await succeeds(site.run('restore', scene.file));
    assert.match(output, /every token is revoked[^]*address, password and visibility, blocks/);
    assert.doesNotMatch(String(gunzipSync(await readFile(scene.file))), /_codes|mail_queue/);
    assert.deepEqual(await unmailedAlerts(site), []);

    await site.start();
    const anyone = clientFor(site.url);
    for (const { token } of [scene.robbed, scene.shy, scene.owner, scene.newcomer]) {
      await refused(clientFor(site.url, token).get('/matches'), 401, 'server_restored');
    }
    await refused(playerFor(site.url, scene.leaver).get('/matches'), 401, 'account_deleted');
    await refused(anyone.post('/auth/reset', scene.reset), 422, 'bad_code');
    await refused(anyone.post('/invitations/preview', scene.invitation), 404, 'not_found');
    const { token } = await ok(anyone.post('/auth/signin', scene.mover));
    assert.equal((await ok(clientFor(site.url, token).get('/profile'))).reminders, false);
  });

  test('does not take an older database for a newer one', async t => {
    const site = await createSite(t, SQLITE);
    const { settings } = site;
    const [older, newer, copy] = ['older', 'newer', 'copy'].map(site.pathOf);
    const [shy] = await site.players('Shy');
    await backUp(settings, older);
    await copyFile(settings.databaseFile, copy);
    const server = await site.start();
    await shy.updateProfile({ visibility: 'private' });
    await server.stop();
    await backUp(settings, newer);

    await rename(copy, settings.databaseFile);
    assert.equal((await restore(settings, newer, { replace: true })).keptNewerState, false);
    const stored = await site.inspect(db =>
      db.selectFrom('profiles').select('visibility').execute(),
    );
    assert.deepEqual(stored, [{ visibility: 'private' }]);
  });
});
