// The server goes back to a backup that phones have already synced past.

import assert from 'node:assert/strict';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';

import { usingDatabase } from '../server/src/db/open.js';
import { readStorageSettings } from '../server/src/settings.js';
import { runCommand, spawnServer, succeeds } from '../server/test/support/command.js';
import { signUpPlayer } from '../server/test/support/players.js';
import { createStorage } from '../server/test/support/server.js';
import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';
import { scoresOf } from './support/scenes.js';

/** The server in a process of its own, with an operator at its command line. */
const startOperated = async () => {
  const { env, remove } = await createStorage('');
  const settings = readStorageSettings(env);
  const backup = join(env.DATA_DIR, 'backup');
  let running = await spawnServer(env);
  return {
    url: running.url,
    backUp: () => succeeds(runCommand(['backup', backup], env)),
    settings,
    restore: async ({ isDatabaseLost = false } = {}) => {
      await running.stop();
      if (isDatabaseLost) await rm(settings.databaseFile);
      await succeeds(runCommand(['restore', backup, '--replace'], env));
      running = await spawnServer({ ...env, PORT: new URL(running.url).port });
    },
    close: () => running.stop().finally(remove),
  };
};

journey(
  'a phone starts again, keeps its queue, and offers to resend what the server lost',
  async ({ server, phoneOf }) => {
    const maya = await signUpPlayer(server.url, { name: 'Maya Lind' });
    const tom = await signUpPlayer(server.url, { name: 'Tom Berg' });
    await tom.approve(await maya.record(tom, { played_on: '2024-05-01' }));
    const [mayas, toms] = await Promise.all([maya, tom].map(player => phoneOf(player)));
    await server.backUp();
    const cellar = await maya.addVenue({ name: 'The Cellar', city: 'York' });
    const lost = { venue_id: cellar.id, played_on: '2024-05-02', opponent_games: 2 };
    await tom.approve(await maya.record(tom, lost));
    for (const phone of [mayas, toms]) {
      await phone.refresh();
      await listsMatches(phone, [/Cellar.*, Validated/, /Riverside/]);
    }

    const reconnect = await loseSignal(mayas);
    await moves.recordMatch(mayas, { opponent: 'Tom Berg', venue: 'Riverside', score: [3, 0] });
    await moves.goBack(mayas);
    await server.restore();
    await reconnect();
    await mayas.sees('The server lost 1 match');
    await listsMatches(mayas, [/3-0.*Not Validated/, /3-2.*Not synced/, /3-1/]);
    await toms.refresh();
    await listsMatches(toms, [/0-3/, /2-3.*Not synced/, /1-3/]);

    await mayas.tap('Send again');
    await listsMatches(mayas, [/3-0/, /3-2.*The Cellar.*Not Validated/, /3-1/]);
    await toms.refresh();
    await toms.offers(/^Maya Lind recorded 2 results/);
    await listsMatches(toms, [/0-3/, /2-3.*Not Validated/, /1-3/]);
    assert.deepEqual(await scoresOf(tom), ['3-0', '3-2', '3-1']);
  },
  { start: startOperated },
);

journey(
  'a phone that the restore signs out keeps lost matches of any age, whoever recorded them',
  async ({ server, phoneOf }) => {
    const maya = await signUpPlayer(server.url, { name: 'Maya Lind' });
    const tom = await signUpPlayer(server.url, { name: 'Tom Berg' });
    await server.backUp();
    await maya.record(tom, { played_on: '2024-05-03' });
    await maya.approve(await tom.record(maya, { played_on: '2024-05-02', opponent_games: 2 }));
    await tom.record(maya, { played_on: '2024-05-01', opponent_games: 0 });
    await usingDatabase(server.settings, db =>
      db.updateTable('matches').set({ created_at: '2024-05-04T12:00:00.000Z' }).execute(),
    );
    const phone = await phoneOf(maya);
    await listsMatches(phone, [/3-1/, /2-3/, /0-3/]);

    await server.restore({ isDatabaseLost: true });
    await phone.sees(/^The server was restored from a backup/);
    await moves.signIn(phone, maya);
    await phone.sees('The server lost 3 matches');
    await phone.tap('Send again');
    await listsMatches(phone, [/3-1.*Not Validated/, /2-3.*Not Validated/, /0-3.*Not synced/]);
    await phone.tap('Check the result');
    await phone.sees(/before you had approved it/);
  },
  { start: startOperated },
);

journey(
  'a player whose account the restore lost signs up again, and has their matches back',
  async ({ server, phoneOf }) => {
    await server.backUp();
    const maya = await signUpPlayer(server.url, { name: 'Maya Lind' });
    await fetch(`${server.url}/imports`, {
      method: 'POST',
      headers: { authorization: `Bearer ${maya.token}` },
      body: 'Date,Opponent,Score,Venue\n2024-05-02,Uncle Ray,3-1,Our barn\n2024-05-01,Uncle Ray,3-0,',
    });
    const phone = await phoneOf(maya);
    await listsMatches(phone, [/3-1/, /3-0/]);

    await server.restore({ isDatabaseLost: true });
    await phone.sees(/sign up with the same e-mail/);
    const reborn = await signUpPlayer(server.url, { name: 'Maya Lind', email: maya.email });
    await moves.signIn(phone, reborn);
    await phone.tap('Send again');
    await listsMatches(phone, [/Uncle Ray.*3-1.*Our barn.*Not Validated/, /3-0.*Not Validated/]);
    assert.deepEqual(await scoresOf(reborn), ['3-1', '3-0']);
    assert.deepEqual((await reborn.get('/venues')).body.venues, []);
  },
  { start: startOperated },
);
