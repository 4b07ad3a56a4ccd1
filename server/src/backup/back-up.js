import { existsSync } from 'node:fs';
import { rename } from 'node:fs/promises';

import { sql } from 'kysely';

import { isSqlite } from '../db/dialect.js';
import { MIGRATIONS } from '../db/migrate.js';
import { usingDatabase } from '../db/open.js';
import { timestamp } from '../db/values.js';
import { gatherDeletedIds } from '../features/account/deleted-ids.js';
import { syncToDisk } from '../utils/disk.js';
import { explain, OperatorError } from '../utils/operator-error.js';
import { writeBackupFile } from './file.js';
import { listBackup } from './newer-state.js';
import { pagesOf } from './pages.js';
import { withPartialFile } from './partials.js';
import { countRecords, TABLES } from './tables.js';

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

/** Saves the database, which may be in use, to a new file. Returns `{ accounts, matches }`. */
export const backUp = async (settings, path) => {
  if (existsSync(path)) throw new OperatorError(`${path} already exists. Name a new file.`);
  return usingDatabase(settings, async db => {
    await gatherDeletedIds(db, settings.deletedIdsFile);
    const header = { migration: Object.keys(MIGRATIONS).at(-1), made_at: timestamp() };
    // A database that takes no more writes is one that most needs its backup.
    await listBackup(db, header.made_at).catch(() => {});
    return withSnapshot(db, async snapshot => {
      // The file takes its name only once it is whole and on disk.
      await withPartialFile(settings, path, async partial => {
        await writeBackupFile(partial, header, pagesOf(snapshot, Object.keys(TABLES)));
        await rename(partial, path);
        await syncToDisk(path);
      });
      return countRecords(snapshot);
    });
  }).catch(explain('No backup was made'));
};
