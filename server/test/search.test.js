import assert from 'node:assert/strict';
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';

import { filterByQuery, isExactName, searchKey } from '../../rules/search.js';
import { restore } from '../src/backup/restore.js';
import { searchPlayers } from '../src/features/profile/search.js';
import { pointOf } from '../src/features/venues/position.js';
import { venuePage } from '../src/features/venues/search.js';
import { dumpFiles, dumpTables } from './support/dump.js';
import { ok, signUpPlayer } from './support/players.js';
import { seedPlayers, seedVenues } from './support/seed.js';
import { createSite } from './support/site.js';
import { idsOf, useServer } from './support/suite.js';
import { listVenues } from './support/venues.js';

const playersFound = async (player, q) =>
  (await ok(player.get(`/players?${new URLSearchParams({ q })}`))).players;

const sortedBy = (items, keysOf) =>
  items
    .map(item => ({ item, keys: keysOf(item) }))
    .sort((a, b) => {
      const at = a.keys.findIndex((key, index) => key !== b.keys[index]);
      return a.keys[at] < b.keys[at] ? -1 : 1;
    })
    .map(({ item }) => item);

describe('a search', () => {
  const server = useServer();

  test('finds a player by words in any order, and by other spellings', async () => {
    const queries = {
      'Maren van der Holt': ['Holt, Maren', 'maren holt', 'vanderholt', 'm holt'],
      'Jan Müller': ['mueller', 'muller jan'],
      'Kurt Schroeder': ['Schröder', 'schrøder'],
      'أحمد برادة': ['احمد', 'براده إحمد'],
      'Петр Ёлкин': ['пётр елкин'],
    };
    const [seeker, ...named] = await server.players('Seeker', ...Object.keys(queries));
    for (const { id, name } of named) {
      for (const q of queries[name])
        assert.deepEqual(idsOf(await playersFound(seeker, q)), [id], q);
    }
    assert.deepEqual(await playersFound(seeker, 'maren müller'), []);
  });

  test('finds a venue by words from its name and its city', async () => {
    const [ann] = await server.players('Ann');
    const riverside = await ann.addVenue();
    await ann.addVenue({ name: 'Riverside Hotel', city: 'York' });
    for (const q of ['riverside leeds', 'riverside club', 'Leeds, squash']) {
      assert.deepEqual(await listVenues(ann, { q }), [riverside]);
    }
  });

  test('forgets a former name, and keeps no part of a deleted one', async () => {
    const [seeker] = await server.players('Seeker');
    const leaver = await signUpPlayer(server.url, { name: 'Xqzüvwk' });
    await leaver.updateProfile({ display_name: 'Jxwøqvz' });
    assert.deepEqual(await playersFound(seeker, 'xqz'), []);
    assert.deepEqual(idsOf(await playersFound(seeker, 'woeq')), [leaver.id]);

    await ok(leaver.delete('/account'));
    const stored = JSON.stringify(await dumpTables(server.db)) + (await dumpFiles(server.dataDir));
    assert.ok(!/zue?vwk|woe?qvz/.test(stored));
    const entries = server.db.selectFrom('player_fragments').selectAll();
    assert.deepEqual(await entries.where('id', '=', leaver.id).execute(), []);
  });

  test('a player learns which past opponents cannot be named, and not why', async () => {
    const [ann, ...others] = await server.players('Ann', 'Open', 'Hid', 'Blocker', 'Stranger');
    const [open, hid, blocker, stranger] = others;
    for (const rival of [open, hid, blocker]) await ann.record(rival);
    for (const player of [hid, stranger]) await player.updateProfile({ visibility: 'private' });
    await ok(blocker.put(`/blocks/${ann.id}`));
    assert.deepEqual(await ok(ann.get('/players/unavailable')), {
      ids: [hid.id, blocker.id].sort(),
    });
  });
});

describe('among thousands, a search answers as a phone would', () => {
  const server = useServer();
  const COMMON_WORDS = ['Club', 'Mühle'];
  const WORDS = [...COMMON_WORDS, 'Muehle', 'Park', 'Parkside', 'Østby', 'Hill', 'Li', 'Anna'];
  const word = fc.oneof(fc.constantFrom(...COMMON_WORDS), fc.constantFrom(...WORDS));
  const name = fc.array(word, { minLength: 1, maxLength: 4 }).map(words => words.join(' '));
  const QUERIES = [
    'club',
    'mühle',
    'l',
    'ue club',
    'lub',
    'club club mühle',
    'side',
    'oestby li',
    'hill',
  ];

  test('for players', async () => {
    const people = fc.sample(fc.record({ name }), { seed: 1, numRuns: 1500 });
    const stored = await seedPlayers(server.db, people);
    const [seeker, rival] = await server.players('Seeker', 'Zz Mühle Club');
    await rival.approve(await seeker.record(rival));

    for (const q of QUERIES) {
      const best = sortedBy(
        filterByQuery([...stored, rival], q, each => [each.name]),
        each => [
          !isExactName(each.name, q),
          each !== rival,
          !searchKey(each.name).startsWith(searchKey(q)),
          searchKey(each.name),
          each.id,
        ],
      );
      assert.deepEqual(idsOf(await playersFound(seeker, q)), idsOf(best.slice(0, 20)), q);
    }
  });

  test('for venues, from near, from the antipode and from nowhere', async () => {
    const around = centre => fc.integer({ min: -300, max: 300 }).map(step => centre + step / 200);
    const place = fc.option(fc.record({ lat: around(53), lng: around(-2) }), { nil: {} });
    const sample = fc.sample(fc.tuple(name, word, place), { seed: 2, numRuns: 1500 });
    await seedVenues(
      server.db,
      sample.map(([called, city, at]) => ({ name: called, city, country: 'GB', ...at })),
    );
    const stored = await server.db.selectFrom('venues').selectAll().execute();
    const [seeker] = await server.players('Seeker');

    for (const from of [{ lat: 53.1, lng: -2.2 }, { lat: -52, lng: 177 }, null]) {
      const here = from && pointOf(from);
      const distanceTo = ({ x, y, z }) =>
        here && x !== null ? (x - here.x) ** 2 + (y - here.y) ** 2 + (z - here.z) ** 2 : Infinity;
      for (const q of ['', ...QUERIES]) {
        const expected = sortedBy(
          filterByQuery(stored, q, each => [each.name, each.city]),
          each => [!isExactName(each.name, q), distanceTo(each), each.name_key, each.id],
        );
        assert.deepEqual(
          idsOf(await listVenues(seeker, { q, ...from, limit: 90 })),
          idsOf(expected),
          q,
        );
      }
    }
  });
});

describe('names that release 0.1.0 stored are found the new way', () => {
  const pathOf = name => join(import.meta.dirname, 'fixtures/0.1.0', name);
  const assertFound = async db => {
    const [player] = await searchPlayers(db, '', 'kalvoe, ann');
    assert.equal(player.display_name, 'Ann Kalvø');
    for (const search of [{ query: 'leeds sentrum' }, { from: { lat: 60, lng: 0 } }]) {
      assert.equal((await venuePage(db, search, { limit: 1 })).rows[0].name, 'Sentrum');
    }
  };

  test('in its SQLite file', async t => {
    const site = await createSite(t, { clusterUrl: '' });
    writeFileSync(site.settings.databaseFile, gunzipSync(readFileSync(pathOf('squash.sqlite.gz'))));
    await site.inspect(assertFound);
  });

  test('in its backup', async t => {
    const site = await createSite(t);
    copyFileSync(pathOf('deleted-accounts.txt'), site.settings.deletedIdsFile);
    await restore(site.settings, pathOf('squash.backup'));
    await site.inspect(assertFound);
  });
});
