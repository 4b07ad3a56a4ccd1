import { existsSync } from 'node:fs';

import { sql } from 'kysely';

import { isSqlite } from '../db/dialect.js';
import { startNewEpoch } from '../db/epoch.js';
import { MIGRATIONS } from '../db/migrate.js';
import { usingDatabase } from '../db/open.js';
import { rewriteDatabase } from '../db/stale-copies.js';
import { gatherDeletedIds } from '../features/account/deleted-ids.js';
import { applyDeletionRules } from '../features/account/deletion-rules.js';
import { finishErasures } from '../features/account/erasures.js';
import { explain, OperatorError } from '../operator-error.js';
import { withExclusiveAccess } from './exclusive-access.js';
import { readBackupFile } from './file.js';
import { countRecords, TABLES } from './tables.js';

const ensureSafeToFill = async (trx, { deletedIdsFile }, replace) => {
  const isEmpty = !(await trx.selectFrom('profiles').select('id').limit(1).executeTakeFirst());
  if (!isEmpty && !replace) {
    throw new OperatorError('The database is not empty. Add --replace to discard what it holds.');
  }
  // Making a backup also makes this file, so it is never missing for want of deletions.
  if (!existsSync(deletedIdsFile)) {
    throw new OperatorError(
      `${deletedIdsFile} is missing. Copy it from the old DATA_DIR, or deleted accounts come back.`,
    );
  }
};

const insertPage = (trx, { table, columns, rows }) =>
  sql`insert into ${sql.id(table)} (${sql.join(columns.map(column => sql.id(column)))})
      values ${sql.join(rows.map(row => sql`(${sql.join(row)})`))}`.execute(trx);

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
  for (const table of ['epoch', ...Object.keys(TABLES)].reverse()) {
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

const load = async (trx, settings, path) => {
  const deletedIds = await gatherDeletedIds(trx, settings.deletedIdsFile);
  const contents = readBackupFile(path);
  try {
    const { migration, made_at: madeAt } = (await contents.next()).value;
    await rebuild(trx, migration, contents);
    await startNewEpoch(trx);
    const deletedAgain = await deleteAgain(trx, deletedIds);
    return { madeAt, deletedAgain, ...(await countRecords(trx)) };
  } finally {
    await contents.return();
  }
};

/**
 * Makes the database what it was at the backup, but for the accounts deleted since. It is one
 * transaction, so a failure changes nothing. Returns `{ madeAt, accounts, matches, deletedAgain }`.
 */
export const restore = (settings, path, { replace = false } = {}) =>
  usingDatabase(
    settings,
    async db => {
      const restored = await withExclusiveAccess(db, async trx => {
        await ensureSafeToFill(trx, settings, replace);
        return load(trx, settings, path);
      }).catch(explain('Nothing was restored'));

      await finishErasures(db, settings)
        .then(() => rewriteDatabase(db))
        .catch(explain('The backup is restored, but "compact" has yet to erase deleted rows'));
      return restored;
    },
    { patienceMs: 2000 },
  );
