// The browser build as an installed app: opening with no signal, and moving to a new release.

import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer } from '../server/src/server.js';
import { readSettings } from '../server/src/settings.js';
import { freePort } from '../server/test/support/postgres.js';
import { createStorage } from '../server/test/support/server.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { dropRequests } from './support/network.js';
import { regulars, scoresOf } from './support/scenes.js';
import { tracesOn } from './support/storage.js';
import { eventually } from './support/waiting.js';

/** A server that can be stopped and started, and has its own copy of the app. */
const start = async () => {
  const storage = await createStorage();
  const built = readSettings({ ...storage.env, PORT: String(await freePort()) });
  const appDir = await mkdtemp(join(tmpdir(), 'squash-app-'));
  await cp(built.appDir, appDir, { recursive: true });
  const settings = { ...built, appDir };
  let running = await startServer(settings);
  return {
    ...running,
    appDir,
    stop: () => running.close().then(() => (running = null)),
    restart: async () => (running = await startServer(settings)),
    close: async () => {
      await running?.close();
      await Promise.all([storage.remove(), rm(appDir, { recursive: true })]);
    },
  };
};

const installedBy = async (player, { phoneOf }) => {
  const phone = await phoneOf(player, { serviceWorkers: 'allow' });
  await eventually(async () =>
    assert.ok(await phone.page.evaluate(() => Boolean(navigator.serviceWorker.controller))),
  );
  return phone;
};

const publishRelease = async ({ appDir }, title) => {
  const change = async (file, pattern, text) => {
    const path = join(appDir, file);
    await writeFile(path, (await readFile(path, 'utf8')).replace(pattern, text));
  };
  await change('index.html', /(?<=<title>).*(?=<\/title>)/, title);
  await change('sw.js', /(?<="index.html",revision:")\w+/, 'next');
};

const cachedPaths = async () => {
  const opened = await Promise.all((await caches.keys()).map(name => caches.open(name)));
  const requests = await Promise.all(opened.map(cache => cache.keys()));
  return requests.flat().map(({ url }) => new URL(url).pathname);
};

journey(
  'after one visit the app opens and records with the server down, and caches nothing of the player',
  async scene => {
    const { maya, tom } = await regulars(scene);
    const phone = await installedBy(maya, scene);
    await phone.sees(/^1 match/);
    await eventually(async () => assert.equal((await tracesOn(phone, ['Tom Berg'])).length, 1));
    const { errors, data } = await phone.devtools.send('Page.getAppManifest');
    assert.deepEqual([errors, JSON.parse(data).display], [[], 'standalone']);

    await scene.server.stop();
    await phone.devtools.send('Network.clearBrowserCache');
    await phone.page.reload();
    await phone.sees(/^1 match/);
    await phone.open('statistics');
    await phone.sees('Head-to-head');
    await phone.open();
    await moves.recordMatch(phone, { opponent: 'Tom Berg', score: [3, 2] });
    await phone.sees('Not synced');

    await scene.server.restart();
    await phone.refresh();
    await eventually(async () => assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']));

    await moves.goBack(phone);
    await moves.deleteAccount(phone);
    const markers = ['Maya', 'Tom Berg', maya.id, maya.email];
    await eventually(async () => assert.deepEqual(await tracesOn(phone, markers), []));
    const cached = await phone.page.evaluate(cachedPaths);
    assert.deepEqual(cached.filter(path => !path.startsWith('/app/assets/')).sort(), [
      '/app/index.html',
      '/app/manifest.webmanifest',
    ]);
  },
  { start },
);

journey(
  'a new release waits for an open form, and keeps the queue',
  async scene => {
    const { maya, tom } = await regulars(scene);
    const phone = await installedBy(maya, scene);
    await phone.sees(/^1 match/);
    await phone.tap('Record match');
    await moves.enterResult(phone, { opponent: 'Tom Berg', score: [0, 3] });

    await publishRelease(scene.server, 'The next release');
    const arrived = phone.page.evaluate(
      () =>
        new Promise(
          resolve => (navigator.serviceWorker.oncontrollerchange = () => setTimeout(resolve, 1500)),
        ),
    );
    await phone.refresh();
    await arrived;
    assert.equal(await phone.page.title(), 'Squash Match Record');

    const reconnect = await dropRequests(phone, /^POST/);
    await phone.tap('Save');
    await phone.sees('Not synced');
    await Promise.all([phone.page.waitForEvent('load'), moves.goBack(phone)]);
    assert.equal(await phone.page.title(), 'The next release');
    await phone.sees('Not synced');

    await reconnect();
    await phone.refresh();
    await eventually(async () => assert.deepEqual(await scoresOf(tom), ['0-3', '3-1']));
  },
  { start },
);
