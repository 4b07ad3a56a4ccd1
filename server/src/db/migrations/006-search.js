import { sql } from 'kysely';

import { searchKey, searchText } from '../../../../rules/search.js';
import { cellNameOf } from '../../utils/grid.js';
import { isSqlite } from '../dialect.js';
import { nameIndex } from '../name-index.js';

const ROWS_PER_PAGE = 1000;

const fragmentsTable = (name, text, sqlite) => `create table ${name} (
  fragment ${text} not null,
  id ${text} not null,
  primary key (fragment, id)
) ${sqlite ? 'without rowid' : ''}`;

const tables = (text, sqlite) => [
  `alter table profiles add column search_text ${text}`,
  `alter table venues add column search_text ${text} not null default ''`,
  fragmentsTable('player_fragments', text, sqlite),
  fragmentsTable('venue_fragments', text, sqlite),

  // The smallest cell of the grid that holds the venue's position.
  `alter table venues add column cell ${text}`,
  // A match may name an unlisted venue, but no list or search shows it.
  'alter table venues add column listed integer not null default 1',
  `alter table venues add column merged_into ${text}`,
  // As JSON: what the venue was before its author first corrected it under other players' matches.
  `alter table venues add column known_as ${text}`,

  `alter table feedback add column player_id ${text}`,
  `alter table feedback add column venue_id ${text}`,

  'drop index venues_by_name',
  'drop index venues_by_position',
  'drop index venues_unplaced',
];

// With `search_text` in an index, a search passes over a row without reading it.
const INDEXES = [
  'create index venues_by_name on venues (name_key, id, search_text) where listed = 1',
  'create index venues_unplaced on venues (name_key, id, search_text) where listed = 1 and z is null',
  'create index venues_by_cell on venues (cell, search_text) where listed = 1',
  'create index venues_by_city on venues (city_key) where listed = 1',
  'create index profiles_by_name on profiles (name_key, id, search_text)',
  'create index profiles_by_home_venue on profiles (home_venue_id)',
  'create index matches_by_venue on matches (venue_id)',
  'create index corrections_by_venue on corrections (venue_id)',
  'create index corrections_by_previous_venue on corrections (previous_venue_id)',
  'create index edits_by_venue on edits (venue_id)',
  'create index edits_by_previous_venue on edits (previous_venue_id)',
];

const rewriteRows = async (db, table, columnsFor) => {
  const rowsAfter = id =>
    db
      .selectFrom(table)
      .selectAll()
      .where('id', '>', id)
      .where('name_key', 'is not', null)
      .orderBy('id')
      .limit(ROWS_PER_PAGE)
      .execute();
  for (let rows = await rowsAfter(''); rows.length > 0; rows = await rowsAfter(rows.at(-1).id)) {
    for (const row of rows) {
      await db.updateTable(table).set(columnsFor(row)).where('id', '=', row.id).execute();
    }
  }
};

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of tables(text, isSqlite(db))) await sql.raw(statement).execute(db);

  await rewriteRows(db, 'profiles', ({ display_name: name }) => ({
    name_key: searchKey(name),
    search_text: searchText([name]),
  }));
  await rewriteRows(db, 'venues', venue => ({
    name_key: searchKey(venue.name),
    city_key: searchKey(venue.city),
    search_text: searchText([venue.name, venue.city]),
    cell: venue.lat === null ? null : cellNameOf(venue),
  }));
  await nameIndex('profiles', 'player_fragments').add(db, sql`true`);
  await nameIndex('venues', 'venue_fragments').add(db, sql`true`);

  for (const statement of INDEXES) await sql.raw(statement).execute(db);
};
