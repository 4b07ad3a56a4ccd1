// The players and venues inside a Match. A few matches look theirs up in place. A page names the
// same ones again and again, so it leaves gaps, and each is then looked up once.

import { sql } from 'kysely';

import { DELETED_PLAYER } from '../../../../rules/players.js';
import { isAmong } from '../../db/id-lists.js';
import { boolean, literal, object, string, textOf, word } from '../../db/json.js';
import { prepared } from '../../db/prepared.js';

// JSON holds a tab only as an escape, so no name or note can pass for a gap.
const GAP_EDGE = '\t';

const FIELDS = {
  profiles: db => ({
    id: word(sql`id`),
    display_name: string(db, sql`coalesce(display_name, ${sql.lit(DELETED_PLAYER)})`),
    deleted: boolean(sql`deleted`),
  }),
  venues: db => ({
    id: word(sql`id`),
    name: string(db, sql`name`),
    city: string(db, sql`city`),
    country: string(db, sql`country`),
  }),
};

const selectSummary = (db, table) =>
  db.selectFrom(table).select(textOf(object(FIELDS[table](db))).as('json'));

/** The summary of a row of `profiles` or `venues`, as a value of db/json.js. */
export const summaryInPlace = (db, table, id) =>
  literal(selectSummary(db, table).where(`${table}.id`, '=', id));

/** Stands where that summary belongs, until `fillGaps`. */
export const gapForSummary = (db, table, id) => [`${GAP_EDGE}${table} `, id, GAP_EDGE];

const findSummaries = prepared((db, $) => {
  const from = table =>
    selectSummary(db, table)
      .select(sql`${sql.lit(`${table} `)} || id`.as('gap'))
      .where(isAmong(db, 'id', $[table]));
  return from('profiles').unionAll(from('venues'));
});

const summariesFor = async (db, gaps) => {
  const ids = { profiles: [], venues: [] };
  for (const gap of gaps) {
    const [table, id] = gap.split(' ');
    ids[table].push(id);
  }
  const rows = await findSummaries(db, {
    profiles: JSON.stringify(ids.profiles),
    venues: JSON.stringify(ids.venues),
  });
  return new Map(rows.map(({ gap, json }) => [gap, json]));
};

/** Every gap finds its row, since no profile or venue is ever removed. */
export const fillGaps = async (db, texts) => {
  // Every second piece is a gap.
  const split = texts.map(text => text.split(GAP_EDGE));
  const gaps = new Set();
  for (const pieces of split) {
    for (let index = 1; index < pieces.length; index += 2) gaps.add(pieces[index]);
  }
  const summaries = await summariesFor(db, gaps);
  return split.map(pieces =>
    pieces.reduce((text, piece, index) => text + (index % 2 ? summaries.get(piece) : piece)),
  );
};
