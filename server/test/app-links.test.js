import assert from 'node:assert/strict';
import { test } from 'node:test';

import { readSettings } from '../src/settings.js';
import { clientFor, ok } from './support/players.js';
import { startTestServer } from './support/server.js';

const ANDROID = '/.well-known/assetlinks.json';
const IOS = '/.well-known/apple-app-site-association';

const fingerprintOf = pair => Array(32).fill(pair).join(':');

const visit = async (t, env) => {
  const server = await startTestServer({ env });
  t.after(server.close);
  return clientFor(server.url);
};

test('the server tells each kind of phone which app opens its links', async t => {
  const anyone = await visit(t, {
    ANDROID_CERT_SHA256: `${fingerprintOf('AB')}, ${'cd'.repeat(32)}`,
    IOS_APP_ID: 'ABCDE12345.app.squashmatchrecord',
  });
  assert.deepEqual(await ok(anyone.get(ANDROID)), [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'app.squashmatchrecord',
        sha256_cert_fingerprints: [fingerprintOf('AB'), fingerprintOf('CD')],
      },
    },
  ]);
  assert.deepEqual((await ok(anyone.get(IOS))).applinks.details, [
    { appIDs: ['ABCDE12345.app.squashmatchrecord'], components: [{ '/': '/app/*' }] },
  ]);
});

test('without the settings it vouches for no app', async t => {
  const anyone = await visit(t);
  for (const path of [ANDROID, IOS]) assert.equal((await anyone.get(path)).status, 404);
});

test('a setting that no phone would accept is refused by name', () => {
  assert.throws(() => readSettings({ ANDROID_CERT_SHA256: 'AB:CD' }), /ANDROID_CERT_SHA256/);
  assert.throws(() => readSettings({ ANDROID_APP_ID: 'org.example' }), /ANDROID_CERT_SHA256/);
  assert.throws(() => readSettings({ IOS_APP_ID: 'app.squashmatchrecord' }), /IOS_APP_ID/);
});
