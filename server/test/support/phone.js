import assert from 'node:assert/strict';

import { ok } from './players.js';

/** A copy of a player's history that is kept as a phone keeps it: listed once, then by the feed. */
export const openPhone = async player => {
  let { sync } = await ok(player.get('/matches?limit=1'));
  const matches = new Map((await player.matches()).map(match => [match.id, match]));

  const poll = async () => {
    const changes = await ok(player.get(`/matches?since=${sync}`));
    for (const match of changes.matches) matches.set(match.id, match);
    for (const id of changes.removed) matches.delete(id);
    sync = changes.sync;
    return changes;
  };

  const assertCatchesUp = async () => {
    while ((await poll()).more);
    assert.deepEqual(matches, new Map((await player.matches()).map(match => [match.id, match])));
  };

  return { matches, poll, assertCatchesUp };
};
