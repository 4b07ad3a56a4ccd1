import { mkdirSync } from 'node:fs';

import { Kysely } from 'kysely';

import { OperatorError, reasonOf } from '../operator-error.js';
import { migrate } from './migrate.js';

// Only the driver in use is loaded, which shortens the start.
const dialectFor = async ({ databaseUrl, databaseFile }) =>
  databaseUrl
    ? (await import('./postgres.js')).postgresDialect(databaseUrl)
    : (await import('./sqlite.js')).sqliteDialect(databaseFile);

const makeDataDir = dataDir => {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`Cannot use DATA_DIR: ${reasonOf(error)}`);
  }
};

/** The database that the storage settings name, migrated, as a Kysely. Close it with `destroy`. */
export const openDatabase = async settings => {
  makeDataDir(settings.dataDir);
  let db;
  try {
    db = new Kysely({ dialect: await dialectFor(settings) });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const name = settings.databaseUrl ? 'the database at DATABASE_URL' : settings.databaseFile;
    throw new OperatorError(`Cannot open ${name}: ${reasonOf(error)}`);
  }
};

/** Runs `work(db)` on a connection of its own. */
export const usingDatabase = async (settings, work) => {
  const db = await openDatabase(settings);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
