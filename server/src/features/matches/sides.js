import { sql } from 'kysely';

const side = (db, mine, theirs) =>
  db
    .selectFrom('matches')
    .selectAll()
    .select([`${mine}_id as player_id`, `${mine}_seq as seq`, `${theirs}_id as rival_id`]);

/**
 * Each match twice, once from each player's side, as the table `sides`. Asked for one `player_id`,
 * both databases merge two index scans, where `recorder_id = ? or opponent_id = ?` would sort the
 * player's whole career.
 */
export const matchSides = db =>
  side(db, 'recorder', 'opponent')
    .unionAll(side(db, 'opponent', 'recorder'))
    .as('sides');

/** For statements that touch all of a player's matches anyway. */
export const playedBy = playerId => sql`(recorder_id = ${playerId} or opponent_id = ${playerId})`;

export const rivalIdsOf = async (db, playerId) => {
  const rows = await db
    .selectFrom(matchSides(db))
    .select('rival_id')
    .distinct()
    .where('player_id', '=', playerId)
    .execute();
  return rows.map(row => row.rival_id);
};

const currentSeq = column =>
  sql`coalesce((select seq from profiles where profiles.id = ${sql.ref(column)}), 0)`;

/** Puts all of a player's matches into both players' feeds. Every rival must be locked. */
export const announceMatchesOf = (trx, playerId) =>
  trx
    .updateTable('matches')
    .set({ recorder_seq: currentSeq('recorder_id'), opponent_seq: currentSeq('opponent_id') })
    .where(playedBy(playerId))
    .execute();
