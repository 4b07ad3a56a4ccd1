import { existsSync } from 'node:fs';

import { usingDatabase } from '../db/open.js';
import { readStorageSettings } from '../settings.js';
import { explain, OperatorError } from '../utils/operator-error.js';

/** Where the server's database is. */
export const existingStorage = () => {
  const settings = readStorageSettings(process.env);
  // With the wrong DATA_DIR, an empty new database would pass for "nothing found".
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  }
  return settings;
};

/**
 * Runs `work({ db, settings })` on the server's database, which may be in use meanwhile.
 * `failure` opens the line that says what went wrong.
 */
export const withDatabase = (failure, work) => {
  const settings = existingStorage();
  return usingDatabase(settings, db => work({ db, settings })).catch(explain(failure));
};
