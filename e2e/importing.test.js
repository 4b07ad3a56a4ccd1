import assert from 'node:assert/strict';

import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '../rules/imports.js';
import { careerCsv, careerRows, workbook } from '../server/test/imports/files.js';
import { chooseFile } from './support/files.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { LARGE_TEXT } from './support/phone.js';
import { pathIn, share, withShareSheet } from './support/sharing.js';

const openImport = async phone => {
  await phone.tap('Settings');
  await phone.tap(/^Import matches/);
};

journey('300 results go in at 200%, and an invited friend sees the same rivalry', async scene => {
  const rows = careerRows(300, ['Tom Reed', 'Zoë Müller', 'T. Reed', 'Sean O’Rourke', 'Al Day']);
  const margins = rows
    .filter(([, name]) => name.endsWith('Reed'))
    .map(([, , [mine, , theirs]]) => Math.sign(mine - theirs));
  const [wins, losses, draws] = [1, -1, 0].map(
    sign => margins.filter(each => each === sign).length,
  );
  const file = workbook({
    Results: [
      ['My squash'],
      [],
      ['Date', 'Against', 'Score', 'Club'],
      ...rows.map(([day, ...rest]) => [new Date(day), ...rest]),
    ],
  });

  const [ray, tom] = await scene.players('Ray Holt', 'Thomas Reed');
  const rays = await scene.phoneOf(ray, { ...LARGE_TEXT, prepare: withShareSheet });
  await rays.tap('Import from a spreadsheet');
  await chooseFile(rays, file, { name: 'squash.xlsx' });
  await rays.sees('300 matches to add');
  assert.deepEqual(await ray.matches(), []);
  await rays.tap('Import 300 matches');
  await rays.tap('See my guests');
  for (const name of ['T. Reed, 60 matches', /^Merge/, 'Tom Reed, 60 matches', 'Merge as Tom Reed'])
    await rays.tap(name);
  await rays.tap('Tom Reed, 120 matches');

  const toms = await scene.newPhone({ path: pathIn(await share(rays, /^Invite/)) });
  await moves.submitSignIn(toms, tom);
  await toms.tap('Accept invitation');
  await toms.tap('Approve 120 results');
  await toms.lacks('Approve 120 results');

  for (const [phone, rival, won, lost] of [
    [rays, tom, wins, losses],
    [toms, ray, losses, wins],
  ]) {
    await phone.open();
    await phone.tap('Statistics');
    await phone.tap('Approved only');
    await phone.offers(`${rival.name}: played 120, won ${won}, lost ${lost}, drawn ${draws}`);
  }
});

journey(
  "a file's venues are picked, added or kept as written, and it is undone later",
  async scene => {
    const [ray] = await scene.players('Ray Holt');
    await ray.addVenue();
    const phone = await scene.phoneOf(ray);
    await openImport(phone);
    const places = ['Old Mill,York', "Tom's barn,", ','];
    await chooseFile(
      phone,
      [
        'Date,Opponent,Score,Venue,City',
        ...places.map((place, day) => `1985-03-1${day},Tom,3-1,${place}`),
      ].join('\n'),
    );

    await phone.tap(/^Venues, 2 kept as written/);
    await phone.tap(/^1 match with no venue/);
    await phone.tap(/^Riverside Squash Club/);
    for (const name of [/^Old Mill, York/, 'Venue not listed', 'Save venue']) await phone.tap(name);
    await phone.offers('Old Mill, York · 1 match: Old Mill, York');
    for (const name of ['Back', 'Back', 'Keep editing', 'Import 3 matches']) await phone.tap(name);
    await phone.tap('See my matches');
    await phone.sees(/Tom's barn/);
    const namesOf = venues => venues.map(({ name }) => name).sort();
    assert.deepEqual(namesOf((await ray.matches()).map(({ venue }) => venue)), [
      'Old Mill',
      'Riverside Squash Club',
      "Tom's barn",
    ]);
    assert.deepEqual(namesOf((await ray.get('/venues')).body.venues), [
      'Old Mill',
      'Riverside Squash Club',
    ]);

    await phone.open('import');
    await phone.tap('Undo this import');
    await phone.sees('Import undone.');
    await moves.goBack(phone);
    await phone.sees(/^No matches yet/);
  },
);

journey('"Venue not recorded" is never offered for a new match', async scene => {
  const [ray] = await scene.players('Ray Holt');
  const phone = await scene.phoneOf(ray);
  await openImport(phone);
  await chooseFile(phone, 'Date,Opponent,Score\n1985-03-14,Tom,3-1');
  await phone.tap('Import 1 match');
  await phone.tap('See my matches');
  await moves.openMatch(phone, 'You beat Tom');
  await phone.sees('Venue not recorded');
  await moves.goBack(phone);
  await phone.tap('Record match');
  await phone.tap('Venue: Choose a venue');
  await phone.sees(/^No venues yet/);
});

journey('a preview at the limit can be searched, and a larger file never leaves', async scene => {
  const [ray] = await scene.players('Ray Holt');
  const phone = await scene.phoneOf(ray);
  const uploads = [];
  phone.page.on('request', request => request.method() === 'POST' && uploads.push(request));
  await openImport(phone);
  await chooseFile(phone, Buffer.alloc(MAX_IMPORT_BYTES + 1));
  await phone.sees(/larger than 5 MB/);
  assert.equal(uploads.length, 0);

  await chooseFile(phone, `${careerCsv(MAX_IMPORT_ROWS - 1)}\n2020-01-01,Åsa Kalvø,0-3,`);
  await phone.tap('See all 20,000');
  await phone.type('Opponent or year', 'kalvo');
  await phone.sees('You lost 0-3 to Åsa Kalvø');
  await phone.sees('1 Jan 2020 · Line 20001');
});
