// Errors and toasts: seen when they matter, and never in the way.

import assert from 'node:assert/strict';

import { SAVE_FAILED } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { dropRequests, failRequests } from './support/network.js';
import { LARGE_TEXT } from './support/phone.js';

const overlap = (a, b) =>
  a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;

journey('a form scrolls to its first error, at every try', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya, LARGE_TEXT);
  await phone.tap('Record match');
  await moves.chooseGuest(phone, 'Uncle Jo');
  for (let tries = 0; tries < 2; tries += 1) {
    await phone.tap('Save');
    await phone.hasInView(/^Enter a score with at least one game/);
  }

  await phone.open();
  await phone.tap('Settings');
  await phone.tap(/Edit profile$/);
  await phone.type('Display name', 'M');
  await phone.tap('Save profile');
  await phone.hasInView(/2.+40 characters/);
  await phone.hasInView('Display name');
});

journey('a mistyped date gets its message without a further key', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Record match');
  await phone.tap(/^Date:/);
  await phone.type('Type a date', '14 Mrach 85');
  await phone.sees(/^Type the day, month and year/);
});

journey('a toast covers no button, and goes with the next tap', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await tom.record(maya);
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, 'You lost 1-3');
  const stop = await failRequests(phone, /approve$/, 500);
  await phone.tap('Approve');
  const toast = await phone.text(SAVE_FAILED).locator('..').boundingBox();
  for (const button of await phone.page.getByRole('button').all()) {
    assert.ok(!overlap(toast, await button.boundingBox()), await button.getAttribute('aria-label'));
  }

  await stop();
  await phone.tap('Approve');
  assert.equal(await phone.text(SAVE_FAILED).count(), 0);
  await phone.sees('Approved by both players');
});

journey('a toast gives the reason where trying again cannot help', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await maya.record(tom);
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, 'You beat Tom Berg');
  await phone.tap('Delete');
  await dropRequests(phone, /wait=/);
  await phone.refresh();
  await phone.page.route(`**/matches/${match.id}`, async route => {
    await tom.approve(match);
    await route.fallback();
  });
  await phone.tap('Delete match');
  await phone.hears(/no longer|approved/);
  await phone.sees('Approved by both players');
  assert.equal(await phone.text(/try again/).count(), 0);
});
