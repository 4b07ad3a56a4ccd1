import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { MIDDAY_ZONE } from './calendar.js';
import { eventually, PATIENCE_MS } from './waiting.js';

const isOnTop = node => {
  const { x, y, width, height } = node.getBoundingClientRect();
  return node.contains(document.elementFromPoint(x + width / 2, y + height / 2));
};

const openTab = async (context, url, { textScale, path }) => {
  const page = await context.newPage();
  const crashes = [];
  page.on('pageerror', error => crashes.push(error));
  const devtools = await context.newCDPSession(page);
  await devtools.send('Page.enable');
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 16 * textScale } });

  const named = name => ({ name, exact: typeof name === 'string' });
  const inView = page
    .locator(':not([aria-hidden="true"] *, #announcer *)')
    .filter({ visible: true });
  const role = (kind, name) => page.getByRole(kind, named(name));
  const text = words => page.getByText(words, { exact: true }).and(inView);
  const control = name =>
    ['radio', 'tab', 'checkbox', 'switch'].reduce(
      (any, kind) => any.or(role(kind, name)),
      role('button', name),
    );

  const phone = {
    context,
    page,
    devtools,
    crashes,
    taps: 0,
    role,
    text,
    control,
    field: name =>
      page.getByLabel(name, { exact: true }).and(page.locator('input, textarea')).and(inView),
    open: (at = '') => page.goto(`${url}/app/${at}`),
    tap: async name => {
      phone.taps += 1;
      await (name.click ? name : control(name).last()).click();
    },
    /** A tap that carries its own time, so that a busy machine cannot make it a later one. */
    tapAt: async (spot, time) => {
      await sleep(Math.max(0, time - Date.now()));
      const press = { ...spot, button: 'left', clickCount: 1, timestamp: time / 1000 };
      for (const type of ['mousePressed', 'mouseReleased']) {
        await devtools.send('Input.dispatchMouseEvent', { type, ...press });
      }
    },
    doubleTap: async (name, gapMs = 200) => {
      const target = name.click ? name : control(name).last();
      await target.click({ trial: true });
      const { x, y, width, height } = await target.boundingBox();
      const spot = { x: x + width / 2, y: y + height / 2 };
      const start = Date.now();
      for (const time of [start, start + gapMs]) await phone.tapAt(spot, time);
    },
    type: (name, value) => phone.field(name).fill(value),
    sees: words => text(words).first().waitFor(),
    loses: words => text(words).first().waitFor({ state: 'detached' }),
    /** Waits until the words are scrolled into view, with nothing over them. */
    hasInView: words =>
      eventually(async () =>
        assert.ok(await text(words).first().evaluate(isOnTop), `${words} is out of view.`),
      ),
    hears: words =>
      page.locator('#announcer').getByText(words).first().waitFor({ state: 'attached' }),
    offers: name => control(name).first().waitFor(),
    lacks: name => control(name).first().waitFor({ state: 'detached' }),
    disables: name => control(name).and(page.locator('[aria-disabled="true"]')).waitFor(),
    /** Brings the app to the front, which makes it sync at once. */
    refresh: () => page.evaluate(() => document.dispatchEvent(new Event('visibilitychange'))),
    /** Closes the app, and clears its storage and whatever a test has put in the network's way. */
    wipe: async () => {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      // Any of the app's files shows as text, and keeps the page's warm process.
      await page.goto(`${url}/app/sw.js`);
      await devtools.send('Storage.clearDataForOrigin', { origin: url, storageTypes: 'all' });
      page.removeAllListeners('request');
      crashes.length = 0;
    },
    newTab: () => openTab(context, url, { textScale, path: '' }),
    close: () => context.close(),
  };
  await phone.open(path);
  return phone;
};

/**
 * One phone: a browser context of its own, driven by what a player can see. Screens beneath the
 * top one stay in the page, so every look-up keeps to what is visible and not hidden from readers.
 * `textScale` enlarges text as a reader's own font size does, `prepare(context)` runs before the app
 * first opens at `path`, and other options go to Playwright.
 */
export const openPhone = async (browser, url, settings = {}) => {
  const { textScale = 1, path = '', prepare, ...options } = settings;
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    // Caching the app afresh on every phone would only slow the tests that are not about it.
    serviceWorkers: 'block',
    locale: 'en-GB',
    timezoneId: MIDDAY_ZONE,
    ...options,
  });
  context.setDefaultTimeout(PATIENCE_MS);
  await prepare?.(context);
  return openTab(context, url, { textScale, path });
};

/** The settings of a small phone whose owner reads at twice the usual size. */
export const LARGE_TEXT = { textScale: 2, viewport: { width: 320, height: 640 } };
