import assert from 'node:assert/strict';

import { MAX_UNANSWERED } from '../rules/actions.js';
import { opponentsOf, seedGuestMatches } from '../server/test/support/guests.js';
import { startTestServer } from '../server/test/support/server.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { failRequests, loseSignal } from './support/network.js';
import { eventually } from './support/waiting.js';

const startLinking = async (phone, guest, player) => {
  await phone.tap(guest);
  await phone.tap('Link');
  await phone.type('Search players by name', player);
  await phone.tap(new RegExp(`^${player}, United Kingdom`));
};

journey('guests whose names only sound alike stay apart', async scene => {
  const [maya, paul] = await scene.players('Maya Lind', 'Paul Adams');
  const names = ['Paul A', 'Paula', 'Jan', 'Ján', '李伟', '李薇'];
  for (const name of ['PAUL  A', ...names]) await maya.record(name);
  const phone = await scene.phoneOf(maya);
  await phone.tap('Statistics');
  for (const name of names) await phone.sees(name);

  await moves.openGuests(phone);
  await startLinking(phone, 'Paul A, 2 matches', 'Paul Adams');
  await phone.tap('Link all 2 matches');
  await phone.sees('2 matches linked, for Paul Adams to confirm.');
  await phone.offers('Paula, 1 match');
  assert.equal((await paul.matches()).length, 2);
});

journey("a typo is renamed away, and another guest's name asks before merging", async scene => {
  const [maya] = await scene.players('Maya Lind');
  for (const name of ['Tom Red', 'Tom Red', 'T. Reed']) await maya.record(name);
  const phone = await scene.phoneOf(maya);
  const rename = async (guest, name) => {
    await phone.tap(guest);
    await phone.tap('Rename');
    await phone.type('Their name', name);
    await phone.tap('Save name');
  };

  await moves.openGuests(phone);
  await rename('Tom Red, 2 matches', 'Tom Reed');
  await phone.offers('Tom Reed, 2 matches');
  await rename('T. Reed, 1 match', 'tom reed');
  await phone.sees(/^T\. Reed and Tom Reed become one guest, with 3 matches\./);
  assert.deepEqual(await opponentsOf(maya), ['T. Reed', 'Tom Reed', 'Tom Reed']);
  await phone.tap('Merge as Tom Reed');
  await phone.offers('Tom Reed, 3 matches');
});

journey('"Link all" includes an unsent match, and its undo spares the approved', async scene => {
  const [maya, jo] = await scene.players('Maya Lind', 'Jo March');
  const first = await maya.record('Jo');
  const phone = await scene.phoneOf(maya);
  const opponentsAre = names =>
    eventually(async () => assert.deepEqual(await opponentsOf(maya), names));
  const undo = async () => {
    await phone.tap('Wrong person? Undo');
    await phone.tap('Undo link');
    await phone.sees('1 match taken back from Jo March.');
  };

  await phone.offers(/^You beat Jo/);
  const mend = await failRequests(phone, /^POST \/matches$/, 500);
  const reconnect = await loseSignal(phone);
  await moves.recordMatch(phone, { guest: 'Jo', score: [0, 3] });
  await reconnect();
  await moves.goBack(phone);
  await moves.openGuests(phone);
  await startLinking(phone, 'Jo, 2 matches', 'Jo March');
  await phone.tap('Link all 2 matches');
  await phone.sees('2 matches not yet approved');

  await jo.approve(await jo.match(first));
  await phone.sees('1 match not yet approved');
  await undo();
  await phone.tap('Linked');
  await phone.tap('Link the rest');
  await phone.tap('Link this match');
  await phone.sees('1 match not yet approved');
  await mend();
  await phone.refresh();
  await opponentsAre(['Jo March', 'Jo March']);
  await undo();
  await opponentsAre(['Jo', 'Jo March']);
});

journey(
  'a rivalry too long to wait for one player is linked in parts',
  async scene => {
    const [maya, jo] = await scene.players('Maya Lind', 'Jo March');
    const matches = await seedGuestMatches(scene.server.db, maya, ['Jo'], MAX_UNANSWERED + 2);
    const phone = await scene.phoneOf(maya);
    const linkTheRest = async () => {
      await phone.tap('Link the rest');
      await phone.tap('Link all 2 matches');
    };

    await moves.openGuests(phone);
    await startLinking(phone, 'Jo, 1,002 matches', 'Jo March');
    await phone.sees(/At most 1,000 can wait for one player's answer/);
    await phone.tap('Link all 1,002 matches');
    await phone.sees(/^1,000 matches linked, for Jo March to confirm\. Link the other 2 /);
    await phone.tap('Linked');
    await phone.sees('1,000 matches not yet approved · 2 not linked');
    await linkTheRest();
    await phone.sees('Nothing was linked. Jo March must first answer some of your results.');

    for (const match of matches.slice(-2)) await jo.approve(await jo.match(match));
    await linkTheRest();
    await phone.sees('2 matches linked, for Jo March to confirm.');
  },
  { start: () => startTestServer({ env: { RATE_LIMITS: 'on' } }) },
);
