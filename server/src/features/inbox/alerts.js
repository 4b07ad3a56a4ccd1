import { sql } from 'kysely';

import { prepared, preparedRow, rowLimit, slotsFor } from '../../db/prepared.js';
import { newId, timestamp } from '../../db/values.js';
import { cutPage, isCursorInteger, isCursorText, MAX_INTEGER } from '../../http/paging.js';
import { hasBlocked } from '../../players/blocks.js';
import { seqOf } from '../../players/locks.js';

export const ALERT_CURSOR = [isCursorInteger, isCursorText];

// A literal, since only then can a planner tell that the index of unread alerts applies.
const IS_UNREAD = sql`read = 0`;

const insertAlert = prepared((db, $) =>
  db
    .insertInto('alerts')
    .values(slotsFor($, ['id', 'user_id', 'seq', 'match_id', 'kind', 'created_at'])),
);

const findPage = prepared((db, $) =>
  db
    .selectFrom('alerts')
    .select(['id', 'seq', 'match_id', 'kind', 'read', 'created_at'])
    .where('user_id', '=', $.playerId)
    .where(sql`(seq, id) < (${$.seq}, ${$.id})`)
    .orderBy('seq', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit($.limit)),
);

const findUnreadCount = preparedRow((db, $) =>
  db
    .selectFrom('alerts')
    .select(db.fn.countAll().as('count'))
    .where('user_id', '=', $.playerId)
    .where(IS_UNREAD),
);

const setMatchRead = prepared((db, $) =>
  db
    .updateTable('alerts')
    .set({ read: 1 })
    .where('match_id', '=', $.matchId)
    .where('user_id', '=', $.playerId),
);

/** Alerts a player to the actor's move, unless they are a guest or have blocked the actor. */
export const raiseAlert = async (change, playerId, matchId, kind) => {
  if (!playerId || (await hasBlocked(change.trx, playerId, change.actorId))) return;
  await insertAlert(change.trx, {
    id: newId(),
    user_id: playerId,
    seq: seqOf(change, playerId),
    match_id: matchId,
    kind,
    created_at: timestamp(),
  });
};

/** A page of the player's alerts, newest first. */
export const alertPage = async (db, playerId, { limit, after = [MAX_INTEGER, ''] }) => {
  const found = await findPage(db, { playerId, seq: after[0], id: after[1], limit: limit + 1 });
  const page = cutPage(found, limit, alert => [alert.seq, alert.id]);
  const rows = page.rows.map(({ id, match_id, kind, read, created_at }) => ({
    id,
    match_id,
    kind,
    read: Boolean(read),
    created_at,
  }));
  return { rows, after: page.after };
};

export const countUnread = async (db, playerId) => (await findUnreadCount(db, { playerId })).count;

/** False if the player has no such alert. */
export const markAlertRead = async (trx, playerId, alertId) => {
  const { numUpdatedRows } = await trx
    .updateTable('alerts')
    .set({ read: 1 })
    .where('id', '=', alertId)
    .where('user_id', '=', playerId)
    .executeTakeFirst();
  return numUpdatedRows > 0;
};

export const markAllRead = (trx, playerId) =>
  trx
    .updateTable('alerts')
    .set({ read: 1 })
    .where('user_id', '=', playerId)
    .where(IS_UNREAD)
    .execute();

export const markMatchRead = (trx, playerId, matchId) => setMatchRead(trx, { playerId, matchId });

export const removeUnreadResult = (trx, playerId, matchId) =>
  trx
    .deleteFrom('alerts')
    .where('match_id', '=', matchId)
    .where('user_id', '=', playerId)
    .where('kind', '=', 'new_result')
    .where(IS_UNREAD)
    .execute();

export const removeAlerts = (trx, matchId) =>
  trx.deleteFrom('alerts').where('match_id', '=', matchId).execute();
