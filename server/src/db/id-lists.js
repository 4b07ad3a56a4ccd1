import { sql } from 'kysely';

import { isSqlite } from './dialect.js';

/** The ids in a JSON array as rows of `value`: any number of them, in one parameter. */
export const idsIn = (db, json) =>
  isSqlite(db) ? sql`json_each(${json})` : sql`json_array_elements_text(${json})`;

/** True where `column` holds one of the ids in a JSON array. */
export const isAmong = (db, column, json) =>
  isSqlite(db)
    ? sql`${sql.ref(column)} in (select value from ${idsIn(db, json)})`
    : sql`${sql.ref(column)} = any(array(select value from ${idsIn(db, json)}))`;

/** The members of a JSON object as `listed`, with rows of `key` and `value`. */
export const membersOf = (db, json) =>
  (isSqlite(db) ? sql`json_each(${json})` : sql`json_each_text(${json})`).as('listed');
