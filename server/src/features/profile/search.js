import { sql } from 'kysely';

import { MAX_PLAYERS_FOUND } from '../../../../rules/players.js';
import { searchKey, searchText } from '../../../../rules/search.js';
import { hasEveryWord, hasExactName, nameIndex, startsWith } from '../../db/name-index.js';
import { prepared } from '../../db/prepared.js';

export const playerIndex = nameIndex('profiles', 'player_fragments');

/** The columns by which a name is found. A deleted player has none. */
export const nameColumns = name => ({
  name_key: name && searchKey(name),
  search_text: name && searchText([name]),
});

/** Has searches find a player by this name and no earlier one. Null leaves no trace of any. */
export const indexPlayerName = async (trx, playerId, name) => {
  const isPlayer = sql`id = ${playerId}`;
  await playerIndex.remove(trx, isPlayer);
  await trx.updateTable('profiles').set(nameColumns(name)).where(isPlayer).execute();
  await playerIndex.add(trx, isPlayer);
};

const IS_APPROVED = sql`status = 'approved'`;

/** The ids of the player's rivals in the matches that fit a condition. */
const rivalIds = ($, matches = sql`true`) => sql`(
  select opponent_id as id from matches
  where recorder_id = ${$.playerId} and opponent_id is not null and ${matches}
  union
  select recorder_id from matches where opponent_id = ${$.playerId} and ${matches}
)`;

// Asked of each candidate, so that it costs the same however long the player's career is.
const hasPlayed = $ => {
  const confirmed = (recorder, opponent) =>
    sql`(select 1 from matches where recorder_id = ${recorder} and opponent_id = ${opponent} and ${IS_APPROVED} limit 1)`;
  const other = sql.ref('profiles.id');
  return sql`coalesce(${confirmed($.playerId, other)}, ${confirmed(other, $.playerId)}, 0)`;
};

const isNameable = $ => sql`(
  visibility <> 'private' and id <> ${$.playerId}
  and id not in (select blocker_id from blocks where blocked_id = ${$.playerId})
)`;

const selectFound = (db, $) =>
  db
    .selectFrom('profiles')
    .where(hasEveryWord($))
    .where(isNameable($))
    .limit(sql.lit(MAX_PLAYERS_FOUND));

const homeVenue = column =>
  sql`(select ${sql.ref(column)} from venues where venues.id = home_venue_id)`.as(column);

const selectBest = (db, $, candidates) =>
  selectFound(db, $)
    .select(['id', 'display_name', 'country', 'region', 'visibility', 'home_venue_id'])
    .select([homeVenue('name'), homeVenue('city')])
    .select(hasPlayed($).as('has_played'))
    .where('id', 'in', candidates)
    .orderBy(hasExactName($), 'desc')
    // Among many namesakes, the one already played must not fall off the list.
    .orderBy('has_played', 'desc')
    .orderBy(startsWith('name_key', $.key), 'desc')
    .orderBy('name_key')
    .orderBy('id');

const findAmongFew = prepared((db, $) => selectBest(db, $, playerIndex.candidates($)));

// Only past opponents and the alphabetically first of the others can make the list.
const findAmongMany = prepared((db, $) => {
  const first = selectFound(db, $).select('id').orderBy('name_key').orderBy('id');
  const candidates = sql`(
    select id from ${first.where(startsWith('name_key', $.key))} as beginning
    union all select id from ${first.where('name_key', '=', $.otherKey)} as respelt
    union all select id from ${first} as anywhere
    union all select id from ${rivalIds($, IS_APPROVED)} as played
  )`;
  return selectBest(db, $, candidates);
});

const findUnavailable = prepared((db, $) =>
  db
    .selectFrom('profiles')
    .select('id')
    .where('id', 'in', rivalIds($))
    .where(sql`not ${isNameable($)}`)
    .orderBy('id'),
);

const asSeenByStranger = ({ id, display_name, country }) => ({ id, display_name, country });

const inFull = row => ({
  ...asSeenByStranger(row),
  region: row.region,
  home_venue: row.home_venue_id && { id: row.home_venue_id, name: row.name, city: row.city },
});

/** The best matches for a typed name among those whom this player may name as an opponent. */
export const searchPlayers = async (db, playerId, query) => {
  const plan = query && (await playerIndex.plan(db, query));
  if (!plan) return [];
  const rows = await (plan.isNarrow ? findAmongFew : findAmongMany)(db, {
    ...plan.values,
    playerId,
  });
  return rows.map(row =>
    row.visibility === 'public' || row.has_played ? inFull(row) : asSeenByStranger(row),
  );
};

/** The ids of past opponents who have gone private or blocked this player, without saying which. */
export const unavailableRivals = async (db, playerId) =>
  (await findUnavailable(db, { playerId })).map(({ id }) => id);
