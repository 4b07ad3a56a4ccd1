// The browser build with no pointer.

import assert from 'node:assert/strict';

import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { regulars, scoresOf } from './support/scenes.js';

const MOST_STOPS = 60;

/** Presses Tab until the control has the focus, and then Enter. Nothing hidden may take it. */
const press = async (phone, name) => {
  const target = phone.control(name);
  await target.waitFor();
  for (let stop = 0; stop < MOST_STOPS; stop += 1) {
    await phone.page.keyboard.press('Tab');
    const hidden = phone.page.locator('[aria-hidden="true"] :focus');
    assert.equal(await hidden.count(), 0, `The focus is out of sight on the way to "${name}".`);
    if (await target.evaluate(node => node === document.activeElement)) {
      return phone.page.keyboard.press('Enter');
    }
  }
  return assert.fail(`Tab never reaches "${name}".`);
};

journey('a match can be recorded by keyboard, and the focus stays in sight', async scene => {
  const { maya, tom } = await regulars(scene);
  const phone = await scene.phoneOf(maya, { hasTouch: false });
  await phone.sees('1 match · 1 won');
  for (const name of ['Statistics', 'Approved only', 'Home', 'Record match', 'Tom Berg']) {
    await press(phone, name);
  }
  await press(phone, 'I won 3-2');
  await press(phone, 'Save');
  await moves.atMatch(phone);
  assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']);
});
