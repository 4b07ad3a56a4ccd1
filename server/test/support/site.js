import { join } from 'node:path';

import { usingDatabase } from '../../src/db/open.js';
import { readStorageSettings } from '../../src/settings.js';
import { runCommand, spawnServer } from './command.js';
import { playerFor } from './players.js';
import { freePort } from './postgres.js';
import { seedPlayers } from './seed.js';
import { createStorage } from './server.js';

/**
 * An installation as its operator has it, which lasts as long as the test `t`: storage, the command
 * and a server in a process of its own. The address stays the same from one start to the next.
 */
export const createSite = async (t, { clusterUrl, env: extraEnv } = {}) => {
  const storage = await createStorage(clusterUrl);
  const env = { ...storage.env, PORT: String(await freePort()), ...extraEnv };
  const settings = readStorageSettings(env);
  const url = `http://127.0.0.1:${env.PORT}`;
  const servers = [];
  t.after(() => Promise.all(servers.map(server => server.stop('SIGKILL'))).then(storage.remove));

  /** Runs `work(db)` on a connection that closes again. */
  const inspect = work => usingDatabase(settings, work);

  return {
    env,
    settings,
    url,
    inspect,
    pathOf: name => join(env.DATA_DIR, name),
    run: (...args) => runCommand(args, env),
    /** Starts a server, and returns it as `spawnServer` does. */
    start: async moreEnv => {
      const server = await spawnServer({ ...env, ...moreEnv });
      servers.push(server);
      return server;
    },
    players: async (...names) => {
      const people = names.map(name => ({ name }));
      return (await inspect(db => seedPlayers(db, people))).map(each => playerFor(url, each));
    },
  };
};
