import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { ALERT_KINDS } from '../../rules/alerts.js';
import {
  markMatchesRead,
  raiseAlerts,
  removeAlertsOfMatches,
} from '../src/features/inbox/alerts.js';
import { withPlayersLocked } from '../src/players/locks.js';
import { ok } from './support/players.js';
import { idsOf, refused, times, useServer } from './support/suite.js';

const scoreOf = alert => `${alert.recorder_games}-${alert.opponent_games} ${alert.played_on}`;

describe('alerts', () => {
  const server = useServer();
  const asPair = (actor, other, work) =>
    withPlayersLocked(server.db, actor.id, () => [other.id], work);

  test('keep the result that they were raised for', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const match = await ann.record(bob);
    await ann.accept(await bob.correct(match, { opponent_games: 2, played_on: '2024-05-05' }));
    assert.deepEqual((await bob.alerts()).map(scoreOf), ['3-2 2024-05-05', '3-1 2024-05-04']);
  });

  test('that came after a read was made stay unread, however late it arrives', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const [first, second] = [await ann.record(bob), await ann.record(bob)];
    const [{ created_at: until }] = await bob.alerts();
    const unreadAfter = async read => {
      await ok(bob.post('/alerts/read', read));
      return (await bob.alerts()).filter(alert => !alert.read).map(alert => alert.match_id);
    };
    assert.deepEqual(await unreadAfter({ match_id: first.id, until }), [second.id]);
    await ann.edit(first, { opponent_games: 0 });
    assert.deepEqual(await unreadAfter({ until }), [first.id]);
    await refused(bob.post('/alerts/read', { until: 'now' }), 422, 'invalid', 'until');
  });

  test('of every listed kind can be stored, and no other', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const { id } = await ann.record(bob);
    const raise = kind => asPair(bob, ann, change => raiseAlerts(change, ann.id, [id], kind));
    for (const kind of Object.keys(ALERT_KINDS)) await raise(kind);
    await assert.rejects(raise('declined'), /check constraint/i);
    assert.equal((await ann.alerts()).length, 4);
  });

  test('are raised, read and removed for many matches at once', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const ids = idsOf(await Promise.all(times(4, () => ann.record(bob))));
    await asPair(bob, ann, async change => {
      await raiseAlerts(change, ann.id, ids, 'approved');
      await raiseAlerts(change, ann.id, [], 'approved');
      await markMatchesRead(change.trx, bob.id, ids.slice(0, 3));
      await removeAlertsOfMatches(change.trx, ids.slice(0, 2));
    });
    const readByMatch = async player =>
      Object.fromEntries((await player.alerts()).map(alert => [alert.match_id, alert.read]));
    assert.deepEqual(await readByMatch(ann), { [ids[2]]: false, [ids[3]]: false });
    assert.deepEqual(await readByMatch(bob), { [ids[2]]: true, [ids[3]]: false });
  });
});
