import { SqliteAdapter } from 'kysely';

/** For the few things that SQLite and PostgreSQL spell differently. */
export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter;
