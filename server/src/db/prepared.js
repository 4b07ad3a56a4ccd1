import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql.val(new Slot(name)) });

/**
 * A query that is compiled once, since building one costs more than SQLite takes to run it.
 * `build(db, $)` writes `$.name` where a value goes; the result is `(db, { name }) => rows`.
 */
export const prepared = build => {
  const compiledFor = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    if (!compiledFor.has(executor.adapter)) {
      compiledFor.set(executor.adapter, build(db, slots).compile());
    }
    const compiled = compiledFor.get(executor.adapter);
    const parameters = compiled.parameters.map(parameter =>
      parameter instanceof Slot ? (values[parameter.name] ?? null) : parameter,
    );
    return (await executor.executeQuery({ ...compiled, parameters })).rows;
  };
};

/** Like `prepared`, for a query that finds one row or none. */
export const preparedRow = build => {
  const query = prepared(build);
  return async (db, values) => (await query(db, values))[0];
};

/** `{ column: $.column }` for each column, to insert or set them all. */
export const slotsFor = ($, columns) => Object.fromEntries(columns.map(name => [name, $[name]]));

/** SQLite plans a statement anew at every run if its LIMIT is a bare parameter. */
export const rowLimit = limit => sql`${limit} + 0`;
