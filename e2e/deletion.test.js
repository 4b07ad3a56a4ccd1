// The leaver is really gone from every phone, and the opponent loses nothing.

import assert from 'node:assert/strict';

import { clientFor, ok, signUpPlayer } from '../server/test/support/players.js';
import { labelsOf, listsMatches, sheetRows, showsFigures } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { dropRequests, holdRequests, loseReply, loseSignal } from './support/network.js';
import { notificationsOn, withNotifications } from './support/notifications.js';
import { regulars, scoresOf } from './support/scenes.js';
import { tracesOn } from './support/storage.js';
import { eventually } from './support/waiting.js';

const DELETED = 'Your account has been deleted';
const DELETING = /^DELETE \/account$/;
const NO_ANSWER = /^No answer came\./;

// Every word of the leaver's own holds this.
const MARKER = 'Zqx';

/** A leaver with every kind of data, and the opponent who stays. */
const leaverAndSurvivor = async ({ players }) => {
  const [leaver, tom, stranger] = await players(
    { name: `Maya ${MARKER}`, email: `maya.${MARKER.toLowerCase()}@example.com` },
    'Tom Berg',
    'Stan Ger',
  );
  await leaver.updateProfile({ region: `${MARKER}shire`, visibility: 'public' });
  await tom.approve(await leaver.record(tom, { played_on: '2024-05-01' }));
  const note = `${MARKER} says otherwise`;
  const proposal = { recorder_games: 2, opponent_games: 3, note };
  await leaver.correct(await tom.record(leaver, { played_on: '2024-05-02' }), proposal);
  await leaver.record(tom, { played_on: '2024-05-03' });
  await leaver.record(`Uncle ${MARKER}`);
  await ok(leaver.put(`/blocks/${stranger.id}`, {}));
  await ok(leaver.post('/feedback', { category: 'idea', message: `${MARKER} has an idea` }));
  return { leaver, tom };
};

const holds = (phone, markers) =>
  eventually(async () => assert.deepEqual(await tracesOn(phone, markers), markers));

const forgets = (phone, markers) =>
  eventually(async () => assert.deepEqual(await tracesOn(phone, markers), []));

const canSignIn = async ({ url }, { email, password }) =>
  (await clientFor(url).post('/auth/signin', { email, password })).status === 200;

journey(
  "deletion says what goes, in the player's own counts, and wipes their phones",
  async scene => {
    const { leaver, tom } = await leaverAndSurvivor(scene);
    const phone = await scene.phoneOf(leaver, { prepare: withNotifications('granted') });
    const spare = await scene.phoneOf(leaver);
    await dropRequests(phone, /^POST \/matches$/);
    await listsMatches(phone, [/Uncle/, /Tom/, /Tom/, /Tom/]);
    await moves.recordMatch(phone, { guest: `Aunt ${MARKER}`, score: [3, 0] });
    await moves.goBack(phone);
    const markers = [MARKER, leaver.id, tom.id, 'Tom Berg', 'Riverside'];
    for (const each of [phone, spare]) await holds(each, markers);
    await eventually(async () => assert.equal((await notificationsOn(phone)).length, 1));

    await moves.openDeleteAccount(phone);
    await phone.sees('1 unsent match');
    await phone.sees('1 match against people who are not on the app.');
    await phone.sees('1 note that you wrote on corrections.');
    await phone.sees('1 feedback message.');
    await phone.sees(/^Your opponents keep 3 matches/);
    await phone.sees(/^The shared list keeps 1 venue/);
    assert.match(await moves.exportFile(phone, /^Export everything/), /has an idea/);
    await phone.tap('Delete my account');
    await phone.type('Type DELETE to confirm', 'DELET');
    await phone.disables('Delete for good');
    await phone.type('Type DELETE to confirm', 'DELETE');
    await phone.tap('Delete for good');

    await phone.sees(DELETED);
    await forgets(phone, markers);
    assert.deepEqual(await notificationsOn(phone), []);
    await spare.refresh();
    await spare.sees(DELETED);
    await forgets(spare, markers);
  },
);

journey('the opponent keeps every match and total, and nothing of the name', async scene => {
  const { leaver, tom } = await leaverAndSurvivor(scene);
  const phone = await scene.phoneOf(tom);
  const totals = { 'Matches played': 3, Wins: 1, Losses: 2, 'Games won': 5, 'Games lost': 7 };
  await phone.tap('Statistics');
  await showsFigures(phone, totals);
  await phone.tap(/^Maya .*: played 3/);
  await phone.tap('See these matches');
  await holds(phone, [MARKER, 'says otherwise']);
  const isNameless = async () =>
    assert.doesNotMatch(await phone.page.locator('#root').innerHTML(), RegExp(MARKER));

  await ok(leaver.delete('/account'));
  await phone.refresh();
  await listsMatches(phone, Array(3).fill(/Deleted player/));
  await phone.offers('Stop filtering by Deleted player');
  await forgets(phone, [MARKER]);
  await phone.tap(/^Inbox/);
  await phone.tap(/^Correction suggested, Deleted player suggested/);
  await phone.sees(/suggested by Deleted player/);
  // A hidden tab catches up a moment later.
  await eventually(isNameless);
  await moves.goBack(phone);
  await moves.goBack(phone);

  await phone.tap('Record match');
  await phone.tap('Choose opponent');
  await phone.sees('Search for your opponent by the name they use here.');
  assert.deepEqual(await labelsOf(sheetRows(phone)), ['Close', 'Not on the app']);
  await phone.tap('Close');
  await moves.goBack(phone);
  await phone.tap('Statistics');
  await showsFigures(phone, totals);
  await phone.tap('Stop filtering by Deleted player');
  await phone.offers('Deleted player: played 3, won 1, lost 2, drawn 0');
  await phone.tap('Settings');
  for (const format of [/^Export matches/, /^Export everything/]) {
    const file = await moves.exportFile(phone, format);
    assert.match(file, /Deleted player/);
    assert.doesNotMatch(file, RegExp(MARKER, 'i'));
  }
});

journey('a match queued against the leaver loses their name too', async scene => {
  const { leaver, tom } = await leaverAndSurvivor(scene);
  const phone = await scene.phoneOf(tom);
  await phone.sees('Waiting for you');
  const reconnect = await loseSignal(phone);
  await moves.recordMatch(phone, { opponent: leaver.name, score: [3, 0] });
  await ok(leaver.delete('/account'));
  await reconnect();

  await phone.offers('Keep as not on the app');
  await showsFigures(phone, { 'Deleted player': 0 });
  await forgets(phone, [MARKER]);
});

journey("a phone's wipe spares another player's queue", async scene => {
  const { maya, tom } = await regulars(scene);
  const [priya] = await scene.players('Priya Nair');
  const phone = await scene.phoneOf(maya);
  await listsMatches(phone, [/, Validated/]);
  const reconnect = await loseSignal(phone);
  await moves.recordMatch(phone, { opponent: 'Tom Berg', score: [3, 0] });
  await moves.goBack(phone);
  await moves.signOut(phone);
  await reconnect();

  await moves.signIn(phone, priya);
  await moves.deleteAccount(phone);
  await forgets(phone, [priya.id]);
  await phone.open();
  await moves.signIn(phone, maya);
  await eventually(async () => assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']));
});

journey('a deletion whose reply is lost resolves by itself', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await moves.openDeleteAccount(phone);
  // A request that the server already holds would bring the news by itself.
  await holdRequests(phone, /^GET .*wait=/);
  await phone.refresh();
  const reconnect = await loseReply(phone, DELETING);
  await moves.confirmDeletion(phone);
  await phone.sees(NO_ANSWER);

  await reconnect();
  await phone.sees(DELETED);
  await forgets(phone, [maya.id]);
});

journey('a deletion that never arrives changes nothing, and needs a connection', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await moves.openDeleteAccount(phone);
  await dropRequests(phone, DELETING);
  await moves.confirmDeletion(phone);
  await phone.sees(NO_ANSWER);
  await phone.tap('Keep my account');

  const reconnect = await loseSignal(phone);
  await phone.sees('Deleting your account needs a connection.');
  await phone.disables('Delete my account');
  await reconnect();
  await phone.open();
  await listsMatches(phone, [/Tom Berg/]);
  assert.equal(await canSignIn(scene.server, maya), true);
});

journey('a plain 401 signs out and claims no deletion', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await moves.openDeleteAccount(phone);
  await phone.tap('Delete my account');
  await phone.type('Type DELETE to confirm', 'DELETE');
  // Revoked on the way, so that no poll learns of it first.
  await phone.page.route('**/account', async route => {
    await scene.server.db.deleteFrom('tokens').execute();
    await route.fallback();
  });
  await phone.tap('Delete for good');

  await phone.sees('You are signed out');
  assert.equal(await phone.text(DELETED).count(), 0);
  assert.equal(await canSignIn(scene.server, maya), true);
});

journey(
  'an account can be deleted before it has a profile, and its address used again',
  async scene => {
    const phone = await scene.newPhone();
    const account = { email: 'maya@example.com', password: moves.PASSWORD };
    await moves.createAccount(phone, account.email);
    await phone.tap('Delete account');
    await phone.sees('No other player has a match with you.');
    await moves.confirmDeletion(phone);
    await phone.sees(DELETED);
    assert.equal(await canSignIn(scene.server, account), false);

    await moves.signUp(phone, { ...account, name: 'Maya Lind' });
    await phone.sees('No matches yet — record your first');
  },
);

for (const [who, name] of [
  ['a player', 'Maya Lind'],
  ['an account with no profile', null],
]) {
  journey(`/app/delete-account leads ${who} through sign-in to deletion`, async scene => {
    const maya = await signUpPlayer(scene.server.url, { name });
    const phone = await scene.newPhone({ path: 'delete-account' });
    await phone.sees('Sign in to delete your account.');
    await moves.submitSignIn(phone, maya);
    await phone.sees('Erased for good');

    await phone.open('delete-account');
    await moves.confirmDeletion(phone);
    await phone.sees(DELETED);
    assert.equal(await canSignIn(scene.server, maya), false);
  });
}
