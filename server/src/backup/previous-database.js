import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

import { hasPlayers } from '../db/last-database.js';
import { openDatabase } from '../db/open.js';
import { isPostgresUrl } from '../settings.js';
import { OperatorError } from '../utils/operator-error.js';

/**
 * The database that was in use until now, where that is not the one being restored into: the file or
 * URL that is `named`, or else the SQLite file that a move to PostgreSQL leaves behind. May be null.
 */
export const openPreviousDatabase = async (db, settings, named) => {
  const { databaseUrl, databaseFile } = settings;
  if (!named) {
    const isMove = databaseUrl && existsSync(databaseFile) && !(await hasPlayers(db));
    return isMove ? openDatabase({ ...settings, databaseUrl: null }).catch(() => null) : null;
  }

  if (isPostgresUrl(named)) {
    if (named === databaseUrl) return null;
    return openDatabase({ ...settings, databaseUrl: named }, { name: 'the --previous database' });
  }
  const file = resolve(named);
  if (!existsSync(file)) throw new OperatorError(`--previous names ${file}, which is missing.`);
  if (!databaseUrl && file === databaseFile) return null;
  return openDatabase({ ...settings, databaseUrl: null, databaseFile: file });
};
