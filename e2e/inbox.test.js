import assert from 'node:assert/strict';

import { ok } from '../server/test/support/players.js';
import { resultAt, seedMatches } from '../server/test/support/seed.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { dropRequests, failRequests, intercept, loseReply, loseSignal } from './support/network.js';
import { storedOn } from './support/storage.js';
import { eventually } from './support/waiting.js';

const unreadOf = async player => (await ok(player.get('/alerts'))).unread;

journey('an old alert never takes on a newer score', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const match = await tom.record(maya);
  await tom.correct(await maya.record(tom, { played_on: '2024-03-01' }));
  await ok(maya.post('/alerts/read'));
  const phone = await scene.phoneOf(maya);
  await phone.tap('Inbox');
  await phone.offers(/You lost 1-3 to Tom Berg on 4 May 2024/);

  await tom.edit(match, { opponent_games: 2, played_on: '2024-05-05' });
  await phone.offers(/You lost 2-3 to Tom Berg on 5 May 2024.\sUnread/);
  await phone.offers(/^New result to confirm, About your match of 4 May 2024 with Tom Berg/);
  assert.equal(await phone.control(/You lost/).count(), 1);
  await phone.offers(/Tom Berg suggested a change to your match of 1 Mar 2024/);
});

journey('an alert never tells a score that is still unsent', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await maya.addVenue();
  const phone = await scene.phoneOf(maya);
  await phone.tap('Record match');
  await moves.enterResult(phone, { opponent: 'Tom Berg', venue: 'Riverside', score: [3, 1] });
  const restoreFeed = await failRequests(phone, /^GET \/matches/, 500);
  await phone.refresh();
  const reconnect = await loseReply(phone, /^POST \/matches/);
  await phone.tap('Save');
  await phone.tap('Edit');
  await phone.tap('I won 3-0');
  await phone.tap('Save');
  await moves.atMatch(phone);
  await moves.goBack(phone);

  await tom.approve((await tom.matches())[0]);
  await dropRequests(phone, /^(POST|PATCH) \/matches/);
  await restoreFeed();
  await reconnect();
  await phone.tap('Inbox, 1 unread');
  await phone.offers(/^Result approved, You beat Tom Berg 3-1/);
});

journey('an alert of a kind that the app does not know is shown plainly', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const phone = await scene.phoneOf(maya);
  await intercept(phone, /^GET \/alerts/, async route => {
    const page = await (await route.fetch()).json();
    const alerts = page.alerts.map(alert => ({ ...alert, kind: 'rematch_offered' }));
    await route.fulfill({ json: { ...page, alerts } });
  });
  await tom.record(maya);
  await phone.tap('Inbox, 1 unread');
  await phone.offers(/^Match update, About your match of 4 May 2024 with Tom Berg/);
});

journey('an alert opened offline is read, and one that came meanwhile is not', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const edited = await tom.record(maya, { played_on: '2024-05-01' });
  await tom.record(maya, { played_on: '2024-05-02' });
  const phone = await scene.phoneOf(maya);
  await phone.tap('Inbox, 2 unread');
  const reconnect = await loseSignal(phone);
  for (const day of [/on 1 May/, /on 2 May/]) {
    await phone.tap(day);
    await moves.atMatch(phone);
    await moves.goBack(phone);
  }
  await phone.lacks(/Unread/);
  await eventually(async () =>
    assert.equal(
      Object.values(await storedOn(phone))
        .join()
        .match(/until/g)?.length,
      2,
    ),
  );
  await phone.open();
  await phone.offers('Inbox');

  await tom.edit(edited, { opponent_games: 0 });
  await reconnect();
  await eventually(async () => assert.equal(await unreadOf(maya), 1));
  await phone.tap('Inbox, 1 unread');
  await phone.offers(/You lost 0-3 to Tom Berg on 1 May 2024.\sUnread/);
});

journey('past 200 alerts, the counts are whole and follow every change', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const entry = { recorder_id: tom.id, opponent_id: maya.id, venue_id: (await tom.addVenue()).id };
  await seedMatches(
    scene.server.db,
    Array.from({ length: 1300 }, (_, n) => ({ ...entry, ...resultAt(n, 1300), status: 'pending' })),
  );
  const phone = await scene.phoneOf(maya);
  const stopDropping = await dropRequests(phone, /^GET \/alerts.*cursor/);
  await phone.tap('Inbox, 1300 unread');
  await phone.offers(/^200 or more new results to confirm/);
  await stopDropping();
  await phone.refresh();
  await phone.offers(/^1,300 new results to confirm, From Tom Berg\s1,300 unread/);

  const old = (await maya.alerts()).slice(-2);
  await ok(maya.post(`/alerts/${old[0].id}/read`));
  await phone.offers(/^1,300 new .*\s1,299 unread/);
  await ok(tom.delete(`/matches/${old[1].match_id}`));
  await phone.offers(/^1,299 new .*\s1,298 unread/);
  await phone.tap('Mark all as read');
  await phone.lacks(/unread/);
  await eventually(async () => assert.equal(await unreadOf(maya), 0));
});
