import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';

import { mergeVenues } from '../src/features/venues/editing.js';
import { failsWith, runCommand, succeeds } from './support/command.js';
import { assertInvariants } from './support/invariants.js';
import { ok } from './support/players.js';
import { idsOf, refused, times, useServer } from './support/suite.js';
import { listVenues } from './support/venues.js';

const TYPO = { name: 'Riversdie Squash Club', city: 'Leds', lat: 53.8, lng: -1.55 };

/** Returns a way to ask what the player's phone has been told since now. */
const listen = async player => {
  const { sync } = await ok(player.get('/matches'));
  const feed = () => ok(player.get(`/matches?since=${sync}`));
  const { revision } = await feed();
  return async () => {
    const news = await feed();
    return { matches: news.matches, profileChanged: news.revision !== revision };
  };
};

describe("a venue's author", () => {
  const server = useServer();

  test('mends a typo, and everyone who uses the venue hears', async () => {
    const [ann, bob, cy, member] = await server.players('Ann', 'Bob', 'Cy', 'Member');
    const { id } = await ann.addVenue(TYPO);
    const played = await cy.approve(await bob.record(cy, { venue_id: id }));
    const corrected = await cy.correct(await bob.record(cy), { venue_id: id });
    await member.updateProfile({ home_venue_id: id });
    const [bobHears, memberHears] = [await listen(bob), await listen(member)];

    const changes = { name: 'Riverside Squash Club', city: 'Leeds' };
    const { venue } = await ok(ann.patch(`/venues/${id}`, changes));
    assert.deepEqual(venue, { ...TYPO, ...changes, id, country: 'GB' });
    const { matches } = await bobHears();
    assert.deepEqual(idsOf(matches).sort(), [played.id, corrected.id].sort());
    const heard = matches.find(match => match.id === played.id);
    assert.deepEqual(heard, { ...played, venue: { ...played.venue, ...changes } });
    assert.ok((await memberHears()).profileChanged);
    assert.deepEqual(await listVenues(bob, { q: 'riversdie' }), []);
    assert.ok(idsOf(await listVenues(bob, { q: 'riverside leeds' })).includes(id));

    const hearsAgain = await listen(bob);
    assert.deepEqual(await ok(ann.patch(`/venues/${id}`, changes)), { venue });
    assert.deepEqual((await hearsAgain()).matches, []);
  });

  test('is the only one who can, and the only one who is told so', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const venue = await ann.addVenue();
    const path = `/venues/${venue.id}`;
    assert.deepEqual(await ok(ann.get(path)), { venue, mine: true });
    assert.deepEqual(await ok(bob.get(path)), { venue, mine: false });
    await refused(bob.patch(path, { city: 'leeds' }), 403, 'wrong_role');
    await refused(ann.patch(`/venues/${randomUUID()}`, {}), 404, 'not_found');
    for (const [field, value] of Object.entries({ name: null, city: '', country: 'UK', lat: 1 })) {
      await refused(ann.patch(path, { [field]: value }), 422, 'invalid', field);
    }
    const ignored = { id: randomUUID(), listed: 0, created_by: bob.id };
    assert.deepEqual(await ok(ann.patch(path, ignored)), { venue });
  });

  test('may change anything until others use it, and then cannot make it another place', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const { id } = await ann.addVenue({ name: 'Wrong', city: 'Perth', country: 'AU' });
    const correct = changes => ann.patch(`/venues/${id}`, changes);
    await ann.record('A guest', { venue_id: id });
    await ok(correct({ name: 'Mill Lane', city: 'York', country: 'GB', lat: 54, lng: -1 }));

    await bob.record('A guest', { venue_id: id });
    const other = { name: 'Hilltop', city: 'Hull', country: 'US', lat: 51 };
    for (const [field, value] of Object.entries(other)) {
      await refused(correct({ [field]: value }), 422, 'invalid', field);
    }
    // Nor by small steps.
    await ok(correct({ name: 'Hill Lane', lat: null, lng: null }));
    await refused(correct({ name: 'Hall Lane' }), 422, 'invalid', 'name');
    await refused(correct({ lat: 51, lng: 0 }), 422, 'invalid', 'lat');
    await ok(correct({ name: 'Mill Lane Squash Club', lat: 54.01, lng: -1 }));
  });
});

describe('the operator', () => {
  const server = useServer();
  const venueCommand = (...args) => runCommand(['venue', ...args], server.env);

  test('finds and edits any venue, and phones hear', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const { id } = await ann.addVenue({ name: 'Rude Words' });
    await bob.approve(await ann.record(bob, { venue_id: id }));
    const hears = await listen(bob);

    assert.equal(
      await succeeds(venueCommand('find', 'leeds', 'rude')),
      `${id}  Rude Words, Leeds, GB\n`,
    );
    assert.equal(
      await succeeds(venueCommand('edit', id, '--name', 'Hilltop', '--position', '-33.9, 18.4')),
      `${id}  Hilltop, Leeds, GB (-33.9, 18.4)\n`,
    );
    assert.equal((await hears()).matches[0].venue.name, 'Hilltop');
    await refused(ann.patch(`/venues/${id}`, { name: 'Rude Words' }), 422, 'invalid', 'name');
    await failsWith(
      venueCommand('edit', id, '--name', 'x', '--country', 'UK'),
      /Name must.*country/,
    );
  });

  test('leaves no match at the duplicate, although players record there meanwhile', async () => {
    for (let round = 0; round < 10; round += 1) {
      const [ann, ...others] = await server.players(...times(7, () => 'Player'));
      const [duplicate, kept] = [await ann.addVenue(), await ann.addVenue()];
      let isMerged = false;
      const recordUntilMerged = async (player, index) => {
        await sleep(index * round);
        while (!isMerged) await player.record('Uncle Ray', { venue_id: duplicate.id });
        return player.matches();
      };
      const recording = Promise.all(others.map(recordUntilMerged));
      await mergeVenues(server.db, duplicate.id, kept.id).finally(() => (isMerged = true));
      assert.deepEqual(
        (await recording).flat().filter(match => match.venue_id !== kept.id),
        [],
      );
    }
  });

  test('merges two, and what still names the duplicate arrives at the other', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const duplicate = await ann.addVenue({ name: 'The Quarry', lat: 53.8, lng: -1.55 });
    const kept = await bob.addVenue({ name: 'Quarry Club' });
    const there = { venue_id: duplicate.id };
    const approved = await bob.approve(await ann.record(bob, there));
    const pending = await ann.record(bob, there);
    const disputed = await bob.correct(await ann.record(bob), there);
    await ann.updateProfile({ home_venue_id: duplicate.id });
    const hears = await listen(ann);

    assert.match(await succeeds(venueCommand('merge', duplicate.id, kept.id)), /Matches moved: 2/);
    const { matches, profileChanged } = await hears();
    const heard = matches.find(({ id }) => id === approved.id);
    assert.deepEqual(
      [matches.length, heard.venue.name, heard.status, heard.version, profileChanged],
      [3, 'Quarry Club', 'approved', approved.version, true],
    );
    assert.equal((await ok(ann.get('/profile'))).home_venue_id, kept.id);
    assert.deepEqual(await listVenues(bob, { q: 'quarry' }), [{ ...kept, lat: 53.8, lng: -1.55 }]);
    for (const query of ['', 'lat=53.8&lng=-1.55']) {
      assert.ok(!idsOf(await listVenues(bob, query)).includes(duplicate.id));
    }

    await ok(ann.post('/venues', duplicate));
    assert.equal((await ann.edit(pending, there)).version, pending.version);
    const late = [
      await ann.record(bob, there),
      await ann.edit(pending, { ...there, opponent_games: 0 }),
      await ann.accept(disputed),
      await ann.accept(await bob.correct(await ann.record(bob), there)),
    ];
    assert.deepEqual(
      late.map(match => match.venue_id),
      times(4, () => kept.id),
    );
    assert.equal((await bob.updateProfile({ home_venue_id: duplicate.id })).home_venue_id, kept.id);

    await failsWith(venueCommand('merge', kept.id, duplicate.id), /one and the same/);
    const last = await bob.addVenue({ name: 'Quarry Squash Club' });
    await succeeds(venueCommand('merge', kept.id, last.id));
    assert.equal((await ann.record(bob, there)).venue_id, last.id);
    await assertInvariants(server.db);
  });
});
