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
  // The opponent as the file had them, by which its row is known again after a rename or a link.
  `alter table matches add column imported_name ${text}`,
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of statements(text)) await sql.raw(statement).execute(db);
};
