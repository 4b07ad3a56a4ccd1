import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { careerCsv, upload } from '../imports/files.js';
import { ok } from '../support/players.js';
import { createSite } from '../support/site.js';
import { times } from '../support/suite.js';
import { onBothDatabases } from './support/databases.js';

const ROWS = 5000;
const KILLS = 5;

const ALL = { matches: ROWS, imports: 1, venues: ROWS / 100 };
const NONE = { matches: 0, imports: 0, venues: 0 };

const storedFor = async (db, { id }) => {
  const count = async (table, column) =>
    (await db.selectFrom(table).select('id').where(column, '=', id).execute()).length;
  return {
    imports: await count('imports', 'player_id'),
    matches: await count('matches', 'recorder_id'),
    venues: await count('venues', 'created_by'),
  };
};

onBothDatabases('a kill during an import leaves all of it or none', async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const [pacer, ...players] = await site.players(...times(KILLS + 1, index => `Player ${index}`));
  const file = careerCsv(ROWS);
  let server = await site.start();
  await ok(upload(site.url, pacer, file, { dry_run: true }));
  const started = performance.now();
  await ok(upload(site.url, pacer, file));

  // Halving the gap between a kill that left none and one that left all closes in on the commit.
  let [early, late] = [0, 1.5 * (performance.now() - started)];
  for (const player of players) {
    const delay = (early + late) / 2;
    const sending = upload(site.url, player, file).catch(() => null);
    await sleep(delay);
    await server.stop('SIGKILL');
    const isAnswered = Boolean(await sending);

    server = await site.start();
    const stored = await site.inspect(db => storedFor(db, player));
    assert.deepEqual(stored, isAnswered || stored.matches > 0 ? ALL : NONE);
    [early, late] = stored.matches > 0 ? [early, delay] : [delay, late];
    await ok(upload(site.url, player, file));
    assert.equal((await site.inspect(db => storedFor(db, player))).matches, ROWS);
  }
  assert.ok(early > 0, 'No import was cut short.');
});

onBothDatabases(
  'the same file at two processes at once is imported once',
  async (t, clusterUrl) => {
    const site = await createSite(t, { clusterUrl });
    const [ann] = await site.players('Ann');
    const servers = [await site.start(), await site.start({ PORT: '0' })];
    const file = careerCsv(ROWS);
    await Promise.all(servers.map(({ url }) => ok(upload(url, ann, file))));
    assert.deepEqual(await site.inspect(db => storedFor(db, ann)), { ...ALL, imports: 2 });
  },
);
