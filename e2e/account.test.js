import assert from 'node:assert/strict';
import { after } from 'node:test';

import { parse } from 'csv-parse/sync';

import { startMailbox, untilAllMailed } from '../server/test/support/mail.js';
import { clientFor, ok, PASSWORD } from '../server/test/support/players.js';
import { freePort } from '../server/test/support/postgres.js';
import { startTestServer } from '../server/test/support/server.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { failRequests, holdRequests, loseReply, loseSignal } from './support/network.js';
import { regulars } from './support/scenes.js';
import { eventually } from './support/waiting.js';

const NEW_PASSWORD = 'a new start';

const mailbox = await startMailbox();
after(() => mailbox.close());

const WITH_MAIL = {
  start: async () => {
    const PORT = String(await freePort());
    const env = { ...mailbox.env, PORT, PUBLIC_URL: `http://127.0.0.1:${PORT}` };
    return startTestServer({ env: { ...env, REMINDER_DELAY: '2' } });
  },
};

const askForReset = async (phone, email) => {
  await moves.switchTo(phone, 'Sign in');
  await phone.tap('Reset password');
  await phone.type('E-mail', email);
  await phone.tap('Send code');
};

const enterReset = async (phone, email) => {
  await phone.type('Code', await mailbox.nextCode(email));
  await phone.type('New password', NEW_PASSWORD);
};

const tokenCount = async ({ server }, { id }) =>
  (await server.db.selectFrom('tokens').select('hash').where('player_id', '=', id).execute())
    .length;

const recordGuestWin = async phone => {
  await moves.recordMatch(phone, { guest: 'Uncle Ray', score: [3, 2] });
  await phone.sees('Not synced');
  await moves.goBack(phone);
};

journey(
  'with the app closed, three results bring one mail, which leads to them and can be stopped',
  async scene => {
    const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
    const phone = await scene.phoneOf(maya);
    await phone.sees(/^No matches yet/);
    await phone.lacks(/^Confirm your e-mail/);
    await maya.record('Uncle Ray');
    await phone.tap(/^Confirm your e-mail/);
    await phone.tap('Send code');
    await phone.type('Code', await mailbox.nextCode(maya.email));
    await phone.tap('Confirm');
    await phone.sees('Your e-mail is confirmed.');
    await phone.lacks(/^Confirm your e-mail/);
    await phone.close();

    await Promise.all([1, 2, 3].map(day => tom.record(maya, { played_on: `2024-05-0${day}` })));
    const { text } = await mailbox.next(maya.email);
    assert.match(text, /3 squash results are waiting/);
    const [appLink, stopLink] = text.match(/^http\S+/gm);

    const laptop = await scene.newPhone();
    await laptop.page.goto(stopLink);
    await laptop.tap('Stop reminders');
    await laptop.sees('Reminders are off');

    await laptop.page.goto(appLink);
    await moves.submitSignIn(laptop, maya);
    await eventually(async () =>
      assert.equal(await laptop.text(/new result to confirm/i).count(), 3),
    );
    await moves.goBack(laptop);
    await laptop.tap('Settings');
    await laptop.tap(laptop.role('switch', 'Reminders by e-mail, Off'));
    await laptop.sees('Reminders are on.');
    await untilAllMailed(scene.server.db);
    assert.deepEqual(mailbox.unread(), []);
  },
  WITH_MAIL,
);

journey(
  'an address mistyped at sign-up is corrected, and later resets the password',
  async scene => {
    const email = 'maya@example.com';
    const phone = await scene.newPhone();
    await moves.signUp(phone, { email: 'maya@exmaple.com', name: 'Maya Lind' });
    await phone.tap('Settings');
    await phone.tap('Change e-mail, maya@exmaple.com');
    await phone.type('New e-mail', `\u200B${email}\u200E`);
    await phone.type('Current password', 'a short rally');
    await phone.tap('Send code');
    await phone.sees('That is not your current password.');
    await phone.type('Current password', PASSWORD);
    await phone.tap('Send code');
    await phone.type('Code', await mailbox.nextCode(email));
    await phone.tap('Change e-mail');
    await phone.offers(`Change e-mail, ${email}`);

    await moves.signOut(phone);
    await askForReset(phone, email);
    await enterReset(phone, email);
    await phone.tap('Set password and sign in');
    await phone.sees('Hi, Maya');
  },
  WITH_MAIL,
);

journey(
  'a reset says when mail is held up, and ends signed in though its reply is lost',
  async scene => {
    const [maya] = await scene.players('Maya Lind');
    const phone = await scene.newPhone();
    mailbox.isDown = true;
    await askForReset(phone, maya.email);
    await phone.sees('This server cannot send e-mail just now');
    mailbox.isDown = false;

    await enterReset(phone, maya.email);
    const reconnect = await loseReply(phone, /^POST \/auth\/reset/);
    await phone.tap('Set password and sign in');
    await phone.sees(/^No answer came/);
    await reconnect();
    await phone.tap('Set password and sign in');
    await phone.sees('Hi, Maya');
  },
  WITH_MAIL,
);

journey('a sign-up whose reply was lost is finished, even after a restart', async scene => {
  const [tom] = await scene.players('Tom Berg');
  const phone = await scene.newPhone();
  await moves.createAccount(phone, tom.email);
  await phone.sees('There is already an account with this e-mail.');

  const reconnect = await loseReply(phone, /^POST \/auth\/signup/);
  await moves.createAccount(phone, 'maya@example.com');
  await phone.sees(/^No answer came/);
  await reconnect();
  await phone.open();
  await moves.createAccount(phone, 'maya@example.com');
  await phone.sees('Set up your profile');
});

journey('a new password must be uncommon, and signs the other phone out', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const [phone, other] = [await scene.phoneOf(maya), await scene.phoneOf(maya)];
  await phone.tap('Settings');
  await phone.tap('Change password');
  await phone.type('Current password', PASSWORD);
  await phone.type('New password', 'QWERTYuiop');
  await phone.tap('Change password');
  await phone.sees(/^That password is too common/);

  await phone.type('New password', NEW_PASSWORD);
  await phone.tap('Change password');
  await phone.sees('Your password is changed.');
  await other.sees('You are signed out');
  await ok(clientFor(scene.server.url).post('/auth/signin', { ...maya, password: NEW_PASSWORD }));
});

journey('signing out of a borrowed phone with no signal leaves nothing that works', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await phone.offers(/^You beat Tom Berg/);
  const reconnect = await loseSignal(phone);
  await recordGuestWin(phone);
  await phone.tap('Settings');
  await phone.tap(/^Sign out/);
  await phone.tap('Discard and sign out');
  await moves.atSignIn(phone);
  await phone.open();
  assert.equal(await tokenCount(scene, maya), 2);

  await reconnect();
  await eventually(async () => assert.equal(await tokenCount(scene, maya), 1));
  await eventually(async () =>
    assert.equal(await phone.page.evaluate(() => localStorage.length), 0),
  );
  await moves.signIn(phone, maya);
  await phone.offers(/^You beat Tom Berg/);
  await phone.lacks(/Uncle Ray/);
  assert.equal((await maya.matches()).length, 1);
});

journey('a phone that was left open cannot make a private player visible', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Settings');
  await phone.tap(/Edit profile$/);
  await phone.type('Region (optional)', 'Fife');
  await ok(maya.patch('/profile', { display_name: 'Maya Berg' }));
  await eventually(async () =>
    assert.equal(await phone.field('Display name').inputValue(), 'Maya Berg'),
  );

  await holdRequests(phone, /^GET \/profile/);
  await ok(maya.patch('/profile', { visibility: 'private' }));
  await phone.tap('Save profile');
  await moves.atHome(phone);
  const { display_name, region, visibility } = await ok(maya.get('/profile'));
  assert.deepEqual([display_name, region, visibility], ['Maya Berg', 'Fife', 'private']);
});

journey('a visibility tapped during a save is the one that stands', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Settings');
  const release = await holdRequests(phone, /^PATCH \/profile/);
  await phone.tap(/^Public/);
  await phone.tap(/^Private/);
  release();
  await phone.sees('Visibility saved.');
  assert.equal((await ok(maya.get('/profile'))).visibility, 'private');
  assert.equal(await phone.role('radio', /^Private/).isChecked(), true);
});

journey('an export holds the matches that could not be sent', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await phone.offers(/^You beat Tom Berg/);
  await failRequests(phone, /^POST \/matches$/, 500);
  const reconnect = await loseSignal(phone);
  await recordGuestWin(phone);
  await reconnect();
  await phone.tap('Settings');

  const rows = parse(await moves.exportFile(phone, /^Export matches/), {
    bom: true,
    columns: true,
  });
  assert.deepEqual(
    rows.map(({ opponent, their_games, venue, status }) => [opponent, their_games, venue, status]),
    [
      ['Tom Berg', '1', 'Riverside Squash Club', 'Validated'],
      ['Uncle Ray', '2', 'Riverside Squash Club', 'Not synced'],
    ],
  );
  const { matches, unsent_matches } = JSON.parse(
    await moves.exportFile(phone, /^Export everything/),
  );
  assert.deepEqual(
    [matches.length, unsent_matches.map(each => each.guest_name)],
    [1, ['Uncle Ray']],
  );
});
