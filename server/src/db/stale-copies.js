// A deleted row can live on in a database's files. SQLite's secure_delete overwrites the row, but
// not its old versions in the write-ahead log, nor a copy that was left in a page's unused space
// when the row once moved. Only rewriting the file removes the last kind.

import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { isSqlite } from './dialect.js';

const CHECKPOINT_TRIES = 20;
const CHECKPOINT_PAUSE_MS = 25;

const run = async (db, statement) => (await sql.raw(statement).execute(db)).rows[0];

/** Copies SQLite's write-ahead log into its file. False if a reader kept it from copying it all. */
export const checkpoint = async (db, mode) => {
  const { busy, log, checkpointed } = await run(db, `pragma wal_checkpoint(${mode})`);
  return !busy && checkpointed === log;
};

/** False if another process, such as a backup, goes on reading what the log has replaced. */
export const emptyWriteAheadLog = async db => {
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
    // Truncating holds up writers, so the passive checkpoint does the copying and finds any readers.
    if ((await checkpoint(db, 'passive')) && (await checkpoint(db, 'truncate'))) return true;
    await sleep(CHECKPOINT_PAUSE_MS);
  }
  return false;
};

export const sqliteBytes = async db =>
  (await run(db, 'select page_count * page_size as bytes from pragma_page_count, pragma_page_size'))
    .bytes;

/**
 * Rewrites the whole database from its live rows. Writers wait meanwhile. False if the old pages
 * last until `emptyWriteAheadLog` succeeds.
 */
export const rewriteDatabase = async db => {
  if (!isSqlite(db)) return run(db, 'vacuum full').then(() => true);
  await run(db, 'vacuum').catch(async error => {
    // A rewrite that ran out of room must give it back.
    await emptyWriteAheadLog(db);
    throw error;
  });
  return emptyWriteAheadLog(db);
};

/** `rewriteDatabase` for a command, which cannot come back later. */
export const compact = async db => {
  if (!(await rewriteDatabase(db))) throw new Error('The database is in use.');
};
