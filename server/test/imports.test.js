import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';

import fc from 'fast-check';

import { guestKey } from '../../rules/guests.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../../rules/imports.js';
import { rivalOf, roleOf, scoreFor } from '../../rules/matches.js';
import { isValidScore } from '../../rules/score.js';
import { NO_VENUE } from '../../rules/venues.js';
import { bombs } from './imports/bombs.js';
import { careerCsv, upload } from './imports/files.js';
import { dumpTables } from './support/dump.js';
import { openPhone } from './support/phone.js';
import { ok } from './support/players.js';
import { refused, useServer } from './support/suite.js';

const server = useServer();
const otherServer = useServer();

const send = (...args) => upload(server.url, ...args);
const sample = name => readFile(new URL(`imports/samples/${name}`, import.meta.url));
const statesOf = ({ rows }) => rows.map(({ state }) => state);
const everything = async () => JSON.stringify(await dumpTables(server.db));
const sheet = (...lines) => ['Date,Opponent,Score,Venue,City', ...lines].join('\n');

const recordOf = async player =>
  (await player.matches()).reverse().map(match => {
    const { mine, theirs } = scoreFor(roleOf(match, player.id), match);
    return `${match.played_on} ${rivalOf(match, player.id).display_name} ${mine}-${theirs}`;
  });

const venuesOf = async player => (await player.matches()).reverse().map(({ venue }) => venue);

for (const { file, query, asks, rows } of JSON.parse(await sample('expected.json'))) {
  test(`${file} ${asks ? `asks for ${asks}` : 'is imported'}`, async () => {
    const [ann] = await server.players('Ann Archer');
    const sending = send(ann, await sample(file), query);
    if (asks) return void (await refused(sending, 422, 'invalid', asks));
    const inWords = row =>
      row.state === 'new'
        ? `${row.played_on} ${row.opponent} ${row.my_games}-${row.their_games}`
        : row.state;
    assert.deepEqual((await ok(sending)).rows.map(inWords), rows);
    assert.deepEqual(
      await recordOf(ann),
      rows.filter(row => /^\d/.test(row)),
    );
  });
}

test('a preview stores nothing, and shows what the import then does', async () => {
  const [ann] = await server.players('Ann');
  const before = await everything();
  const file = await sample('plain.csv');
  let preview;
  for (const dry_run of ['true', '1', '']) preview = await ok(send(ann, file, { dry_run }));
  await refused(send(ann, file, { dry_run: 'perhaps' }), 422, 'invalid', 'dry_run');
  assert.equal(await everything(), before);
  assert.equal(preview.id, null);
  assert.deepEqual((await ok(send(ann, file))).rows, preview.rows);
});

test('an opponent comes in as a guest, even with the name of a player', async () => {
  const [ann, tom] = await server.players('Ann', 'Tom Reed');
  await ok(send(ann, sheet('1985-03-04,Tom Reed,3-1')));
  const [{ status, opponent_id, guest_name }] = await ann.matches();
  assert.deepEqual([status, opponent_id, guest_name], ['pending', null, 'Tom Reed']);
  assert.deepEqual(await tom.alerts(), []);
});

test('a row is a duplicate as many times as the record holds it', async () => {
  const [ann, bob] = await server.players('Ann', 'Bob Ray');
  await ann.record('tom  REED');
  await bob.record(ann);
  await ann.decline(await bob.record(ann, { opponent_games: 0 }));
  const lines = ['Tom Reed,3-1', 'Tom Reed,3-1', 'Tom Reed,1-3', 'Bob Ray,1-3', 'Bob Ray,0-3'];
  const file = sheet(...lines.map(line => `2024-05-04,${line}`));
  assert.deepEqual(statesOf(await ok(send(ann, file))), [
    'duplicate',
    'new',
    'new',
    'duplicate',
    'new',
  ]);
  assert.equal((await ok(send(ann, file))).added, 0);
});

test('a file adds nothing again after its guests were renamed or linked', async () => {
  const [ann, bob] = await server.players('Ann', 'Robert Ray');
  const file = sheet('1985-03-04,T. Reed,3-1', '1985-03-05,Bob,3-1');
  await ok(send(ann, file));
  const [second, first] = await ann.matches();
  await ann.edit(first, { guest_name: 'Tom Reed' });
  await ann.edit(second, { opponent_id: bob.id });
  assert.deepEqual(statesOf(await ok(send(ann, file))), ['duplicate', 'duplicate']);
});

test('the same file several times at once is imported once', async () => {
  const [ann] = await server.players('Ann');
  const file = `${careerCsv(700)}\n${'1979-01-01,Tom,3-1,\n'.repeat(600)}`;
  const replies = await Promise.all([1, 2, 3].map(() => ok(send(ann, file))));
  assert.deepEqual(replies.map(({ added }) => added).sort(), [0, 0, 1300]);
  assert.equal((await ann.matches()).length, 1300);
});

test('a repeated id tells what it added, and does not undo an undo', async () => {
  const [ann, bob] = await server.players('Ann', 'Bob');
  const [file, id] = [careerCsv(3), randomUUID()];
  await ok(send(ann, file, { id }));
  assert.equal((await ok(send(ann, file, { id }))).added, 3);
  await refused(send(bob, file, { id }), 409, 'id_taken');
  await ok(ann.delete(`/imports/${id}`));
  await ok(send(ann, file, { id }));
  assert.deepEqual([await ann.matches(), await bob.matches()], [[], []]);
});

test("undoing removes only that import's matches against guests, from phones too", async () => {
  const [ann, bob] = await server.players('Ann', 'Bob');
  const phone = await openPhone(ann);
  await ann.record('Tom');
  await ok(send(ann, sheet('1970-01-01,Tom,3-0')));
  const { id } = await ok(send(ann, careerCsv(1200)));
  await ann.edit((await ann.matches()).at(-2), { opponent_id: bob.id });
  await phone.assertCatchesUp();
  const [{ created_at, ...listed }] = (await ok(ann.get('/imports'))).imports;
  assert.ok(Date.parse(created_at));
  assert.deepEqual(listed, {
    id,
    added: 1200,
    matches: 1200,
    removable: 1199,
    first_day: '1980-01-01',
    last_day: '2019-12-09',
  });

  await refused(bob.delete(`/imports/${id}`), 404, 'not_found');
  assert.deepEqual(await ok(bob.get('/imports')), { imports: [] });
  for (const status of [204, 204])
    assert.equal((await ann.delete(`/imports/${id}`)).status, status);
  assert.deepEqual(await recordOf(ann), [
    '1970-01-01 Tom 3-0',
    '1980-01-01 Bob 0-1',
    '2024-05-04 Tom 3-1',
  ]);
  await phone.assertCatchesUp();
  assert.equal((await ok(send(ann, careerCsv(1200)))).added, 1199);
});

test('a venue is matched where only one fits, and a file publishes none', async () => {
  const [ann] = await server.players('Ann');
  const abbey = await ann.addVenue({ name: 'Abbeydale', city: 'Sheffield' });
  const york = await ann.addVenue({ name: 'Racquets', city: 'York' });
  await ann.addVenue({ name: 'Racquets', city: 'Hull' });
  const listed = await ok(ann.get('/venues'));
  const places = ['ABBEYDALE,', 'racquets,york', 'Racquets,', 'Abbeydale,Perth', ','];
  const file = sheet(...places.map((place, day) => `1985-03-1${day},Tom,3-1,${place}`));

  const { venues } = await ok(send(ann, file));
  assert.deepEqual(
    venues.map(({ venue }) => venue?.id),
    [abbey.id, york.id, undefined, undefined],
  );
  assert.deepEqual(
    (await venuesOf(ann)).map(({ name, city }) => `${name}/${city}`),
    ['Abbeydale/Sheffield', 'Racquets/York', 'Racquets/', 'Abbeydale/Perth', `${NO_VENUE.name}/`],
  );
  assert.deepEqual(await ok(ann.get('/venues')), listed);
  for (const q of ['Perth', 'not recorded'])
    assert.deepEqual((await ok(ann.get(`/venues?q=${q}`))).venues, []);
});

test("the player picks a venue for a file's, and for rows with none", async () => {
  const [ann] = await server.players('Ann');
  const [picked, usual] = [await ann.addVenue(), await ann.addVenue()];
  const file = sheet(
    '1985-03-04,Tom,3-1,The club',
    '1985-03-05,Tom,3-1,the  CLUB',
    '1985-03-06,Tom,3-1',
  );
  const [{ key }] = (await ok(send(ann, file, { dry_run: true }))).venues;
  await refused(send(ann, file, { venue_id: randomUUID() }), 422, 'invalid', 'venue_id');
  await refused(send(ann, file, { venues: `${key}:${randomUUID()}` }), 422, 'invalid', 'venues');
  await ok(send(ann, file, { venues: `${key}:${picked.id}`, venue_id: usual.id }));
  assert.deepEqual(
    (await venuesOf(ann)).map(({ id }) => id),
    [picked.id, picked.id, usual.id],
  );
});

test('a namesake in the shared list can be turned down', async () => {
  const [ann] = await server.players('Ann');
  await ann.addVenue({ name: 'The Barn', city: 'Sydney', country: 'AU' });
  const file = sheet('1985-03-04,Tom,3-1,The Barn');
  const [{ key, venue }] = (await ok(send(ann, file, { dry_run: true }))).venues;
  await ok(send(ann, file, { venues: `${key}:` }));
  assert.deepEqual([venue.city, (await venuesOf(ann))[0].city], ['Sydney', '']);
});

test("an export leaves out what was declined, and keeps a deleted player's matches", async () => {
  const [ann, bob, gone, newAnn] = await server.players('Ann', 'Bob', 'Gone', 'Ann');
  await ann.decline(await bob.record(ann));
  await bob.decline(await ann.record(bob, { played_on: '2024-05-01' }));
  await ann.approve(await gone.record(ann));
  await ok(gone.delete('/account'));
  const file = await ok(ann.get('/account/export?format=csv'));
  await ok(send(newAnn, file));
  assert.deepEqual(await recordOf(newAnn), ['2024-05-01 Bob 3-1', '2024-05-04 Former player 1-3']);
  assert.equal((await ok(send(ann, file))).added, 0);
});

test('any career comes back whole from its export, on this server or another', () => {
  const awkward = fc.constantFrom(...'=+-@",;| ()[]3é李🎾', 'w/o', 'Date', 'Total');
  const name = fc
    .tuple(
      fc.string({ unit: awkward, maxLength: 3 }),
      fc.constantFrom('Bye', 'Ján', 'Jan', 'نور', '007', "O'Dea"),
      fc.string({ unit: awkward, maxLength: 3 }),
    )
    .map(parts => parts.join(''));
  const match = fc.record({
    day: fc.date({ min: new Date('1900-01-01'), max: new Date('2026-01-01'), noInvalidDate: true }),
    score: fc.tuple(fc.nat(3), fc.nat(3)).filter(score => isValidScore(...score)),
    guest: fc.option(name, { freq: 2 }),
    isRecorder: fc.boolean(),
    at: fc.nat(2),
  });
  const place = fc.record({ name, city: name, country: fc.constantFrom('GB', 'NA', 'EG') });
  const careerOf = async player => {
    const venues = await venuesOf(player);
    return (await recordOf(player))
      .map((text, at) => [text, venues[at].name, venues[at].city, venues[at].country].join('\n'))
      .sort();
  };

  const property = fc.asyncProperty(
    name,
    fc.uniqueArray(place, { minLength: 3, maxLength: 3, selector: each => guestKey(each.name) }),
    fc.array(match, { minLength: 1 }),
    async (rivalName, places, matches) => {
      const [ann, rival, neighbour] = await server.players('Ann', 'Rival', 'Ann');
      const [emigrant] = await otherServer.players('Ann');
      await rival.updateProfile({ display_name: rivalName });
      const venues = await Promise.all(places.map(ann.addVenue));
      for (const { day, score, guest, isRecorder, at } of matches) {
        const [recorder, opponent] = guest || isRecorder ? [ann, guest ?? rival] : [rival, ann];
        await recorder.record(opponent, {
          venue_id: venues[at].id,
          played_on: day.toJSON().slice(0, 10),
          recorder_games: score[0],
          opponent_games: score[1],
        });
      }
      const file = await ok(ann.get('/account/export?format=csv'));
      await ok(send(neighbour, file));
      await ok(upload(otherServer.url, emigrant, file));
      assert.deepEqual(await careerOf(neighbour), await careerOf(ann));
      assert.deepEqual(await careerOf(emigrant), await careerOf(ann));
    },
  );
  return fc.assert(property, { seed: 1985, numRuns: 30 });
});

test('a file past a limit is refused, nothing is stored, and the next is read', async () => {
  const [ann] = await server.players('Ann');
  const before = await everything();
  assert.match(
    await refused(send(ann, Buffer.alloc(MAX_IMPORT_BYTES + 1)), 413, 'too_large'),
    /5 MB/,
  );
  for (const file of [careerCsv(MAX_IMPORT_ROWS + 1), 'a,b\n'.repeat(1_000_000)]) {
    assert.match(await refused(send(ann, file), 422, 'invalid', 'file'), /20,000 rows/);
  }
  for (const file of Object.values(bombs())) {
    assert.match(await refused(send(ann, file), 422, 'invalid', 'file'), /too large once opened/);
  }
  assert.equal(await everything(), before);
  assert.equal((await ok(send(ann, careerCsv(MAX_IMPORT_ROWS)))).added, MAX_IMPORT_ROWS);
});

test('the file is never kept, and deleting the account erases what came from it', async () => {
  const [ann, bob] = await server.players('Ann', 'Bob');
  const file =
    'Date,Opponent,Score,Venue,Notes\n1985-03-04,Quillon,3-1,Wyvern Barn,Zymurgy\n1985-03-05,Bobbikins,3-1,Griffin Hall,';
  const { id } = await ok(send(ann, file));
  assert.doesNotMatch((await everything()) + server.logged, /Zymurgy/i);
  await ann.edit((await ann.matches())[0], { opponent_id: bob.id });
  assert.doesNotMatch(JSON.stringify(await ok(bob.get('/account/export'))), /Bobbikins/);

  await ok(ann.delete('/account'));
  assert.doesNotMatch(await everything(), new RegExp(`Quillon|Wyvern|Bobbikins|${id}`, 'i'));
  assert.equal((await venuesOf(bob))[0].name, 'Griffin Hall');
});
