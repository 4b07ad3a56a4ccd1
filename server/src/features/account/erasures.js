// The part of a deletion that no transaction can hold. It runs only for deletions that have
// committed, and stays on record until it is done, so a crash delays it but cannot lose it.

import { open } from 'node:fs/promises';
import { dirname } from 'node:path';

import { removeStaleCopies } from '../../db/stale-copies.js';
import { removeMailOf } from '../../mail/mailer.js';

const withSync = async (path, flags, work) => {
  const file = await open(path, flags, 0o600);
  try {
    await work?.(file);
    await file.sync();
  } finally {
    await file.close();
  }
};

/** Adds to the ids that a restore must delete again. A reader skips any line that is not an id. */
const recordDeletedIds = async (path, ids) => {
  // Starting on a new line keeps these clear of one that a full disk tore.
  await withSync(path, 'a', file => file.appendFile(`\n${ids.join('\n')}\n`));
  // A new file lasts only once its folder is synced, which Windows neither needs nor allows.
  if (process.platform !== 'win32') await withSync(dirname(path), 'r');
};

export const finishErasures = async (db, { deletedIdsFile, mailDir }) => {
  const pending = await db.selectFrom('pending_erasures').select('player_id').execute();
  const ids = pending.map(row => row.player_id);
  if (ids.length === 0) return;

  await recordDeletedIds(deletedIdsFile, ids);
  for (const id of ids) await removeMailOf(mailDir, id);
  await removeStaleCopies(db);
  for (const id of ids) {
    await db.deleteFrom('pending_erasures').where('player_id', '=', id).execute();
  }
};
