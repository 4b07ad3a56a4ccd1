// A long career, many time zones, and a name that strangers know.

import assert from 'node:assert/strict';

import { playerTag } from '../rules/players.js';
import { ok } from '../server/test/support/players.js';
import { seedCareer, seedMatches, seedVenues } from '../server/test/support/seed.js';
import {
  labelsOf,
  listsMatches,
  matchCards,
  sheetRows,
  showsFigures,
} from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';
import { storedOn } from './support/storage.js';
import { eventually } from './support/waiting.js';

/** The totals of stored rows, counted without any of the app's code. */
const countUp = (rows, me) => {
  const scores = rows.map(row => {
    const games = [row.recorder_games, row.opponent_games];
    return row.recorder_id === me.id ? games : games.reverse();
  });
  const count = fits => scores.filter(([mine, theirs]) => fits(mine, theirs)).length;
  const games = side => scores.reduce((total, score) => total + score[side], 0);
  const wins = count((mine, theirs) => mine > theirs);
  return {
    'Matches played': scores.length,
    Wins: wins,
    Losses: count((mine, theirs) => mine < theirs),
    Draws: count((mine, theirs) => mine === theirs),
    'Games won': games(0),
    'Games lost': games(1),
    'Win percentage': `${Math.round((100 * wins) / scores.length)}%`,
  };
};

journey('10,000 matches and 200 fakes, declined and blocked, give true totals', async scene => {
  const { db } = scene.server;
  const names = Array.from({ length: 40 }, (_, index) => `Rival ${index + 1}`);
  const [nour, stranger, ...opponents] = await scene.players('Nour El Amir', 'Stan Ger', ...names);
  const venues = await seedVenues(db, [{ name: 'Glass Court', city: 'Giza', country: 'EG' }]);
  const career = await seedCareer(db, { player: nour, opponents, venues, count: 10000 });
  const fake = {
    recorder_id: stranger.id,
    opponent_id: nour.id,
    venue_id: venues[0].id,
    played_on: '2024-05-04',
    recorder_games: 3,
    opponent_games: 0,
    status: 'pending',
  };
  await seedMatches(db, Array(200).fill(fake));

  const phone = await scene.phoneOf(nour);
  await phone.sees(/^10,200 matches · /);
  assert.ok((await matchCards(phone).count()) < 50);
  await phone.tap(/^Stan Ger recorded 200 results/);
  await phone.tap(phone.control(/^Open: /).first());
  await phone.tap('Block Stan Ger');
  await phone.tap('Block and decline 200 pending results');
  await phone.sees('Stan Ger is blocked.');
  await moves.goBack(phone);
  await phone.tap('Back to Home');
  await phone.lacks(/^Stan Ger recorded/);
  await phone.offers('Inbox');
  assert.deepEqual((await ok(stranger.get('/players?q=Nour'))).players, []);

  // All of it is on the phone, and not fetched as it is needed.
  await eventually(async () => {
    const stored = Object.values(await storedOn(phone)).join();
    assert.equal(stored.match(/"pending",true/g)?.length, 200);
  });
  await loseSignal(phone);
  await phone.open();
  await phone.role('heading', career.at(-1).played_on.slice(0, 4)).waitFor();
  const approved = career.filter(({ status }) => status === 'approved');
  for (const [filter, count] of [
    ['Declined', 200],
    ['Not Validated', career.length - approved.length],
    ['Validated', approved.length],
  ]) {
    await phone.tap(filter);
    await phone.sees(`Showing ${count.toLocaleString('en')} matches`);
  }

  await phone.tap('Statistics');
  await showsFigures(phone, countUp(career, nour));
  await phone.tap('Approved only');
  await showsFigures(phone, countUp(approved, nour));

  const row = phone.control(/^Rival \d+: played/).first();
  const label = await row.getAttribute('aria-label');
  const { id, name } = opponents.find(rival => label.startsWith(`${rival.name}:`));
  const theirs = approved.filter(match => [match.recorder_id, match.opponent_id].includes(id));
  const { Wins, Losses, Draws } = countUp(theirs, nour);
  assert.equal(
    label,
    `${name}: played ${theirs.length}, won ${Wins}, lost ${Losses}, drawn ${Draws}`,
  );
  await phone.tap(row);
  await showsFigures(phone, countUp(theirs, nour));
  await phone.tap('See these matches');
  await phone.sees(`Showing ${theirs.length} matches`);
  for (const card of await labelsOf(matchCards(phone))) assert.match(card, RegExp(`${name}\\b`));
});

journey('1-1 and 2-2 are draws, and the toggle is remembered', async scene => {
  const [nour, ali] = await scene.players('Nour El Amir', 'Ali Farag');
  await ali.approve(await nour.record(ali, { recorder_games: 1, opponent_games: 1 }));
  await nour.record(ali, { recorder_games: 2, opponent_games: 2 });
  const phone = await scene.phoneOf(nour);
  await listsMatches(phone, [/^You drew 2-2 with Ali Farag/, /^You drew 1-1 with Ali Farag/]);
  await phone.tap('Statistics');
  await showsFigures(phone, { Draws: 2, Wins: 0, Losses: 0, 'Win percentage': '0%' });

  await phone.tap('Approved only');
  await eventually(async () =>
    assert.match(Object.values(await storedOn(phone)).join(), /approvedOnly\W+true/),
  );
  await phone.page.reload();
  await showsFigures(phone, { Draws: 1, 'Matches played': 1 });
});

journey('a date from 00:30 at UTC+14 holds, and can be corrected at UTC−11', async scene => {
  const [nour, ali] = await scene.players('Nour El Amir', 'Ali Farag');
  await nour.addVenue();
  const prepare = context => context.clock.setSystemTime('2025-01-01T00:30:00+14:00');
  const east = await scene.phoneOf(nour, { timezoneId: 'Pacific/Kiritimati', prepare });
  const west = await scene.phoneOf(ali, { timezoneId: 'Pacific/Pago_Pago', prepare });

  await moves.recordMatch(east, { opponent: 'Ali Farag', venue: 'Riverside', score: [3, 0] });
  await east.tap('Edit');
  await east.tap('I won 3-1');
  await east.tap('Save');
  await showsFigures(east, { 'Ali Farag': 1 });
  await east.sees('Wed 1 Jan 2025');

  // It is still 30 December there.
  await west.refresh();
  await moves.openMatch(west, /^You lost 1-3 to Nour El Amir.* 1 Jan 2025/);
  await moves.suggestCorrection(west, { score: [2, 3] });
  await east.refresh();
  await east.tap('Review correction');
  await east.sees('Ali Farag suggests one change: the score.');
  await east.tap('Accept');
  await west.refresh();
  await west.sees('Validated');
  await west.sees('Wed 1 Jan 2025');
  assert.equal((await ali.matches())[0].played_on, '2025-01-01');
});

journey('namesakes can be told apart in the picker and in head-to-head', async scene => {
  const name = 'Mohamed El Shorbagy';
  const [nour, familiar, other] = await scene.players('Nour El Amir', name, {
    name,
    country: 'EG',
  });
  await familiar.approve(await nour.record(familiar));
  await familiar.approve(await nour.record(familiar, { played_on: '2024-05-05' }));
  const phone = await scene.phoneOf(nour);
  await listsMatches(phone, [/, Validated/, /, Validated/]);
  const [familiarName, otherName] = [familiar, other].map(({ id }) => `${name} ${playerTag(id)}`);

  await phone.tap('Record match');
  await phone.tap('Choose opponent');
  await phone.type('Search players by name', 'elshorbagy');
  await eventually(async () =>
    assert.deepEqual(await labelsOf(sheetRows(phone, name)), [
      `${familiarName}, United Kingdom · 2 matches together`,
      `${otherName}, Egypt`,
    ]),
  );
  await phone.tap(`${otherName}, Egypt`);
  await phone.tap('I lost 0-3');
  await phone.tap('Save');
  await moves.atMatch(phone);
  assert.equal((await other.matches()).length, 1);

  await moves.goBack(phone);
  await phone.tap('Statistics');
  await phone.offers(`${familiarName}: played 2, won 2, lost 0, drawn 0`);
  await phone.offers(`${otherName}: played 1, won 0, lost 1, drawn 0`);
  const others = await scene.phoneOf(other);
  await others.tap('Settings');
  await others.sees(playerTag(other.id));
});

journey('a search folds case, accents, spaces and punctuation, in any script', async scene => {
  const searches = {
    kalvo: 'Freja Kalvø',
    OROURKE: "Tom O'Rourke",
    elamir: 'Nour El Amir',
    渡邉: '渡邉 聡美',
    الشربيني: 'نور الشربيني',
  };
  const [maya] = await scene.players('Maya Lind', ...Object.values(searches));
  const phone = await scene.phoneOf(maya);
  await phone.tap('Record match');
  await phone.tap('Choose opponent');
  for (const [typed, name] of Object.entries(searches)) {
    await phone.type('Search players by name', typed);
    await phone.offers(`${name}, United Kingdom`);
  }
});

journey('the opponent filter scrolls to the last of 60 opponents', async scene => {
  const names = Array.from({ length: 60 }, (_, index) => `Rival ${index + 1}`);
  const [nour, ...opponents] = await scene.players('Nour El Amir', ...names);
  const venues = [await nour.addVenue()];
  await seedCareer(scene.server.db, { player: nour, opponents, venues, count: 120 });
  const phone = await scene.phoneOf(nour);
  await phone.tap('Filter by opponent');
  await sheetRows(phone, 'Rival 60').hover();
  await moves.scrollTo(phone, sheetRows(phone, 'Rival 1,'));
  await phone.tap(sheetRows(phone, 'Rival 1,'));
  await listsMatches(phone, [/Rival 1\b/, /Rival 1\b/]);
});

journey('Settings lists a blocked player and undoes the block', async scene => {
  const [nour, stranger] = await scene.players('Nour El Amir', 'Stan Ger');
  await ok(nour.put(`/blocks/${stranger.id}`, {}));
  const phone = await scene.phoneOf(nour);
  await phone.tap('Settings');
  await phone.tap('Blocked players, 1 player');
  await phone.tap('Unblock Stan Ger');
  await phone.sees('Nobody is blocked');
  assert.equal((await ok(stranger.get('/players?q=Nour'))).players.length, 1);
});
