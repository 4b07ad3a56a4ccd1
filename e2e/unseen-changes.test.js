// The other player, or another phone, acts while a form is open or an edit is queued.

import assert from 'node:assert/strict';

import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseReply } from './support/network.js';
import { LARGE_TEXT } from './support/phone.js';
import { regulars } from './support/scenes.js';
import { eventually } from './support/waiting.js';

const recorded = async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  return { maya, tom, match: await maya.record(tom) };
};

/** Maya's 3-0 arrived without its reply, and she has since queued an edit to 3-2. */
const queuedEdit = async scene => {
  const { maya, tom } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await listsMatches(phone, [/, Validated/]);
  const reconnect = await loseReply(phone, /^POST \/matches$/);
  await moves.recordMatch(phone, { opponent: 'Tom Berg', score: [3, 0] });
  for (const name of ['Edit', 'I won 3-2', 'Save']) await phone.tap(name);
  await phone.sees('Not synced');
  const [match] = await tom.matches();
  return { maya, tom, match, phone, reconnect };
};

journey('a correction that arrives during an edit is shown whole before Save', async scene => {
  const { maya, tom, match } = await recorded(scene);
  const phone = await scene.phoneOf(maya, LARGE_TEXT);
  await moves.openMatch(phone, 'You beat Tom Berg');
  await phone.tap('Edit');
  await phone.tap('I won 3-0');
  await phone.control('Save').scrollIntoViewIfNeeded();
  await tom.correct(match, { opponent_games: 2, note: 'I took the fourth.' });

  await phone.disables('Save');
  await phone.hasInView('This match has changed');
  await phone.sees(/^Suggested: Maya Lind.* 3, Tom Berg 2/);
  await phone.sees(/I took the fourth/);
  await phone.tap('I have seen the change');
  await phone.sees('You beat Tom Berg 3-0. A change here closes their correction.');
});

journey("an edit keeps what the player's other phone changed meanwhile", async scene => {
  const { maya, match } = await recorded(scene);
  const [priya] = await scene.players('Priya Nair');
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, 'You beat Tom Berg');
  await phone.tap('Edit');
  await phone.tap('I won 3-0');
  await maya.edit(match, { played_on: '2024-05-01', opponent_id: priya.id });

  await phone.sees('Now: Priya Nair.');
  await phone.tap('I have seen the change');
  await phone.tap('Save');
  await moves.atMatch(phone);
  const { played_on, opponent_id, opponent_games } = await maya.match(match);
  assert.deepEqual([played_on, opponent_id, opponent_games], ['2024-05-01', priya.id, 0]);
});

journey('a correction proposes only what its author changed', async scene => {
  const { maya, tom, match } = await recorded(scene);
  const phone = await scene.phoneOf(tom);
  await moves.openMatch(phone, 'You lost 1-3');
  await phone.tap('Suggest correction');
  await phone.type('Note (optional)', 'It went to five.');
  const venue = await maya.addVenue({ name: 'Old Mill', city: 'York' });
  await maya.edit(match, { venue_id: venue.id });

  await phone.tap('I lost 2-3');
  await phone.tap('I have seen the change');
  await phone.offers('Venue: Old Mill, York');
  await phone.tap('Send correction');
  await phone.sees(/^Disputed/);
  const [{ venue_id, opponent_games, note }] = (await maya.match(match)).corrections;
  assert.deepEqual([venue_id, opponent_games, note], [venue.id, 2, 'It went to five.']);
});

journey('a queued edit waits when it would close a correction', async scene => {
  const { tom, match, phone, reconnect } = await queuedEdit(scene);
  await tom.correct(match);
  await reconnect();
  await phone.sees('Tom Berg suggested a correction.');
  assert.equal((await tom.match(match)).status, 'disputed');
  await phone.tap('Drop my edit');
  await phone.offers('Review correction');
});

journey("a queued edit overwrites another phone's only when told to", async scene => {
  const { maya, match, phone, reconnect } = await queuedEdit(scene);
  await maya.edit(match, { opponent_games: 1 });
  await reconnect();
  await phone.sees(/^Without your edit: Maya Lind.* 3, Tom Berg 1/);
  assert.equal((await maya.match(match)).opponent_games, 1);
  await phone.tap('Send my edit anyway');
  await eventually(async () => assert.equal((await maya.match(match)).opponent_games, 2));
});
