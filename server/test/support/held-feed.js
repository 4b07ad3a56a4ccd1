import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { ok } from './players.js';

/** Asks for news, and resolves once the request is seen to be held: `{ reply, assertWaiting }`. */
export const holdFeed = async client => {
  const { sync } = await ok(client.get('/matches?limit=1'));
  const reply = client.get(`/matches?since=${sync}&wait=25`);
  const assertWaiting = async () => {
    await ok(client.get('/health'));
    assert.equal(await Promise.race([reply, sleep(100, 'held')]), 'held');
  };
  await assertWaiting();
  return { reply, assertWaiting };
};
