// Both players record the same match, and it ends up counted once.

import assert from 'node:assert/strict';

import { seedMatches } from '../server/test/support/seed.js';
import { listsMatches, showsFigures } from './support/assertions.js';
import { TODAY } from './support/calendar.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { holdRequests } from './support/network.js';
import { regulars, scoresOf } from './support/scenes.js';
import { bothRecord, statusesOf } from './support/twins.js';

const QUESTION = 'Is this the same match?';
const AGREED = 'Approved by both players';

const phoneAt = async (scene, player, path) => {
  const phone = await scene.phoneOf(player);
  await phone.open(path);
  return phone;
};

/** Each has the other's copy open. */
const facingTwins = async (scene, toms) => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  const { mayasCopy, tomsCopy } = await bothRecord(maya, tom, toms);
  const phones = await Promise.all([
    phoneAt(scene, maya, `match/${tomsCopy.id}`),
    phoneAt(scene, tom, `match/${mayasCopy.id}`),
  ]);
  for (const phone of phones) await phone.sees(QUESTION);
  return { maya, tom, mayasCopy, phones };
};

journey('two copies queued offline become one match with one tap', async scene => {
  const { maya, tom } = await regulars(scene);
  const phones = await Promise.all([maya, tom].map(player => scene.phoneOf(player)));
  const [mayas, toms] = phones;
  for (const phone of phones) {
    await listsMatches(phone, [/, Validated/]);
    await phone.context.setOffline(true);
  }
  await moves.recordMatch(mayas, { opponent: 'Tom Berg', score: [3, 2] });
  await moves.recordMatch(toms, { opponent: 'Maya Lind', score: [2, 3] });
  for (const phone of phones) await phone.context.setOffline(false);
  for (const phone of phones) await phone.sees(QUESTION);

  await toms.tap('Same match');
  for (const phone of phones) await phone.sees(AGREED);
  assert.deepEqual(await statusesOf(maya), ['approved', 'approved']);
});

journey('both say "Same match" at once, and neither is told of a failure', async scene => {
  const { maya, phones } = await facingTwins(scene);
  const releases = await Promise.all(phones.map(phone => holdRequests(phone, /approve$/)));
  for (const phone of phones) await phone.tap('Same match');
  const replies = phones.map(({ page }) => page.waitForResponse(/approve$/));
  for (const release of releases) release();

  assert.deepEqual((await Promise.all(replies)).map(reply => reply.status()).sort(), [200, 404]);
  for (const phone of phones) {
    await phone.sees(AGREED);
    await moves.goBack(phone);
    await listsMatches(phone, [/, Validated/]);
    assert.equal(await phone.text(/no longer available|Couldn't save/).count(), 0);
  }
  assert.deepEqual(await statusesOf(maya), ['approved']);
});

journey(
  "copies that differ are shown together, and one's own becomes a correction",
  async scene => {
    const { maya, phones } = await facingTwins(scene, { recorder_games: 2 });
    const [mayas, toms] = phones;
    await toms.sees(/the two differ in score\.$/);
    await toms.tap('Suggest mine as a correction');
    await toms.sees('Disputed · waiting for Maya Lind');

    await mayas.tap('Review correction');
    await mayas.tap('Accept');
    await mayas.sees(AGREED);
    assert.deepEqual(await scoresOf(maya), ['3-2']);
  },
);

journey('"We played twice" is asked of one player only, and keeps both', async scene => {
  const { maya, phones } = await facingTwins(scene);
  await phones[1].tap('We played twice');
  for (const phone of phones) {
    await phone.sees(/^One of you said that you played twice/);
    await phone.page.reload();
    await phone.page.waitForResponse(/since=/);
    await phone.tap('Approve');
    await phone.sees(AGREED);
  }
  assert.deepEqual(await statusesOf(maya), ['approved', 'approved']);
});

journey(
  'the copy of a validated match is declined by one and deleted by the other',
  async scene => {
    const { maya, tom, mayasCopy, phones } = await facingTwins(scene);
    const [mayas, toms] = phones;
    await tom.approve(mayasCopy, {});
    await mayas.sees('“Same match” keeps your validated copy and declines theirs.');
    await mayas.lacks('Approve');
    await mayas.tap('Same match');
    await mayas.sees(AGREED);
    assert.deepEqual(await statusesOf(maya), ['approved', 'declined']);

    await toms.tap('Next (1 waiting)');
    await toms.tap('Same match');
    await toms.sees(AGREED);
    assert.deepEqual(await statusesOf(maya), ['approved']);
  },
);

journey('a recorder whose copy was declined is told, and left with one match', async scene => {
  const [maya, tom] = await scene.players('Maya Lind', 'Tom Berg');
  await tom.decline((await bothRecord(maya, tom)).mayasCopy);
  const mayas = await scene.phoneOf(maya);
  await mayas.tap(/^You and Tom Berg both recorded a match/);
  await mayas.sees(/Tom Berg declined yours\.$/);
  await mayas.tap('Same match');
  await mayas.sees(AGREED);
  await moves.goBack(mayas);
  await mayas.tap('Statistics');
  await showsFigures(mayas, { 'Matches played': 1 });
});

journey('a player who saves "another match" is not asked again', async scene => {
  const { maya, tom } = await regulars(scene);
  await maya.record(tom, { played_on: TODAY });
  const toms = await scene.phoneOf(tom);
  await toms.sees('Waiting for you');
  for (const name of ['Record match', 'Maya Lind', 'I won 3-0', 'Save', 'Save as another match']) {
    await toms.tap(name);
  }
  await toms.sees(/^One of you said that you played twice/);
});

const oldResults = (recorder, opponent, count, values) =>
  Array.from({ length: count }, (_, index) => ({
    recorder_id: recorder.id,
    opponent_id: opponent.id,
    played_on: new Date(Date.UTC(1999, 11, 31 - index)).toISOString().slice(0, 10),
    recorder_games: 3,
    opponent_games: 1,
    status: 'pending',
    ...values,
  }));

journey('three hundred results are approved at once, but for those left out', async scene => {
  const { maya, tom, venue_id } = await regulars(scene);
  const results = oldResults(tom, maya, 300, { venue_id });
  const [, twin, seenChanging, unseenChanging] = await seedMatches(scene.server.db, results);
  await maya.record(tom, { played_on: twin.played_on });
  const mayas = await phoneAt(scene, maya, 'confirm');
  await mayas.sees('Left out: you also recorded a match that day');
  await mayas.tap(mayas.role('checkbox', /31 Dec 1999/));
  await tom.edit(seenChanging, { opponent_games: 0 });
  await tom.record(maya);
  await mayas.offers('Show 1 more');

  const release = await holdRequests(mayas, /approve$/);
  await mayas.tap('Approve 297 results');
  await tom.edit(unseenChanging, { opponent_games: 2 });
  release();
  await mayas.sees('296 validated · 3 left out');
  await mayas.offers(/^You lost 2-3 .*28 Dec 1999.*Left out: it has changed/);
  assert.equal((await statusesOf(maya)).filter(status => status === 'pending').length, 6);
});

journey('two old rivals settle the matches that both entered together', async scene => {
  const { maya, tom, venue_id } = await regulars(scene);
  const link = async (recorder, opponent, count, games) => {
    const asGuest = { opponent_id: null, guest_name: opponent.name, venue_id, ...games };
    const matches = await seedMatches(
      scene.server.db,
      oldResults(recorder, opponent, count, asGuest),
    );
    const match_ids = matches.map(({ id }) => id);
    await recorder.post('/matches/link', { opponent_id: opponent.id, match_ids });
    return matches;
  };
  const [first, second] = await link(tom, maya, 40);
  await link(maya, tom, 40, { recorder_games: 1, opponent_games: 3 });
  await tom.edit(await tom.match(first), { opponent_games: 0 });
  await maya.approve(await maya.match(second), {});

  const mayas = await phoneAt(scene, maya, 'recorded-by-both');
  await mayas.tap('Same match for these 39');
  await mayas.sees('39 validated · 1 left out');
  await mayas.tap(/^You lost .*Left out: your scores differ/);
  await mayas.tap('Same match');
  await mayas.sees(AGREED);
  await mayas.open('statistics');
  await showsFigures(mayas, { 'Matches played': 41, Losses: 40 });
  assert.deepEqual(await statusesOf(tom), Array(41).fill('approved'));
});
