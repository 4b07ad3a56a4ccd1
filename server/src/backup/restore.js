import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import { isSqlite } from '../db/dialect.js';
import { startNewEpoch } from '../db/epoch.js';
import { hasPlayers, rememberDatabase } from '../db/last-database.js';
import { MIGRATIONS } from '../db/migrate.js';
import { usingDatabase } from '../db/open.js';
import { compact } from '../db/stale-copies.js';
import { gatherDeletedIds } from '../features/account/deleted-ids.js';
import { applyDeletionRules } from '../features/account/deletion-rules.js';
import { eraseOutsideDatabase } from '../features/account/erasures.js';
import { explain, OperatorError } from '../utils/operator-error.js';
import { withExclusiveAccess } from './exclusive-access.js';
import { readBackupFile } from './file.js';
import { applyNewerState, setNewerStateAside } from './newer-state.js';
import { insertPage } from './pages.js';
import { openPreviousDatabase } from './previous-database.js';
import { countRecords, TABLES, UNSAVED_TABLES } from './tables.js';

// A running server never lets go of a SQLite file, so there is no point in waiting long for it.
const IMPATIENT = { patienceMs: 2000 };

const ensureSafeToFill = async (trx, { deletedIdsFile }, replace) => {
  if (!replace && (await hasPlayers(trx))) {
    throw new OperatorError('The database is not empty. Add --replace to discard what it holds.');
  }
  // Making a backup also makes this file, so it is never missing for want of deletions.
  if (!existsSync(deletedIdsFile)) {
    throw new OperatorError(
      `${deletedIdsFile} is missing. Copy it from the old DATA_DIR, or deleted accounts come back.`,
    );
  }
};

/** SQLite builds an index in one go far faster than it keeps one up through a load. */
const fill = async (trx, pages) => {
  const declared = sql`select name, sql from sqlite_schema where type = 'index' and sql is not null`;
  const indexes = isSqlite(trx) ? (await declared.execute(trx)).rows : [];
  for (const { name } of indexes) await trx.schema.dropIndex(name).execute();
  for await (const page of pages) await insertPage(trx, page);
  for (const index of indexes) await sql.raw(index.sql).execute(trx);
};

/** Builds the schema that the backup had, fills it and migrates it on. */
const rebuild = async (trx, migration, pages) => {
  const names = Object.keys(MIGRATIONS);
  if (!names.includes(migration)) {
    throw new OperatorError('The backup is from a newer release. Upgrade squash-match-record.');
  }
  for (const table of [...Object.keys(TABLES), ...UNSAVED_TABLES].reverse()) {
    await trx.schema.dropTable(table).execute();
  }
  for (const name of names) {
    await MIGRATIONS[name].up(trx);
    if (name === migration) await fill(trx, pages);
  }
};

const deleteAgain = async (trx, ids) => {
  let count = 0;
  for (const id of ids) {
    const found = trx.selectFrom('accounts').selectAll().where('id', '=', id);
    const account = await found.executeTakeFirst();
    if (!account) continue;
    await applyDeletionRules(trx, account);
    count += 1;
  }
  return count;
};

const load = async (trx, settings, path, previous) => {
  if (previous) await gatherDeletedIds(previous, settings.deletedIdsFile);
  const deletedIds = await gatherDeletedIds(trx, settings.deletedIdsFile);
  // A database that was itself recovered from a copy may have some of them alive again.
  await (previous?.transaction().execute(other => deleteAgain(other, deletedIds)) ??
    deleteAgain(trx, deletedIds));
  await eraseOutsideDatabase(trx, settings);
  await setNewerStateAside(trx, previous);

  const contents = readBackupFile(path);
  try {
    const { migration, made_at: madeAt } = (await contents.next()).value;
    await rebuild(trx, migration, contents);
    await startNewEpoch(trx);
    const deletedAgain = await deleteAgain(trx, deletedIds);
    const keptNewerState = await applyNewerState(trx, madeAt);
    return { madeAt, deletedAgain, keptNewerState, ...(await countRecords(trx)) };
  } finally {
    await contents.return();
  }
};

const tidyUp = async (db, settings) => {
  await rememberDatabase(db, settings);
  await eraseOutsideDatabase(db, settings);
  await compact(db);
  await db.deleteFrom('pending_erasures').execute();
};

/**
 * Makes the database what it was at the backup, but for what newer-state.js keeps and the accounts
 * deleted since. It is one transaction, so a failure changes nothing.
 * Returns `{ madeAt, accounts, matches, deletedAgain, keptNewerState }`.
 */
export const restore = (settings, path, options = {}) => {
  const work = async db => {
    const previous = await openPreviousDatabase(db, settings, options.previous);
    const restored = await withExclusiveAccess(db, async trx => {
      await ensureSafeToFill(trx, settings, options.replace);
      return load(trx, settings, path, previous);
    })
      .catch(explain('Nothing was restored'))
      .finally(() => previous?.destroy());

    await tidyUp(db, settings).catch(
      explain('The backup is restored, but the server has yet to erase deleted rows'),
    );
    return restored;
  };
  return usingDatabase(settings, work, IMPATIENT);
};
