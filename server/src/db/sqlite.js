import { sql, SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import { copyingAhead } from './copying-ahead.js';
import { overflowingTo } from './overflow.js';
import { connect } from './sqlite-connection.js';
import { createSqliteDriver } from './sqlite-driver.js';
import { createThreadDriver } from './sqlite-thread-driver.js';

// Fewer, larger checkpoints copy a busy page once instead of many times. This is 64 MB.
const CHECKPOINT_PAGES = 16_000;

// How long a write waits for another connection's, which may be a rewrite of the whole file.
const PATIENCE_MS = 120_000;

// 8 MB of cache holds the indexes' upper levels; the system's own cache serves the rest.
const MAIN = ['cache_size = -8000', `wal_autocheckpoint = ${CHECKPOINT_PAGES}`, 'busy_timeout = 0'];
const READS = ['cache_size = -2000', 'query_only = on'];
const LONG_WRITES = ['cache_size = -8000', 'wal_autocheckpoint = 0', 'busy_timeout = 50'];

/** Makes Kysely migrate in one transaction, which is also the lock between two processes. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

const dialect = {
  createAdapter: () => new TransactionalAdapter(),
  createIntrospector: db => new SqliteIntrospector(db),
  createQueryCompiler: () => new SqliteQueryCompiler(),
};

/** The parts of a `Database` on a SQLite file. */
export const sqliteEngine = (file, { isServing = false, patienceMs = PATIENCE_MS }) => {
  // A commit group's savepoints would spill to a file. Commands keep that, for their large sorts.
  const connection = connect(file, isServing ? [...MAIN, 'temp_store = memory'] : MAIN);
  if (connection.sqlite.memory) {
    const main = createSqliteDriver(connection, patienceMs);
    // No other connection can reach it.
    const shared = { ...main, destroy: async () => {} };
    return { dialect, drivers: { main, longReads: shared, longWrites: shared } };
  }

  const spare = createThreadDriver({ file, pragmas: READS, patienceMs });
  const longWrites = createThreadDriver({ file, pragmas: LONG_WRITES, patienceMs });
  const afterCommit = isServing ? copyingAhead(connection, longWrites, CHECKPOINT_PAGES) : null;
  const main = createSqliteDriver(connection, patienceMs, afterCommit);

  const aroundLongWrite = async (job, db) => {
    await main.finishWaitingWrites();
    // Or the next short write would copy all of the job's pages, on the thread that serves.
    connection.sqlite.pragma('wal_autocheckpoint = 0');
    try {
      return await job();
    } finally {
      // The job has committed whether or not this finds room, and a later checkpoint tries again.
      await sql`pragma wal_checkpoint(passive)`.execute(db).catch(() => {});
      connection.sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_PAGES}`);
    }
  };

  return {
    dialect,
    drivers: {
      main,
      longReads: createThreadDriver({ file, pragmas: READS, patienceMs }),
      longWrites,
      spare,
    },
    aroundLongWrite,
    isOverflowing: overflowingTo(spare),
  };
};
