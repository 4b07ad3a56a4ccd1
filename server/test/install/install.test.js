// Installs the last commit outside the checkout, as an operator would. It needs the npm registry.

import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { promisify } from 'node:util';

import { foundClub } from '../support/club.js';
import { spawnServer, succeeds } from '../support/command.js';
import { clientFor, ok } from '../support/players.js';
import { createStorage } from '../support/server.js';

const CHECKOUT = fileURLToPath(new URL('../../..', import.meta.url));
const NAME = 'squash-match-record';
const PHONE_TOOLS = new RegExp(
  `node_modules/(@?react[^/]*|metro|hermes[^/]*|vite|jest|${NAME}/mobile)$`,
);

const run = (program, args, options) => promisify(execFile)(program, args, options);

const makeFolder = async t => {
  const folder = await mkdtemp(join(tmpdir(), 'squash-install-'));
  t.after(() => rm(folder, { recursive: true }));
  return folder;
};

const assertNoPhoneTools = async folder => {
  const paths = await readdir(folder, { recursive: true });
  assert.ok(paths.some(path => path.endsWith('node_modules/fastify')));
  assert.deepEqual(
    paths.filter(path => PHONE_TOOLS.test(path)),
    [],
  );
};

const assertServes = async (t, command) => {
  const { env, remove } = await createStorage('');
  const server = await spawnServer(env, command);
  t.after(() => server.stop().then(remove));
  const { ann } = await foundClub(server.url);
  assert.ok((await ann.matches()).length > 0);

  const browser = clientFor(server.url);
  const page = await ok(browser.get('/app/delete-account'));
  const [script] = /\/app\/assets\/[^"]+\.js/.exec(page);
  assert.match(await ok(browser.get(script)), /Create account/);

  // Run by its own name this time, as from a shell.
  const shell = { env: { ...env, PATH: process.env.PATH }, cwd: env.DATA_DIR };
  await run(command, ['backup', 'a.backup'], shell);
  await succeeds(server.stop());
  const { stdout } = await run(command, ['restore', 'a.backup', '--replace'], shell);
  assert.match(stdout, /accounts: 3/);
};

describe('the installed command serves the API and the app', { concurrency: 2 }, () => {
  test('from the tarball, installed globally', async t => {
    const folder = await makeFolder(t);
    const [clone, prefix] = [join(folder, 'clone'), join(folder, 'prefix')];
    await run('git', ['clone', CHECKOUT, clone]);
    // Building the app needs no compiled SQLite.
    await run('npm', ['ci', '--include=dev', '--ignore-scripts'], { cwd: clone });
    await run('npm', ['pack', '--pack-destination', folder], { cwd: clone });
    await rm(clone, { recursive: true });

    const [tarball] = await readdir(folder);
    await mkdir(prefix);
    await run('npm', ['install', '--global', '--prefix', prefix, tarball], { cwd: folder });
    await assertNoPhoneTools(prefix);
    await assertServes(t, join(prefix, 'bin', NAME));
  });

  test('from a git URL, installed globally', async t => {
    const prefix = await makeFolder(t);
    const url = `git+${pathToFileURL(CHECKOUT)}`;
    await run('npm', ['install', '--global', '--prefix', prefix, url], { cwd: prefix });
    await assertNoPhoneTools(prefix);
    await assertServes(t, join(prefix, 'bin', NAME));
  });

  test('from a git URL, installed into a folder', async t => {
    const folder = await makeFolder(t);
    await writeFile(join(folder, 'package.json'), '{}');
    await run('npm', ['install', `git+${pathToFileURL(CHECKOUT)}`], { cwd: folder });
    await assertNoPhoneTools(folder);
    await assertServes(t, join(folder, 'node_modules', '.bin', NAME));
  });
});
