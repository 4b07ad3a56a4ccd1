import assert from 'node:assert/strict';

import { readSettings } from '../../src/settings.js';
import { createSite } from '../support/site.js';
import { onBothDatabases } from './support/databases.js';
import { GOOD_REQUESTS, routesOf, setScene } from './support/scene.js';
import { setSecretScene } from './support/secrets.js';
import { partsOf, send } from './support/wire.js';

const OPEN =
  / \/(|app.*|health|contact|mail|auth\/(signup|signin|reset)|invitations\/preview|unsubscribe\/:key)$/;

onBothDatabases("no route shows or changes another player's data", async (t, clusterUrl) => {
  const site = await createSite(t, { clusterUrl });
  const routes = await routesOf(readSettings(site.env));
  await site.start();
  const owners = await setSecretScene(site);
  const ask = (route, good, sender) => send(site.url, partsOf(route, good, sender?.token));

  for (const route of routes) {
    const scene = await setScene(site, 'Other');
    const good = GOOD_REQUESTS[route](scene);
    const { status, body } = await ask(route, good, good.by ?? scene.player);
    assert.ok(status < 400, `${route} refused its good request: ${body}`);
    owners.assertNotIn(body, route);
    assert.ok(!body.includes(scene.rival.email), `${route} showed an opponent's address.`);
    if (OPEN.test(route)) continue;

    // The very request that the owners could send, from someone else and from nobody.
    const theirs = GOOD_REQUESTS[route](owners);
    const [stranger] = await site.players('Stranger');
    const reply = await ask(route, theirs, stranger);
    owners.assertNotIn(reply.body, route);
    if (/ \/(matches|corrections|alerts|imports)\/:id/.test(route))
      assert.equal(reply.status, 404, route);
    assert.equal((await ask(route, theirs)).status, 401, route);
  }
  await owners.assertUntouched();
});
