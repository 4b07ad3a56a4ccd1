// What wakes a held request: a commit in this process, word from another, or a sweep.

import { sql } from 'kysely';

import { isSqlite } from '../../db/dialect.js';
import { listenForNews } from '../../players/news.js';
import { everySecond, repeatEvery } from '../../utils/repeat.js';

const POSTGRES_SWEEP_MS = 5000;

// SQLite cannot say who was written to, but its data version tells when another connection wrote.
const wakeOnSqlite = ({ db }, waiters, logFailure) => {
  listenForNews(db, waiters.wake);
  let sweptVersion;
  const sweepIfWritten = async () => {
    const [{ data_version: version }] = (await sql`pragma data_version`.execute(db)).rows;
    if (version !== sweptVersion) await waiters.sweep();
    sweptVersion = version;
  };
  return everySecond(sweepIfWritten, logFailure);
};

const wakeOnPostgres = async ({ db, log, settings }, waiters, logFailure) => {
  const { openChannel } = await import('./postgres-channel.js');
  const channel = openChannel(settings.databaseUrl, {
    onNews: waiters.wake,
    onConnected: () => waiters.sweep().catch(logFailure),
    log,
  });
  listenForNews(db, playerIds => {
    channel.publish(playerIds);
    waiters.wake(playerIds);
  });
  // An operator's command sends no word, nor does a process that dies just after a commit.
  const stopSweeping = repeatEvery(POSTGRES_SWEEP_MS, waiters.sweep, logFailure);
  return () => Promise.all([stopSweeping(), channel.close()]);
};

/** Wakes `waiters` whenever their players may have news. Returns a function that stops it. */
export const startWaking = async (services, waiters) => {
  const start = isSqlite(services.db) ? wakeOnSqlite : wakeOnPostgres;
  return start(services, waiters, error => services.log('looking for news failed', error));
};
