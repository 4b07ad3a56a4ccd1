import { PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler } from 'kysely';
import pg from 'pg';

import { createPostgresDriver } from './postgres-driver.js';
import { createTurns } from './turns.js';

// Short transactions may all be waiting for a long one's locks. With the two lanes for long jobs,
// they still leave reads a connection.
const MAX_CONNECTIONS = 10;
const MAX_SHORT_TRANSACTIONS = 7;

const CONNECT_TIMEOUT_MS = 5000;
const RECONNECT_MS = 1000;
// Less than a phone waits, so that it hears of the failure.
const ANSWER_TIMEOUT_MS = 10_000;
const LONG_ANSWER_TIMEOUT_MS = 60_000;

const ignore = () => {};

/** A restore knows a running server by its connection, so even an idle one always holds one. */
const stayConnected = pool => {
  const timer = setInterval(() => {
    if (pool.ending) clearInterval(timer);
    else if (pool.totalCount === 0) pool.connect().then(client => client.release(), ignore);
  }, RECONNECT_MS).unref();
};

const createPool = (connectionString, timeoutMs) => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    application_name: 'squash-match-record',
    connectionString,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // Well within the time for an answer, so that a wait for a lock is never taken for silence.
    lock_timeout: timeoutMs && timeoutMs / 2,
    // A process that hangs, or has lost its connection, must not keep its players' locks.
    idle_in_transaction_session_timeout: timeoutMs ?? 60_000,
    // A silent database never acknowledges a goodbye.
    allowExitOnIdle: true,
    keepAlive: true,
    max: MAX_CONNECTIONS,
    min: 1,
    pipeline: true,
    types,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  stayConnected(pool);
  return pool;
};

/** The parts of a `Database` on PostgreSQL. A server's waits are bounded, and a command's are not. */
export const postgresEngine = (connectionString, { isServing = false }) => {
  const timeoutMs = isServing ? ANSWER_TIMEOUT_MS : undefined;
  const pool = createPool(connectionString, timeoutMs);
  const forLongJobs = { timeoutMs: timeoutMs && LONG_ANSWER_TIMEOUT_MS };
  const turns = createTurns(MAX_SHORT_TRANSACTIONS, timeoutMs);
  return {
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createIntrospector: db => new PostgresIntrospector(db),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    drivers: {
      main: createPostgresDriver(pool, { timeoutMs, turns, destroy: () => pool.end() }),
      longReads: createPostgresDriver(pool, forLongJobs),
      longWrites: createPostgresDriver(pool, forLongJobs),
    },
  };
};
