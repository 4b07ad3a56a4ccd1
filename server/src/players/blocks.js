import { preparedRow } from '../db/prepared.js';

const findBlock = preparedRow((db, $) =>
  db
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocker_id', '=', $.blockerId)
    .where('blocked_id', '=', $.blockedId),
);

export const hasBlocked = async (db, blockerId, blockedId) =>
  Boolean(await findBlock(db, { blockerId, blockedId }));

export const listBlocked = (db, blockerId) =>
  db
    .selectFrom('blocks')
    .innerJoin('profiles', 'profiles.id', 'blocks.blocked_id')
    .select(['id', 'display_name'])
    .where('blocker_id', '=', blockerId)
    .orderBy('name_key')
    .orderBy('id')
    .execute();

export const insertBlock = (trx, blockerId, blockedId) =>
  trx
    .insertInto('blocks')
    .values({ blocker_id: blockerId, blocked_id: blockedId })
    .onConflict(conflict => conflict.doNothing())
    .execute();

export const removeBlock = (trx, blockerId, blockedId) =>
  trx
    .deleteFrom('blocks')
    .where('blocker_id', '=', blockerId)
    .where('blocked_id', '=', blockedId)
    .execute();
