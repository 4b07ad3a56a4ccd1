// What earlier releases saved, in fixtures/, must open whole. If this fails, add a migration.

import assert from 'node:assert/strict';
import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import { sql } from 'kysely';

import { restore } from '../src/backup/restore.js';
import { startServer } from '../src/server.js';
import { readSettings } from '../src/settings.js';
import { assertInvariants } from './support/invariants.js';
import { clientFor, ok, playerFor } from './support/players.js';
import { createSite } from './support/site.js';

const FIXTURES = join(import.meta.dirname, 'fixtures');
const RELEASES = readdirSync(FIXTURES).filter(name => /^\d/.test(name));
const SQLITE = { clusterUrl: '' };

/** `value` without the fields that `model` lacks, since a later release may add to a reply. */
const cutTo = (model, value) => {
  if (Array.isArray(value)) return value.map((item, index) => cutTo(model?.[index], item));
  if (!model || !value || typeof value !== 'object') return value;
  return Object.fromEntries(Object.keys(model).map(key => [key, cutTo(model[key], value[key])]));
};

const schemaOf = async db =>
  (await sql`select name, sql from sqlite_schema order by name`.execute(db)).rows;

test('a release has saved its data', () => assert.ok(RELEASES.length > 0));

for (const release of RELEASES) {
  const pathOf = name => join(FIXTURES, release, name);
  const unzip = name => gunzipSync(readFileSync(pathOf(name)));

  const siteWithOldFile = async t => {
    const site = await createSite(t, SQLITE);
    writeFileSync(site.settings.databaseFile, unzip('squash.sqlite.gz'));
    return site;
  };

  const siteFromBackup = async (t, options) => {
    const site = await createSite(t, options);
    copyFileSync(pathOf('deleted-accounts.txt'), site.settings.deletedIdsFile);
    await restore(site.settings, pathOf('squash.backup'));
    return site;
  };

  /** The players see what they saw, can sign in, and can play on. */
  const assertWhole = async (t, site, { isRestored }) => {
    const { savedAt, players } = JSON.parse(unzip('seen.json.gz'));
    // Or their tokens would one day expire.
    t.mock.timers.enable({ apis: ['Date'], now: savedAt });
    const { url, db, close } = await startServer(readSettings(site.env));
    try {
      const clients = [];
      for (const { email, password, token: oldToken, sync, replies } of players) {
        const signIn = () => ok(clientFor(url).post('/auth/signin', { email, password }));
        // A restore into an empty database revokes every token and invitation.
        const token = isRestored ? (await signIn()).token : oldToken;
        if (isRestored) {
          delete replies['/account/export'].devices;
          replies['/account/export'].invitations = [];
        }
        const phone = clientFor(url, token);
        for (const [path, reply] of Object.entries(replies)) {
          assert.deepEqual(cutTo(reply, await ok(phone.get(path))), reply, path);
        }
        assert.equal((await phone.get(`/matches?since=${sync}`)).status, isRestored ? 409 : 200);
        const { profile_id: id } = await signIn();
        clients.push(playerFor(url, { id, token }));
      }
      const [ann, bob] = clients;
      await ann.accept((await ann.matches()).find(({ status }) => status === 'disputed'));
      await bob.approve(await ann.record(bob));
      await assertInvariants(db);
    } finally {
      await close();
    }
  };

  describe(`the data of release ${release}`, () => {
    test('opens from its SQLite file, and phones sync on', async t => {
      await assertWhole(t, await siteWithOldFile(t), { isRestored: false });
    });

    test('is restored from its backup', async t => {
      await assertWhole(t, await siteFromBackup(t), { isRestored: true });
    });

    test('ends up with the very schema of a new database, either way', async t => {
      const fresh = await (await createSite(t, SQLITE)).inspect(schemaOf);
      for (const site of [await siteWithOldFile(t), await siteFromBackup(t, SQLITE)]) {
        assert.deepEqual(await site.inspect(schemaOf), fresh);
      }
    });
  });
}
