import { sql } from 'kysely';

import { isSqlite } from '../dialect.js';

const schema = text => [
  // The backups that this database is known to be no older than.
  `create table backups (made_at ${text} primary key)`,

  // Empty but for the moment in which a health check tries a write.
  `create table write_probes (filler ${text} not null)`,
];

export const up = async db => {
  const text = isSqlite(db) ? 'text' : 'text collate "C"';
  for (const statement of schema(text)) await sql.raw(statement).execute(db);
};
