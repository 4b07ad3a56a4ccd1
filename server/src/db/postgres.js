import { PostgresDialect } from 'kysely';
import pg from 'pg';

const MAX_NAMED_STATEMENTS = 300;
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

export const postgresDialect = connectionString => {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);

  const pool = new pg.Pool({
    Client: PreparingClient,
    connectionString,
    connectionTimeoutMillis: 5000,
    // A process that hangs must not hold its players' locks for ever.
    idle_in_transaction_session_timeout: 60_000,
    keepAlive: true,
    types,
  });
  // A lost connection fails its own query and leaves the pool. Unheard, it would end the process.
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return new PostgresDialect({ pool });
};
