import { sql } from 'kysely';

import { sendWithin } from './pipelining.js';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

const prepare = (build, resultOf) => {
  const compiledFor = new WeakMap();
  return (db, values) => {
    const executor = db.getExecutor();
    if (!compiledFor.has(executor.adapter)) {
      compiledFor.set(executor.adapter, build(db, slots).compile());
    }
    const compiled = compiledFor.get(executor.adapter);
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter,
    );
    const query = { sql: compiled.sql, parameters };
    return (db.isTransaction ? sendWithin(db, query) : executor.executeQuery(query)).then(resultOf);
  };
};

/**
 * A query that is compiled once, since building one costs more than SQLite takes to run it.
 * `build(db, $)` writes `$.name` where a value goes; the result is `(db, { name }) => rows`.
 *
 * In a transaction, prepared queries run in the order in which they are started, and on PostgreSQL
 * those that are started together share a round trip.
 */
export const prepared = build => prepare(build, ({ rows }) => rows);

/** Like `prepared`, for a query that finds one row or none. */
export const preparedRow = build => prepare(build, ({ rows }) => rows[0]);

/** Like `prepared`, for a write. It resolves to whether any row was written. */
export const preparedWrite = build => prepare(build, ({ numAffectedRows }) => numAffectedRows > 0);

/** `{ column: $.column }` for each column, to insert or set them all. */
export const slotsFor = ($, columns) => Object.fromEntries(columns.map(name => [name, $[name]]));

/** SQLite plans a statement anew at every run if its LIMIT is a bare parameter. */
export const rowLimit = limit => sql`${limit} + 0`;
