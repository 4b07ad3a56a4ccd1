// The twelve acceptance checks of the specification, in its order.

import assert from 'node:assert/strict';

import { listsMatches, sheetRows, showsFigures } from './support/assertions.js';
import { TODAY } from './support/calendar.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { eventually } from './support/waiting.js';

const SCORE_MESSAGE = 'Enter a score with at least one game won; 3-3 is not allowed.';
const NO_MATCHES = 'No matches yet — record your first';

/** Maya and Tom, each on a phone, and a venue for them to play at. */
const twoPlayers = async ({ players, phoneOf }) => {
  const [maya, tom] = await players('Maya Lind', 'Tom Berg');
  await maya.addVenue();
  const [mayas, toms] = await Promise.all([maya, tom].map(player => phoneOf(player)));
  return { maya, tom, mayas, toms };
};

/** Maya records a match against Tom, and both have it open. */
const recordedMatch = async (scene, score) => {
  const pair = await twoPlayers(scene);
  await moves.recordMatch(pair.mayas, { opponent: 'Tom Berg', venue: 'Riverside', score });
  await pair.toms.refresh();
  await pair.toms.tap(/^Maya Lind recorded a result/);
  return pair;
};

const statusFor = async player => (await player.matches())[0].status;

journey('1. a score of 0-0 is rejected', async ({ players, newPhone }) => {
  const [tom] = await players('Tom Berg');
  const phone = await newPhone();
  await moves.signUp(phone, { email: 'maya@example.com', name: 'Maya Lind' });
  await phone.tap('Record match');
  await moves.enterResult(phone, {
    opponent: 'Tom Berg',
    venue: { name: 'Riverside Squash Club', city: 'Leeds' },
  });
  await phone.tap('Save');

  await phone.sees(SCORE_MESSAGE);
  await phone.hears(SCORE_MESSAGE);
  await moves.goBack(phone);
  await phone.sees(NO_MATCHES);
  assert.deepEqual(await tom.matches(), []);
});

journey('2. a score of 3-3 is rejected, and a draw is accepted', async scene => {
  const { tom, mayas } = await twoPlayers(scene);
  await mayas.tap('Record match');
  await moves.enterResult(mayas, { opponent: 'Tom Berg', venue: 'Riverside', score: [3, 3] });
  await mayas.tap('Save');
  await mayas.sees(SCORE_MESSAGE);
  assert.deepEqual(await tom.matches(), []);

  await moves.stepScore(mayas, 1, 1);
  await mayas.loses(SCORE_MESSAGE);
  await mayas.tap('Save');
  await mayas.sees('Not Validated');
  await mayas.sees('Pending · waiting for Tom Berg');
  const [{ recorder_games, opponent_games, status, played_on }] = await tom.matches();
  assert.deepEqual([recorder_games, opponent_games, status, played_on], [1, 1, 'pending', TODAY]);
});

journey('3. the opponent is alerted', async scene => {
  const { tom, mayas, toms } = await twoPlayers(scene);
  await moves.recordMatch(mayas, { opponent: 'Tom Berg', venue: 'Riverside', score: [3, 1] });

  await toms.refresh();
  await toms.tap('Inbox, 1 unread');
  await toms.tap(/^New result to confirm, You lost 1-3 to Maya Lind/);
  await showsFigures(toms, { 'Maya Lind': 3, 'Tom Berg (you)': 1 });
  await eventually(async () => assert.equal((await tom.alerts())[0].read, true));
  await moves.goBack(toms);
  await moves.goBack(toms);
  await toms.offers('Inbox');
  await toms.offers(/^Maya Lind recorded a result/);
});

journey('4. approval validates the match for both players', async scene => {
  const { maya, mayas, toms } = await recordedMatch(scene, [3, 1]);
  await mayas.offers('Edit');
  await toms.tap('Approve');

  await toms.sees('Validated');
  await toms.hears('Validated. Approved by both players');
  await toms.lacks(/^(Approve|Suggest correction)$/);
  assert.equal(await statusFor(maya), 'approved');
  await mayas.refresh();
  await mayas.sees('Validated');
  await mayas.lacks(/^(Edit|Delete)$/);
  await moves.goBack(mayas);
  await mayas.tap(/^Inbox/);
  await mayas.offers(/^Result approved, You beat Tom Berg 3-1/);
});

journey('5. an accepted correction changes the score and validates it', async scene => {
  const { maya, mayas, toms } = await recordedMatch(scene, [1, 2]);
  await moves.suggestCorrection(toms, { score: [1, 2], note: 'You took the last one.' });
  assert.equal(await statusFor(maya), 'disputed');

  await mayas.refresh();
  await mayas.tap('Review correction');
  await mayas.sees('You took the last one.');
  await mayas.tap('Accept');
  await mayas.sees('Validated');
  await showsFigures(mayas, { 'Maya Lind (you)': 2, 'Tom Berg': 1 });
  await toms.refresh();
  await toms.sees('Validated');
  await showsFigures(toms, { 'Maya Lind': 2, 'Tom Berg (you)': 1 });
  assert.equal(await statusFor(maya), 'approved');
});

journey('6. a rejected correction returns the match to pending', async scene => {
  const { maya, mayas, toms } = await recordedMatch(scene, [1, 2]);
  await moves.suggestCorrection(toms, { score: [1, 2] });
  await moves.goBack(toms);

  await mayas.refresh();
  await mayas.tap('Review correction');
  await mayas.tap('Reject');
  await mayas.sees('Pending · waiting for Tom Berg');
  assert.equal(await statusFor(maya), 'pending');
  await toms.refresh();
  await toms.tap('Inbox, 1 unread');
  await toms.tap(/^Correction rejected/);
  await toms.sees('Pending · waiting for you');
  await showsFigures(toms, { 'Maya Lind': 1, 'Tom Berg (you)': 2 });
});

journey('7. an added venue can be chosen, and others find it', async scene => {
  const { tom, mayas, toms } = await twoPlayers(scene);
  await moves.recordMatch(mayas, {
    opponent: 'Tom Berg',
    venue: { name: 'Østhavn Squash', city: 'Hull' },
    score: [3, 0],
  });
  await mayas.sees('Østhavn Squash, Hull');
  assert.equal((await tom.matches())[0].venue.name, 'Østhavn Squash');

  await toms.tap('Venues');
  await toms.type('Search by name or city', 'osthavn');
  await toms.loses('Riverside Squash Club');
  await toms.sees('Hull, United Kingdom');
});

journey('8. a match recorded offline syncs on reconnecting', async scene => {
  const { maya, tom, mayas, toms } = await twoPlayers(scene);
  await tom.approve(await maya.record(tom));
  await mayas.refresh();
  await listsMatches(mayas, [/, Validated/]);

  await mayas.context.setOffline(true);
  await mayas.sees('Offline');
  await moves.recordMatch(mayas, { opponent: 'Tom Berg', score: [2, 3] });
  await mayas.sees('Not synced');
  assert.equal((await tom.matches()).length, 1);

  await mayas.context.setOffline(false);
  await mayas.sees('Not Validated');
  await mayas.loses('Offline');
  await toms.refresh();
  await toms.tap(/^Inbox, \d unread/);
  await toms.offers(/^New result to confirm, You beat Maya Lind 3-2/);
});

journey('9. statistics count 2 wins, a loss and a draw as 50%', async scene => {
  const { mayas } = await twoPlayers(scene);
  await mayas.tap('Statistics');
  await mayas.sees('Stats appear after your first match.');
  await mayas.tap('Home');
  const results = [
    { date: '30 Nov 2023', score: [3, 0], venue: 'Riverside' },
    { date: '31 Dec 2023', score: [3, 2] },
    { date: '1 Jan 2024', score: [1, 3] },
    { date: '2 Jan 2024', score: [2, 2] },
  ];
  for (const result of results) {
    await moves.recordMatch(mayas, { opponent: 'Tom Berg', ...result });
    await moves.goBack(mayas);
  }

  await mayas.tap('Statistics');
  await showsFigures(mayas, { 'Win percentage': '50%', 'Matches played': 4, Wins: 2, Losses: 1 });
  await showsFigures(mayas, { Draws: 1, 'Games won': 9, 'Games lost': 7 });
  await mayas.sees('4 matches in these twelve months');
  assert.match(
    await mayas.role('img', /^Matches per month/).getAttribute('aria-label'),
    /October 2023: 0, November 2023: 1, December 2023: 1, January 2024: 2$/,
  );
});

journey('10. a private player leaves the opponent search', async scene => {
  const { mayas, toms } = await twoPlayers(scene);
  const searchForTom = async () => {
    await mayas.tap('Choose opponent');
    await mayas.type('Search players by name', 'Tom');
  };
  await mayas.tap('Record match');
  await searchForTom();
  await mayas.offers(/^Tom Berg/);
  await mayas.tap('Close');

  await toms.tap('Settings');
  await toms.tap(/^Private/);
  await toms.sees('Visibility saved.');
  await searchForTom();
  await mayas.sees(/^No player found.*private/);
  assert.equal(await sheetRows(mayas, 'Tom Berg').count(), 0);
});

journey('11. a deleted account cannot sign in, and shows as "Deleted player"', async scene => {
  const { maya, tom, mayas, toms } = await twoPlayers(scene);
  for (const [recorder, opponent, month] of [
    [maya, tom, '2024-02'],
    [tom, maya, '2024-01'],
  ]) {
    await opponent.approve(await recorder.record(opponent, { played_on: `${month}-03` }));
    await opponent.correct(await recorder.record(opponent, { played_on: `${month}-02` }));
    await recorder.record(opponent, { played_on: `${month}-01` });
  }
  await toms.refresh();
  await toms.sees('Waiting for you');

  await moves.deleteAccount(mayas);
  await moves.submitSignIn(mayas, maya);
  await mayas.sees('The e-mail or the password is wrong.');

  await toms.refresh();
  const frozen = 'Not Validated, .*Pending · cannot be confirmed';
  await listsMatches(
    toms,
    ['lost 1-3 to Deleted player', 'beat Deleted player 3-1'].flatMap(result =>
      ['Validated', frozen, frozen].map(status => RegExp(`^You ${result}, .*2024, ${status}`)),
    ),
  );
  await toms.loses('Waiting for you');
  await moves.openMatch(toms, /2 Feb 2024/);
  await toms.sees(/^The other player deleted their account/);
  await toms.offers("I didn't play this");
  await toms.lacks(/^(Approve|Suggest correction)$/);
  await moves.goBack(toms);
  await moves.openMatch(toms, / 2 Jan 2024/);
  await toms.sees(/^Closed when an account was deleted · suggested by Deleted player/);
  await toms.offers('Delete');
  await toms.lacks(/^(Edit|Review correction)$/);
  await moves.goBack(toms);

  await moves.openDeleteAccount(toms);
  await toms.sees('6 matches against players who have already left.');
  await moves.confirmDeletion(toms);
  await toms.sees('Your account has been deleted');
  assert.deepEqual(await scene.server.db.selectFrom('matches').select('id').execute(), []);
});

journey('12. a country with 3 approved matches in a month is hidden', async scene => {
  const [maya, nour] = await scene.players('Maya Lind', { name: 'Nour El Amir', country: 'EG' });
  const play = async (recorder, opponent, count) => {
    for (let played = 0; played < count; played += 1) {
      await opponent.approve(await recorder.record(opponent, { played_on: TODAY }));
    }
  };
  await play(maya, nour, 3);
  const [mayas, nours] = await Promise.all([maya, nour].map(player => scene.phoneOf(player)));
  await mayas.tap('Community');
  await mayas.sees('Nothing to show for this period');

  await play(nour, maya, 5);
  await nours.tap('Community');
  for (const period of ['Month', 'Year']) {
    await nours.tap(period);
    await nours.role('img', 'Approved matches per country. Egypt: 5').waitFor();
    assert.equal(await nours.text('United Kingdom').count(), 0);
  }
});
