// PostgreSQL leaves a deleted row in its table's file, and a plain VACUUM frees that space without
// overwriting it. Only rewriting the table does, for which everyone who needs that table waits.

import { sql } from 'kysely';

// Requests could time out behind a larger one. It is vacuumed in place, for new rows to overwrite.
const MAX_REWRITTEN_BYTES = 64 * 1024 * 1024;
// Requests queue behind a rewrite that waits for its lock, so it soon gives way.
const LOCK_PATIENCE_MS = 250;

/** True for the error of a statement that gave up waiting for a lock. */
export const isLockTimeout = error => error.code === '55P03';

/**
 * True for a row that every running transaction can see. Until then, a rewrite would keep what the
 * row's own transaction deleted, for the sake of an older one such as a backup's.
 */
export const IS_SEEN_BY_ALL = sql`age(xmin) > (
  select max(greatest(age(backend_xid), case when datname = current_database() then age(backend_xmin) end))
  from pg_stat_activity
)`;

const USED_TABLES = sql`
  select relname as name, pg_total_relation_size(oid) as bytes from pg_class
  where relkind = 'r' and pg_relation_size(oid) > 0
    and relnamespace = (select relnamespace from pg_class where oid = 'profiles'::regclass)`;

/** Clears one table at a time, on one connection. False if a table is in use for long. */
export const removeDeadRows = db =>
  db.connection().execute(async connection => {
    await sql`set lock_timeout = ${sql.lit(LOCK_PATIENCE_MS)}`.execute(connection);
    try {
      for (const { name, bytes } of (await USED_TABLES.execute(connection)).rows) {
        // The planner's statistics quote rows, so they are taken afresh.
        const full = sql.lit(bytes <= MAX_REWRITTEN_BYTES);
        await sql`vacuum (full ${full}, analyze) ${sql.id(name)}`.execute(connection);
      }
      return true;
    } catch (error) {
      if (isLockTimeout(error)) return false;
      throw error;
    } finally {
      await sql`reset lock_timeout`.execute(connection);
    }
  });
