// fixtures/0.1.0 is what that release left behind at one moment: its server's database, and the
// browser storage of a player who was signed in, with a match still unsent. Never rewrite it.

import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { usingDatabase } from '../server/src/db/open.js';
import { timestamp } from '../server/src/db/values.js';
import { startServer } from '../server/src/server.js';
import { readSettings } from '../server/src/settings.js';
import { assertInvariants } from '../server/test/support/invariants.js';
import { clientFor, ok, PASSWORD, playerFor } from '../server/test/support/players.js';
import { createStorage } from '../server/test/support/server.js';
import { journey } from './support/journey.js';
import { goBack, openMatch } from './support/moves.js';
import { dropRequests } from './support/network.js';
import { eventually } from './support/waiting.js';

const fixture = name =>
  gunzipSync(readFileSync(new URL(`fixtures/0.1.0/${name}.gz`, import.meta.url)));

const startOnOldDatabase = async () => {
  const storage = await createStorage('');
  const settings = readSettings(storage.env);
  writeFileSync(settings.databaseFile, fixture('squash.sqlite'));
  // Or the token would one day expire.
  await usingDatabase(settings, db =>
    db.updateTable('tokens').set({ used_at: timestamp() }).execute(),
  );
  const server = await startServer(settings);
  return { ...server, close: () => server.close().finally(storage.remove) };
};

journey(
  'a server and a phone of release 0.1.0 carry on where they stopped',
  async ({ server, newPhone }) => {
    let reconnect;
    const phone = await newPhone({
      storageState: { origins: [{ origin: server.url, ...JSON.parse(fixture('browser.json')) }] },
      prepare: async context => (reconnect = await dropRequests({ context }, /./)),
    });
    const refused = [];
    phone.page.on('response', reply => reply.ok() || refused.push(reply.url()));

    // All of this comes from the phone's own storage.
    await phone.sees('Offline');
    await phone.sees(/^11 matches/);
    await phone.sees('Not synced');
    await phone.tap('Not Validated');
    await openMatch(phone, 'You beat Aunt May 3-0');
    await goBack(phone);

    await reconnect();
    await phone.refresh();
    await openMatch(phone, 'You beat نور 🎾 3-1');
    await phone.tap('Review correction');
    await phone.tap('Accept');
    await phone.sees('Approved by both players');

    const credentials = { email: 'bob@example.com', password: PASSWORD };
    const bob = playerFor(
      server.url,
      await ok(clientFor(server.url).post('/auth/signin', credentials)),
    );
    await eventually(async () => {
      const sent = (await bob.matches()).filter(({ played_on }) => played_on === '2024-08-02');
      assert.deepEqual(
        sent.map(match => [match.recorder_games, match.opponent_games]),
        [[2, 3]],
      );
    });
    // Neither the old token nor the old sync value was turned away.
    assert.deepEqual(refused, []);
    await assertInvariants(server.db);
  },
  { start: startOnOldDatabase },
);
