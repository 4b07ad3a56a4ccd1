// A double tap acts once, whatever the first half brings under the thumb. The fault table tries
// the last tap of every write; these are the taps that open and close things.

import assert from 'node:assert/strict';

import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { watchWrites } from './support/network.js';
import { regulars, scoresOf } from './support/scenes.js';

for (const gapMs of [120, 300]) {
  journey(`two taps ${gapMs} ms apart never fall through a sheet or a screen`, async scene => {
    const { maya } = await regulars(scene);
    await maya.record('Uncle Jo', { played_on: '2024-03-01' });
    const phone = await scene.phoneOf(maya);
    const writes = watchWrites(phone);
    const twice = name => phone.doubleTap(name, gapMs);

    await phone.sees('Uncle Jo');
    await twice('Record match');
    await twice('My games: one more');
    await twice('Choose opponent');
    await twice('Not on the app');
    await phone.type('Their name', 'Uncle Jo');
    await twice('Use this name');
    await phone.sees(/^You beat Uncle Jo 2-0/);

    await twice(/^Date:/);
    await phone.type('Type a date', '1 Mar 2024');
    await twice(/^Use /);
    await twice(/^Venue:/);
    await twice('Venue not listed');
    await phone.type('Name', 'The Cellar');
    await phone.type('City', 'York');
    await twice('Save venue');
    await phone.offers('Venue: The Cellar, York');

    await twice('Save');
    await phone.sees('Is this the same match?');
    await twice('Cancel');
    await twice('Back');
    await twice('Leave');
    await twice('Settings');
    await phone.offers('Delete account');
    assert.ok(!writes.includes('POST /matches'));
    assert.deepEqual(await scoresOf(maya), ['3-1', '3-1']);
  });
}

journey('the new screen answers at once, away from the spot that was tapped', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya, { viewport: { width: 1000, height: 844 } });
  const centreOf = async name => {
    const { x, y, width, height } = await phone.control(name).last().boundingBox();
    return { x: x + width / 2, y: y + height / 2 };
  };
  const button = await centreOf('Record match');
  await phone.tap('Record match');
  const pill = await centreOf('I won 3-2');
  await moves.goBack(phone);
  await moves.atHome(phone);

  const start = Date.now();
  await phone.tapAt(button, start);
  await phone.offers('I won 3-2');
  await phone.tapAt(pill, start + 100);
  assert.equal(await phone.role('radio', 'I won 3-2').isChecked(), true);
});
