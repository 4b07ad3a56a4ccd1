// A deleted row can live on in a database's files. SQLite's secure_delete overwrites the row, but
// not its old versions in the write-ahead log, nor a copy that was left in a page's unused space
// when the row once moved. Only rewriting the file removes the last kind.

import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { isSqlite } from './dialect.js';

// A rewrite holds up every request, for about a quarter of a second at this size.
const MAX_BYTES_TO_REWRITE_AT_ONCE = 32 * 1024 * 1024;
const CHECKPOINT_TRIES = 20;
const CHECKPOINT_PAUSE_MS = 50;

const run = async (db, statement) => (await sql.raw(statement).execute(db)).rows[0];

const checkpoint = async (db, mode) => {
  const { busy, log, checkpointed } = await run(db, `pragma wal_checkpoint(${mode})`);
  return !busy && checkpointed === log;
};

// Truncating waits for other processes' readers, such as a backup, and the whole server waits with
// it. A passive checkpoint shows whether there are any, and waits for nobody.
const emptyWriteAheadLog = async db => {
  for (let tries = 0; tries < CHECKPOINT_TRIES; tries += 1) {
    if ((await checkpoint(db, 'passive')) && (await checkpoint(db, 'truncate'))) return;
    await sleep(CHECKPOINT_PAUSE_MS);
  }
  throw Object.assign(new Error('The database is in use.'), { code: 'SQLITE_BUSY' });
};

/** As much as a running server can afford. PostgreSQL's dead rows are left to its autovacuum. */
export const removeStaleCopies = async db => {
  if (!isSqlite(db)) return;
  const { bytes } = await run(
    db,
    'select page_count * page_size as bytes from pragma_page_count, pragma_page_size',
  );
  try {
    if (bytes <= MAX_BYTES_TO_REWRITE_AT_ONCE) await run(db, 'vacuum');
  } finally {
    await emptyWriteAheadLog(db);
  }
};

/** Rewrites the whole database from its live rows, whatever its size. Writers wait meanwhile. */
export const rewriteDatabase = async db => {
  await run(db, isSqlite(db) ? 'vacuum' : 'vacuum full');
  if (isSqlite(db)) await emptyWriteAheadLog(db);
};
