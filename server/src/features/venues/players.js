// Who depends on a venue, and how their phones hear that it has changed.

import { sql } from 'kysely';

import { announceProfiles } from '../../players/news.js';

/** The columns by which a match's history names a venue. */
const HISTORY = ['corrections', 'edits'].flatMap(table => [
  [table, 'venue_id'],
  [table, 'previous_venue_id'],
]);

const showsVenue = venueId => {
  const mentions = HISTORY.map(
    ([table, column]) =>
      sql`select match_id from ${sql.table(table)} where ${sql.ref(column)} = ${venueId}`,
  );
  const played = sql`select id from matches where venue_id = ${venueId}`;
  return sql`id in (${sql.join([played, ...mentions], sql` union all `)})`;
};

const selectMembers = (db, venueId) =>
  db.selectFrom('profiles').select('id').where('home_venue_id', '=', venueId);

/** The ids of the players whose matches or profiles show the venue. */
export const playerIdsAt = async (db, venueId) => {
  const side = column => db.selectFrom('matches').select(column).where(showsVenue(venueId));
  const rows = await selectMembers(db, venueId)
    .union(side('recorder_id'))
    .union(side('opponent_id'))
    .execute();
  return rows.map(({ id }) => id).filter(Boolean);
};

const seqOfSide = side =>
  sql`coalesce((select seq from profiles where profiles.id = ${sql.ref(`${side}_id`)}), 0)`;

/** Puts what shows the venue into its players' feeds. All of `playerIdsAt` must be locked. */
export const announceVenue = async (trx, venueId) => {
  await trx
    .updateTable('matches')
    .set({ recorder_seq: seqOfSide('recorder'), opponent_seq: seqOfSide('opponent') })
    .where(showsVenue(venueId))
    .execute();
  await announceProfiles(trx, selectMembers(trx, venueId));
};
