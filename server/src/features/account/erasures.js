// The part of a deletion that no transaction can hold. It runs only for deletions that have
// committed, and stays on record until it is done, so a crash delays it but cannot lose it.

import { removeStaleCopies } from '../../db/stale-copies.js';
import { removeMailOf } from '../../mail/transports.js';
import { recordDeletedIds } from './deleted-ids.js';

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
