// Two tabs of one browser share their storage, and so a sign-in, a history and a queue.

import assert from 'node:assert/strict';

import { listsMatches } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal, watchWrites } from './support/network.js';
import { regulars, scoresOf } from './support/scenes.js';

// A browser may suspend a tab in the background, which then misses what the others say.
const deafen = context =>
  context.addInitScript('BroadcastChannel.prototype.postMessage = () => {}');

const queuedInTwoTabs = async (scene, settings) => {
  const { maya, tom } = await regulars(scene);
  const first = await scene.phoneOf(maya, settings);
  await listsMatches(first, [/, Validated/]);
  const reconnect = await loseSignal(first);
  await moves.recordMatch(first, { opponent: 'Tom Berg', score: [3, 0] });
  const second = await first.newTab();
  await listsMatches(second, [/3-0.*Not synced/, /, Validated/]);
  return { tom, first, second, reconnect: () => reconnect().then(second.refresh) };
};

for (const [tab, settings] of [
  ['another tab', {}],
  ['a tab that was suspended', { prepare: deafen }],
]) {
  journey(`a discarded match is not sent by ${tab}`, async scene => {
    const { tom, first, second, reconnect } = await queuedInTwoTabs(scene, settings);
    await first.tap('Discard');
    await first.tap('Discard match');
    await listsMatches(first, [/, Validated/]);
    const writes = watchWrites(second);
    await reconnect();
    await listsMatches(second, [/, Validated/]);
    assert.ok(!writes.includes('POST /matches'));
    assert.deepEqual(await scoresOf(tom), ['3-1']);
  });
}

journey('an edit in one tab shows in the other, and only the edit is sent', async scene => {
  const { tom, first, second, reconnect } = await queuedInTwoTabs(scene);
  for (const name of ['Edit', 'I won 3-2', 'Save']) await first.tap(name);
  await listsMatches(second, [/3-2.*Not synced/, /, Validated/]);
  await reconnect();
  await listsMatches(second, [/3-2.*Not Validated/, /, Validated/]);
  await first.sees('Pending · waiting for Tom Berg');
  const [{ opponent_games, version }] = await tom.matches();
  assert.deepEqual([opponent_games, version], [2, 1]);
});

journey('tabs sign in and out together, and keep one whole history', async scene => {
  const { maya, tom } = await regulars(scene);
  const first = await scene.newPhone();
  const second = await first.newTab();
  await second.field('E-mail').waitFor();
  await moves.signIn(first, maya);
  await listsMatches(second, [/, Validated/]);

  for (const day of [1, 2, 3]) await maya.record(tom, { played_on: `2024-03-0${day}` });
  const all = Array(4).fill(/Tom Berg/);
  for (const tab of [first, second]) await listsMatches(tab, all);
  await loseSignal(first);
  await second.open();
  await listsMatches(second, all);

  await moves.signOut(first);
  await second.field('E-mail').waitFor();
});
