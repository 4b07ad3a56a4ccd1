import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { seedVenues } from '../server/test/support/seed.js';
import { labelsOf, sheetRows } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { failRequests, loseSignal } from './support/network.js';
import { eventually } from './support/waiting.js';

// Taveuni, just east of the date line. Its nearest court lies on the other side of it.
const ON_TAVEUNI = {
  geolocation: { latitude: -16.8, longitude: -179.9 },
  permissions: ['geolocation'],
};

const VENUES = [
  { name: 'Apia Squash Club', city: 'Apia', country: 'WS', lat: -13.83, lng: -171.76 },
  { name: 'Bygone Courts', city: 'Suva', country: 'FJ' },
  { name: 'Coral Racquets', city: 'Savusavu', country: 'FJ', lat: -16.8, lng: 179.9 },
];

const atVenues = async (scene, settings, venues = VENUES) => {
  await seedVenues(scene.server.db, venues);
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya, settings);
  await phone.tap('Venues');
  const named = async name => (await ok(maya.get(`/venues?q=${name}`))).venues;
  return { phone, named, maya };
};

const listsInOrder = (phone, names) =>
  eventually(async () =>
    assert.deepEqual(await phone.text(RegExp(`^(${names.join('|')})$`)).allInnerTexts(), names),
  );

const startAdding = async (phone, name, city) => {
  await phone.tap('Add venue');
  await phone.type('Name', name);
  await phone.type('City', city);
};

journey('with location, venues come nearest first, across the date line', async scene => {
  const { phone } = await atVenues(scene, ON_TAVEUNI);
  await phone.sees('Savusavu, Fiji · 21 km');
  await listsInOrder(phone, ['Coral Racquets', 'Apia Squash Club', 'Bygone Courts']);

  await phone.tap('Home');
  await phone.tap('Record match');
  await phone.tap(/^Venue:/);
  await eventually(async () => {
    const [nearest, , unplaced] = await labelsOf(sheetRows(phone, /, /));
    assert.equal(nearest, 'Coral Racquets, Savusavu, Fiji · 21 km');
    assert.equal(unplaced, 'Bygone Courts, Suva, Fiji');
  });
});

journey('a venue gets coordinates only from a player who says they are there', async scene => {
  const { phone, named } = await atVenues(scene, ON_TAVEUNI);
  await startAdding(phone, 'Faraway Courts', 'Leeds');
  await phone.tap('Save venue');
  await phone.sees('Faraway Courts was added.');
  await startAdding(phone, 'Meridian Courts', 'Waiyevo');
  await phone.tap(/^I'm at this venue now/);
  await phone.page.getByRole('checkbox', { checked: true }).waitFor();
  await phone.tap('Save venue');

  await phone.sees(/^Waiyevo, .* · 0\.0 km$/);
  const [[faraway], [here]] = [await named('Faraway'), await named('Meridian')];
  assert.deepEqual([faraway.lat, faraway.lng, here.lat, here.lng], [null, null, -16.8, -179.9]);
});

journey('with location denied, venues are A–Z and a new one has no coordinates', async scene => {
  const { phone, named } = await atVenues(scene, { permissions: [] });
  await phone.tap('Show nearest first');
  await phone.sees('A–Z, as your location is not available');
  await listsInOrder(phone, ['Apia Squash Club', 'Bygone Courts', 'Coral Racquets']);

  await startAdding(phone, 'Meridian Courts', 'Waiyevo');
  await phone.tap(/^I'm at this venue now/);
  await phone.sees('Your location is not available. The venue can be saved without it.');
  await phone.tap('Save venue');
  await phone.sees('Waiyevo, United Kingdom');
  assert.equal((await named('Meridian'))[0].lat, null);
});

journey('the same name in the same city warns first, and can still be saved', async scene => {
  const { phone, named } = await atVenues(scene);
  await startAdding(phone, 'BYGONE  courts', ' suva');
  await phone.tap('Save venue');
  await phone.sees(/^Bygone Courts, Suva, Fiji\. Add yours only if/);
  assert.equal((await named('bygone')).length, 1);
  await phone.tap('Save anyway');
  await phone.sees('BYGONE courts was added.');
  assert.equal((await named('bygone')).length, 2);
});

journey('"Venue not listed" comes back to the form intact, with the venue chosen', async scene => {
  const { phone, named } = await atVenues(scene);
  await phone.tap('Home');
  await phone.tap('Record match');
  await moves.enterResult(phone, { guest: 'Old Bob', date: '14 Mar 1985', score: [2, 1] });
  await phone.tap(/^Venue:/);
  await phone.type('Search by name or city', 'coralracquets');
  await phone.tap('Venue not listed');
  await phone.type('City', 'Savusavu');
  await phone.tap('Save venue');
  await phone.tap('Use the listed venue');

  await phone.offers('Venue: Coral Racquets, Savusavu');
  await phone.offers('Date: Thu 14 Mar 1985');
  await phone.sees('You beat Old Bob 2-1. Only you will see it.');
  assert.equal((await named('coral')).length, 1);
});

journey('a long list loads on as it is scrolled, and says when a page fails', async scene => {
  const many = Array.from({ length: 70 }, (_, index) => ({
    ...VENUES[1],
    name: `Club ${index + 10}`,
  }));
  const { phone } = await atVenues(scene, {}, many);
  const mend = await failRequests(phone, /^GET \/venues.*cursor/, 500);
  await phone.text('Club 10').hover();
  await moves.scrollTo(phone, phone.text("Couldn't load this."));
  await mend();
  await phone.tap('Try again');
  await moves.scrollTo(phone, phone.text('Club 79'));
});

journey('the list says "Nearest first" only when it is', async scene => {
  const { phone } = await atVenues(scene, ON_TAVEUNI, [...VENUES, { ...VENUES[0], name: 'Coral' }]);
  const search = async (query, order) => {
    await phone.type('Search by name or city', query);
    await phone.sees(order);
  };
  await phone.sees('Nearest first, then those with no position');
  await search('apia', 'Nearest first');
  await search('bygone', 'A–Z, as none of these has a position');
  await search('coral', 'Exact name on top · Nearest first');
  await failRequests(phone, /^GET \/venues/, 500);
  await search('a', "Couldn't load this.");
  await phone.sees('Venues on this phone, A–Z');
});

journey(
  'Save waits for a position that is being found, and a rough one is not used',
  async scene => {
    const { phone, named } = await atVenues(scene, ON_TAVEUNI);
    await startAdding(phone, 'Meridian Courts', 'Waiyevo');
    await phone.page.evaluate(() => {
      navigator.geolocation.getCurrentPosition = found => (window.giveFix = found);
    });
    const saveWhileLocating = async accuracy => {
      await phone.tap(/^I'm at this venue now/);
      await phone.tap('Save venue');
      await phone.sees('Finding where you are…');
      await phone.page.evaluate(coords => window.giveFix({ coords }), {
        ...ON_TAVEUNI.geolocation,
        accuracy,
      });
    };

    await saveWhileLocating(3000);
    await phone.sees(/^Your location is too rough/);
    assert.deepEqual(await named('Meridian'), []);
    await saveWhileLocating(20);
    await phone.sees('Meridian Courts was added.');
    assert.equal((await named('Meridian'))[0].lat, -16.8);
  },
);

journey(
  'offline, venues are found and warned of by the same rules, and wait to be added',
  async scene => {
    const { phone, named } = await atVenues(scene);
    await phone.sees('Coral Racquets');
    const reconnect = await loseSignal(phone);
    await phone.type('Search by name or city', 'savusavu, coral');
    await phone.loses('Bygone Courts');
    await phone.sees('Coral Racquets');

    await startAdding(phone, 'The Coral Club', 'Savusavu');
    await phone.tap('Save venue');
    await phone.sees(/^Coral Racquets, Savusavu, Fiji\./);
    await phone.tap('Save anyway');
    await phone.sees(/^The Coral Club is saved on this phone/);
    await phone.offers(/^The Coral Club, .* · Not synced$/);
    await reconnect();
    await eventually(async () => assert.equal((await named('coral')).length, 2));
    await phone.offers('The Coral Club, Savusavu, United Kingdom');
  },
);

journey('a venue added offline for a match is published only with a match', async scene => {
  const { phone, named, maya } = await atVenues(scene, {}, []);
  await phone.tap('Home');
  const reconnect = await loseSignal(phone);
  const at = name => ({ guest: `Guest of ${name}`, venue: { name, city: 'Leeds' }, score: [3, 0] });

  await phone.tap('Record match');
  await moves.enterResult(phone, at('Abandoned'));
  await moves.goBack(phone);
  await phone.tap('Leave');
  await moves.recordMatch(phone, at('Discarded'));
  await phone.tap(/^(Discard|Delete)$/);
  await phone.tap(/^(Discard|Delete) match$/);
  await moves.recordMatch(phone, at('Played'));

  await reconnect();
  await eventually(async () => assert.equal((await maya.matches()).length, 1));
  assert.deepEqual(
    (await named('leeds')).map(({ name }) => name),
    ['Played'],
  );
});
