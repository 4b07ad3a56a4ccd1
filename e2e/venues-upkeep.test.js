import assert from 'node:assert/strict';

import { mergeVenues } from '../server/src/features/venues/editing.js';
import { ok } from '../server/test/support/players.js';
import { startTestServer } from '../server/test/support/server.js';
import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';
import { regulars } from './support/scenes.js';

journey("a venue's author mends a typo, but cannot make it another place", async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const venue = await maya.addVenue({ name: 'Riversdie Squash Club' });
  await tom.approve(await maya.record(tom, { venue_id: venue.id }));
  const [phone, tomsPhone] = [await scene.phoneOf(maya), await scene.phoneOf(tom)];

  for (const name of ['Venues', /^Riversdie/, 'Correct this venue']) await phone.tap(name);
  await phone.type('Name', 'Hilltop Squash Club');
  await phone.tap('Save venue');
  await phone.sees(/^Other players use this venue, so you can only mend its spelling/);
  await phone.type('Name', 'Riverside Squash Club');
  await phone.tap('Save venue');
  await phone.offers('Riverside Squash Club, Leeds, United Kingdom');
  await listsMatches(tomsPhone, [/Riverside Squash Club/]);
});

journey('a match queued at a venue that is then merged arrives at the other', async scene => {
  const { maya, tom, venue_id } = await regulars(scene);
  const kept = await tom.addVenue({ name: 'Leeds Riverside' });
  const phone = await scene.phoneOf(maya);
  await listsMatches(phone, [/Riverside Squash Club/]);
  const reconnect = await loseSignal(phone);
  await moves.recordMatch(phone, { opponent: 'Tom Berg', score: [3, 0] });
  await moves.goBack(phone);

  await mergeVenues(scene.server.db, venue_id, kept.id);
  await reconnect();
  await listsMatches(phone, [/Leeds Riverside/, /Leeds Riverside/]);
  assert.equal((await tom.matches()).length, 2);
});

journey('a player and a venue are reported with their ids', async scene => {
  const { maya, tom, venue_id } = await regulars(scene);
  const phone = await scene.phoneOf(tom);
  const report = async (button, message) => {
    await phone.tap(button);
    await phone.type('Message', message);
    await phone.tap('Send report');
    await phone.lacks('Send report');
  };

  await moves.openMatch(phone, 'You lost');
  await report('Report Maya Lind', 'She invents results.');
  for (const name of ['Back', 'Venues', /^Riverside/]) await phone.tap(name);
  await report('Report this venue', 'It is listed twice.');

  const { feedback } = await ok(tom.get('/account/export'));
  assert.deepEqual(
    feedback.map(each => [each.player_id, each.venue_id]),
    [
      [maya.id, null],
      [null, venue_id],
    ],
  );
});

journey(
  'the Privacy screen says how to reach the operator, also before sign-in',
  async scene => {
    const phone = await scene.newPhone({ path: 'privacy' });
    await phone.sees('secretary@club.example');
  },
  { start: () => startTestServer({ env: { CONTACT: 'secretary@club.example' } }) },
);
