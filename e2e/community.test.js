import assert from 'node:assert/strict';

import countries from 'i18n-iso-countries';

import { countMatch } from '../server/src/features/community/activity.js';
import { TODAY } from './support/calendar.js';
import { journey } from './support/journey.js';

const atCommunity = async (scene, counts) => {
  for (const count of counts) await countMatch(scene.server.db, ...count);
  const [maya] = await scene.players('Maya Lind');
  const phone = await scene.phoneOf(maya);
  await phone.tap('Community');
  return phone;
};

journey('the chart stays readable with 60 countries', async scene => {
  const codes = Object.keys(countries.getAlpha2Codes()).slice(0, 60);
  const counts = codes.map((code, index) => [code, TODAY.slice(0, 7), 900 - index * 10]);
  const phone = await atCommunity(scene, counts);
  await phone.role('img', /^Approved matches per country\. Afghanistan: 900, /).waitFor();

  // Each country has a line of its own: its name, then its count, the busiest first.
  const card = await phone
    .role('heading', 'Approved matches per country')
    .locator('../..')
    .innerText();
  const listed = [...card.matchAll(/^\p{L}.{2,}\n(\d+)$/gmu)].map(([, count]) => Number(count));
  assert.deepEqual(
    listed.slice(-60),
    counts.map(([, , count]) => count),
  );
});

journey(
  'it opens on the latest month with figures, and a year says what it leaves out',
  async scene => {
    const lastYear = Number(TODAY.slice(0, 4)) - 1;
    const phone = await atCommunity(scene, [
      ['EG', `${lastYear}-01`, 6],
      ['EG', `${lastYear}-02`, 4],
      ['EG', `${lastYear}-12`, 5],
    ]);
    await phone.sees(/^A country appears once it has 5 approved matches in a month/);
    await phone.loses(/picked out/);
    await phone.sees(`December ${lastYear}`);
    await phone.role('img', /Egypt: 5$/).waitFor();
    await phone.tap('Year');
    await phone.role('img', /Egypt: 11$/).waitFor();
    await phone.sees(/A year leaves out the hidden months/);
    await phone.tap('Later year');
    await phone.sees('Nothing to show for this period');
    await phone.disables('Later year');
  },
);

journey('figures that are left open are brought up to date', async scene => {
  const phone = await atCommunity(scene, [['EG', TODAY, 5]]);
  await phone.role('img', /Egypt: 5$/).waitFor();
  await countMatch(scene.server.db, 'EG', TODAY);
  await phone.refresh();
  await phone.role('img', /Egypt: 6$/).waitFor();
});
