import { setTimeout as sleep } from 'node:timers/promises';

import { sql } from 'kysely';

import { isSqlite } from '../db/dialect.js';
import { OperatorError } from '../utils/operator-error.js';

// The connections of a server that has just stopped take a moment to go.
const LOOKS = 20;
const PAUSE_MS = 100;

const inUse = () => new OperatorError('The database is in use. Stop every server, then try again.');

const aloneOnSqlite = async (db, work) => {
  // Every open connection holds a shared lock on the file, so now no write can begin beside one.
  await sql`pragma locking_mode = exclusive`.execute(db);
  return db
    .transaction()
    .execute(work)
    .catch(error => Promise.reject(error.code === 'SQLITE_BUSY' ? inUse() : error));
};

const hasCompany = async trx => {
  await sql`select pg_stat_clear_snapshot()`.execute(trx);
  const { rows } = await sql`
    select pid from pg_stat_activity
    where datname = current_database() and pid <> pg_backend_pid()
      and application_name = current_setting('application_name')`.execute(trx);
  return rows.length > 0;
};

const aloneOnPostgres = (db, work) =>
  db.transaction().execute(async trx => {
    for (let looks = 1; await hasCompany(trx); looks += 1) {
      if (looks === LOOKS) throw inUse();
      await sleep(PAUSE_MS);
    }
    // A server reads the epoch as it starts, so one that starts from now on waits for the new one.
    await sql`lock table epoch`.execute(trx);
    if (await hasCompany(trx)) throw inUse();
    return work(trx);
  });

/** Runs `work(trx)` in a transaction, unless a server has the database open. */
export const withExclusiveAccess = (db, work) =>
  (isSqlite(db) ? aloneOnSqlite : aloneOnPostgres)(db, work);
