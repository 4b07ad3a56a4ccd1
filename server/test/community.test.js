import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ok } from './support/players.js';
import { refused, times, useServer } from './support/suite.js';

describe('the aggregate', () => {
  const server = useServer();
  const rowsFor = async (player, period) =>
    (await ok(player.get(`/aggregate?period=${period}`))).rows;
  const play = (count, recorder, opponent, played_on) =>
    Promise.all(
      times(count, async () => opponent.approve(await recorder.record(opponent, { played_on }))),
    );

  test("a month shows from its fifth approved match, under the recorder's country", async () => {
    const [nour, bob] = await server.players({ name: 'Nour', country: 'EG' }, 'Bob');
    await play(4, nour, bob, '2001-03-31');
    await nour.record('A guest', { played_on: '2001-03-01' });
    const fifth = await nour.record(bob, { played_on: '2001-04-01' });
    const disputed = await bob.correct(fifth, { played_on: '2001-03-01' });
    assert.deepEqual(await rowsFor(bob, '2001-03'), []);

    await nour.accept(disputed);
    const published = [{ country: 'EG', period: '2001-03', matches: 5 }];
    assert.deepEqual(await rowsFor(bob, '2001-03'), published);

    await nour.updateProfile({ country: 'US' });
    await ok(nour.delete('/account'));
    assert.deepEqual(await rowsFor(bob, '2001-03'), published);
  });

  test('a year holds its published months alone, so no sum gives a hidden one away', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const counts = { '2001-12': 5, '2002-01': 6, '2002-06': 3, '2002-12': 5, '2003-01': 5 };
    for (const [month, count] of Object.entries(counts)) await play(count, ann, bob, `${month}-15`);
    assert.deepEqual(await rowsFor(ann, '2002'), [
      { country: 'GB', period: '2002-01', matches: 6 },
      { country: 'GB', period: '2002-12', matches: 5 },
    ]);
  });

  test('the latest month to show is a published one', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await play(5, ann, bob, '2010-02-01');
    await play(4, ann, bob, '2010-03-01');
    assert.deepEqual(await ok(ann.get('/aggregate/latest')), { period: '2010-02' });
  });

  test('the period must be a month or a year', async () => {
    const [ann] = await server.players('Ann');
    for (const query of [
      '',
      'period=2002-13',
      'period=200',
      'period=2002-1',
      'period=2002-01-01',
    ]) {
      await refused(ann.get(`/aggregate?${query}`), 422, 'invalid', 'period');
    }
  });
});
