// Takes one action through one fault, and checks what the player is left with.

import assert from 'node:assert/strict';

import {
  afterCommit,
  breakFrom,
  intercept,
  lineOf,
  loseReply,
  noReply,
  status,
} from './network.js';
import { eventually } from './waiting.js';

const SAYS_NOT_DONE = /Couldn't save|will be lost|\bnot (been )?(saved|sent|deleted)\b/i;
const SAYS_UNKNOWN = /No answer came|has not confirmed/;
const WENT_THROUGH = 'That went through after all.';

// Long enough for the screen to be drawn, and too short for an untrue toast to pass unseen.
const SETTLING_MS = 2500;

const portal = route => route.fulfill({ contentType: 'text/plain', body: 'Sign in to the wifi' });

const shows = async (phone, words) =>
  Boolean(words) && (await phone.text(words).or(phone.control(words)).count()) > 0;

/** Takes the steps that lead up to the last tap, and returns that tap's control. */
const reachLastTap = async (phone, { send }) => {
  const steps = [send].flat();
  for (const step of steps.slice(0, -1)) {
    await (typeof step === 'function' ? step(phone) : phone.tap(step));
  }
  return steps.at(-1);
};

const sendAndSettle = async (phone, action) => {
  const last = await reachLastTap(phone, action);
  await Promise.all([
    phone.page.waitForRequest(request => action.request.test(lineOf(request))),
    phone.tap(last),
  ]);
  await phone.role('progressbar', 'Working').first().waitFor({ state: 'detached' });
};

const assertIntact = async (phone, { typed = {}, chosen = [] }) => {
  for (const [field, value] of Object.entries(typed)) {
    assert.equal(await phone.field(field).inputValue({ timeout: 1000 }), value);
  }
  for (const name of chosen) {
    assert.equal(await phone.role('radio', name).isChecked({ timeout: 1000 }), true);
  }
};

const saysDone = async (phone, { done }) =>
  (await shows(phone, done)) || shows(phone, WENT_THROUGH);

const assertTrueMeanwhile = async (phone, action) => {
  const times = Number(await action.timesDone());
  assert.ok(times <= 1, `It was done ${times} times.`);
  if (await saysDone(phone, action)) {
    return assert.ok(times === 1 || action.inBackground, 'It claims to be done.');
  }
  const saysNotDone = await shows(phone, SAYS_NOT_DONE);
  assert.ok(!(saysNotDone && times === 1), 'It was done, and the screen says otherwise.');
  if (await shows(phone, action.queued)) return undefined;
  assert.ok(saysNotDone || (await shows(phone, SAYS_UNKNOWN)), 'The player is told nothing.');
  return assertIntact(phone, action);
};

const assertDoneOnce = (phone, action) =>
  eventually(async () => {
    assert.equal(Number(await action.timesDone()), 1);
    for (const stale of [SAYS_NOT_DONE, SAYS_UNKNOWN, action.queued]) {
      assert.ok(!(await shows(phone, stale)), `The screen still says ${stale}.`);
    }
  });

/** Waits for the app to finish by itself, or else to offer the action again, and takes that. */
const finish = async (phone, action) => {
  const again = phone.control([action.send].flat()[0]).last();
  const offered = await eventually(async () => {
    if (await saysDone(phone, action)) return false;
    assert.ok(!(await shows(phone, action.queued)), 'It is still queued.');
    await again.click({ trial: true, timeout: 1000 });
    return true;
  });
  if (!offered) return;
  // The feed may settle it just as the player reaches for the button.
  phone.mayStillTap = true;
  const sending = sendAndSettle(phone, action)
    .catch(() => {})
    .finally(() => (phone.mayStillTap = false));
  await eventually(async () => assert.ok(await saysDone(phone, action), 'It never ends.'));
  await Promise.race([sending, assertDoneOnce(phone, action)]);
};

const through = breakNetwork => async (phone, action) => {
  const mend = await breakNetwork(phone, action.request);
  await sendAndSettle(phone, action);
  await eventually(() => assertTrueMeanwhile(phone, action), SETTLING_MS);
  const alreadyDone = await saysDone(phone, action);
  await mend();
  await phone.refresh();
  if (!alreadyDone) await finish(phone, action);
  await assertDoneOnce(phone, action);
};

const doubleTap = async (phone, action) => {
  const last = await reachLastTap(phone, action);
  const strays = [];
  phone.page.on('request', request => {
    const line = lineOf(request);
    if (!/^GET |\/read$|dry_run/.test(line) && !action.request.test(line)) strays.push(line);
  });
  await phone.doubleTap(last);
  await eventually(async () => assert.ok(await saysDone(phone, action), 'It never ends.'));
  await assertDoneOnce(phone, action);
  assert.deepEqual(strays, []);
  if (!action.endsInSheet) await phone.page.getByRole('dialog').waitFor({ state: 'detached' });
};

export const FAULTS = {
  'no reply before the commit': through((phone, request) => breakFrom(phone, request, noReply)),
  'no reply after the commit': through(loseReply),
  '500 before the commit': through((phone, request) => intercept(phone, request, status(500))),
  '504 after the commit': through((phone, request) =>
    intercept(phone, request, afterCommit(status(504))),
  ),
  '502 from a proxy': through((phone, request) => breakFrom(phone, request, status(502))),
  "a wifi portal's 200": through((phone, request) => breakFrom(phone, request, portal)),
  'a double tap': doubleTap,
};
