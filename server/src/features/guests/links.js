// The record of which matches went from which guest to which player.

import { sql } from 'kysely';

import { guestKey } from '../../../../rules/guests.js';
import { FORMER_PLAYER } from '../../../../rules/imports.js';
import { playerTag } from '../../../../rules/players.js';
import { idsIn } from '../../db/id-lists.js';
import { prepared } from '../../db/prepared.js';
import { DAY, timestamp } from '../../db/values.js';

const KEPT_ONCE_SETTLED = 30 * DAY;

// Looked up by id alone. Offered the pair's index, PostgreSQL scans the rivalry for each match.
const IS_UNDOABLE = sql`((
  select matches.recorder_id = linked_matches.recorder_id
    and opponent_id = player_id and status <> 'approved'
  from matches where id = match_id
) is true)`;

// The WHERE keeps SQLite from reading ON CONFLICT as part of a join.
const insertLinks = prepared((db, $) =>
  db
    .insertInto('linked_matches')
    .columns(['recorder_id', 'match_id', 'player_id', 'invited', 'linked_at', 'guest_name'])
    .expression(
      sql`select ${$.actorId}, value, ${$.playerId}, cast(${$.invited} as integer), ${$.now}, coalesce(
        (select guest_name from matches where matches.id = value and recorder_id = ${$.actorId}),
        ${$.name}
      ) from ${idsIn(db, $.ids)} where true`,
    )
    .onConflict(conflict =>
      conflict.columns(['recorder_id', 'match_id']).doUpdateSet(({ ref }) => ({
        player_id: ref('excluded.player_id'),
        guest_name: ref('excluded.guest_name'),
        invited: ref('excluded.invited'),
        linked_at: ref('excluded.linked_at'),
      })),
    ),
);

/** Notes each match's guest, before it loses them. One that has yet to arrive is noted as `name`. */
export const storeLinks = ({ trx, actorId }, ids, { playerId, name, invited = false }) =>
  insertLinks(trx, {
    actorId,
    playerId,
    name,
    ids: JSON.stringify(ids),
    invited: Number(invited),
    now: timestamp(),
  });

/** One for each guest and player, the latest first. `unapproved` counts what an undo would take back. */
export const listLinks = async (db, recorderId) => {
  const rows = await db
    .selectFrom('linked_matches')
    .select([
      'player_id',
      'guest_name',
      db.fn.max('invited').as('invited'),
      db.fn.max('linked_at').as('linked_at'),
      db.fn.countAll().filterWhere(IS_UNDOABLE).as('unapproved'),
    ])
    .where('recorder_id', '=', recorderId)
    .groupBy(['player_id', 'guest_name'])
    .orderBy('linked_at', 'desc')
    .orderBy('guest_name')
    .execute();

  const links = new Map();
  for (const row of rows) {
    const key = `${row.player_id} ${guestKey(row.guest_name)}`;
    const link = links.get(key) ?? { ...row, unapproved: 0 };
    links.set(key, {
      ...link,
      invited: Boolean(link.invited || row.invited),
      unapproved: link.unapproved + row.unapproved,
    });
  }
  return [...links.values()];
};

/** Forgets a link's unapproved matches, and returns their ids. */
export const takeUndoable = async ({ trx, actorId }, playerId, name) => {
  const isOfPair = eb => eb.and({ recorder_id: actorId, player_id: playerId });
  const rows = await trx
    .selectFrom('linked_matches')
    .select('guest_name')
    .distinct()
    .where(isOfPair)
    .execute();
  const spellings = rows
    .map(row => row.guest_name)
    .filter(spelling => guestKey(spelling) === guestKey(name));
  if (spellings.length === 0) return [];
  const taken = await trx
    .deleteFrom('linked_matches')
    .where(isOfPair)
    .where('guest_name', 'in', spellings)
    .where(IS_UNDOABLE)
    .returning('match_id')
    .execute();
  return taken.map(row => row.match_id);
};

/**
 * For an account's deletion. Matches that went to the wrong person can still be taken back, but under
 * a new name, since the guest's would say who the deleted player was.
 */
export const eraseLinks = async (trx, { id }) => {
  await trx.deleteFrom('linked_matches').where('recorder_id', '=', id).execute();
  await trx
    .deleteFrom('linked_matches')
    .where('player_id', '=', id)
    .where(eb => eb.not(IS_UNDOABLE))
    .execute();
  await trx
    .updateTable('linked_matches')
    .set({ guest_name: `${FORMER_PLAYER} ${playerTag(id)}` })
    .where('player_id', '=', id)
    .execute();
};

export const removeSettledLinks = db =>
  db
    .deleteFrom('linked_matches')
    .where('linked_at', '<', timestamp(-KEPT_ONCE_SETTLED))
    .where(eb => eb.not(IS_UNDOABLE))
    .execute();
