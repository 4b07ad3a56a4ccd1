import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { inspect } from 'node:util';

import fc from 'fast-check';

import { readEpoch } from '../../src/db/epoch.js';
import { readSettings } from '../../src/settings.js';
import { assertInvariants } from '../support/invariants.js';
import { createSite } from '../support/site.js';
import { times } from '../support/suite.js';
import { damageTo } from './support/damage.js';
import { onBothDatabases } from './support/databases.js';
import { GOOD_REQUESTS, routesOf, setScene } from './support/scene.js';
import { setSecretScene } from './support/secrets.js';
import { HUNG_UP, partsOf, send } from './support/wire.js';

const BAD_REQUESTS = 10_000;
const PER_SCENE = 400;
const CONNECTIONS = 8;
const HEAP_MB = 96;
const RESIDENT_MB = 350;
const SEED = 20260403;

const peakResidentMb = async pid =>
  Math.round(/VmHWM:\s+(\d+)/.exec(await readFile(`/proc/${pid}/status`, 'utf8'))[1] / 1024);

const idsIn = ({ player, rival, own, theirs, disputed, guest, alert }) =>
  [player, rival, own, own.venue, theirs, disputed.corrections[0], guest, alert].map(
    ({ id }) => id,
  );

/** `count` spoilt requests in a scene. Every route gets some, and one with more to read gets more. */
const badRequests = ({ routes, scene, ids, epoch }, count, seed) => {
  const perRoute = routes.map(route => {
    const good = GOOD_REQUESTS[route](scene);
    const parts = partsOf(route, good, (good.by ?? scene.player).token);
    const spoil = (spoilt, damage) => damage(spoilt, { ...good, epoch }, ids);
    return {
      weight: 1 + Object.keys({ ...good.query, ...good.body }).length,
      arbitrary: damageTo(good).map(damages => ({ route, ...damages.reduce(spoil, parts) })),
    };
  });
  return fc.sample(fc.oneof(...perRoute), { seed, numRuns: count, unbiased: true });
};

onBothDatabases(`${BAD_REQUESTS} bad requests get no 5xx and no secret`, async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const routes = await routesOf(readSettings(site.env));
  const epoch = await site.inspect(readEpoch);
  const server = await site.start({ NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
  const strangers = await setSecretScene(site);
  const tried = new Set();
  const statuses = {};
  let refusals = 0;

  const attempt = async parts => {
    const { status, body } = await send(site.url, parts);
    const what = `${status} ${body.slice(0, 200)} for ${inspect(parts, { maxStringLength: 200 })}`;
    assert.ok(status === HUNG_UP || status < 500, what);
    strangers.assertNotIn(body, what);
    if (status >= 400) refusals += 1;
    tried.add(parts.route);
    statuses[status] = (statuses[status] ?? 0) + 1;
  };

  // Some damage is harmless, so those requests succeed, do not count, and use their scene up.
  for (let round = 0; refusals < BAD_REQUESTS; round += 1) {
    const scene = await setScene(site, `Round ${round}`);
    const ids = [...idsIn(scene), ...idsIn(strangers)];
    const queue = badRequests({ routes, scene, ids, epoch }, PER_SCENE, SEED + round);
    const sendAll = async () => {
      while (queue.length > 0) await attempt(queue.pop());
    };
    await Promise.all(times(CONNECTIONS, sendAll));
  }

  const peak = await peakResidentMb(server.pid);
  t.diagnostic(`Replies: ${JSON.stringify(statuses)}. Peak memory: ${peak} MB.`);
  assert.ok(peak < RESIDENT_MB);
  assert.deepEqual([...tried].sort(), routes);
  for (const status of [400, 401, 404, 409, 413, 422]) assert.ok(statuses[status] > 0, `${status}`);
  await strangers.assertUntouched();
  await site.inspect(assertInvariants);
  // One kind of damage is a forwarded address, of which the operator is told once.
  const { code, stderr } = await server.stop();
  assert.match(stderr, /^.*TRUST_PROXY does not name.*\n$/);
  assert.equal(code, 0);
});
