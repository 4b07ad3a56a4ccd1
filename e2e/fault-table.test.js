// Every action that writes, through every fault. Each ends done once, with nothing typed lost and
// true words on screen. ACTION=pattern runs only the cases whose "action: fault" fits.
//
// Each file in actions/ exports actions by name. An action is given `{ phone, open, me, rival,
// players, server }`: the phone shows Sign-in, and `open()` signs `me` in on it. It sets its
// scene, stops short of sending, and returns:
// - `request`: a pattern for the "METHOD /path" of its write;
// - `send`: the control that sends it, or a list of taps and steps that ends with that control;
// - `timesDone()`: how often the server has done it;
// - `done`: words, or a control, that show only once it is done;
// - if they apply, `typed` (values by field), `chosen` (radio buttons), `queued` (words that show
//   while it waits on the phone), `inBackground` (it is done on the phone first, and the server
//   follows) and `endsInSheet`.

import assert from 'node:assert/strict';
import { readdir } from 'node:fs/promises';
import { test } from 'node:test';

import { startTestServer } from '../server/test/support/server.js';
import { launchBrowser } from './support/browser.js';
import { FAULTS } from './support/faults.js';
import { signIn } from './support/moves.js';
import { openPhone } from './support/phone.js';
import { seedClients } from './support/seed-clients.js';

// A case mostly waits, so a few share a core.
const CASES_AT_ONCE = 3;

const ACTIONS = {};
for (const file of await readdir(new URL('actions', import.meta.url))) {
  Object.assign(ACTIONS, (await import(`./actions/${file}`)).default);
}

const wanted = new RegExp(process.env.ACTION ?? '', 'i');
const cases = Object.entries(ACTIONS)
  .flatMap(([action, prepare]) =>
    Object.entries(FAULTS).map(([fault, run]) => ({ name: `${action}: ${fault}`, prepare, run })),
  )
  .filter(({ name }) => wanted.test(name));

const tryCase = async (t, { phone, server }, { prepare, run }) => {
  const players = (...people) => seedClients(server, people);
  const [me, rival] = await players('Maya Lind', 'Tom Berg');
  const open = () => signIn(phone, me);
  try {
    await run(phone, await prepare({ phone, open, me, rival, players, server }));
    assert.deepEqual(phone.crashes, []);
  } catch (error) {
    t.diagnostic(await phone.page.locator('body').ariaSnapshot());
    throw error;
  }
};

/**
 * Takes cases until none is left. Each has a new server at the same address, on one phone that is
 * wiped in between: opening a phone costs more than a whole case.
 */
const workThrough = async (t, browser) => {
  let phone;
  let port = '0';
  while (cases.length > 0) {
    const next = cases.shift();
    const server = await startTestServer({ env: { PORT: port } });
    try {
      port = new URL(server.url).port;
      if (phone) await phone.open();
      else phone = await openPhone(browser, server.url);
      await t.test(next.name, sub => tryCase(sub, { phone, server }, next));
      // A tap that is still waiting for its button would land in the next case.
      if (phone.mayStillTap) phone = await phone.close();
      else await phone.wipe();
    } finally {
      await server.close();
    }
  }
};

test('every write survives every fault', { concurrency: CASES_AT_ONCE }, async t => {
  const browser = await launchBrowser();
  t.after(() => browser.close());
  await Promise.all(Array.from({ length: CASES_AT_ONCE }, () => workThrough(t, browser)));
});
