// SQLite commits to its write-ahead log, and by itself copies that into the database file only every
// 64 MB. Whoever copies "the database" of a small club would get none of it.

import { stat } from 'node:fs/promises';

import { hasDatabaseFile } from '../settings.js';
import { checkpoint } from './stale-copies.js';
import { MINUTE } from './values.js';

const IDLE_MS = 500;
const MAX_LAG_MS = MINUTE;
// This much is copied in a few milliseconds, which is not worth a thread.
const SMALL_LOG_BYTES = 1024 * 1024;

const emptyLog = async db => (await checkpoint(db, 'passive')) && checkpoint(db, 'truncate');

/** The chore that brings the file up to date once writes pause, or after a minute if they don't. */
export const keepingFileCurrent = (db, settings) => {
  let currentAt = Date.now();

  return async () => {
    if (!hasDatabaseFile(settings)) return;
    const { size, mtimeMs } = await stat(`${settings.databaseFile}-wal`);
    if (size > 0) {
      const isIdle = Date.now() - mtimeMs > IDLE_MS;
      if (!isIdle && Date.now() - currentAt < MAX_LAG_MS) return;
      // A busy server keeps the log's space, since commits that grow a file are slower.
      const copy = isIdle ? emptyLog : on => checkpoint(on, 'passive');
      await (size > SMALL_LOG_BYTES ? db.longWrite(copy) : copy(db));
    }
    currentAt = Date.now();
  };
};
