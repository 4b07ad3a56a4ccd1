import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const statements = text => [
  // An undone import keeps its row, so that a late repeat of its request cannot bring it back.
  `create table imports (
    id ${text} primary key,
    player_id ${text} not null references profiles,
    added integer not null,
    created_at ${text} not null
  )`,
  'create index imports_by_player on imports (player_id)',

  `alter table matches add column import_id ${text}`,
  // Of the opponent as the file had them, so that its row is known again after a rename or a link.
  `alter table matches add column imported_name_hash ${text}`,
  // The same for the opponent's file, where this match has taken the place of their imported twin.
  `alter table matches add column twin_name_hash ${text}`,
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of statements(text)) await sql.raw(statement).execute(db);
};
