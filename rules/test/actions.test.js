import assert from 'node:assert/strict';
import { test } from 'node:test';

import { ACTIONS, awaitedPlayer, may } from '../actions.js';

const match = (status, { deleted = false, declined = false, kept = false } = {}) => ({
  status,
  declined,
  kept,
  recorder_id: 'recorder',
  opponent_id: 'opponent',
  recorder: { deleted: false },
  opponent: { deleted },
});
const allowed = (state, playerId) =>
  Object.keys(ACTIONS)
    .filter(action => may(action, state, playerId))
    .join(' ');

test('each role has its own moves in each status', () => {
  assert.equal(allowed(match('pending'), 'recorder'), 'edit delete');
  assert.equal(allowed(match('pending'), 'opponent'), 'approve correct decline undecline');
  assert.equal(allowed(match('disputed'), 'recorder'), 'accept reject edit delete');
  assert.equal(allowed(match('disputed'), 'opponent'), 'approve withdraw decline undecline');
  assert.equal(allowed(match('pending', { declined: true }), 'recorder'), 'edit delete keep');
});

test('an approved match is locked, and an outsider has no moves', () => {
  for (const playerId of ['recorder', 'opponent'])
    assert.equal(allowed(match('approved'), playerId), '');
  assert.equal(allowed(match('pending'), 'stranger'), '');
});

test('a match with a deleted player can only be put away', () => {
  assert.equal(allowed(match('pending', { deleted: true }), 'recorder'), 'delete');
  assert.equal(allowed(match('pending', { deleted: true }), 'opponent'), 'decline undecline');
});

test('a match waits for one player at most', () => {
  assert.equal(awaitedPlayer(match('pending')), 'opponent');
  assert.equal(awaitedPlayer(match('disputed')), 'recorder');
  assert.equal(awaitedPlayer(match('pending', { declined: true })), 'recorder');
  for (const settled of [
    match('approved'),
    match('pending', { declined: true, kept: true }),
    match('pending', { deleted: true }),
  ]) {
    assert.equal(awaitedPlayer(settled), null);
  }
});
