import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import pg from 'pg';

const output = async (...args) => (await promisify(execFile)(...args)).stdout.trim();

export const freePort = async () => {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
};

// PostgreSQL refuses to run as root.
const clusterOwner = async () =>
  process.getuid() === 0
    ? {
        uid: Number(await output('id', ['-u', 'postgres'])),
        gid: Number(await output('id', ['-g', 'postgres'])),
      }
    : {};

/**
 * A throwaway cluster on a loopback port: `{ url, restart, pause, resume, stop }`.
 * `pause` shuts it down and keeps its data for `resume`; `stop` also removes it.
 */
export const startPostgres = async () => {
  const binDir = await output('pg_config', ['--bindir']);
  const dir = await mkdtemp(join(tmpdir(), 'squash-postgres-'));
  const owner = await clusterOwner();
  if (owner.uid) await chown(dir, owner.uid, owner.gid);
  const port = await freePort();

  const run = (program, ...args) =>
    output(join(binDir, program), ['-D', join(dir, 'data'), ...args], { ...owner, cwd: dir });
  const options = `-p ${port} -k ${dir} -c listen_addresses=127.0.0.1 -c max_connections=200`;
  const resume = () => run('pg_ctl', '-w', '-l', join(dir, 'log'), '-o', options, 'start');
  const pause = () => run('pg_ctl', '-w', '-m', 'fast', 'stop');

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync');
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    pause,
    resume,
    restart: () => pause().then(resume),
    stop: () => pause().finally(() => rm(dir, { recursive: true })),
  };
};

const runOn = async (connectionString, statement) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
};

/** A new, empty database in the cluster at `clusterUrl`: `{ url, drop }`. */
export const createDatabase = async clusterUrl => {
  const name = `squash_test_${randomBytes(6).toString('hex')}`;
  await runOn(clusterUrl, `create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => runOn(clusterUrl, `drop database ${name} with (force)`) };
};
