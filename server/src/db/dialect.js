// The few things that SQLite and PostgreSQL spell differently.

import { sql, SqliteAdapter } from 'kysely';

export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter;

const SQLITE_JSON = {
  objectFunction: 'json_object',
  boolean: flag => sql`json(iif(${flag}, 'true', 'false'))`,
  array: (item, order) => sql`json_group_array(${item} order by ${order})`,
};

const POSTGRES_JSON = {
  objectFunction: 'json_build_object',
  boolean: flag => sql`${flag} = 1`,
  array: (item, order) => sql`coalesce(json_agg(${item} order by ${order}), '[]')`,
};

/** Builders of JSON inside SQL. `boolean` reads a 0-or-1 column; `array` is an aggregate. */
export const jsonBuilders = db => {
  const { objectFunction, boolean, array } = isSqlite(db) ? SQLITE_JSON : POSTGRES_JSON;
  const object = fields => {
    const pairs = Object.entries(fields).flatMap(([key, value]) => [sql.lit(key), value]);
    return sql`${sql.raw(objectFunction)}(${sql.join(pairs)})`;
  };
  return { object, boolean, array };
};

/** Removes the old copies of rows that SQLite's write-ahead log still holds. */
export const emptyWriteAheadLog = async db => {
  if (!isSqlite(db)) return;
  const { rows } = await sql`pragma wal_checkpoint(truncate)`.execute(db);
  if (rows[0].busy) {
    throw Object.assign(new Error('Another process is reading the log.'), { code: 'SQLITE_BUSY' });
  }
};
