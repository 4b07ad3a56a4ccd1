import { preparedRow } from '../db/prepared.js';

export const selectBlock = (db, blockerId, blockedId) =>
  db
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId);

export const selectBlockersOf = (db, blockedId) =>
  db.selectFrom('blocks').select('blocker_id').where('blocked_id', '=', blockedId);

const findBlock = preparedRow((db, $) => selectBlock(db, $.blockerId, $.blockedId));

export const hasBlocked = async (db, blockerId, blockedId) =>
  Boolean(await findBlock(db, { blockerId, blockedId }));

/** Each under the name that they had when they were blocked. */
export const listBlocked = async (db, blockerId) => {
  const players = await db
    .selectFrom('blocks')
    .select(['blocked_id as id', 'blocked_name as display_name'])
    .where('blocker_id', '=', blockerId)
    .orderBy('blocked_id')
    .execute();
  return players.sort((a, b) => a.display_name.localeCompare(b.display_name, 'en'));
};

export const insertBlock = (trx, blockerId, blockedId) =>
  trx
    .insertInto('blocks')
    .values({
      blocker_id: blockerId,
      blocked_id: blockedId,
      blocked_name: trx.selectFrom('profiles').select('display_name').where('id', '=', blockedId),
    })
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const removeBlock = (trx, blockerId, blockedId) =>
  trx
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
