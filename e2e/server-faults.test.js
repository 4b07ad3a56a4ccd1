// Every form against the stand-in, as it is told to be slow and to refuse.

import assert from 'node:assert/strict';

import { FAULTS_PATH } from '../server/stand-in/faults.js';
import { startStandIn } from '../server/stand-in/stand-in.js';
import { clientFor, ok } from '../server/test/support/players.js';
import { SAVE_FAILED } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';

const REFUSALS = [403, 409, 422, 500, 503];
const SLOW_MS = 2000;

const credentials = { 'E-mail': 'someone@example.com', Password: 'a long rally' };

// The taps that lead to each form, what is typed and chosen there, and how it is sent.
const FORMS = {
  'Sign in': { signedOut: true, typed: credentials, send: 'Sign in', request: 'POST /auth/signin' },
  'Sign up': {
    signedOut: true,
    taps: ['Sign up'],
    typed: credentials,
    send: 'Create account',
    request: 'POST /auth/signup',
  },
  'Reset password': {
    signedOut: true,
    taps: ['Reset password', 'I already have a code'],
    typed: { 'E-mail': 'someone@example.com', Code: '12345678', 'New password': 'a long rally' },
    send: 'Set password and sign in',
    request: 'POST /auth/reset',
  },
  Profile: {
    taps: ['Settings', /Edit profile$/],
    typed: { 'Display name': 'Alexandra Morgan', 'Region (optional)': 'Yorkshire' },
    chosen: [/^Public/],
    send: 'Save profile',
    request: 'PATCH /profile',
  },
  'Record match': {
    taps: ['Record match'],
    chosen: ["Tom O'Rourke", 'I lost 2-3'],
    send: 'Save',
    request: 'POST /matches',
  },
  'Edit match': {
    taps: [/waiting for Freja/, 'Edit'],
    chosen: ['I lost 0-3'],
    send: 'Save',
    request: 'PATCH /matches',
  },
  Approve: { taps: [/^Priya Nair recorded/], send: 'Approve', request: 'POST /matches' },
  'Suggest correction': {
    taps: [/^Priya Nair recorded/, 'Suggest correction'],
    typed: { 'Note (optional)': 'It was shorter than that.' },
    chosen: ['I won 3-0'],
    send: 'Send correction',
    request: 'POST /matches',
  },
  'Review correction': {
    taps: [/^Tom O'Rourke suggested/],
    send: 'Accept',
    request: 'POST /corrections',
  },
  'Add venue': {
    taps: ['Venues', 'Add venue'],
    typed: { Name: 'The Cellar', City: 'York' },
    send: 'Save venue',
    request: 'POST /venues',
  },
  Feedback: {
    taps: ['Settings', /^Feedback/],
    typed: { Message: 'The ball is too warm.' },
    chosen: ['Question'],
    send: 'Send feedback',
    request: 'POST /feedback',
  },
  'Delete account': {
    taps: ['Settings', 'Delete account', 'Delete my account'],
    typed: { 'Type DELETE to confirm': 'DELETE' },
    send: 'Delete for good',
    request: 'DELETE /account',
    failure: `${SAVE_FAILED}. Your account was not deleted, and nothing has changed.`,
  },
};

const fillIn = async (phone, { signedOut, taps = [], typed = {}, chosen = [] }) => {
  if (signedOut) await moves.switchTo(phone, 'Sign in');
  for (const name of [...taps, ...chosen]) await phone.tap(name);
  for (const [field, value] of Object.entries(typed)) await phone.type(field, value);
};

const assertIntact = async (phone, { typed = {}, chosen = [] }) => {
  for (const [field, value] of Object.entries(typed)) {
    assert.equal(await phone.field(field).inputValue(), value);
  }
  for (const name of chosen) assert.equal(await phone.role('radio', name).isChecked(), true);
};

const tryFaults = form => async scene => {
  const { url, players } = scene.server;
  const phone = await (form.signedOut ? scene.newPhone() : scene.phoneOf(players.alex));
  const [method, path] = form.request.split(' ');
  const sendInto = async fault => {
    await ok(clientFor(url).post(FAULTS_PATH, { method, path, ...fault }));
    // The last failure's words are still on screen, so the new one is known by its announcement.
    await phone.page.locator('#announcer').evaluate(region => region.replaceChildren());
    await phone.tap(phone.role('button', form.send));
  };
  const failsAndKeepsContents = async () => {
    await phone.hears(form.failure ?? SAVE_FAILED);
    await phone.sees(form.failure ?? SAVE_FAILED);
    await phone.role('progressbar', 'Working').waitFor({ state: 'detached' });
    await assertIntact(phone, form);
  };

  await fillIn(phone, form);
  for (const status of REFUSALS) {
    await sendInto({ status });
    await failsAndKeepsContents();
  }

  await Promise.all([
    phone.page.waitForFunction(() => document.querySelector('[aria-busy=true] [role=progressbar]')),
    sendInto({ status: 401, delay_ms: SLOW_MS }),
  ]);
  if (form.signedOut) return failsAndKeepsContents();
  await phone.sees('You are signed out');
  return moves.atSignIn(phone);
};

for (const [name, form] of Object.entries(FORMS)) {
  journey(
    `${name} keeps its contents when refused, spins when slow, and heeds a 401`,
    tryFaults(form),
    {
      start: startStandIn,
    },
  );
}
