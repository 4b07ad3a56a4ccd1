// What wakes a held request: a commit in this process, word from another, or a sweep.

import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { isSqlite } from '../../db/dialect.js';
import { listenForNews } from '../../players/news.js';

const SQLITE_LOOK_MS = 1000;
const POSTGRES_SWEEP_MS = 5000;

/** Runs `work` with a pause before each run. Returns a function that stops it. */
const repeat = (pauseMs, work) => {
  const stopping = new AbortController();
  const pause = () => sleep(pauseMs, true, { signal: stopping.signal }).catch(() => false);
  const running = (async () => {
    while (await pause()) await work();
  })();
  return () => {
    stopping.abort();
    return running;
  };
};

// SQLite cannot say who was written to, but its data version tells when another connection wrote.
const wakeOnSqlite = ({ db }, waiters, logFailure) => {
  listenForNews(db, waiters.wake);
  let sweptVersion;
  const sweepIfWritten = async () => {
    const [{ data_version: version }] = (await sql`pragma data_version`.execute(db)).rows;
    if (version !== sweptVersion) await waiters.sweep();
    sweptVersion = version;
  };
  return repeat(SQLITE_LOOK_MS, () => sweepIfWritten().catch(logFailure));
};

const wakeOnPostgres = async ({ db, log, settings }, waiters, logFailure) => {
  const { openChannel } = await import('./postgres-channel.js');
  const sweep = () => waiters.sweep().catch(logFailure);
  const channel = openChannel(settings.databaseUrl, {
    onNews: waiters.wake,
    onConnected: sweep,
    log,
  });
  listenForNews(db, playerIds => {
    channel.publish(playerIds);
    waiters.wake(playerIds);
  });
  // An operator's command sends no word, nor does a process that dies just after a commit.
  const stopSweeping = repeat(POSTGRES_SWEEP_MS, sweep);
  return () => Promise.all([stopSweeping(), channel.close()]);
};

/** Wakes `waiters` whenever their players may have news. Returns a function that stops it. */
export const startWaking = async (services, waiters) => {
  const start = isSqlite(services.db) ? wakeOnSqlite : wakeOnPostgres;
  return start(services, waiters, error => services.log('looking for news failed', error));
};
