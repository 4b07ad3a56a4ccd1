// Three times a week in a basement with no signal. The queue never loses or doubles a match.

import assert from 'node:assert/strict';

import { listsMatches, SAVE_FAILED, showsFigures } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { failRequests, holdRequests, loseReply, loseSignal } from './support/network.js';
import { alertKindsOf, regulars, scoresOf } from './support/scenes.js';
import { tracesOn } from './support/storage.js';
import { eventually } from './support/waiting.js';

const RECORDING = /^POST \/matches$/;

const atTheClub = async scene => {
  const club = await regulars(scene);
  const phone = await scene.phoneOf(club.maya);
  await listsMatches(phone, [/, Validated/]);
  return { ...club, phone };
};

const recordAndReturn = async (phone, result) => {
  await moves.recordMatch(phone, { opponent: 'Tom Berg', ...result });
  await moves.goBack(phone);
};

/** Maya's 3-0 is on the server, but her phone never heard so. */
const sentWithoutReply = async scene => {
  const club = await atTheClub(scene);
  const reconnect = await loseReply(club.phone, RECORDING);
  await moves.recordMatch(club.phone, { opponent: 'Tom Berg', score: [3, 0] });
  await club.phone.sees('Not synced');
  assert.deepEqual(await scoresOf(club.tom), ['3-0', '3-1']);
  return { ...club, reconnect };
};

const editTo = async (phone, shortcut) => {
  await phone.tap('Edit');
  await phone.tap(shortcut);
  await phone.tap('Save');
  await moves.atMatch(phone);
};

journey('the queue outlasts a restart, a revoked token and another player', async scene => {
  const { maya, tom, phone } = await atTheClub(scene);
  const [priya] = await scene.players('Priya Nair');
  const reconnect = await loseSignal(phone);
  await recordAndReturn(phone, { date: '1 Mar 2024', score: [3, 0] });
  await recordAndReturn(phone, { date: '2 Mar 2024', score: [1, 3] });
  const venue = { name: 'The Cellar', city: 'York' };
  await recordAndReturn(phone, { date: '3 Mar 2024', score: [2, 2], venue });

  await phone.open();
  await phone.sees('Offline');
  const queued = [/2-2.*The Cellar.*Not synced/, /1-3.*Not synced/, /3-0.*Not synced/];
  await listsMatches(phone, [...queued, /, Validated/]);
  await phone.tap('Statistics');
  await phone.sees('Not counted yet: 3 unsent matches.');
  await showsFigures(phone, { 'Matches played': 1 });

  await scene.server.db.deleteFrom('tokens').where('player_id', '=', maya.id).execute();
  await reconnect();
  await phone.sees('3 unsent matches will be sent when you next sign in on this phone.');
  await moves.signIn(phone, priya);
  await phone.sees('No matches yet — record your first');
  await moves.signOut(phone);
  assert.deepEqual([await scoresOf(priya), await scoresOf(tom)], [[], ['3-1']]);

  await moves.signIn(phone, maya);
  await listsMatches(phone, [...Array(3).fill(/Not Validated/), /, Validated/]);
  const matches = await tom.matches();
  assert.deepEqual(await scoresOf(tom), ['2-2', '1-3', '3-0', '3-1']);
  assert.ok(matches.every(match => match.recorder_id === maya.id));
  assert.equal(matches[0].venue.name, 'The Cellar');
  const unread = (await tom.alerts()).filter(({ read }) => !read);
  assert.deepEqual(
    unread.map(alert => alert.match_id),
    matches.slice(0, 3).map(({ id }) => id),
  );
});

journey('a refused match stays with its reason, and holds up no other', async scene => {
  const { maya, tom, phone } = await atTheClub(scene);
  const [priya] = await scene.players('Priya Nair');
  await priya.approve(await maya.record(priya, { played_on: '2020-01-09' }));
  await phone.refresh();
  await listsMatches(phone, [/Tom Berg/, /Priya Nair/]);
  const reconnect = await loseSignal(phone);
  await recordAndReturn(phone, { date: '1 Mar 2024', score: [3, 0] });
  await recordAndReturn(phone, { date: '2 Mar 2024', score: [1, 3], opponent: 'Priya Nair' });
  await recordAndReturn(phone, { date: '3 Mar 2024', score: [2, 2] });
  await priya.updateProfile({ visibility: 'private' });
  await reconnect();

  await phone.sees('1 match could not be sent');
  await eventually(async () => assert.deepEqual(await scoresOf(tom), ['2-2', '3-0', '3-1']));
  await phone.open();
  await phone.tap('See why');
  await phone.sees('This player is not available as an opponent.');
  await phone.offers('Edit');
  await phone.offers('Discard');
  await phone.tap('Keep as not on the app');
  await phone.tap('Use this name');
  await phone.sees('Pending · not on the app');
  assert.equal((await maya.matches())[1].guest_name, 'Priya Nair');
  assert.deepEqual(await scoresOf(priya), ['3-1']);
});

journey('a reply lost after the server committed makes no duplicate', async scene => {
  const { tom, phone, reconnect } = await sentWithoutReply(scene);
  await phone.open();
  await listsMatches(phone, [/Not synced/, /, Validated/]);
  await reconnect();
  await listsMatches(phone, [/3-0.*Not Validated/, /, Validated/]);
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
  assert.deepEqual(await alertKindsOf(tom), ['new_result', 'new_result']);
});

journey('a queued match whose send did arrive can be edited', async scene => {
  const { tom, phone, reconnect } = await sentWithoutReply(scene);
  await editTo(phone, 'I won 3-2');
  await reconnect();
  await phone.sees('Not Validated');
  await showsFigures(phone, { 'Maya Lind (you)': 3, 'Tom Berg': 2 });
  assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']);
});

journey('an edit of a queued match that was approved meanwhile says so', async scene => {
  const { tom, phone, reconnect } = await sentWithoutReply(scene);
  await editTo(phone, 'I won 3-2');
  await tom.approve((await tom.matches())[0]);
  await reconnect();
  await phone.sees(/^Your first version of this match was already approved/);
  await phone.tap('Keep the approved version');
  await showsFigures(phone, { 'Tom Berg': 0 });
  await moves.goBack(phone);
  await listsMatches(phone, [/3-0.*, Validated/, /3-1/]);
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
});

journey('a queued match whose send did arrive can be discarded', async scene => {
  const { tom, phone, reconnect } = await sentWithoutReply(scene);
  await phone.tap('Discard');
  await phone.tap('Discard match');
  await listsMatches(phone, [/3-1/]);
  await reconnect();
  await eventually(async () => assert.deepEqual(await scoresOf(tom), ['3-1']));
  await phone.loses('Offline');
  await listsMatches(phone, [/3-1/]);
});

journey('a server that hangs while the radio is up counts as offline', async scene => {
  const { tom, phone } = await atTheClub(scene);
  await phone.tap('Record match');
  await phone.tap('Tom Berg');
  await phone.tap('I won 3-0');
  const release = await holdRequests(phone, /./);
  await phone.tap('Save');
  await phone.control('Save').getByRole('progressbar').waitFor();

  await phone.sees('Not synced');
  await phone.sees('Offline');
  release();
  await phone.refresh();
  await phone.sees('Not Validated');
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
});

journey('a queued match is tried again by itself after a server error', async scene => {
  const { tom, phone } = await atTheClub(scene);
  const reconnect = await loseSignal(phone);
  await recordAndReturn(phone, { score: [3, 0] });
  const recover = await failRequests(phone, RECORDING, 503);
  await Promise.all([phone.page.waitForResponse(reply => reply.status() === 503), reconnect()]);
  await phone.loses('Offline');
  await listsMatches(phone, [/Not synced.*Saved on this phone/, /, Validated/]);

  await recover();
  await listsMatches(phone, [/Not Validated/, /, Validated/]);
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
});

journey('a history that fails to load is not passed off as empty', async scene => {
  const { maya } = await regulars(scene);
  const phone = await scene.newPhone();
  const recover = await failRequests(phone, /^GET \/matches/, 503);
  await moves.signIn(phone, maya);
  await phone.sees("Couldn't load your matches");
  await phone.offers('Try again');
  await recover();
  await listsMatches(phone, [/, Validated/]);
});

journey('offline, the lists are there and answering waits for a connection', async scene => {
  const { maya, tom, venue_id, phone } = await atTheClub(scene);
  await tom.record(maya, { venue_id, played_on: '2024-05-05' });
  await tom.correct(await maya.record(tom));
  await phone.refresh();
  await phone.offers('Inbox, 3 unread');
  await eventually(async () => assert.ok((await tracesOn(phone, ['new_result'])).length));
  const reconnect = await loseSignal(phone);
  await phone.open();

  await phone.tap('Venues');
  await phone.sees('Riverside Squash Club');
  await phone.tap('Home');
  await phone.tap(/^Tom Berg suggested a correction/);
  await phone.disables('Accept');
  await phone.disables('Reject');
  await moves.goBack(phone);
  await phone.tap(/^Inbox/);
  await phone.tap(/^New result to confirm/);
  await phone.sees('Answering needs a connection.');
  await phone.disables('Approve');
  await phone.disables('Suggest correction');

  await reconnect();
  await phone.tap('Approve');
  await phone.sees('Validated');
});

journey('signing out clears the history and keeps the queue, without names', async scene => {
  const { maya, tom, phone } = await atTheClub(scene);
  const reconnect = await loseSignal(phone);
  await recordAndReturn(phone, { score: [3, 0] });
  await moves.signOut(phone);
  await phone.sees('1 unsent match will be sent when you next sign in on this phone.');
  const personal = ['Tom Berg', 'Maya Lind', maya.email, '2020-01-10'];
  await eventually(async () => assert.deepEqual(await tracesOn(phone, personal), []));

  await reconnect();
  await phone.open();
  await moves.signIn(phone, maya);
  await listsMatches(phone, [/Tom Berg 3-0.*Not Validated/, /3-1/]);
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
});

journey('a match that cannot be written to a full phone is not called saved', async scene => {
  const { tom, phone } = await atTheClub(scene);
  const reconnect = await loseSignal(phone);
  await phone.tap('Record match');
  await phone.tap('Tom Berg');
  await phone.tap('I won 3-0');
  const fullDisk = await phone.page.evaluateHandle(() => {
    const { put } = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
    return { free: () => Object.assign(IDBObjectStore.prototype, { put }) && null };
  });
  await phone.tap('Save');
  await phone.sees(SAVE_FAILED);

  await fullDisk.evaluate(disk => disk.free());
  await phone.tap('Save');
  await phone.sees('Not synced');
  await reconnect();
  await phone.sees('Not Validated');
  assert.deepEqual(await scoresOf(tom), ['3-0', '3-1']);
});
