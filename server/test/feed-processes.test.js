import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { sql } from 'kysely';

import { openChannel } from '../src/features/feed/postgres-channel.js';
import { useCluster } from './faults/support/databases.js';
import { holdFeed } from './support/held-feed.js';
import { ok, playerFor } from './support/players.js';
import { createSite } from './support/site.js';
import { idsOf, isPostgres, refused, times } from './support/suite.js';

/** Ann uses one process, and Bob another. */
const startTwo = async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const [ann, bob] = await site.players('Ann', 'Bob');
  const [, second] = await Promise.all([site.start(), site.start({ PORT: '0' })]);
  return { site, second, ann, bob: playerFor(second.url, bob), bobOnFirst: bob };
};

describe('a request for news, among several processes', () => {
  test('hears of a match, and of a sign-out, from another', async t => {
    const { ann, bob, bobOnFirst } = await startTwo(t);
    const first = await holdFeed(bob);
    const match = await ann.record(bob);
    assert.deepEqual((await ok(first.reply)).matches, [match]);

    const { reply } = await holdFeed(bob);
    await ok(bobOnFirst.post('/auth/signout'));
    await refused(reply, 401, 'unauthorized');
  });

  test('is answered when its process shuts down', async t => {
    const site = await createSite(t);
    const [ann] = await site.players('Ann');
    const server = await site.start();
    const { reply } = await holdFeed(ann);
    const { code, stderr } = await server.stop();
    assert.deepEqual([code, stderr, (await ok(reply)).matches], [0, '', []]);
  });
});

describe('news on PostgreSQL', { skip: !isPostgres }, () => {
  const cluster = useCluster();

  test('outlasts a restart of the database', async t => {
    const { ann, bob } = await startTwo(t, cluster.url);
    const { reply } = await holdFeed(bob);
    await cluster.restart();
    const match = await ann.record(bob);
    assert.deepEqual(idsOf((await ok(reply)).matches), [match.id]);
  });

  test('is notified whole, however many players it names, also after a restart', async t => {
    const heard = [];
    let [onConnected, onNews] = [];
    const connected = () => new Promise(resolve => (onConnected = resolve));
    const quiet = { onNews: assert.fail, onConnected: () => {}, log: () => {} };
    const listening = connected();
    const sender = openChannel(cluster.url, quiet);
    const listener = openChannel(cluster.url, {
      ...quiet,
      onConnected: () => onConnected(),
      onNews: ids => onNews(heard.push(...ids)),
    });
    t.after(() => Promise.all([sender.close(), listener.close()]));
    await listening;
    await Promise.all([connected(), cluster.restart()]);

    const ids = times(500, () => crypto.randomUUID());
    sender.publish(ids);
    await new Promise(resolve => (onNews = count => count === ids.length && resolve()));
    assert.deepEqual(heard, ids);
  });

  test('is awaited without a connection', async t => {
    const site = await createSite(t, { clusterUrl: cluster.url });
    const [ann, ...others] = await site.players(...times(41, index => `Player ${index}`));
    await site.start();
    const held = await Promise.all(others.map(holdFeed));

    const { rows } = await site.inspect(db =>
      sql`select pid from pg_stat_activity where datname = current_database()`.execute(db),
    );
    assert.ok(rows.length < others.length / 2);
    for (const other of others) await ann.record(other);
    for (const { reply } of held) assert.equal((await ok(reply)).matches.length, 1);
  });
});
