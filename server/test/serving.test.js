import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { request } from 'node:http';
import { get as getSecurely } from 'node:https';
import { json } from 'node:stream/consumers';
import { describe, test } from 'node:test';

import { readSettings } from '../src/settings.js';
import { failsWith, runCommand, succeeds } from './support/command.js';
import { clientFor } from './support/players.js';
import { createSite } from './support/site.js';

const SQLITE = { clusterUrl: '' };

const makeCertificate = (site, name) => {
  const [TLS_CERT, TLS_KEY] = ['crt', 'key'].map(kind => site.pathOf(`${name}.${kind}`));
  const args = 'req -x509 -nodes -newkey rsa:2048 -subj /CN=t -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', [...args.split(' '), '-out', TLS_CERT, '-keyout', TLS_KEY], {
    stdio: 'pipe',
  });
  return { TLS_CERT, TLS_KEY };
};

/** A request that the server has begun, and whose body it is waiting for. */
const beginRecording = async (site, { token }) => {
  const headers = { authorization: `Bearer ${token}`, expect: '100-continue' };
  const outgoing = request(`${site.url}/matches`, { method: 'POST', headers });
  await once(outgoing, 'continue');
  return outgoing;
};

const untilClosing = async site => {
  const health = () => clientFor(site.url).get('/health');
  while ((await health().catch(() => ({}))).status === 200);
};

describe('serving', () => {
  test('--help and the manual tell of every command and every setting', async () => {
    const help = await succeeds(runCommand(['--help'], {}));
    const manual = await readFile(new URL('../../docs/operating.md', import.meta.url), 'utf8');
    const commands = help.split('Commands:')[1].match(/(?<=^ {2})[a-z-]+/gm);
    assert.ok(['serve', 'backup', 'restore'].every(name => commands.includes(name)));
    for (const name of commands) assert.ok(manual.includes(`\`${name}`), name);

    const settings = new Set();
    readSettings(new Proxy({}, { get: (env, name) => void settings.add(name) }));
    assert.ok(settings.has('DATA_DIR'));
    for (const name of settings) assert.ok(help.includes(name) && manual.includes(name), name);
  });

  test('a mistyped command starts no server', async t => {
    const site = await createSite(t, SQLITE);
    const { code, stderr } = await site.run('bakup', 'a.backup');
    assert.equal(code, 1);
    assert.match(stderr, /unknown command 'bakup'.*Did you mean backup/s);
  });

  test('speaks HTTPS, given a certificate and its own key', async t => {
    const site = await createSite(t, SQLITE);
    const tls = makeCertificate(site, 'ours');
    const { TLS_KEY } = makeCertificate(site, 'other');
    await failsWith(runCommand([], { ...site.env, ...tls, TLS_KEY }), /PEM pair/);

    const server = await site.start(tls);
    const ca = await readFile(tls.TLS_CERT);
    const [reply] = await once(getSecurely(`${server.url}/health`, { ca }), 'response');
    assert.deepEqual(await json(reply), { status: 'ok' });
    await assert.rejects(fetch(`${site.url}/health`));
    await succeeds(server.stop());
  });

  test('on SIGTERM finishes a request under way, and gives up on a stalled one', async t => {
    const site = await createSite(t);
    const [ann] = await site.players('Ann');
    const server = await site.start();
    const entry = await ann.entryAgainst('Uncle Ray');
    const [underWay, stalled] = [await beginRecording(site, ann), await beginRecording(site, ann)];
    const cutOff = once(stalled, 'error');

    const stopping = server.stop('SIGTERM');
    await untilClosing(site);
    const [reply] = await once(underWay.end(JSON.stringify(entry)), 'response');
    assert.deepEqual([reply.statusCode, (await json(reply)).id], [201, entry.id]);
    await Promise.all([succeeds(stopping), cutOff]);
    assert.ok(!(await readdir(site.env.DATA_DIR)).some(name => name.endsWith('-wal')));
  });

  test("keeps its files from the machine's other users", async t => {
    const site = await createSite(t, SQLITE);
    await site.start();
    const names = await readdir(site.env.DATA_DIR);
    assert.ok(names.includes('squash.sqlite-wal'));
    for (const name of names) assert.equal((await stat(site.pathOf(name))).mode & 0o077, 0, name);
  });

  test('leaves a damaged database file as it is, and says so', async t => {
    const site = await createSite(t, SQLITE);
    const rubbish = 'Not a database. '.repeat(500);
    await writeFile(site.settings.databaseFile, rubbish);
    await failsWith(site.run(), /^Cannot open .*squash\.sqlite: file is not a database/);
    assert.equal(await readFile(site.settings.databaseFile, 'utf8'), rubbish);
  });
});
