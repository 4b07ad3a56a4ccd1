import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { openPhone } from './support/phone.js';
import { ok, signUpPlayer } from './support/players.js';
import { seedCareer } from './support/seed.js';
import { idsOf, refused, times, useServer } from './support/suite.js';

describe('profiles', () => {
  const server = useServer();
  const search = async (player, q) =>
    (await ok(player.get(`/players?q=${encodeURIComponent(q)}`))).players;
  const namesFound = async (...args) => (await search(...args)).map(found => found.display_name);

  test('a new one is for opponents only, and shows its player their address', async () => {
    const player = await signUpPlayer(server.url, { name: null });
    const { id, name, city, country } = await player.addVenue();
    const values = { display_name: '  Zoë   Quinn ', country: 'ie', home_venue_id: id };
    const profile = await ok(player.put('/profile', values));

    assert.deepEqual(profile, {
      id: player.id,
      email: player.email,
      display_name: 'Zoë Quinn',
      country: 'IE',
      region: null,
      home_venue_id: id,
      home_venue: { id, name, city, country },
      visibility: 'opponents',
      email_confirmed: false,
      reminders: true,
      deleted: false,
      created_at: new Date(profile.created_at).toISOString(),
    });
    assert.deepEqual(await ok(player.get('/profile')), profile);
  });

  test('saving without a visibility keeps a private player private', async () => {
    const [hid] = await server.players({ name: 'Hid', visibility: 'private' });
    const saved = await ok(hid.put('/profile', { display_name: 'Hidden', country: 'GB' }));
    assert.equal(saved.visibility, 'private');
  });

  test('a change leaves alone what it does not name', async () => {
    const [hid] = await server.players({ name: 'Hid', visibility: 'private' });
    const change = values => ok(hid.patch('/profile', values));
    const before = await change({ home_venue_id: (await hid.addVenue()).id });

    assert.deepEqual(await change({ region: ' Fife ' }), { ...before, region: 'Fife' });
    assert.deepEqual(await change({ region: '', visibility: null }), before);
    assert.deepEqual(await change(), before);
    assert.equal((await change({ home_venue_id: null })).home_venue, null);
    for (const field of ['display_name', 'country']) {
      await refused(hid.patch('/profile', { [field]: null }), 422, 'invalid', field);
    }
    const newcomer = await signUpPlayer(server.url, { name: null });
    await refused(newcomer.patch('/profile', { display_name: 'Zoë' }), 409, 'no_profile');
  });

  test('renames of a long career wait their turn without holding anyone up', async () => {
    const [pro, rival] = await server.players('Pro', 'Rival');
    const venues = [await pro.addVenue()];
    await seedCareer(server.db, { player: pro, opponents: [rival], venues, count: 300 });
    const phone = await openPhone(rival);

    let endJob;
    const ended = new Promise(resolve => (endJob = resolve));
    const job = server.db.longWrite(() => ended);
    const renames = times(20, index => ok(pro.patch('/profile', { display_name: `Pro ${index}` })));
    await Promise.all(times(20, () => ok(rival.get('/alerts'))));
    const { display_name } = await ok(pro.get('/profile'));
    endJob();
    await Promise.all([job, ...renames]);

    assert.equal(display_name, 'Pro');
    await phone.assertCatchesUp();
  });

  test('a bad value is named', async () => {
    const [ann] = await server.players('Ann');
    const wrong = {
      display_name: [
        'A',
        'x'.repeat(41),
        '   ',
        '\u200b\u200b\u3164',
        'deleted  PLAYER',
        'a\ud800b',
      ],
      country: ['XX', 'GBR', undefined],
      visibility: ['friends'],
      home_venue_id: [randomUUID()],
    };
    for (const [field, values] of Object.entries(wrong)) {
      for (const value of values) {
        const body = { display_name: 'Ann', country: 'GB', [field]: value };
        await refused(ann.put('/profile', body), 422, 'invalid', field);
      }
    }
  });

  test('search folds case, accents, spaces and punctuation, in any script', async () => {
    const names = {
      kalvo: 'Freja Kalvø',
      orourke: "Tom O'Rourke",
      ELAMIR: 'Nour El Amir',
      小明: '王小明',
      محمد: 'محمد علي',
    };
    const [seeker] = await server.players('Seeker', ...Object.values(names));
    for (const [q, name] of Object.entries(names)) {
      assert.deepEqual(await namesFound(seeker, q), [name]);
    }
    for (const q of ['%', '_', '', "' or 1=1 --", '\0', 'seeker']) {
      assert.deepEqual(await namesFound(seeker, q), []);
    }
    await refused(seeker.get('/players?q=a&q=b'), 422, 'invalid', 'q');
  });

  test('search gives the best twenty: the exact name, then past opponents', async () => {
    const crowd = times(25, index => `Aa Vic ${index}`);
    const [seeker, rival] = await server.players('Seeker', 'Zz Vic', 'Victor', 'Vic', ...crowd);
    await rival.approve(await seeker.record(rival));
    const names = await namesFound(seeker, 'vic');
    assert.deepEqual([names.length, ...names.slice(0, 3)], [20, 'Vic', 'Zz Vic', 'Victor']);
  });

  test('search leaves out the private, the deleted and those who block the seeker', async () => {
    const [seeker, shown, hidden, gone, blocker] = await server.players(
      'Seeker',
      ...times(4, () => 'Wanda Quick'),
    );
    await hidden.updateProfile({ visibility: 'private' });
    await ok(gone.delete('/account'));
    await ok(blocker.put(`/blocks/${seeker.id}`));
    assert.deepEqual(idsOf(await search(seeker, 'wanda')), [shown.id]);
  });

  test('region and home venue show after an approved match, or to all if public', async () => {
    const [seeker, stranger, ula] = await server.players('Seeker', 'Stranger', 'Ula Berg');
    const { id, name, city } = await ula.addVenue();
    await ula.updateProfile({ region: 'Fife', home_venue_id: id });
    const brief = { id: ula.id, display_name: 'Ula Berg', country: 'GB' };
    const full = { ...brief, region: 'Fife', home_venue: { id, name, city } };

    const match = await seeker.record(ula);
    await stranger.record('A guest');
    assert.deepEqual(await search(seeker, 'ulaberg'), [brief]);
    await ula.approve(match);
    assert.deepEqual(await search(seeker, 'ulaberg'), [full]);
    assert.deepEqual(await search(stranger, 'ulaberg'), [brief]);
    await ula.updateProfile({ visibility: 'public' });
    assert.deepEqual(await search(stranger, 'ulaberg'), [full]);
  });
});
