// The ids of deleted accounts are also kept in a file outside the database, one to a line, so that
// restoring an older backup can delete them again.

import { existsSync } from 'node:fs';
import { appendFile, readFile } from 'node:fs/promises';

import { isId } from '../../../../rules/fields.js';
import { syncToDisk } from '../../utils/disk.js';

export const recordDeletedIds = async (path, ids) => {
  // Starting on a new line keeps these clear of one that a full disk tore.
  await appendFile(path, ids.map(id => `\n${id}\n`).join(''), { mode: 0o600 });
  await syncToDisk(path);
};

/**
 * Adds to the file the deletions that only the database knows, such as another machine's.
 * Returns all of the ids, as a Set.
 */
export const gatherDeletedIds = async (db, path) => {
  const text = existsSync(path) ? await readFile(path, 'utf8') : '';
  const recorded = new Set(text.split(/\s+/).filter(isId));
  const deleted = await db.selectFrom('profiles').select('id').where('deleted', '=', 1).execute();
  const missing = deleted.map(({ id }) => id).filter(id => !recorded.has(id));
  await recordDeletedIds(path, missing);
  return new Set([...recorded, ...missing]);
};
