// An open app hears of a change with nobody touching it.

import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';

journey('results, read alerts, the profile and a deletion all arrive unasked', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const phone = await scene.newPhone();
  const waiting = phone.page.waitForRequest(/wait=25/);
  await moves.signIn(phone, maya);
  await waiting;
  const polls = [];
  phone.page.on('request', request => {
    if (/since=[^&]+$/.test(request.url())) polls.push(request.url());
  });

  await tom.record(maya);
  await phone.offers(/^Tom Berg recorded a result/);
  await phone.offers('Inbox, 1 unread');
  await ok(maya.post('/alerts/read'));
  await phone.offers('Inbox');
  await maya.updateProfile({ display_name: 'Mia Lind' });
  await phone.sees('Hi, Mia');
  await ok(maya.delete('/account'));
  await phone.field('Password').waitFor();
  assert.deepEqual(polls, []);
});

journey('"Waiting for you" asks once about twins, and tells of a decline', async scene => {
  const [maya, tom, omar, priya] = await scene.players('Maya', 'Tom', 'Omar', 'Priya');
  const { venue_id } = await maya.record(tom);
  await tom.record(maya, { venue_id, recorder_games: 1, opponent_games: 3 });
  await omar.decline(await maya.record(omar));
  for (const day of [1, 2, 3]) await priya.record(maya, { played_on: `2020-01-0${day}` });
  const phone = await scene.phoneOf(maya);
  await phone.offers(/^You and Tom both recorded a match/);
  await phone.offers(/^Omar declined a result/);
  await phone.lacks(/^Tom recorded a result/);

  await phone.tap('Priya recorded 3 results, 1 Jan 2020 – 3 Jan 2020');
  await phone.offers(/^Approve (all )?3/);
  await moves.goBack(phone);

  await phone.tap('Statistics');
  await phone.tap(/^A match may be there twice/);
  await phone.tap('Same match');
  await phone.sees('Validated');
  await moves.goBack(phone);
  await phone.sees('Head-to-head');
  await phone.lacks(/may be there twice/);
});
