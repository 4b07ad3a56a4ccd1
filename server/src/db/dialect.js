// The few things that SQLite and PostgreSQL spell differently.

import { sql, SqliteAdapter } from 'kysely';

export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter;

const SQLITE_JSON = {
  objectFunction: 'json_object',
  boolean: flag => sql`iif(${flag}, json('true'), json('false'))`,
  emptyArray: sql`json('[]')`,
  array: (item, order) => sql`json_group_array(${item} order by ${order})`,
};

const POSTGRES_JSON = {
  objectFunction: 'json_build_object',
  boolean: flag => sql`${flag} = 1`,
  emptyArray: sql`'[]'`,
  array: (item, order) => sql`json_agg(${item} order by ${order})`,
};

/** Builders of JSON inside SQL. `boolean` reads a 0-or-1 column; `array` gathers one or more rows. */
export const jsonBuilders = db => {
  const { objectFunction, ...builders } = isSqlite(db) ? SQLITE_JSON : POSTGRES_JSON;
  const object = fields => {
    const pairs = Object.entries(fields).flatMap(([key, value]) => [sql.lit(key), value]);
    return sql`${sql.raw(objectFunction)}(${sql.join(pairs)})`;
  };
  return { object, ...builders };
};
