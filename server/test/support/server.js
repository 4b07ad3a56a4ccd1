import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { startServer } from '../../src/server.js';
import { readSettings } from '../../src/settings.js';
import { createLog } from '../../src/utils/log.js';
import { createDatabase } from './postgres.js';

/**
 * A temporary data folder and, if `clusterUrl` is set, a fresh PostgreSQL database.
 * Returns `{ env, remove }`, where `env` points a server at them, on a free port, without limits.
 */
export const createStorage = async (clusterUrl = process.env.TEST_DATABASE_URL) => {
  const dataDir = await mkdtemp(join(tmpdir(), 'squash-test-'));
  const database = clusterUrl ? await createDatabase(clusterUrl) : null;
  return {
    env: { DATA_DIR: dataDir, DATABASE_URL: database?.url ?? '', PORT: '0', RATE_LIMITS: 'off' },
    remove: async () => {
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
};

/**
 * The real server, in this process, on storage of its own. Returns `{ url, db, dataDir, close }`,
 * the `env` and `settings` that it runs on, and `logged`, the lines of its log.
 */
export const startTestServer = async ({ env: extraEnv = {}, appDir } = {}) => {
  const storage = await createStorage();
  const env = { ...storage.env, ...extraEnv };
  const settings = { ...readSettings(env), ...(appDir && { appDir }) };
  const logged = [];
  const { url, db, close } = await startServer(settings, {
    log: createLog(line => logged.push(line)),
  });
  return {
    url,
    db,
    dataDir: settings.dataDir,
    env,
    settings,
    logged,
    close: () => close().finally(storage.remove),
  };
};
