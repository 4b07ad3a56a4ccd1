import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, describe, test } from 'node:test';
import { gzipSync } from 'node:zlib';

import { startServer } from '../src/server.js';
import { clientFor, ok } from './support/players.js';
import { seedCareer } from './support/seed.js';
import { refused, useServer } from './support/suite.js';

const root = await mkdtemp(join(tmpdir(), 'squash-app-'));
const appDir = join(root, 'app');
const PAGE = '<!doctype html><title>Squash</title>';
const SCRIPT = 'console.log("rally");\n'.repeat(200);
await mkdir(join(appDir, 'assets'), { recursive: true });
await writeFile(join(appDir, 'index.html'), PAGE);
await writeFile(join(appDir, 'assets', 'index-1a2b.js'), SCRIPT);
await writeFile(join(appDir, 'assets', 'index-1a2b.js.gz'), gzipSync(SCRIPT));
await writeFile(join(root, 'outside.txt'), 'Not part of the app');
after(() => rm(root, { recursive: true }));

describe('the API over HTTP', () => {
  const server = useServer({ appDir: join(root, 'never-built') });

  const send = async ({ token }, path, type, body) => {
    const headers = { authorization: `Bearer ${token}`, 'content-type': type };
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    return { status: response.status, body: await response.json() };
  };

  test('it answers with no browser build', async () => {
    const client = clientFor(server.url);
    assert.equal((await client.get('/health')).status, 200);
    await refused(client.get('/app/'), 404, 'not_found');
  });

  test('every route needs a token, but for the few that are meant to be open', async t => {
    const routes = [];
    const extend = app => {
      app.addHook('onRoute', ({ method, url }) => {
        routes.push(...[method].flat().map(each => ({ method: each, url })));
      });
    };
    const listed = await startServer(server.settings, { extend });
    t.after(listed.close);

    const open = [];
    for (const { method, url } of routes.filter(route => route.method !== 'HEAD')) {
      const path = url.replace(':id', randomUUID());
      const { status } = await clientFor(listed.url, 'made-up')[method.toLowerCase()](path);
      if (status !== 401) open.push(`${method} ${url}`);
    }
    assert.ok(routes.length > 30);
    assert.deepEqual(open.sort(), [
      'GET /',
      'GET /app',
      'GET /app/*',
      'GET /app/sw.js',
      'GET /contact',
      'GET /health',
      'GET /mail',
      'GET /unsubscribe/:key',
      'POST /auth/reset',
      'POST /auth/signin',
      'POST /auth/signup',
      'POST /invitations/preview',
      'POST /unsubscribe/:key',
    ]);
  });

  test('a body that cannot be read, or is too large, is refused', async () => {
    const [ann] = await server.players('Ann');
    const post = body => send(ann, '/feedback', 'application/json', body);
    for (const body of ['{', 'a=1', '{"__proto__":{}}'])
      await refused(post(body), 400, 'unreadable');
    for (const body of [
      'null',
      '[]',
      '"text"',
      '7',
      `${'['.repeat(30_000)}${']'.repeat(30_000)}`,
    ]) {
      await refused(post(body), 422, 'invalid');
    }
    await refused(post(JSON.stringify({ message: 'x'.repeat(65 * 1024) })), 413, 'too_large');
  });

  test('an empty body is none, however it is labelled', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const path = `/matches/${(await ann.record(bob)).id}/decline`;
    for (const type of ['application/json', 'application/x-www-form-urlencoded', 'text/plain']) {
      assert.equal((await send(bob, path, type, '')).status, 200);
    }
  });

  test('a path that leads nowhere is refused in the usual shape', async () => {
    const [ann] = await server.players('Ann');
    for (const path of ['/nowhere', '/matches/7', '/matches/%00', `/matches/${'a'.repeat(500)}`]) {
      await refused(ann.get(path), 404, 'not_found');
    }
    await refused(ann.get('/matches/%zz'), 400, 'unreadable');
  });

  test('replies are never cached, and long ones are compressed', async () => {
    const [ann, bob] = await server.players('Ann', 'Bob');
    const venues = [await ann.addVenue()];
    await seedCareer(server.db, { player: ann, opponents: [bob], venues, count: 200 });
    const headersOf = async path => {
      const { headers } = await ann.get(path);
      return [headers.get('cache-control'), headers.get('content-encoding')];
    };
    assert.deepEqual(await headersOf('/profile'), ['no-store', null]);
    assert.deepEqual(await headersOf('/matches?limit=200'), ['no-store', 'gzip']);
  });

  test('feedback needs a category and ten characters', async () => {
    const [ann] = await server.players('Ann');
    const post = (category, message) => ann.post('/feedback', { category, message });
    await refused(post('praise', 'Lovely app, thanks'), 422, 'invalid', 'category');
    await refused(post('idea', 'Too short'), 422, 'invalid', 'message');
    await refused(post('idea', 'x'.repeat(2001)), 422, 'invalid', 'message');
    assert.equal((await post('idea', 'Ten chars!')).status, 201);
  });
});

describe('the browser build', () => {
  const server = useServer({ appDir });

  // fetch would resolve ".." before it sent the path.
  const statusOf = path =>
    new Promise((resolve, reject) => {
      get(server.url, { path }, response => resolve(response.resume().statusCode)).on(
        'error',
        reject,
      );
    });

  test("the root and each screen's address lead to the app", async () => {
    for (const path of ['/', '/app', '/app/', '/app/delete-account', '/app/matches/7']) {
      assert.equal(await ok(clientFor(server.url).get(path)), PAGE);
    }
  });

  test('the page is checked each time, and allows styles but no foreign script', async () => {
    const { headers } = await clientFor(server.url).get('/app/');
    const policy = headers.get('content-security-policy');
    assert.equal(headers.get('cache-control'), 'no-cache');
    assert.match(policy, /default-src 'self';.*style-src 'self' 'unsafe-inline'/);
    assert.doesNotMatch(policy, /upgrade-insecure-requests|script-src/);
  });

  test('hashed files are compressed and kept for good', async () => {
    const { headers, body } = await clientFor(server.url).get('/app/assets/index-1a2b.js');
    assert.deepEqual([body, headers.get('content-encoding')], [SCRIPT, 'gzip']);
    assert.match(headers.get('cache-control'), /immutable/);
  });

  test('a missing file is a 404, and so is one outside the build', async () => {
    const paths = ['assets/old.js', '../outside.txt', '%2e%2e%2foutside.txt', 'a%00.js'];
    for (const path of [...paths, `${'a'.repeat(300)}.js`, 'index.html/a.js']) {
      assert.equal(await statusOf(`/app/${path}`), 404, path);
    }
  });
});
