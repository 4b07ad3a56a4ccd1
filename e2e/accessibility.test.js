// Every screen at normal size, and at 200% on a 320-wide phone.
// SCREENSHOTS=folder also saves a picture of each.

import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { test } from 'node:test';

import { audit } from './support/audit.js';
import { journey } from './support/journey.js';
import { submitSignIn } from './support/moves.js';
import { LARGE_TEXT } from './support/phone.js';

// A walk has `stops`, and may have a `player(scene)` to sign in as first. A stop's name begins with
// the component that it shows, and its step leads there from the stop before.
const WALKS = {};
for (const file of await readdir(new URL('walks', import.meta.url))) {
  WALKS[basename(file, '.js')] = (await import(`./walks/${file}`)).default;
}

// Tall enough to show most of a screen, and too short to change its layout at 200%.
const PICTURE_HEIGHT = 1190;

const savePicture = async ({ page }, name) => {
  const viewport = page.viewportSize();
  await page.setViewportSize({ ...viewport, height: PICTURE_HEIGHT });
  await page.screenshot({
    path: join(process.env.SCREENSHOTS, `${name.replace(/\W+/g, '-')}.png`),
  });
  await page.setViewportSize(viewport);
};

const startingPhone = async (scene, player, settings) => {
  const phone = await scene.newPhone(settings);
  if (player) await submitSignIn(phone, await player(scene));
  return phone;
};

for (const [walk, { player, stops }] of Object.entries(WALKS)) {
  journey(`every screen is accessible: ${walk}`, async scene => {
    // On one server, what one phone does would reach the other before it took the same step.
    const phones = await Promise.all([
      startingPhone(scene, player),
      startingPhone(await scene.newScene(), player, LARGE_TEXT),
    ]);

    const faults = [];
    for (const [stop, step] of Object.entries(stops)) {
      await Promise.all(phones.map(phone => step(phone)));
      faults.push(...(await audit(...phones)).map(fault => `${stop} at ${fault}`));
      if (process.env.SCREENSHOTS) {
        await Promise.all(
          phones.map((phone, index) => savePicture(phone, `${index + 1}00 ${stop}`)),
        );
      }
    }
    assert.equal(faults.length, 0, faults.join('\n'));
  });
}

test('the walks stop at every screen and sheet that the app has', async () => {
  const files = await readdir(new URL('../mobile/src/features', import.meta.url), {
    recursive: true,
  });
  const views = files
    .filter(file => /screens.\w+Screen\.js$|Sheet\.js$/.test(file))
    .map(file => basename(file, '.js'));
  const visited = Object.values(WALKS).flatMap(({ stops }) =>
    Object.keys(stops).map(stop => stop.split(',')[0]),
  );
  assert.ok(views.includes('HomeScreen'));
  assert.deepEqual(
    views.filter(view => !visited.includes(view)),
    [],
  );
});
