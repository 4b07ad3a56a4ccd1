import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { regulars } from './support/scenes.js';

const atSettings = async scene => {
  const pair = await regulars(scene);
  const phone = await scene.phoneOf(pair.maya);
  await phone.tap('Settings');
  return { ...pair, phone };
};

journey('an edited profile is saved, and the new name reaches the opponent', async scene => {
  const { maya, tom, phone } = await atSettings(scene);
  const toms = await scene.phoneOf(tom);
  await listsMatches(toms, [/Maya Lind/]);
  await phone.sees(maya.email);
  await phone.tap(/Edit profile$/);
  await phone.type('Display name', 'M');
  await phone.tap('Save profile');
  await phone.sees('Display name must be 2–40 characters.');

  await phone.type('Display name', 'Maja Kalvø');
  await moves.chooseCountry(phone, 'Denmark');
  await phone.type('Region (optional)', 'Jutland');
  await phone.tap(/^Home venue/);
  await phone.tap(/^Riverside Squash Club, Leeds/);
  await phone.tap(/^Public/);
  await phone.tap('Save profile');
  await phone.sees('Hi, Maja');
  const { country, region, home_venue, visibility } = await ok(maya.get('/profile'));
  assert.deepEqual(
    [country, region, home_venue.name, visibility],
    ['DK', 'Jutland', 'Riverside Squash Club', 'public'],
  );
  await toms.refresh();
  await listsMatches(toms, [/Maja Kalvø/]);
});

journey('feedback needs ten characters, and reaches the server', async scene => {
  const { phone } = await atSettings(scene);
  await phone.tap(/^Feedback/);
  await phone.tap('Bug');
  await phone.type('Message', 'Too short');
  await phone.tap('Send feedback');
  await phone.sees(/^Message must be 10–2,?000 characters\.$/);
  await moves.goBack(phone);
  await phone.tap('Keep editing');

  const message = 'The ball is too warm.\nPlease advise.';
  await phone.type('Message', message);
  await phone.tap('Send feedback');
  await phone.sees('Thank you. Your feedback was sent.');
  const stored = scene.server.db.selectFrom('feedback').select(['category', 'message']);
  assert.deepEqual(await stored.execute(), [{ category: 'bug', message }]);
});

journey('a crash in a screen shows a way back', async scene => {
  const { tom, phone } = await atSettings(scene);
  const nameless = { players: [{ id: tom.id, display_name: null }] };
  await phone.page.route('**/blocks', route => route.fulfill({ json: nameless }));
  await phone.tap(/^Blocked players/);
  await phone.sees('Something went wrong');
  await phone.tap('Go back');
  await phone.tap('Home');
  await listsMatches(phone, [/Tom Berg/]);
});
