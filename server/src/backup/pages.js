// A table travels in pages, each `{ table, columns, rows }` with its rows as arrays.

import { sql } from 'kysely';

import { TABLES } from './tables.js';

// A page is inserted with one statement, and SQLite takes 32,766 values in one.
const ROWS_PER_PAGE = 500;

const rowsAfter = (db, table, condition, last) => {
  const key = TABLES[table];
  const columns = sql.join(key.map(column => sql.ref(column)));
  return db
    .selectFrom(table)
    .selectAll()
    .where(condition)
    .$if(Boolean(last), query =>
      query.where(sql`(${columns}) > (${sql.join(key.map(column => last[column]))})`),
    )
    .orderBy(columns)
    .limit(sql.lit(ROWS_PER_PAGE))
    .execute();
};

export async function* pagesOf(db, tables, conditionFor = () => sql`true`) {
  for (const table of tables) {
    const condition = conditionFor(table);
    let rows = await rowsAfter(db, table, condition);
    while (rows.length > 0) {
      yield { table, columns: Object.keys(rows[0]), rows: rows.map(Object.values) };
      rows = await rowsAfter(db, table, condition, rows.at(-1));
    }
  }
}

export const insertPage = (trx, { table, columns, rows }) =>
  sql`insert into ${sql.id(table)} (${sql.join(columns.map(column => sql.id(column)))})
      values ${sql.join(rows.map(row => sql`(${sql.join(row)})`))}`.execute(trx);
