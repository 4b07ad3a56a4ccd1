// The browser build comes in two parts, so that a first visit is small.

import assert from 'node:assert/strict';

import { firstVisit, LATER_PART } from './support/first-visit.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { regulars } from './support/scenes.js';

const WAITING = 'Fetching the rest of the app';

journey('sign-up shows after at most 450 KB, even with gzip alone', async scene => {
  const browser = (await scene.newPhone({ path: 'sw.js' })).context.browser();
  const visit = { words: 'Sign up', encodings: 'gzip' };
  const { first } = await firstVisit(browser, scene.server.url, visit);
  assert.ok(first > 0 && first <= 450_000, `${first} bytes`);
});

journey('a screen that has not come waits for the signal, and then opens', async scene => {
  const { maya } = await regulars(scene);
  const prepare = context => context.route(LATER_PART, route => route.abort());
  const phone = await scene.phoneOf(maya, { prepare });
  await phone.tap('Filter by venue');
  await phone.sees(WAITING);
  await phone.tap('Close');
  await phone.tap('Record match');
  await phone.sees(WAITING);

  await phone.context.unroute(LATER_PART);
  await phone.sees('Recent opponents');

  await phone.context.setOffline(true);
  await moves.goBack(phone);
  await phone.tap('Statistics');
  await phone.sees('Head-to-head');
});

journey('a page whose later part has been replaced reloads, but not over a form', async scene => {
  const { maya } = await regulars(scene);
  const prepare = context => context.route(LATER_PART, route => route.fulfill({ status: 404 }));
  const phone = await scene.newPhone({ prepare });
  await phone.type('E-mail', maya.email);

  await phone.context.route('**/app/', async route => {
    if (!route.request().isNavigationRequest()) return route.fulfill({ body: 'The next release' });
    await phone.context.unroute(LATER_PART);
    return route.continue();
  });
  for (let check = 0; check < 2; check += 1) await phone.page.waitForResponse('**/app/');
  assert.equal(await phone.field('E-mail').inputValue(), maya.email);

  await Promise.all([phone.page.waitForEvent('load'), moves.submitSignIn(phone, maya)]);
  await phone.tap('Record match');
  await phone.sees('Recent opponents');
});
