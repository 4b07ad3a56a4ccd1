import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { parse } from 'csv-parse/sync';

import { ok } from './support/players.js';
import { seedCareer } from './support/seed.js';
import { refused, useServer } from './support/suite.js';

describe('exports', () => {
  const server = useServer();
  const csvOf = async player =>
    parse(await ok(player.get('/account/export?format=csv')), { columns: true });

  test("the CSV tells each match from the player's own side", async () => {
    const [zoe, bob] = await server.players('Zoë, "Ace"', 'Bob');
    await bob.approve(await zoe.record(bob, { played_on: '1985-01-02' }));
    assert.deepEqual(await csvOf(bob), [
      {
        date: '1985-01-02',
        opponent: 'Zoë, "Ace"',
        my_games: '1',
        their_games: '3',
        result: 'loss',
        venue: 'Riverside Squash Club',
        city: 'Leeds',
        country: 'GB',
        status: 'Validated',
        recorded_by: 'opponent',
        declined_by: '',
      },
    ]);
  });

  test('a match that the player declined is not their loss', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await bob.decline(await ann.record(bob));
    const [[anns], [bobs]] = [await csvOf(ann), await csvOf(bob)];
    assert.deepEqual([bobs.result, bobs.declined_by], ['declined', 'me']);
    assert.deepEqual([anns.result, anns.declined_by], ['win', 'opponent']);
  });

  test('the CSV is a UTF-8 file with a byte order mark, even with no matches', async () => {
    const [{ token }] = await server.players('Ann');
    const response = await fetch(`${server.url}/account/export?format=csv`, {
      headers: { authorization: `Bearer ${token}` },
    });
    assert.match(Buffer.from(await response.arrayBuffer()).toString(), /^\uFEFFdate,.*\r\n$/);
    assert.equal(response.headers.get('content-type'), 'text/csv; charset=utf-8');
    assert.match(response.headers.get('content-disposition'), /^attachment; filename=".+\.csv"$/);
  });

  test('a name that looks like a formula stays text', async () => {
    const [ann] = await server.players('Ann');
    const names = ['+44', '-A1', '=1+1', '@SUM(A1)'];
    for (const name of names) await ann.record(name);
    assert.deepEqual(
      (await csvOf(ann)).map(row => row.opponent).sort(),
      names.map(name => `'${name}`),
    );
  });

  test("the JSON holds all that is the player's, and nothing secret", async () => {
    const [ann, bob, cy] = await server.players('Ann', 'Bob', 'Cy');
    const venues = [await ann.addVenue()];
    await seedCareer(server.db, { player: ann, opponents: [bob], venues, count: 1001 });
    await ok(ann.put(`/blocks/${cy.id}`));
    const feedback = await ok(
      ann.post('/feedback', { category: 'bug', message: 'It is too fast' }),
    );

    const all = await ok(ann.get('/account/export'));
    assert.deepEqual(all.matches, await ann.matches());
    assert.deepEqual(all.profile, await ok(ann.get('/profile')));
    assert.deepEqual([all.feedback, all.blocks], [[feedback], [{ id: cy.id, display_name: 'Cy' }]]);
    assert.deepEqual([all.account.email, all.venues[0].id], [ann.email, venues[0].id]);
    assert.deepEqual([all.alerts.length, (await csvOf(ann)).length], [976, 1001]);
    for (const secret of [bob.email, 'argon2', ann.token]) {
      assert.ok(!JSON.stringify(all).includes(secret));
    }
  });

  test('other formats are refused', async () => {
    const [ann] = await server.players('Ann');
    await refused(ann.get('/account/export?format=constructor'), 422, 'invalid', 'format');
  });
});
