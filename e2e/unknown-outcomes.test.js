// What a player does next, when a request is slow or nobody can say how it ended.

import assert from 'node:assert/strict';

import { listsMatches, SAVE_FAILED } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import {
  afterCommit,
  breakFrom,
  holdRequests,
  intercept,
  loseReply,
  loseSignal,
  status,
} from './support/network.js';
import { regulars, scoresOf } from './support/scenes.js';
import { eventually } from './support/waiting.js';

const RECORD = /^POST \/matches$/;

const atForm = async scene => {
  const players = await regulars(scene);
  const phone = await scene.phoneOf(players.maya);
  for (const name of ['Record match', 'Tom Berg', 'I won 3-2']) await phone.tap(name);
  return { ...players, phone };
};

/** The server stores the match, and from then on a proxy answers everything with a 500. */
const savedBehindA500 = async scene => {
  const { phone, ...players } = await atForm(scene);
  // A feed that is already waiting would bring the news.
  const stopFeed = await intercept(phone, /^GET \/matches/, status(500));
  await phone.refresh();
  const mend = await breakFrom(phone, RECORD, afterCommit(status(500)), status(500));
  await phone.tap('Save');
  await phone.offers('Send later');
  return { ...players, phone, mend: () => stopFeed().then(mend) };
};

const atOwnMatch = async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await maya.record(tom);
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, 'You beat Tom Berg');
  return { maya, tom, match, phone };
};

journey('a match left behind after a 500 is not recorded twice', async scene => {
  const { phone, tom, mend } = await savedBehindA500(scene);
  await moves.goBack(phone);
  await listsMatches(phone, [/3-2.*Not synced/, /, Validated/]);

  for (const name of ['Record match', 'Tom Berg', 'I won 3-2', 'Save']) await phone.tap(name);
  await phone.sees('Is this the same match?');
  for (const name of ['Cancel', 'Back', 'Leave']) await phone.tap(name);
  await mend();
  await listsMatches(phone, [/3-2.*Not Validated/, /, Validated/]);
  assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']);
});

for (const [answer, scores] of [
  ['Keep both', ['3-2', '3-1']],
  ['Replace it', ['3-1']],
]) {
  journey(`another opponent after a 500 is asked about: ${answer}`, async scene => {
    const { phone, maya, tom, mend } = await savedBehindA500(scene);
    await moves.chooseGuest(phone, 'Uncle Jo');
    await mend();
    await phone.sees('That went through after all.');
    await phone.tap('Save');
    await phone.tap(answer);
    await phone.sees('Pending · not on the app');
    assert.deepEqual(await scoresOf(tom), scores);
    assert.equal((await maya.matches()).length, scores.length + 1);
  });
}

journey('with the server down behind a proxy, a match can be sent later', async scene => {
  const { phone, tom } = await atForm(scene);
  const restart = await intercept(phone, /./, status(502));
  await phone.refresh();
  await phone.tap('Save');
  await phone.sees(SAVE_FAILED);
  await phone.tap('Send later');
  await phone.sees('The server has a problem');
  assert.equal(await phone.text(/connection/).count(), 0);
  await phone.tap('Send again');
  await phone.sees('The server still has a problem.');

  await restart();
  await phone.sees('Pending · waiting for Tom Berg');
  await phone.loses('The server still has a problem.');
  assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']);
});

journey('a match that keeps meeting a 500 holds up no other', async scene => {
  const { maya, tom } = await regulars(scene);
  const phone = await scene.phoneOf(maya);
  await listsMatches(phone, [/, Validated/]);
  const reconnect = await loseSignal(phone);
  for (const [date, theirs] of [
    ['1 Mar 2024', 0],
    ['2 Mar 2024', 2],
  ]) {
    await moves.recordMatch(phone, { opponent: 'Tom Berg', date, score: [3, theirs] });
    await moves.goBack(phone);
  }
  const stop = await intercept(phone, RECORD, route =>
    route.request().postDataJSON().opponent_games === 0 ? status(500)(route) : route.fallback(),
  );
  await reconnect();
  await listsMatches(phone, [/3-2.*Not Validated/, /3-0.*Not synced/, /, Validated/]);
  await phone.sees(/^1 match is safe on this phone/);
  await phone.offers('Send again');
  await stop();
  await phone.refresh();
  await eventually(async () => assert.deepEqual(await scoresOf(tom), ['3-2', '3-0', '3-1']));
});

journey(
  'an edit without a reply is not called lost, and its form closes by itself',
  async scene => {
    const { phone } = await atOwnMatch(scene);
    await phone.tap('Edit');
    await phone.tap('I lost 0-3');
    const reconnect = await loseReply(phone, /^PATCH/);
    await phone.tap('Save');
    await phone.sees(/^No answer came/);
    await moves.goBack(phone);
    await phone.sees(/^What you sent may have been saved/);
    await phone.tap('Keep editing');

    await reconnect();
    await phone.sees('That went through after all.');
    await moves.atMatch(phone);
  },
);

journey('a form cannot be changed during a slow save', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await tom.record(maya);
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, 'You lost 1-3');
  await phone.tap('Suggest correction');
  await phone.tap('I lost 2-3');
  const release = await holdRequests(phone, /corrections$/);
  await phone.tap('Send correction');
  for (const name of ['I won 3-0', 'My games: one more', /^Date:/]) await phone.disables(name);
  assert.equal(await phone.field('Note (optional)').isEditable(), false);
  release();
  await phone.sees(/^Disputed/);
});

journey('a slow delete leaves alone the screen that is open when it ends', async scene => {
  const { phone } = await atOwnMatch(scene);
  const release = await holdRequests(phone, /^DELETE/);
  for (const name of ['Delete', 'Delete match', 'Back', 'Record match']) await phone.tap(name);
  await phone.offers('Tom Berg');
  release();
  await phone.lacks('Tom Berg');
  await moves.chooseGuest(phone, 'Uncle Jo');
  await phone.sees('Now the score, in games.');
});

journey('a queued match keeps the name of an opponent who has gone private', async scene => {
  const { maya } = await regulars(scene);
  const [priya] = await scene.players('Priya Nair');
  const phone = await scene.phoneOf(maya);
  await listsMatches(phone, [/, Validated/]);
  await phone.tap('Record match');
  await moves.enterResult(phone, { opponent: 'Priya Nair', score: [3, 0] });
  const reconnect = await loseSignal(phone);
  await phone.tap('Save');
  await moves.atMatch(phone);
  await priya.updateProfile({ visibility: 'private' });
  await reconnect();
  await phone.tap('Keep as not on the app');
  assert.equal(await phone.field('Their name').inputValue(), 'Priya Nair');
  await phone.open();
  await listsMatches(phone, [/You beat Priya Nair 3-0/, /, Validated/]);
});

journey('feedback that is left unanswered is seen through, and stored once', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Settings');
  await phone.tap(/^Feedback/);
  await phone.type('Message', 'The ball is too warm. ');
  const reconnect = await loseReply(phone, /^POST \/feedback/);
  await phone.tap('Send feedback');
  await phone.sees('If you leave, the app will send this as soon as it can.');
  await moves.goBack(phone);
  await phone.lacks('Send feedback');

  await reconnect();
  await phone.hears('Thank you. Your feedback was sent.');
  const stored = await scene.server.db.selectFrom('feedback').select('message').execute();
  assert.equal(stored.length, 1);
});
