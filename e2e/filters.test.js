// Finding one's way around a career, with the filters that Home and Statistics share.

import assert from 'node:assert/strict';

import { listsMatches, sheetRows, showsFigures } from './support/assertions.js';
import { FIRST_YEAR, fortyYears, LAST_YEAR } from './support/forty-years.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { regulars } from './support/scenes.js';
import { eventually } from './support/waiting.js';

const filterBy = async (phone, filter, choice) => {
  await phone.tap(`Filter by ${filter}`);
  await phone.tap(sheetRows(phone, RegExp(`^${choice}`)));
};

const isInView = async (phone, locator) => {
  const { y, height } = await locator.boundingBox();
  return y >= 0 && y + height <= phone.page.viewportSize().height;
};

journey('any of 40 years is two taps away, on Home and in Statistics', async scene => {
  const phone = await scene.phoneOf(await fortyYears(scene));
  const results = {
    Home: () => 'Showing 3 matches',
    Statistics: year => `3 matches in ${year}`,
  };
  for (const [tab, resultOf] of Object.entries(results)) {
    await phone.tap(tab);
    for (const year of [FIRST_YEAR, 2012, LAST_YEAR]) {
      phone.taps = 0;
      await filterBy(phone, 'year', year);
      await phone.sees(resultOf(year));
      assert.equal(phone.taps, 2);
      await phone.tap(`Stop filtering by ${year}`);
    }
  }

  await phone.tap('Earlier years');
  await phone.tap('3 matches in 2016, 2 won');
  const months = phone.role('img', /^Matches per month. January 2016: 0, February 2016: 1,/);
  await eventually(async () => assert.ok(await isInView(phone, months)));
  assert.ok(await isInView(phone, phone.control('Stop filtering by 2016')));
  await phone.tap('Home');
  await listsMatches(phone, [/Oct 2016/, /Jun 2016/, /Feb 2016/]);
});

journey('a rivalry narrows by venue, is shared as text, and lists its matches', async scene => {
  const phone = await scene.phoneOf(await fortyYears(scene), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.tap('Statistics');
  await showsFigures(phone, { 'Matches played': 120, 'Longest winning run': '2 matches' });
  await phone.role('img', /^Oldest to latest: lost, won, won, lost, .*lost$/).waitFor();

  await phone.tap(/^Tom Reed: played 80/);
  await phone.sees('Rivalry');
  await showsFigures(phone, { Wins: 40, Losses: 40 });
  await filterBy(phone, 'venue', 'Riverside, Leeds · 40 matches');
  await phone.tap('Share these statistics');
  await phone.sees('Copied. Paste it into a message.');
  assert.deepEqual((await phone.page.evaluate(() => navigator.clipboard.readText())).split('\n'), [
    'My squash record against Tom Reed at Riverside',
    '40 matches: 40 won, 0 lost, 0 drawn (100% won)',
    'Games: 120 won, 40 lost',
    'Form, latest last: W W W W W W W W W W',
    `Longest winning run: 40 matches (1 Feb ${FIRST_YEAR} – 1 Feb ${LAST_YEAR})`,
  ]);

  await phone.tap('See these matches');
  await phone.sees('Showing 40 matches');
  await phone.tap('Stop filtering by Tom Reed');
  await phone.sees('Showing 80 matches');
});

journey('a filter left on hides neither what waits nor the match just saved', async scene => {
  const { maya, tom } = await regulars(scene);
  const [omar] = await scene.players('Omar Haddad');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Validated');
  await filterBy(phone, 'opponent', tom.name);
  await filterBy(phone, 'year', 2020);
  await omar.record(maya);
  await phone.offers(/^Omar Haddad recorded a result/);

  await moves.recordMatch(phone, { guest: 'Uncle Ray', score: [3, 0] });
  await moves.goBack(phone);
  await listsMatches(phone, [/Uncle Ray/, /Omar Haddad/, /Tom Berg/]);
});

journey('an edit lets go of the filter that would hide its match, and no other', async scene => {
  const { maya } = await regulars(scene);
  await maya.record('Uncle Ray');
  const phone = await scene.phoneOf(maya);
  await filterBy(phone, 'opponent', 'Uncle Ray');
  await filterBy(phone, 'year', 2024);
  await moves.openMatch(phone, 'You beat Uncle Ray');
  await phone.tap('Edit');
  await moves.typeDate(phone, '14 Mar 1985');
  await phone.tap('Save');
  await moves.atMatch(phone);
  await moves.goBack(phone);
  await listsMatches(phone, [/Uncle Ray.*14 Mar 1985/]);
});

journey('a filter for a guest who is no longer in the record lapses', async scene => {
  const { maya } = await regulars(scene);
  const match = await maya.record('T. Reed');
  const phone = await scene.phoneOf(maya);
  await filterBy(phone, 'opponent', 'T. Reed');
  await phone.sees('Showing 1 match');
  await maya.edit(match, { guest_name: 'Tom Reed' });
  await listsMatches(phone, [/Tom Reed/, /Tom Berg/]);
  await phone.lacks(/^Stop filtering/);
});

journey('at 130% text, no name breaks inside a word in head-to-head', async scene => {
  const phone = await scene.phoneOf(await fortyYears(scene), { textScale: 21 / 16 });
  await phone.tap('Statistics');
  const linesOfSurname = await phone.text('Max Featherstonehaugh').evaluate(({ firstChild }) => {
    const range = new Range();
    range.setStart(firstChild, 'Max '.length);
    range.setEnd(firstChild, firstChild.length);
    return range.getClientRects().length;
  });
  assert.equal(linesOfSurname, 1);
});
