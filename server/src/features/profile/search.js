import { sql } from 'kysely';

import { MAX_PLAYERS_FOUND } from '../../../../rules/players.js';
import { prepared } from '../../db/prepared.js';
import { matchSides } from '../matches/sides.js';

const findPlayers = prepared((db, $) => {
  const confirmedRivals = db
    .selectFrom(matchSides(db))
    .select('rival_id')
    .where('player_id', '=', $.playerId)
    .where('status', '=', 'approved');
  const blockers = db
    .selectFrom('blocks')
    .select('blocker_id')
    .where('blocked_id', '=', $.playerId);

  return (
    db
      .selectFrom('profiles as p')
      .leftJoin('venues as v', 'v.id', 'p.home_venue_id')
      .select(['p.id', 'display_name', 'p.country', 'region', 'visibility', 'home_venue_id'])
      .select(['v.name', 'v.city', eb => eb('p.id', 'in', confirmedRivals).as('has_played')])
      .where('p.name_key', 'like', sql`'%' || ${$.key} || '%'`)
      .where('visibility', '<>', 'private')
      .where('p.id', '<>', $.playerId)
      .where('p.id', 'not in', blockers)
      .orderBy(sql`p.name_key = ${$.key}`, 'desc')
      // Among many namesakes, the one already played must not fall off the list.
      .orderBy('has_played', 'desc')
      .orderBy(sql`p.name_key like ${$.key} || '%'`, 'desc')
      .orderBy('p.name_key')
      .orderBy('p.id')
      .limit(sql.lit(MAX_PLAYERS_FOUND))
  );
});

const asSeenByStranger = ({ id, display_name, country }) => ({ id, display_name, country });

const inFull = row => ({
  ...asSeenByStranger(row),
  region: row.region,
  home_venue: row.home_venue_id && { id: row.home_venue_id, name: row.name, city: row.city },
});

/** The best matches for a folded name among those whom this player may name as an opponent. */
export const searchPlayers = async (db, playerId, key) => {
  const rows = key ? await findPlayers(db, { playerId, key }) : [];
  return rows.map(row =>
    row.visibility === 'public' || row.has_played ? inFull(row) : asSeenByStranger(row),
  );
};
