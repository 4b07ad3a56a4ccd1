import { sql } from 'kysely';

import { isSqlite } from '../../db/dialect.js';
import { prepared } from '../../db/prepared.js';
import { newId, timestamp } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { seqOf } from '../../players/locks.js';
import { memoize } from './memoize.js';
import { nameHashOf } from './name-hash.js';

const COUNTER_DIGITS = 4;

const ROW_COLUMNS = {
  id: 'text',
  guest_name: 'text',
  imported_name_hash: 'text',
  venue_id: 'text',
  played_on: 'text',
  recorder_games: 'integer',
  opponent_games: 'integer',
};

// One statement for any number of matches, which arrive as a JSON array of arrays.
const insertRows = prepared((db, $) => {
  const own = Object.fromEntries(
    Object.entries(ROW_COLUMNS).map(([column, type], index) => [
      column,
      sql.raw(`cast(value ->> ${index} as ${type})`),
    ]),
  );
  const values = {
    ...own,
    import_id: $.importId,
    recorder_id: $.actorId,
    recorder_seq: sql`cast(${$.seq} as integer)`,
    opponent_seq: sql.lit(0),
    status: sql.lit('pending'),
    declined: sql.lit(0),
    version: sql.lit(1),
    created_at: $.now,
    updated_at: $.now,
  };
  const rows = isSqlite(db) ? sql`jsonb_each(${$.rows})` : sql`jsonb_array_elements(${$.rows})`;
  return db
    .insertInto('matches')
    .columns(Object.keys(values))
    .expression(sql`select ${sql.join(Object.values(values))} from ${rows}`);
});

/** Returns a function that stores rows, each with its `venue_id`, as matches against guests. */
export const createMatchWriter = (change, importId) => {
  const { trx, actorId } = change;
  const shared = { importId, actorId, seq: seqOf(change, actorId), now: timestamp() };
  // Rising ids keep a day's matches in the file's order, and each lands at the end of its indexes.
  const stem = newId().slice(0, -COUNTER_DIGITS);
  let count = 0;
  const nextId = () => stem + (count++).toString(16).padStart(COUNTER_DIGITS, '0');
  const hashOf = memoize(nameHashOf);

  return rows => {
    const values = rows.map(row => [
      nextId(),
      row.opponent,
      hashOf(row.opponent),
      row.venue_id,
      row.played_on,
      row.my_games,
      row.their_games,
    ]);
    return insertRows(trx, { ...shared, rows: JSON.stringify(values) });
  };
};

/** `{ added }` for one of the actor's imports, or nothing. */
export const findImport = ({ trx, actorId }, id) =>
  trx
    .selectFrom('imports')
    .select('added')
    .where('id', '=', id)
    .where('player_id', '=', actorId)
    .executeTakeFirst();

export const insertImport = async ({ trx, actorId }, id, added) => {
  const inserted = await trx
    .insertInto('imports')
    .values({ id, player_id: actorId, added, created_at: timestamp() })
    .onConflict(conflict => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!inserted) throw new Refusal('id_taken');
};
