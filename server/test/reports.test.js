import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';

import { runCommand, succeeds } from './support/command.js';
import { clientFor, ok } from './support/players.js';
import { refused, times, useServer } from './support/suite.js';

describe('feedback', () => {
  const server = useServer({ env: { CONTACT: 'secretary@club.example' } });

  test('sent again is stored once, in its latest words', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const body = { id: randomUUID(), category: 'idea', message: 'Doubles, please.' };
    const replies = await Promise.all(times(3, () => ann.post('/feedback', body)));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 200, 201]);
    const latest = await ok(
      ann.post('/feedback', { ...body, message: 'Doubles, and racketball.' }),
    );
    await refused(bob.post('/feedback', body), 409, 'id_taken');

    assert.equal(latest.message, 'Doubles, and racketball.');
    assert.deepEqual((await ok(ann.get('/account/export'))).feedback, [latest]);
  });

  test('reports a player or a venue to the operator, by id', async () => {
    const [ann, pest] = await server.players('Ann', 'Pest');
    const venue = await pest.addVenue({ name: 'Rude Words' });
    const report = about =>
      ann.post('/feedback', { category: 'other', message: 'Please have a look.', ...about });
    await ok(report({ player_id: pest.id }));
    await ok(report({ venue_id: venue.id }));
    await refused(report({ player_id: venue.id }), 422, 'invalid', 'player_id');
    await refused(report({ venue_id: 'Rude Words' }), 422, 'invalid', 'venue_id');

    const printed = await succeeds(runCommand(['feedback'], server.env));
    assert.ok(printed.includes(`Reports player ${pest.id}  ${pest.email}  Pest\n`));
    assert.ok(printed.includes(`Reports venue ${venue.id}  Rude Words, Leeds\n`));
  });

  test('anyone can learn how to reach the operator', async () => {
    assert.deepEqual(await ok(clientFor(server.url).get('/contact')), {
      contact: 'secretary@club.example',
    });
  });
});
