import Database from 'better-sqlite3';
import { SqliteAdapter, SqliteIntrospector, SqliteQueryCompiler } from 'kysely';

import { createSqliteDriver } from './sqlite-driver.js';

const PRAGMAS = [
  // Deleted text is overwritten, which only helps if it has been so since the file was made.
  'secure_delete = on',
  'journal_mode = wal',
  // In WAL mode the default does not sync at each commit.
  'synchronous = full',
  'foreign_keys = on',
  // 8 MB holds the indexes' upper levels; the system's own cache serves the rest.
  'cache_size = -8000',
  // Fewer, larger checkpoints copy a busy page once instead of many times. This is 64 MB.
  'wal_autocheckpoint = 16000',
];

/** Makes Kysely migrate in one transaction, which is also the lock between two processes. */
class TransactionalAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

export const sqliteDialect = file => {
  const sqlite = new Database(file);
  for (const pragma of PRAGMAS) sqlite.pragma(pragma);
  return {
    createAdapter: () => new TransactionalAdapter(),
    createDriver: () => createSqliteDriver(sqlite),
    createIntrospector: db => new SqliteIntrospector(db),
    createQueryCompiler: () => new SqliteQueryCompiler(),
  };
};
