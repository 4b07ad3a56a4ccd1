import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { startTestServer } from '../../server/test/support/server.js';
import { launchBrowser } from './browser.js';
import { signIn } from './moves.js';
import { openPhone } from './phone.js';
import { seedClients } from './seed-clients.js';

let launching;
after(async () => (await launching)?.close());

const describeScreen = async ({ page }) =>
  `At ${page.url()}:\n${await page.locator('body').ariaSnapshot()}`;

/**
 * A test with a server of its own, which `start` may replace. `play` is given:
 * - `server`;
 * - `players('Ann', { name: 'Bob', country: 'EG' })`, which makes accounts and their API clients;
 * - `newPhone(settings)`, a phone at Sign-in, and `phoneOf(player, settings)`, one at Home;
 * - `newScene()`, which gives all of these again on another server.
 * An uncaught error on any phone fails the test, and a failure prints what each phone showed.
 */
export const journey = (name, play, { start = startTestServer } = {}) =>
  test(name, async t => {
    const browser = await (launching ??= launchBrowser());
    const [servers, phones] = [[], []];

    const newScene = async () => {
      const server = await start();
      servers.push(server);
      const players = (...people) => seedClients(server, people);
      const newPhone = async settings => {
        const phone = await openPhone(browser, server.url, settings);
        phones.push(phone);
        return phone;
      };
      const phoneOf = async (player, settings) => {
        const phone = await newPhone(settings);
        await signIn(phone, player);
        return phone;
      };
      return { server, players, newPhone, phoneOf, newScene };
    };

    try {
      await play(await newScene());
      assert.deepEqual(
        phones.flatMap(({ crashes }) => crashes),
        [],
      );
    } catch (error) {
      for (const phone of phones) t.diagnostic(await describeScreen(phone).catch(String));
      throw error;
    } finally {
      await Promise.all(browser.contexts().map(context => context.close()));
      await Promise.all(servers.map(server => server.close()));
    }
  });
