import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { describe, test } from 'node:test';

import { clientFor, ok } from '../support/players.js';
import { createSite } from '../support/site.js';
import { refused, times } from '../support/suite.js';
import { until } from '../support/until.js';
import { useCluster } from './support/databases.js';

/**
 * A relay to the database that falls silent once a message fits `relay.silenceAt`. Connections that
 * met the silence stay open and say nothing for good, as after a failover.
 */
const startRelay = async (t, databaseUrl) => {
  const url = new URL(databaseUrl);
  const { port, hostname } = url;
  const relay = { silenceAt: null, isSilent: false };
  const sockets = [];
  const server = createServer({ allowHalfOpen: true }, near => {
    const far = connect(port, hostname);
    let isLost = false;
    const pass = to => data => {
      relay.isSilent ||= Boolean(relay.silenceAt?.test(data));
      isLost ||= relay.isSilent;
      if (!isLost) to.write(data);
    };
    near.on('data', pass(far)).on('end', () => isLost || near.end(() => far.end()));
    far.on('data', pass(near));
    for (const socket of [near, far]) sockets.push(socket.on('error', () => {}));
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => {
    server.close();
    for (const socket of sockets) socket.destroy();
  });
  url.port = server.address().port;
  return Object.assign(relay, { url: url.href });
};

describe('a PostgreSQL that stops answering', { concurrency: true, timeout: 90_000 }, () => {
  const cluster = useCluster();

  const startBehindRelay = async t => {
    const site = await createSite(t, { clusterUrl: cluster.url });
    const relay = await startRelay(t, site.env.DATABASE_URL);
    const [ann, bob] = await site.players('Ann', 'Bob');
    const server = await site.start({ DATABASE_URL: relay.url });
    await Promise.all(times(20, () => ann.matches()));
    return { site, relay, server, ann, bob };
  };

  test('fails every request in bounded time, and service resumes', async t => {
    const { site, relay, ann, bob } = await startBehindRelay(t);
    const entry = await ann.entryAgainst(bob);

    // In the middle of a transaction, which leaves both players locked.
    relay.silenceAt = /commit/;
    const recording = ann.post('/matches', entry);
    await until(() => relay.isSilent);
    const requests = [
      recording,
      bob.delete('/account'),
      clientFor(site.url).get('/health'),
      ...times(40, () => ann.get('/matches')),
    ];
    await Promise.all(requests.map(replying => refused(replying, 500, 'server_error')));

    Object.assign(relay, { silenceAt: null, isSilent: false });
    await until(async () => (await ann.post('/matches', entry)).status === 201, 25_000);
    await ok(clientFor(site.url).get('/health'));
    assert.equal((await bob.matches()).length, 1);
  });

  test('does not keep the server from stopping', async t => {
    const { relay, server } = await startBehindRelay(t);
    relay.isSilent = true;
    assert.equal((await server.stop()).code, 0);
  });
});
