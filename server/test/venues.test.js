import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';

import fc from 'fast-check';

import { distanceKm } from '../../rules/distance.js';
import { NO_VENUE } from '../../rules/venues.js';
import { ok, signUpPlayer } from './support/players.js';
import { seedVenues } from './support/seed.js';
import { idsOf, refused, useServer } from './support/suite.js';
import { listVenues } from './support/venues.js';

describe('venues', () => {
  const server = useServer();
  let ann;
  let bob;

  const clear = () => server.db.deleteFrom('venues').execute();
  const seed = venues =>
    seedVenues(
      server.db,
      venues.map(venue => ({ name: 'Club', city: 'Town', country: 'GB', ...venue })),
    );
  const listAll = query => listVenues(bob, query);
  const namesOf = async query => (await listAll(query)).map(venue => venue.name);

  beforeEach(async () => {
    [ann, bob] = await server.players('Ann', 'Bob');
    await clear();
  });

  test('one that a player adds is found by others, who never learn by whom', async () => {
    const values = { name: 'Østhavn Squash', city: 'Århus', country: 'DK', lat: 56.15, lng: 10.2 };
    const { status, body } = await ann.post('/venues', values);
    assert.deepEqual(
      [status, body],
      [201, { venue: { id: body.venue.id, ...values }, similar: [] }],
    );
    for (const q of ['osthavn', 'ARHUS']) assert.deepEqual(await listAll(`q=${q}`), [body.venue]);
    for (const q of ['%25', '_', 'leeds']) assert.deepEqual(await listAll(`q=${q}`), []);
  });

  test('the same name in the same city is a warning, not a refusal', async () => {
    const first = await ann.addVenue({ name: 'Old Mill', city: 'York' });
    await ann.addVenue({ name: 'Old Mill', city: 'Hull' });
    const twin = { name: 'OLDMILL', city: ' york', country: 'FR' };

    const dryRun = await bob.post('/venues', { ...twin, dry_run: true });
    assert.deepEqual([dryRun.status, dryRun.body], [200, { similar: [first] }]);
    assert.equal((await listAll('')).length, 2);
    assert.deepEqual((await ok(bob.post('/venues', twin))).similar, [first]);
    assert.equal((await listAll('')).length, 3);
  });

  test('a similar name is a warning too, also in a city of many venues', async () => {
    await seed(
      Array.from({ length: 400 }, (_, index) => ({ name: `Hall ${index}`, city: 'Leeds' })),
    );
    const riverside = await ann.addVenue();
    const similarTo = async (name, city = 'Leeds') =>
      (await ok(bob.post('/venues', { name, city, country: 'GB', dry_run: true }))).similar;
    assert.deepEqual(await similarTo('The Riverside Club'), [riverside]);
    assert.deepEqual(await similarTo('Riverside', 'Leeds, Yorkshire'), [riverside]);
    assert.deepEqual(await similarTo('Hilltop Squash Club'), []);
    assert.deepEqual(await similarTo('The Riverside Club', 'York'), []);
  });

  test("repeating one's own id returns the stored venue; another's is refused", async () => {
    const venue = await ann.addVenue({ id: randomUUID() });
    const repeat = await ann.post('/venues', { ...venue, name: 'Another name' });
    assert.deepEqual([repeat.status, repeat.body.venue], [200, venue]);
    await refused(bob.post('/venues', venue), 409, 'id_taken');
    await refused(bob.post('/venues', { ...venue, id: NO_VENUE.id }), 409, 'id_taken');
  });

  test('a bad value is named', async () => {
    const venue = { name: 'Old Mill', city: 'York', country: 'GB', lat: 1, lng: 1 };
    const wrong = { name: 'ab', city: '', country: 'UK', lat: '1', lng: 181, dry_run: 'yes' };
    for (const [field, value] of Object.entries(wrong)) {
      await refused(ann.post('/venues', { ...venue, [field]: value }), 422, 'invalid', field);
    }
    for (const query of ['lat=1', 'lat=91&lng=0', 'lat=x&lng=0', 'lat=1&lat=2&lng=0']) {
      await refused(ann.get(`/venues?${query}`), 422, 'invalid', 'lat');
    }
  });

  test('without a position they run A–Z, and a search puts the exact name first', async () => {
    await seed(['Zeta', 'Émile Park', 'alpha park', 'Park', 'Fir'].map(name => ({ name })));
    assert.deepEqual(await namesOf('limit=2'), ['alpha park', 'Émile Park', 'Fir', 'Park', 'Zeta']);
    assert.deepEqual(await namesOf('limit=1&q=park'), ['Park', 'alpha park', 'Émile Park']);
  });

  test('the nearest come first across the date line, and the unplaced last', async () => {
    await seed([
      { name: 'Club Closed' },
      { name: 'Club Auckland', lat: -36.85, lng: 174.76 },
      { name: 'Club Suva', lat: -18.14, lng: 178.44 },
      { name: 'Club Taveuni', lat: -16.8, lng: -179.95 },
      { name: 'Club Leeds', lat: 53.8, lng: -1.55 },
    ]);
    for (const query of ['limit=50', 'limit=1', 'limit=2&q=club']) {
      const venues = await listAll(`lat=-16.8&lng=179.95&${query}`);
      assert.deepEqual(
        venues.map(({ name }) => name.slice(5)),
        ['Taveuni', 'Suva', 'Auckland', 'Leeds', 'Closed'],
      );
      assert.equal(venues[0].distance_km.toFixed(1), '10.6');
      assert.ok(!('distance_km' in venues[4]));
    }
  });

  test('from anywhere, the pages hold every venue once, in order of distance', async () => {
    const degrees = max => fc.double({ min: -max, max, noNaN: true });
    const spread = max => fc.oneof(degrees(max), fc.integer({ min: -max, max }));
    const place = fc.record({ lat: spread(90), lng: spread(180) });
    const places = fc.array(fc.option(place, { nil: {} }), { minLength: 10, maxLength: 30 });

    const property = fc.asyncProperty(place, places, async (from, given) => {
      await clear();
      const stored = await seed(given);
      const listed = await listAll(new URLSearchParams({ ...from, limit: 7 }).toString());
      assert.deepEqual(idsOf(listed).sort(), idsOf(stored).sort());

      // Straight lines are kept to the metre, which blurs a few kilometres at the antipode.
      const km = listed.map(venue => (venue.lat === null ? Infinity : distanceKm(from, venue)));
      const slack = distance => (distance > 19_000 ? 15 : 0.05);
      assert.ok(km.every((each, index) => index === 0 || km[index - 1] <= each + slack(each)));
    });
    await fc.assert(property, { seed: 180, numRuns: 30 });
  });
});

describe('an account with no profile', () => {
  const server = useServer({ env: { RATE_LIMITS: '' } });

  test('stores no more of them unlisted', async () => {
    const newcomer = await signUpPlayer(server.url, { name: null });
    const add = () => newcomer.post('/venues', { id: randomUUID(), name: 'Barn', listed: false });
    for (let count = 0; count < 5; count += 1) await ok(add());
    await refused(add(), 429, 'rate_limited');
  });

  test('adds a handful of venues, and more once it has one', async () => {
    const newcomer = await signUpPlayer(server.url, { name: null });
    const venues = Array.from({ length: 8 }, () => ({
      id: randomUUID(),
      name: 'Old Mill',
      city: 'York',
      country: 'GB',
    }));
    const addAll = async () =>
      (await Promise.all(venues.map(venue => newcomer.post('/venues', venue))))
        .map(({ status }) => status)
        .sort();

    assert.deepEqual(await addAll(), [201, 201, 201, 201, 201, 429, 429, 429]);
    assert.deepEqual(await addAll(), [200, 200, 200, 200, 200, 429, 429, 429]);
    await ok(newcomer.put('/profile', { display_name: 'Ann', country: 'GB' }));
    assert.deepEqual(await addAll(), [200, 200, 200, 200, 200, 201, 201, 201]);
  });
});
