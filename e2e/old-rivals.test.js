// Two players who each entered the same matches before they found each other in the app.

import assert from 'node:assert/strict';

import { invite } from '../server/test/support/guests.js';
import { showsFigures } from './support/assertions.js';
import { chooseFile } from './support/files.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { share, withShareSheet } from './support/sharing.js';
import { bothRecord, statusesOf } from './support/twins.js';

const DAYS = ['1986-03-14', '1987-03-14', '1988-03-14'];
const LOST = { recorder_games: 1, opponent_games: 3 };

const recordAll = async (player, opponent, values) => {
  for (const played_on of DAYS) await player.record(opponent, { played_on, ...values });
};

journey('a guest who turns up as a player is linked, and each match counts once', async scene => {
  const [ray, tom] = await scene.players('Ray Holt', 'Tom Reed');
  await recordAll(ray, tom);
  await tom.record('Old Bob', { played_on: DAYS[0], ...LOST });
  const phone = await scene.phoneOf(tom);
  await phone.sees('Waiting for you');
  await phone.lacks(/^Confirm your e-mail/);
  await phone.tap(/^Inbox, /);
  await phone.sees('Mark all as read');
  for (const name of ['Approve several at once', 'Approve 3 results', 'Back to Home']) {
    await phone.tap(name);
  }
  await phone.offers(/^Confirm your e-mail/);
  await phone.tap('Statistics');
  await showsFigures(phone, { 'Matches played': 4 });
  await phone.lacks('Link them');

  await recordAll(tom, 'R. Holt', LOST);
  await showsFigures(phone, { 'Matches played': 7 });
  await phone.sees('Is Ray Holt your guest “R. Holt”?');
  await phone.tap('Link them');
  await phone.tap('Link all 3 matches');
  await phone.tap(/^3 matches may be there twice/);
  await phone.tap('Same match for these 3');
  await phone.sees('3 validated');
  assert.deepEqual(await statusesOf(tom), ['approved', 'approved', 'approved', 'pending']);
  await phone.tap('Back to Home');
  await moves.atHome(phone);
});

journey('an invitation to matches that both have recorded leads to one answer', async scene => {
  const [ray, tom] = await scene.players('Ray Holt', 'Tom Reed');
  await recordAll(ray, 'Tom');
  await recordAll(tom, ray, LOST);
  const phone = await scene.newPhone({ path: `invite#${await invite(ray, 'Tom')}` });
  await moves.submitSignIn(phone, tom);
  await phone.tap('Accept invitation');
  await phone.tap('Same match for these 3');
  await phone.sees('3 validated');
  assert.deepEqual(await statusesOf(ray), ['approved', 'approved', 'approved']);
});

journey('a validated match leads on to the question about its twin', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await maya.approve((await bothRecord(maya, tom)).tomsCopy, {});
  const phone = await scene.phoneOf(maya);
  await moves.openMatch(phone, /2019, Validated/);
  await phone.tap('Next (1 waiting)');
  await phone.sees('Is this the same match?');
});

journey('a match that was imported with no venue is shared without one', async scene => {
  const [ray] = await scene.players('Ray Holt');
  const phone = await scene.phoneOf(ray, { prepare: withShareSheet });
  await phone.tap('Import from a spreadsheet');
  await chooseFile(phone, 'Date,Opponent,Score\n14 Mar 1986,Tom Reed,3-1');
  await phone.tap('Import 1 match');
  await phone.tap('See my matches');
  await moves.openMatch(phone, 'You beat Tom Reed');
  assert.equal(await share(phone), 'Squash: I beat Tom Reed 3-1 on 14 Mar 1986.');
});
