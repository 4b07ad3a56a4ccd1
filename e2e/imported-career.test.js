import assert from 'node:assert/strict';

import { careerCsv, careerRows } from '../server/test/imports/files.js';
import { chooseFile } from './support/files.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { LARGE_TEXT } from './support/phone.js';
import { pathIn, share, withShareSheet } from './support/sharing.js';

const RESULTS = 300;
const OPPONENTS = ['Tom Reed', 'Old Bob', 'T. Reed', 'Zoë Müller'];

const tallyAgainstReed = () => {
  const margins = careerRows(RESULTS, OPPONENTS)
    .filter(([, opponent]) => opponent.endsWith('Reed'))
    .map(([, , score]) => Math.sign(score[0] - score[2]));
  const [won, lost, drawn] = [1, -1, 0].map(sign => margins.filter(each => each === sign).length);
  return { played: margins.length, won, lost, drawn };
};

journey(
  'an imported career, at 200% text, ends in a head-to-head that both agree on',
  async scene => {
    const { played, won, lost, drawn } = tallyAgainstReed();
    assert.notEqual(won, lost);
    const [ray] = await scene.players('Ray Holt');
    const rays = await scene.phoneOf(ray, { ...LARGE_TEXT, prepare: withShareSheet });
    await rays.tap('Settings');
    await rays.tap(/^Import matches/);
    await chooseFile(rays, careerCsv(RESULTS, OPPONENTS));
    await rays.tap(`Import ${RESULTS} matches`);

    await rays.tap('See my guests');
    await rays.tap('T. Reed, 75 matches');
    await rays.tap('Merge');
    await rays.sees('Merge T. Reed with');
    await rays.tap('Tom Reed, 75 matches');
    await rays.tap('Merge as Tom Reed');
    await rays.tap(`Tom Reed, ${played} matches`);

    const toms = await scene.newPhone({ path: pathIn(await share(rays, 'Invite')) });
    await toms.sees(`They recorded ${played} matches against you, as “Tom Reed”.`);
    await moves.createAccount(toms, 'tom@example.com');
    await toms.tap('Save profile');
    await toms.tap('Accept invitation');
    await toms.tap(`Approve ${played} results`);
    await toms.tap('Back to Home');

    await rays.tap('Linked');
    await rays.sees('Nothing waits for approval');
    await moves.goBack(rays);
    await moves.goBack(rays);
    for (const phone of [rays, toms]) {
      await phone.tap('Statistics');
      await phone.tap('Approved only');
    }
    await rays.offers(`Tom Reed: played ${played}, won ${won}, lost ${lost}, drawn ${drawn}`);
    await toms.offers(`Ray Holt: played ${played}, won ${lost}, lost ${won}, drawn ${drawn}`);
  },
);
