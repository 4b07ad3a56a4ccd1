// Invitations, the other links that lead into the app, and what a first launch shows.

import assert from 'node:assert/strict';

import { invite } from '../server/test/support/guests.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { pathIn, share, withShareSheet } from './support/sharing.js';

const DEAD = 'This invitation no longer works';
const INVITED = 'Maya Lind invited you';

/** Maya has invited her guest Jo. */
const invited = async ({ players }) => {
  const [maya] = await players('Maya Lind');
  await maya.record('Jo');
  return { maya, path: `invite#${await invite(maya, 'Jo')}` };
};

const tapAndType = async (phone, field, value) => {
  await phone.tap(phone.field(field));
  await phone.page.keyboard.insertText(value);
};

journey('six taps lead from an invitation on a new phone to Validated on both', async scene => {
  const [maya] = await scene.players('Maya Lind');
  await maya.addVenue();
  const mayas = await scene.phoneOf(maya, { prepare: withShareSheet });
  await moves.recordMatch(mayas, { guest: 'Jo March', venue: 'Riverside', score: [3, 1] });
  const path = pathIn(await share(mayas, 'Invite them to confirm'));
  await mayas.sees('An invitation is out');

  const requested = [];
  const prepare = context =>
    context.on('request', request =>
      requested.push(request.url().split('#')[0], request.headers().referer),
    );
  const jos = await scene.newPhone({ path, prepare });
  await jos.sees(INVITED);
  await jos.sees('They recorded 1 match against you, as “Jo March”.');
  await tapAndType(jos, 'E-mail', 'jo@example.com');
  await tapAndType(jos, 'Password', moves.PASSWORD);
  await jos.tap('Create account');
  await jos.offers('Country: United Kingdom');
  await jos.tap('Save profile');
  await jos.offers('Accept invitation');
  assert.equal((await maya.matches())[0].guest_name, 'Jo March');
  await jos.tap('Accept invitation');
  await jos.tap('Approve');
  await jos.sees('Validated');
  await mayas.sees('Validated');
  assert.equal(jos.taps, 6);

  const token = path.split('#')[1];
  assert.ok(![...requested, ...scene.server.logged, jos.page.url()].join().includes(token));
  await moves.goBack(jos);
  await moves.atHome(jos);
  await jos.page.waitForURL(`${scene.server.url}/app/`);
});

journey('an invitation survives a reload at every step', async scene => {
  const { path } = await invited(scene);
  const phone = await scene.newPhone({ path });
  const reloadAt = async isThere => {
    await isThere();
    await phone.page.reload();
    await isThere();
  };

  await reloadAt(() => phone.sees(INVITED));
  await moves.createAccount(phone, 'jo@example.com');
  await reloadAt(() => phone.offers('Save profile'));
  assert.equal(await phone.field('Display name').inputValue(), 'Jo');
  await phone.tap('Save profile');
  await reloadAt(() => phone.offers('Accept invitation'));
  await phone.tap('Accept invitation');
  // The address bar follows a moment after the screen.
  await phone.page.waitForURL(/\/match\//);
  await reloadAt(() => phone.offers('Approve'));
});

journey(
  'a player signs in to accept, and the sender sees who it was and undoes it',
  async scene => {
    const { maya, path } = await invited(scene);
    const [stan] = await scene.players({ name: 'Stan Ger', visibility: 'private' });
    const mayas = await scene.phoneOf(maya);
    await moves.openMatch(mayas, 'You beat Jo');

    const stans = await scene.newPhone({ path });
    await moves.submitSignIn(stans, stan);
    await stans.tap('Not now');
    await moves.atHome(stans);
    await stans.open(path);
    await stans.disables('Accept invitation');
    await stans.tap('Switch to Opponents only');
    await stans.tap('Accept invitation');
    await stans.offers('Approve');

    await mayas.sees(/^Matches against your guest “Jo” went to Stan Ger/);
    await mayas.tap('Wrong person? Undo');
    await mayas.tap('Undo link');
    await mayas.sees('1 match taken back from Stan Ger.');
    await mayas.offers('Invite them to confirm');
    await stans.sees('This match is no longer available');
  },
);

journey('a revoked link says so, signed in or out, and a new one then works', async scene => {
  const { maya, path } = await invited(scene);
  const [jo] = await scene.players('Jo March');
  const jos = await scene.phoneOf(jo);
  await jos.open(path);
  await jos.offers('Accept invitation');

  const mayas = await scene.phoneOf(maya, { prepare: withShareSheet });
  await mayas.open(path);
  await mayas.tap('Accept invitation');
  await mayas.sees('This is your own invitation. Send its link to your opponent.');
  await mayas.tap('Not now');
  await moves.openMatch(mayas, 'You beat Jo');
  await mayas.tap('Revoke invitation');
  await mayas.sees('Invitation revoked. Its link no longer works.');

  await jos.tap('Accept invitation');
  await jos.sees(DEAD);
  const strangers = await scene.newPhone({ path });
  await strangers.sees(DEAD);
  await moves.signUp(strangers, { email: 'stan@example.com', name: 'Stan Ger' });

  await jos.open(pathIn(await share(mayas, 'Invite them to confirm')));
  await jos.offers('Accept invitation');
  await jos.loses(`${DEAD}.`);
  await jos.tap('Accept invitation');
  await jos.offers('Approve');
});

journey("a reminder's link leads through sign-in and a reload to its match", async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await maya.record(tom);
  const mayas = await scene.phoneOf(maya, { prepare: withShareSheet });
  await moves.openMatch(mayas, 'You beat Tom Berg');

  const toms = await scene.newPhone({ path: pathIn(await share(mayas)) });
  await toms.sees('Sign in to see this match.');
  await toms.page.reload();
  await toms.offers('Reset password');
  await moves.submitSignIn(toms, tom);
  await toms.tap('Approve');
  await toms.sees('Validated');

  await moves.goBack(toms);
  await moves.signOut(toms);
  await moves.signIn(toms, tom);
});

journey(
  "a first launch offers sign-up and the device's country, and a later one sign-in",
  async scene => {
    const phone = await scene.newPhone({ locale: 'en-NZ' });
    await phone.offers('Create account');
    await moves.createAccount(phone, 'kiri@example.com');
    await phone.offers('Country: New Zealand');
    await phone.tap('Sign out');
    await phone.offers('Reset password');
    await phone.page.reload();
    await phone.offers('Reset password');
  },
);
