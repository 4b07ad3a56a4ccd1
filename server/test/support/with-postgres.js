// Runs a command with TEST_DATABASE_URL set to a throwaway PostgreSQL cluster:
//   node server/test/support/with-postgres.js npm run test:api

import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { startPostgres } from './postgres.js';

const [command, ...args] = process.argv.slice(2);
if (!command) {
  console.error('Usage: with-postgres.js <command> [arguments]');
  process.exit(2);
}

const cluster = await startPostgres();
try {
  const env = { ...process.env, TEST_DATABASE_URL: cluster.url };
  const child = spawn(command, args, { env, stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await cluster.stop();
}
