// Four matches a year, a forgotten password, and friends who never installed the app.

import assert from 'node:assert/strict';

import { DAY, MINUTE, timestamp } from '../server/src/db/values.js';
import { codeIn, startMailbox } from '../server/test/support/mail.js';
import { startTestServer } from '../server/test/support/server.js';
import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { regulars } from './support/scenes.js';
import { share, withShareSheet } from './support/sharing.js';
import { eventually } from './support/waiting.js';

const NEW_PASSWORD = 'a boast and a drop';
const BAD_CODE = 'That code is wrong or has expired.';
const CODE_SENT = /^If this address has an account, use the newest 8-digit code/;

const withMailbox = async () => {
  const mailbox = await startMailbox();
  const server = await startTestServer({ env: mailbox.env });
  return { ...server, mailbox, close: () => server.close().finally(mailbox.close) };
};

const askForCode = async (phone, email) => {
  await moves.switchTo(phone, 'Sign in');
  await phone.type('E-mail', email);
  await phone.tap('Reset password');
  await phone.tap('Send code');
  await phone.sees(CODE_SENT);
  assert.match(phone.page.url(), /\/reset-password$/);
};

const enterCode = async (phone, code) => {
  await phone.type('Code', code);
  await phone.type('New password', NEW_PASSWORD);
  await phone.tap('Set password and sign in');
};

journey('a first match against a friend, who joins later and confirms it', async scene => {
  const sams = await scene.newPhone({ prepare: withShareSheet });
  await moves.signUp(sams, { email: 'sam@example.com', name: 'Sam Okafor' });
  await sams.tap('Record your first match');
  await sams.sees('Games won, not points. Yours first.');
  await sams.tap('Choose opponent');
  await sams.type('Search players by name', 'Jo');
  await sams.sees(/^No player found\. They may not have joined yet/);
  await sams.tap('Not on the app');
  assert.equal(await sams.field('Their name').inputValue(), 'Jo');
  await sams.tap('Use this name');
  await moves.enterResult(sams, { date: '4 May 2024', score: [2, 1] });
  await moves.addVenue(sams, { name: 'Town Baths', city: 'Otley' });
  await sams.sees('You beat Jo 2-1. Only you will see it.');
  await sams.tap('Save');
  await sams.sees('Pending · not on the app');
  const where = 'at Town Baths on 4 May 2024';
  assert.equal(await share(sams), `Squash: I beat Jo 2-1 ${where}.`);

  const jos = await scene.newPhone();
  await moves.signUp(jos, { email: 'jo@example.com', name: 'Jo March' });
  await sams.tap('They joined? Link to their account');
  await sams.tap(/^Jo March/);
  await sams.sees(/You have 1 match against Jo\.$/);
  await sams.tap('Link this match');
  await sams.sees('Pending · waiting for Jo March');
  assert.equal(
    await share(sams),
    `I beat you 2-1 ${where}. Please confirm the result in Squash Match Record: ${sams.page.url()}`,
  );

  await jos.refresh();
  await jos.tap(/^Sam Okafor recorded a result/);
  await jos.tap('Approve');
  await jos.sees('Validated');
  await sams.refresh();
  await sams.sees('Validated');
  assert.equal(await share(sams), `Squash: I beat Jo March 2-1 ${where}, confirmed by us both.`);
});

journey("one of a guest's matches can be linked, and then all the rest", async scene => {
  const [sam, zoe] = await scene.players('Sam Okafor', 'Zoë Hart');
  for (const [day, guest] of ['Zoë', 'zoë', 'ZOË', 'Old Bob'].entries()) {
    await sam.record(guest, { played_on: `2024-05-0${4 - day}` });
  }
  const phone = await scene.phoneOf(sam);
  const link = async (day, answer) => {
    await moves.openMatch(phone, day);
    await phone.tap('They joined? Link to their account');
    await phone.tap(/^Zoë Hart/);
    await phone.tap(answer);
    await phone.sees('Pending · waiting for Zoë Hart');
    await moves.goBack(phone);
  };

  await link('4 May 2024', 'Link this match');
  assert.equal((await zoe.matches()).length, 1);
  await link('3 May 2024', 'Link all 2 matches');
  assert.equal((await zoe.matches()).length, 3);
  await listsMatches(phone, [/Zoë Hart/, /Zoë Hart/, /Zoë Hart/, /Old Bob/]);
});

journey(
  'eleven months on, a new phone resets the password and answers a waiting result',
  async scene => {
    const { db, mailbox } = scene.server;
    const [sam, jo] = await scene.players({ name: 'Sam Okafor', email: 'sam@example.com' }, 'Jo');
    await jo.record(sam);
    const oldPhone = await scene.phoneOf(sam);
    const monthsAgo = timestamp(-335 * DAY);
    await db.updateTable('tokens').set({ used_at: monthsAgo }).execute();
    await db.updateTable('matches').set({ created_at: monthsAgo, updated_at: monthsAgo }).execute();
    assert.equal((await sam.get('/profile')).status, 200);

    const phone = await scene.newPhone();
    await moves.submitSignIn(phone, { ...sam, password: 'what was it again' });
    await phone.sees('The e-mail or the password is wrong.');
    await askForCode(phone, ' Sam@Example.COM ');
    const mail = await mailbox.next();
    assert.deepEqual(mail.to, [sam.email]);
    await enterCode(phone, codeIn(mail.text));
    await phone.tap(/^Jo recorded a result/);
    await phone.tap('Approve');
    await phone.sees('Validated');

    await oldPhone.refresh();
    await oldPhone.sees('You are signed out');
    await moves.signIn(oldPhone, { ...sam, password: NEW_PASSWORD });
    await listsMatches(oldPhone, [/, Validated/]);
  },
  { start: withMailbox },
);

journey(
  'wrong, expired and reused codes fail, and an unknown address is told the same',
  async scene => {
    const { db, mailbox } = scene.server;
    const [sam] = await scene.players('Sam Okafor');
    const phone = await scene.newPhone();
    const isRefused = async code => {
      const answer = phone.page.waitForResponse(response => response.url().endsWith('/auth/reset'));
      await enterCode(phone, code);
      assert.equal((await answer).status(), 422);
      await phone.sees(BAD_CODE);
    };
    await askForCode(phone, 'nobody@example.com');
    await moves.goBack(phone);

    await askForCode(phone, sam.email);
    const first = await mailbox.next();
    assert.deepEqual(first.to, [sam.email]);
    const expired = codeIn(first.text);
    await isRefused(expired.replace(/^\d/, digit => (Number(digit) + 1) % 10));
    await db
      .updateTable('reset_codes')
      .set({ expires_at: timestamp(-MINUTE) })
      .execute();
    await isRefused(expired);

    await phone.tap('Send another code');
    const code = codeIn((await mailbox.next()).text);
    await phone.sees(/^Asked again/);
    await enterCode(phone, code);
    await moves.atHome(phone);
    await moves.signOut(phone);
    await phone.tap('Reset password');
    await phone.tap('I already have a code');
    await phone.type('E-mail', sam.email);
    await isRefused(code);
  },
  { start: withMailbox },
);

journey('sign-in suits password managers, and says when an address is taken', async scene => {
  const [sam] = await scene.players('Sam Okafor');
  const phone = await scene.newPhone();
  const attribute = (field, name) => phone.field(field).getAttribute(name);
  await moves.switchTo(phone, 'Sign in');
  assert.equal(await attribute('E-mail', 'autocomplete'), 'username');
  assert.equal(await attribute('Password', 'autocomplete'), 'current-password');
  assert.equal(await attribute('Password', 'type'), 'password');
  await phone.tap('Show password');
  await eventually(async () => assert.notEqual(await attribute('Password', 'type'), 'password'));

  await moves.createAccount(phone, sam.email.toUpperCase());
  await phone.sees('There is already an account with this e-mail.');
  assert.equal(await attribute('Password', 'autocomplete'), 'new-password');
  await phone.tap('Sign in');
  await phone.field('Password').press('Enter');
  await moves.atHome(phone);
});

journey('with no share sheet, Share copies the result', async scene => {
  const { tom } = await regulars(scene);
  const phone = await scene.phoneOf(tom, { permissions: ['clipboard-read', 'clipboard-write'] });
  await phone.page.evaluate(() => (navigator.share = undefined));
  await moves.openMatch(phone, 'You lost');
  await phone.tap('Share');
  await phone.sees('Copied. Paste it into a message.');
  assert.match(
    await phone.page.evaluate(() => navigator.clipboard.readText()),
    /^Squash: I lost 1-3 to Maya Lind at Riverside Squash Club on 10 Jan 2020/,
  );
});
