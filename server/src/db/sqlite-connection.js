// One better-sqlite3 connection. A worker thread loads this too, so it imports little.

import { setTimeout as sleep } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

const MAX_CACHED_STATEMENTS = 300;
const RETRY_MS = 3;

const PRAGMAS = [
  // Deleted text is overwritten, which only helps if it has been so since the file was made.
  'secure_delete = on',
  'journal_mode = wal',
  // In WAL mode the default does not sync at each commit.
  'synchronous = full',
  'foreign_keys = on',
];

/** Returns `{ sqlite, execute }`, where `execute({ sql, parameters })` answers as Kysely expects. */
export const connect = (file, morePragmas, options) => {
  const sqlite = new Sqlite(file, options);
  for (const pragma of [...PRAGMAS, ...morePragmas]) sqlite.pragma(pragma);
  const statements = new Map();

  const execute = ({ sql, parameters = [] }) => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === MAX_CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (statement = sqlite.prepare(sql)));
    }
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };

  return { sqlite, execute };
};

/** Repeats `attempt` while another connection is writing. SQLite's own wait would hold the thread. */
export const retryWhileBusy = async (attempt, patienceMs) => {
  const deadline = performance.now() + patienceMs;
  for (;;) {
    try {
      return await attempt();
    } catch (error) {
      if (!error.code?.startsWith('SQLITE_BUSY') || performance.now() > deadline) throw error;
    }
    await sleep(RETRY_MS);
  }
};
