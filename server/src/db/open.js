import { mkdirSync } from 'node:fs';

import { OperatorError, reasonOf } from '../utils/operator-error.js';
import { Database } from './database.js';
import { ensureFileIsThere, ensureNotEmptied } from './last-database.js';
import { migrate } from './migrate.js';

// Only the driver in use is loaded, which shortens the start.
const connect = async ({ databaseUrl, databaseFile }, options) =>
  new Database(
    databaseUrl
      ? (await import('./postgres.js')).postgresEngine(databaseUrl, options)
      : (await import('./sqlite.js')).sqliteEngine(databaseFile, options),
  );

const makeDataDir = dataDir => {
  try {
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  } catch (error) {
    throw new OperatorError(`Cannot use DATA_DIR: ${reasonOf(error)}`);
  }
};

/** The database that the storage settings name, migrated, as a Kysely. Close it with `destroy`. */
export const openDatabase = async (settings, options = {}) => {
  makeDataDir(settings.dataDir);
  let db;
  try {
    db = await connect(settings, options);
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    if (error instanceof OperatorError) throw error;
    const name = settings.databaseUrl ? 'the database at DATABASE_URL' : settings.databaseFile;
    throw new OperatorError(`Cannot open ${options.name ?? name}: ${reasonOf(error)}`);
  }
};

/** As `openDatabase`, but never an empty one in place of the last, and no request can hang on it. */
export const openForServing = async settings => {
  ensureFileIsThere(settings);
  // Migrations may take their time, so they have a connection of their own. It closes last, since a
  // restore knows a running server by its connections.
  return usingDatabase(settings, async db => {
    await ensureNotEmptied(db, settings);
    return openDatabase(settings, { isServing: true });
  });
};

/** Runs `work(db)` on a connection of its own. */
export const usingDatabase = async (settings, work, options) => {
  const db = await openDatabase(settings, options);
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
