// Forty years in a notebook, read in large type, against people who will never sign up.

import assert from 'node:assert/strict';

import { parse } from 'csv-parse/sync';

import { resultAt, seedMatches } from '../server/test/support/seed.js';
import { showsFigures } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { LARGE_TEXT } from './support/phone.js';

const CLUB = { name: 'Café Royal Courts (closed)', city: 'Besançon' };

// An evening each: the opponent, the date as the notebook has it, that day, and the scores.
const NOTEBOOK = [
  ['René Müller', '14 Mar 1985', '1985-03-14', '3-1 3-0 2-3 3-2 1-3 0-3 3-1'],
  ['=1+1', '25/6/85', '1985-06-25', '3-2 2-3 3-0 1-3 3-1 3-0'],
  ['Smith, "Smudger"', '1985-12-31', '1985-12-31', '0-3 3-2 3-1 2-3 3-0 1-3 3-2'],
].map(([guest, typed, day, scores]) => ({ guest, typed, day, scores: scores.split(' ') }));

const enterScore = async (phone, score, guest) => {
  const won = score.startsWith('3');
  await phone.tap(`I ${won ? 'won' : 'lost'} ${score}`);
  await phone.tap('Save and add another');
  const saved = phone.text(
    `Saved. You ${won ? `beat ${guest} ${score}` : `lost ${score} to ${guest}`}.`,
  );
  const asked = phone.control('Save as another match');
  await saved.or(asked).first().waitFor();
  if (await asked.isVisible()) await phone.tap(asked);
  await saved.waitFor();
  await phone.sees('Now the score, in games.');
};

journey(
  'twenty results from 1985 go in at 200%, and come out as they were entered',
  async scene => {
    const [ray] = await scene.players('Ray Holt');
    const phone = await scene.phoneOf(ray, LARGE_TEXT);
    await phone.tap('Record match');
    await moves.addVenue(phone, CLUB);
    for (const { guest, typed, scores } of NOTEBOOK) {
      await moves.enterResult(phone, { guest, date: typed });
      for (const score of scores) {
        const before = phone.taps;
        await enterScore(phone, score, guest);
        assert.ok(phone.taps - before <= 4);
      }
    }
    await moves.goBack(phone);

    await phone.sees('20 matches · 12 won');
    await phone.role('heading', '1985').waitFor();
    await phone.tap('Filter by opponent');
    await phone.tap('René Müller, Not on the app · 7 matches together');
    await phone.sees('Showing 7 matches');
    await phone.tap('Statistics');
    await showsFigures(phone, { 'Matches played': 7, Wins: 4 });
    await phone.tap('Stop filtering by René Müller');
    await showsFigures(phone, { 'Matches played': 20, Wins: 12, Losses: 8 });
    await phone.sees('Jan 1985 – Dec 1985');
    await phone.sees('20 matches in these twelve months');
    await phone.offers('=1+1: played 6, won 4, lost 2, drawn 0');

    await phone.tap('Settings');
    const csv = await moves.exportFile(phone, /^Export matches/);
    assert.ok(csv.startsWith('\uFEFFdate,'), 'Spreadsheets need the mark to read accents.');
    const entered = NOTEBOOK.flatMap(({ guest, day, scores }) =>
      scores.map(score => [day, guest, ...score.split('-'), CLUB.name, CLUB.city]),
    ).reverse();
    assert.deepEqual(
      parse(csv, { bom: true, columns: true }).map(row =>
        ['date', 'opponent', 'my_games', 'their_games', 'venue', 'city'].map(column => row[column]),
      ),
      entered.map(row => row.map(cell => (cell === '=1+1' ? "'=1+1" : cell))),
    );

    const { matches, venues } = JSON.parse(await moves.exportFile(phone, /^Export everything/));
    assert.deepEqual(
      matches.map(match => [match.played_on, match.guest_name]),
      entered.map(row => row.slice(0, 2)),
    );
    assert.deepEqual([venues[0].lat, venues[0].lng], [null, null]);
  },
);

journey('an ambiguous date is asked about, and the calendar jumps to any year', async scene => {
  const [ray] = await scene.players('Ray Holt');
  const phone = await scene.phoneOf(ray, LARGE_TEXT);
  await phone.tap('Record match');
  await phone.tap(/^Date: Today/);
  await phone.type('Type a date', '3/4/1985');
  await phone.field('Type a date').press('Enter');
  await phone.sees('That can be read two ways. Which do you mean?');
  await phone.offers('Use Mon 4 March 1985');
  await phone.tap('Use Wed 3 April 1985');

  await phone.tap('Date: Wed 3 Apr 1985');
  await phone.tap('Open the calendar');
  await phone.type('Calendar', '1972-02-29');
  await phone.tap('Use Tue 29 February 1972');
  await phone.offers('Date: Tue 29 Feb 1972');
});

journey('100 results from one player bury nobody, and the next is a tap away', async scene => {
  const [jo, ray, priya] = await scene.players('Jo March', 'Ray Holt', 'Priya Nair');
  const { venue_id } = await priya.record(jo);
  const batch = Array.from({ length: 100 }, (_, index) => ({
    ...resultAt(index, 100),
    recorder_id: ray.id,
    opponent_id: jo.id,
    venue_id,
    status: 'pending',
  }));
  await seedMatches(scene.server.db, batch);
  const phone = await scene.phoneOf(jo);

  await phone.tap('Inbox, 101 unread');
  await phone.offers(/^100 new results to confirm, From Ray Holt/);
  await phone.offers(/^New result to confirm, You lost 1-3 to Priya Nair/);
  await moves.goBack(phone);
  await phone.offers(/^Priya Nair recorded a result/);
  await phone.tap(/^Ray Holt recorded 100 results/);
  await phone.tap(phone.control(/^Open: /).first());

  await phone.tap('Approve');
  await phone.tap('Next (100 waiting)');
  await moves.suggestCorrection(phone, { date: '14 Mar 1985' });
  await phone.tap('Next (99 waiting)');
  await phone.tap("I didn't play this");
  await phone.tap('Decline');
  await phone.tap('Next (98 waiting)');
  await phone.offers('Approve');
  await moves.goBack(phone);
  await moves.goBack(phone);
  await phone.offers(/^Ray Holt recorded 97 results/);

  await phone.tap(/^Inbox/);
  await phone.tap('Mark all as read');
  await phone.lacks('Mark all as read');
  await moves.goBack(phone);
  await phone.offers('Inbox');
  await phone.tap('List all 98');
  await phone.sees('Showing 98 matches');
});
