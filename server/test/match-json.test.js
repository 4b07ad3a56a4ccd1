import assert from 'node:assert/strict';
import { availableParallelism } from 'node:os';
import { describe, test } from 'node:test';

import { historyPage } from '../src/features/matches/history.js';
import { isPostgres, times, useServer } from './support/suite.js';
import { until } from './support/until.js';

describe('the JSON of a match', () => {
  const server = useServer();

  const skip = isPostgres || availableParallelism() < 2;

  test("is the same, and as fresh, from a busy server's second thread", { skip }, async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    await until(() => times(2, () => server.db.spareReader()).some(Boolean));
    const match = await bob.correct(await ann.record(bob));
    const pages = await Promise.all(times(3, () => historyPage(server.db, ann.id, { limit: 1 })));
    for (const { rows } of pages) assert.deepEqual(JSON.parse(rows[0]), match);
  });

  test('is the same in a page as alone, whatever its names and notes hold', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    // A phone chooses a venue's id, so it may be a player's too.
    const venue = await ann.addVenue({ id: bob.id });
    const shared = await bob.correct(await ann.record(bob, { venue_id: venue.id }));
    const alone = await ann.record('Cy', { venue_id: venue.id, played_on: '2020-01-01' });

    const text = `"%s" \\ '$1' \tprofiles ${ann.id}\t\n\u0001 Łoś 🏆`;
    const set = (table, values) => server.db.updateTable(table).set(values);
    await set('profiles', { display_name: text }).execute();
    await set('venues', { name: text, city: text }).execute();
    await set('corrections', { note: text }).execute();
    await set('matches', { guest_name: text }).where('id', '=', alone.id).execute();

    const page = await ann.matches();
    assert.deepEqual(page, [await ann.match(shared), await ann.match(alone)]);
    assert.deepEqual(page[0].opponent, { id: bob.id, display_name: text, deleted: false });
    assert.deepEqual(page[0].venue, { id: bob.id, name: text, city: text, country: 'GB' });
    assert.deepEqual(page[0].corrections[0].previous.venue, page[0].venue);
    assert.equal(page[0].corrections[0].note, text);
    assert.deepEqual(
      [page[1].guest_name, page[1].opponent_id, page[1].opponent],
      [text, null, null],
    );
  });
});
