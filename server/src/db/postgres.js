import { PostgresDialect } from 'kysely';
import pg from 'pg';

const MAX_NAMED_STATEMENTS = 300;
const RECONNECT_MS = 1000;
const statementNames = new Map();

const nameOf = text => {
  if (!statementNames.has(text) && statementNames.size < MAX_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
};

/** Names its statements, so that PostgreSQL parses each once per connection. */
class PreparingClient extends pg.Client {
  query(text, values) {
    return super.query({ name: values?.length ? nameOf(text) : undefined, text, values });
  }
}

const ignore = () => {};

/** A restore knows a running server by its connection, so even an idle one always holds one. */
const stayConnected = pool => {
  const timer = setInterval(() => {
    if (pool.ending) clearInterval(timer);
    else if (pool.totalCount === 0) pool.connect().then(client => client.release(), ignore);
  }, RECONNECT_MS).unref();
};

export const postgresDialect = connectionString => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    application_name: 'squash-match-record',
    Client: PreparingClient,
    connectionString,
    connectionTimeoutMillis: 5000,
    // A process that hangs must not hold its players' locks for ever.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    min: 1,
    types,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  stayConnected(pool);
  return new PostgresDialect({ pool });
};
