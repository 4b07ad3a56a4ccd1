import { existsSync } from 'node:fs';

import { openDatabase } from '../db/open.js';
import { OperatorError } from '../operator-error.js';
import { readStorageSettings } from '../settings.js';

/** Runs `work({ db, settings })` on the server's database, which may be in use meanwhile. */
export const withDatabase = async work => {
  const settings = readStorageSettings(process.env);
  // With the wrong DATA_DIR, an empty new database would pass for "nothing found".
  if (!settings.databaseUrl && !existsSync(settings.databaseFile)) {
    throw new OperatorError(`There is no database in ${settings.dataDir}. Check DATA_DIR.`);
  }
  const db = await openDatabase(settings);
  try {
    return await work({ db, settings });
  } finally {
    await db.destroy();
  }
};
