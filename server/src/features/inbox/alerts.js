import { sql } from 'kysely';

import { ALERT_RESULT_FIELDS } from '../../../../rules/alerts.js';
import { isAmong, membersOf } from '../../db/id-lists.js';
import { prepared, preparedRow, rowLimit } from '../../db/prepared.js';
import { newId, timestamp } from '../../db/values.js';
import { cutPage, isCursorInteger, isCursorText, MAX_INTEGER } from '../../http/paging.js';
import { selectBlock } from '../../players/blocks.js';
import { seqOf } from '../../players/locks.js';

export const ALERT_CURSOR = [isCursorInteger, isCursorText];

// A literal, since only then can a planner tell that the index of unread alerts applies.
const IS_UNREAD = sql`read = 0`;

/** Inserts an alert for each row of `matches`, which keeps that match's result as it stands. */
const insertFor = (db, $, matches, id) =>
  db
    .insertInto('alerts')
    .columns(['id', 'user_id', 'seq', 'kind', 'created_at', 'match_id', ...ALERT_RESULT_FIELDS])
    .expression(
      matches
        .where(sql`not exists ${selectBlock(db, $.playerId, $.actorId)}`)
        .select([
          sql`${id}, ${$.playerId}, cast(${$.seq} as integer), ${$.kind}, ${$.now}`.as('now'),
          'matches.id',
          ...ALERT_RESULT_FIELDS,
        ]),
    );

const insertAlert = prepared((db, $) =>
  insertFor(db, $, db.selectFrom('matches').where('matches.id', '=', $.matchId), $.id),
);

const insertAlerts = prepared((db, $) => {
  const matches = db
    .selectFrom(membersOf(db, $.matchIds))
    .innerJoin('matches', 'matches.id', 'listed.value');
  return insertFor(db, $, matches, sql.ref('listed.key'));
});

const findPage = prepared((db, $) =>
  db
    .selectFrom('alerts')
    .select(['id', 'seq', 'match_id', 'kind', 'read', 'created_at', ...ALERT_RESULT_FIELDS])
    .where('user_id', '=', $.playerId)
    .where(sql`(seq, id) < (${$.seq}, ${$.id})`)
    .orderBy('seq', 'desc')
    .orderBy('id', 'desc')
    .limit(rowLimit($.limit)),
);

export const selectUnreadCount = (db, playerId) =>
  db
    .selectFrom('alerts')
    .select(db.fn.countAll().as('count'))
    .where('user_id', '=', playerId)
    .where(IS_UNREAD);

const findUnreadCount = preparedRow((db, $) => selectUnreadCount(db, $.playerId));

const setMatchRead = prepared((db, $) =>
  db
    .updateTable('alerts')
    .set({ read: 1 })
    .where('match_id', '=', $.matchId)
    .where('user_id', '=', $.playerId),
);

// Comparing the player as an expression keeps SQLite to the index by match.
const isFor = playerId => sql`user_id || '' = ${playerId}`;

const setMatchesRead = prepared((db, $) =>
  db
    .updateTable('alerts')
    .set({ read: 1 })
    .where(isAmong(db, 'match_id', $.matchIds))
    .where(isFor($.playerId)),
);

const deleteUnreadResult = prepared((db, $) =>
  db
    .deleteFrom('alerts')
    .where('match_id', '=', $.matchId)
    .where(isFor($.playerId))
    .where('kind', '=', 'new_result')
    .where(IS_UNREAD),
);

const deleteAlerts = prepared((db, $) =>
  db.deleteFrom('alerts').where(isAmong(db, 'match_id', $.matchIds)),
);

const raise = (insert, change, playerId, values) => {
  if (!playerId) return null;
  const { trx, actorId } = change;
  return insert(trx, {
    actorId,
    playerId,
    seq: seqOf(change, playerId),
    now: timestamp(),
    ...values,
  });
};

/**
 * Alerts a player to the actor's move, unless they are a guest or have blocked the actor. The move
 * must be stored first, since the alert keeps the result that it finds.
 */
export const raiseAlert = (change, playerId, matchId, kind) =>
  raise(insertAlert, change, playerId, { id: newId(), matchId, kind });

/** `raiseAlert` for any number of matches, in one statement. */
export const raiseAlerts = (change, playerId, matchIds, kind) => {
  const byAlertId = Object.fromEntries(matchIds.map(matchId => [newId(), matchId]));
  return raise(insertAlerts, change, playerId, { matchIds: JSON.stringify(byAlertId), kind });
};

/** A page of the player's alerts, newest first. */
export const alertPage = async (db, playerId, { limit, after = [MAX_INTEGER, ''] }) => {
  const found = await findPage(db, { playerId, seq: after[0], id: after[1], limit: limit + 1 });
  const page = cutPage(found, limit, alert => [alert.seq, alert.id]);
  const rows = page.rows.map(({ seq: _, ...alert }) => ({ ...alert, read: Boolean(alert.read) }));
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

/** Marks the player's alerts: all, or those about one match, or those raised `until` a moment. */
export const markRead = (trx, playerId, { match_id, until }) =>
  trx
    .updateTable('alerts')
    .set({ read: 1 })
    .where('user_id', '=', playerId)
    .where(IS_UNREAD)
    .$if(Boolean(match_id), query => query.where('match_id', '=', match_id))
    .$if(Boolean(until), query => query.where('created_at', '<=', until))
    .execute();

export const markMatchRead = (trx, playerId, matchId) => setMatchRead(trx, { playerId, matchId });

export const markMatchesRead = (trx, playerId, matchIds) =>
  setMatchesRead(trx, { playerId, matchIds: JSON.stringify(matchIds) });

export const removeUnreadResult = (trx, playerId, matchId) =>
  deleteUnreadResult(trx, { playerId, matchId });

export const removeAlertsOfMatches = (trx, matchIds) =>
  deleteAlerts(trx, { matchIds: JSON.stringify(matchIds) });

export const removeAlerts = (trx, matchId) => removeAlertsOfMatches(trx, [matchId]);
