import { sql } from 'kysely';

import { Refusal } from '../../http/refusal.js';
import { withPlayersLocked } from '../../players/locks.js';
import { removeMatches } from '../matches/store.js';
import { findImport } from './store.js';
import { forgetInheritedPlaces, forgetUnusedPlaces } from './venues.js';

/**
 * The player's imports, newest first. Of those that each `added`, `matches` are left, from
 * `first_day` to `last_day`, and `removable` are still against guests.
 */
export const importsOf = (db, playerId) => {
  const left = db
    .selectFrom('matches')
    .select(({ fn }) => [
      'import_id',
      fn.countAll().as('matches'),
      fn.count('guest_name').as('removable'),
      fn.min('played_on').as('first_day'),
      fn.max('played_on').as('last_day'),
    ])
    .where('recorder_id', '=', playerId)
    .where('import_id', 'is not', null)
    .groupBy('import_id');
  return db
    .selectFrom('imports')
    .leftJoin(left.as('remaining'), 'import_id', 'imports.id')
    .select(['id', 'created_at', 'added', 'first_day', 'last_day'])
    .select(['matches', 'removable'].map(count => sql`coalesce(${sql.ref(count)}, 0)`.as(count)))
    .where('player_id', '=', playerId)
    .orderBy('created_at', 'desc')
    .execute();
};

/** Removes an import's matches that are still against guests. */
export const undoImport = (db, playerId, id) => {
  const work = async change => {
    if (!(await findImport(change, id))) throw new Refusal('not_found');
    const matches = await change.trx
      .selectFrom('matches')
      .select('id')
      .where('recorder_id', '=', playerId)
      .where('import_id', '=', id)
      .where('guest_name', 'is not', null)
      .execute();
    await removeMatches(
      change,
      null,
      matches.map(match => match.id),
    );
    await forgetUnusedPlaces(change.trx, playerId);
  };
  return db.longWrite(lane => withPlayersLocked(lane, playerId, () => [], work));
};

/** For an account's deletion, once its matches are settled: wipes all that its files left behind. */
export const eraseImports = async (trx, { id }) => {
  await trx
    .updateTable('matches')
    .set({ import_id: null, imported_name_hash: null })
    .where('recorder_id', '=', id)
    .where('import_id', 'is not', null)
    .execute();
  await trx
    .updateTable('matches')
    .set({ twin_name_hash: null })
    .where('opponent_id', '=', id)
    .where('twin_name_hash', 'is not', null)
    .execute();
  await trx.updateTable('profiles').set({ home_venue_id: null }).where('id', '=', id).execute();
  await forgetUnusedPlaces(trx, id);
  await forgetInheritedPlaces(trx);
  await trx.deleteFrom('imports').where('player_id', '=', id).execute();
};
