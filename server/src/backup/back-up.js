import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import { isSqlite } from '../db/dialect.js';
import { MIGRATIONS } from '../db/migrate.js';
import { usingDatabase } from '../db/open.js';
import { timestamp } from '../db/values.js';
import { gatherDeletedIds } from '../features/account/deleted-ids.js';
import { explain, OperatorError } from '../operator-error.js';
import { writeBackupFile } from './file.js';
import { countRecords, TABLES } from './tables.js';

// A restore inserts a page with one statement, and SQLite takes 32,766 values in one.
const ROWS_PER_PAGE = 500;

/** Runs `work(snapshot)`, whose queries all see one moment and hold up no writer. */
const withSnapshot = (db, work) =>
  db.connection().execute(async snapshot => {
    const begin = isSqlite(db) ? 'begin' : 'begin isolation level repeatable read read only';
    await sql.raw(begin).execute(snapshot);
    try {
      return await work(snapshot);
    } finally {
      await sql`rollback`.execute(snapshot);
    }
  });

const rowsAfter = (db, table, key, last) => {
  const columns = sql.join(key.map(column => sql.ref(column)));
  return db
    .selectFrom(table)
    .selectAll()
    .$if(Boolean(last), query =>
      query.where(sql`(${columns}) > (${sql.join(key.map(column => last[column]))})`),
    )
    .orderBy(columns)
    .limit(sql.lit(ROWS_PER_PAGE))
    .execute();
};

async function* pagesOf(db) {
  for (const [table, key] of Object.entries(TABLES)) {
    let rows = await rowsAfter(db, table, key);
    while (rows.length > 0) {
      yield { table, columns: Object.keys(rows[0]), rows: rows.map(Object.values) };
      rows = await rowsAfter(db, table, key, rows.at(-1));
    }
  }
}

/** Saves the database, which may be in use, to a new file. Returns `{ accounts, matches }`. */
export const backUp = async (settings, path) => {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Name a new file.`);
  return usingDatabase(settings, async db => {
    await gatherDeletedIds(db, settings.deletedIdsFile);
    return withSnapshot(db, async snapshot => {
      const header = { migration: Object.keys(MIGRATIONS).at(-1), made_at: timestamp() };
      await writeBackupFile(path, header, pagesOf(snapshot));
      return countRecords(snapshot);
    });
  }).catch(explain('No backup was made'));
};
