// The core job: record, confirm and correct, with nobody in doubt about what they agree to.

import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { listsMatches, showsFigures } from './support/assertions.js';
import { TODAY } from './support/calendar.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { holdRequests, watchWrites } from './support/network.js';
import { alertKindsOf, regulars, scoresOf } from './support/scenes.js';

const POLLS = /^GET \/matches\?since/;

/** Tom has Maya's new 3-1 open. */
const tomLooking = async scene => {
  const { maya, tom } = await regulars(scene);
  const match = await maya.record(tom);
  const toms = await scene.phoneOf(tom);
  await toms.tap(/^Maya Lind recorded a result/);
  await toms.offers('Approve');
  return { maya, tom, match, toms };
};

journey(
  'Home to saved takes 4 taps, Home to approved 2, and polling does the rest',
  async scene => {
    const { maya, tom } = await regulars(scene);
    const [mayas, toms] = await Promise.all([maya, tom].map(player => scene.phoneOf(player)));
    await listsMatches(mayas, [/, Validated/]);

    await mayas.tap('Record match');
    await mayas.tap('Tom Berg');
    await mayas.tap('I lost 2-3');
    await mayas.sees('You lost 2-3 to Tom Berg. They will be asked to confirm.');
    await mayas.tap('Save');
    await mayas.sees('Pending · waiting for Tom Berg');
    await mayas.sees('Riverside Squash Club, Leeds');

    await toms.tap(/^Maya Lind recorded a result/);
    await toms.sees('You beat Maya Lind 3-2. Approving locks the result.');
    await toms.tap('Approve');
    await toms.sees('Validated');
    await mayas.sees('Validated');
    assert.deepEqual(await scoresOf(maya), ['2-3', '3-1']);
  },
);

journey('an uneven score reads correctly on both phones, on every screen', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await maya.record(tom, { recorder_games: 3, opponent_games: 0 });
  const [mayas, toms] = await Promise.all([maya, tom].map(player => scene.phoneOf(player)));
  await listsMatches(mayas, [/^You beat Tom Berg 3-0/]);
  await listsMatches(toms, [/^You lost 0-3 to Maya Lind/]);
  assert.match(await toms.control(/^You lost/).innerText(), /You\n0\nMaya Lind\n3/);

  await moves.openMatch(toms, 'You lost');
  await showsFigures(toms, { 'Maya Lind': 3, 'Tom Berg (you)': 0 });
  await toms.tap('Suggest correction');
  assert.match(await toms.role('group', 'My games').innerText(), /\b0\b/);
  assert.match(await toms.role('group', 'Their games').innerText(), /\b3\b/);
  await toms.tap('Send correction');
  await toms.sees(/^Change /);
  await toms.tap('I lost 1-3');
  await toms.sees('You lost 1-3 to Maya Lind. They will be asked to review this.');
  await toms.tap('Send correction');
  const history = 'Score was Maya Lind 3, Tom Berg 0. Suggested: Maya Lind 3, Tom Berg 1.';
  await toms.sees(history);

  await mayas.refresh();
  await mayas.tap(/^Tom Berg suggested a correction/);
  await mayas.sees('Accepting validates it: you beat Tom Berg 3-1.');
  const version = title => mayas.role('heading', title).locator('../..').innerText();
  assert.match(await version('Original'), /Maya Lind\n3\nTom Berg\n0/);
  assert.match(await version('Proposed'), /Maya Lind\n3\nTom Berg\n1/);
  await mayas.tap('Accept');
  await showsFigures(mayas, { 'Maya Lind (you)': 3, 'Tom Berg': 1 });
  await mayas.sees(history);

  await toms.refresh();
  for (const phone of [mayas, toms]) {
    await phone.sees('Validated');
    await moves.goBack(phone);
    await phone.tap('Statistics');
  }
  await showsFigures(mayas, { Wins: 1, 'Games won': 3, 'Games lost': 1 });
  await showsFigures(toms, { Losses: 1, 'Games won': 1, 'Games lost': 3 });
});

journey('an edit that arrives while the opponent looks is shown before Approve', async scene => {
  const { maya, match, toms } = await tomLooking(scene);
  await maya.edit(match, { opponent_games: 0 });
  await toms.refresh();

  await toms.sees('Score was Maya Lind 3, Tom Berg 1. Now: Maya Lind 3, Tom Berg 0.');
  await toms.hears('This match has changed');
  await toms.lacks('Approve');
  await toms.tap('I have seen the change');
  await toms.sees('You lost 0-3 to Maya Lind. Approving locks the result.');
  await toms.tap('Approve');
  await toms.sees('Validated');
});

journey('approving a version that was just edited is refused, and never retried', async scene => {
  const { maya, match, toms } = await tomLooking(scene);
  const releasePolls = await holdRequests(toms, POLLS);
  // Ends the request that the server is already holding.
  await toms.refresh();
  const writes = watchWrites(toms);
  await maya.edit(match, { played_on: '2024-05-03' });
  const refused = toms.page.waitForResponse(response => response.status() === 409);
  await toms.tap('Approve');
  await refused;
  releasePolls();

  await toms.sees('This match has changed since you opened it.');
  await toms.sees('Date was 4 May 2024. Now: 3 May 2024.');
  await toms.lacks('Approve');
  await toms.tap('I have seen the change');
  await toms.offers('Approve');
  assert.equal((await maya.match(match)).status, 'pending');
  assert.equal(writes.filter(write => write.endsWith('/approve')).length, 1);
});

journey('an edit form that approval overtakes cannot save', async scene => {
  const { maya, tom } = await regulars(scene);
  const match = await maya.record(tom);
  const mayas = await scene.phoneOf(maya);
  await moves.openMatch(mayas, 'Not Validated');
  await mayas.tap('Edit');
  await mayas.tap('I won 3-0');
  await tom.approve(match);
  await mayas.refresh();

  await mayas.sees('This can no longer be saved. Both players have approved the match.');
  await mayas.disables('Save');
  assert.deepEqual(await scoresOf(maya), ['3-1', '3-1']);
});

journey('editing a disputed match closes the correction and asks again', async scene => {
  const { maya, tom } = await regulars(scene);
  await tom.correct(await maya.record(tom));
  const mayas = await scene.phoneOf(maya);
  await moves.openMatch(mayas, 'Disputed');
  await mayas.tap('Edit');
  await mayas.tap('I won 3-2');
  await mayas.tap('Save');

  await mayas.sees('Pending · waiting for Tom Berg');
  await mayas.sees(/^Overtaken by an edit · suggested by Tom Berg/);
  assert.deepEqual(await scoresOf(tom), ['3-2', '3-1']);
  assert.equal((await alertKindsOf(tom))[0], 'new_result');
});

journey('double taps do nothing twice', async scene => {
  const { maya, tom } = await regulars(scene);
  const [mayas, toms] = await Promise.all([maya, tom].map(player => scene.phoneOf(player)));
  const tapTwice = async (phone, name, request) => {
    const release = await holdRequests(phone, request);
    await phone.control(name).dblclick();
    release();
  };
  await mayas.tap('Record match');
  await mayas.tap('Tom Berg');
  await mayas.tap('I won 3-0');
  await tapTwice(mayas, 'Save', /^POST \/matches$/);
  await moves.atMatch(mayas);
  assert.equal(await mayas.page.getByRole('dialog').count(), 0);

  await toms.refresh();
  await toms.tap(/^Maya Lind recorded a result/);
  await toms.tap('Suggest correction');
  await toms.tap('I lost 1-3');
  await tapTwice(toms, 'Send correction', /corrections$/);
  await toms.sees('Disputed · waiting for Maya Lind');

  await mayas.refresh();
  await mayas.tap('Review correction');
  await tapTwice(mayas, 'Accept', /accept$/);
  await mayas.sees('Validated');
  const [match, ...others] = await maya.matches();
  assert.deepEqual([match.corrections.length, others.length], [1, 1]);
  assert.deepEqual(await alertKindsOf(tom), ['approved', 'new_result', 'new_result']);
  assert.deepEqual(await alertKindsOf(maya), ['correction', 'approved']);
});

journey('a deleted match says that it is gone, on screen and by its link', async scene => {
  const { maya, match, toms } = await tomLooking(scene);
  const mayas = await scene.phoneOf(maya);
  await moves.openMatch(mayas, 'Not Validated');
  await mayas.tap('Delete');
  await mayas.tap('Delete match');
  await listsMatches(mayas, [/10 Jan 2020/]);

  await toms.refresh();
  await toms.sees('This match is no longer available');
  await toms.open(`match/${match.id}`);
  await toms.tap('Back to Home');
  await listsMatches(toms, [/10 Jan 2020/]);
  await toms.loses('Waiting for you');
});

journey('the second to record a match is led to confirm the first', async scene => {
  const { maya, tom } = await regulars(scene);
  await maya.record(tom, { played_on: TODAY });
  const toms = await scene.phoneOf(tom);
  await toms.sees('Waiting for you');
  await toms.tap('Record match');
  await toms.tap('Maya Lind');
  await toms.tap('I lost 1-3');
  await toms.tap('Save');

  await toms.sees(/^A match with Maya Lind is already waiting for you: You lost 1-3/);
  await toms.tap('Open that match');
  await toms.tap('Approve');
  await toms.sees('Validated');
  assert.deepEqual(await scoresOf(tom), ['3-1', '3-1']);
});

journey('declining hides a match, tells its recorder, and can be undone', async scene => {
  const { maya, match, toms } = await tomLooking(scene);
  const mayas = await scene.phoneOf(maya);
  await toms.tap("I didn't play this");
  await toms.tap('Decline');
  await toms.sees('Pending · declined by you');
  await moves.goBack(toms);
  await listsMatches(toms, [/10 Jan 2020/]);
  await mayas.refresh();
  await listsMatches(mayas, [/declined by Tom Berg/, /10 Jan 2020/]);

  await toms.tap('Declined');
  await moves.openMatch(toms, 'declined by you');
  await toms.tap('Undo: I did play this');
  await toms.offers('Approve');
  assert.equal((await maya.match(match)).declined, false);
});

journey('Save names what is missing, and a future date is refused', async scene => {
  const [maya] = await scene.players('Maya Lind');
  const mayas = await scene.phoneOf(maya);
  const writes = watchWrites(mayas);
  await mayas.tap('Record your first match');
  await mayas.tap('Save');
  await mayas.hears(/opponent/);
  await mayas.hears(/venue/);

  await mayas.tap(/^Date:/);
  await mayas.type('Type a date', `1 Jan ${Number(TODAY.slice(0, 4)) + 1}`);
  await mayas.sees('The date cannot be in the future.');
  await mayas.type('Type a date', '30 Feb 2020');
  await mayas.sees('That date does not exist.');
  await mayas.lacks(/^Use /);
  assert.deepEqual(writes, []);
});

journey("the browser's Back and reload keep the player's place and typing", async scene => {
  const { maya, tom } = await regulars(scene);
  const mayas = await scene.phoneOf(maya);
  await mayas.tap('Record match');
  await mayas.tap('Tom Berg');
  await mayas.tap('I won 3-2');
  await mayas.page.goBack();
  await mayas.tap('Keep editing');
  await mayas.sees('You beat Tom Berg 3-2. They will be asked to confirm.');
  await mayas.tap('Save');
  await moves.atMatch(mayas);

  await mayas.page.waitForURL(/\/match\/[^/]+$/);
  await mayas.page.reload();
  await showsFigures(mayas, { 'Maya Lind (you)': 3, 'Tom Berg': 2 });
  await mayas.page.goBack();
  await listsMatches(mayas, [/3-2/, /3-1/]);
  await mayas.tap('Statistics');
  await mayas.page.waitForURL(/\/statistics$/);
  await mayas.page.reload();
  await showsFigures(mayas, { 'Matches played': 2 });
  assert.equal((await ok(tom.get('/alerts'))).unread, 1);
});
