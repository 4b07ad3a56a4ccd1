import { setImmediate as nextTurn } from 'node:timers/promises';

import { retryWhileBusy } from './sqlite-connection.js';

const MAX_GROUP_SIZE = 64;

const deferred = () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

/**
 * A Kysely driver for one better-sqlite3 connection, with group commit.
 *
 * Transactions that begin together run one after another, each in a savepoint, inside one real
 * transaction. They share its sync to disk, and none of them returns
 * before that sync. Queries from outside wait for the group, so they never see what might still be
 * lost. It follows that using the outer `db` inside a transaction hangs.
 *
 * While another connection writes, transactions queue and reads go on.
 */
export const createSqliteDriver = ({ sqlite, execute }, patienceMs, afterCommit) => {
  const waiting = [];
  let runningGroup = null;
  let draining = null;
  let isClosing = false;

  const run = sql => execute({ sql });

  const runGroup = async () => {
    const started = [];
    try {
      while (waiting.length > 0 && started.length < MAX_GROUP_SIZE) {
        run('savepoint member');
        const member = waiting.shift();
        started.push(member);
        member.turn.resolve();
        const keep = await member.verdict.promise;
        // After some errors, such as a full disk, SQLite has rolled back the whole group.
        if (!sqlite.inTransaction) throw member.error;
        if (!keep) run('rollback to member');
        run('release member');
      }
      run('commit');
      for (const member of started) member.outcome.resolve();
    } catch (error) {
      for (const member of started) member.outcome.reject(error);
      if (sqlite.inTransaction) run('rollback');
      if (started.length === 0) throw error;
    }
  };

  const startGroup = () => {
    // A deferred transaction would fail at its first write if another process wrote meanwhile.
    run('begin immediate');
    const running = runGroup();
    runningGroup = running.catch(() => {}).then(() => (runningGroup = null));
    return running;
  };

  // Requests that arrive while the last ones are being read may as well share their sync.
  const gather = async () => {
    let size;
    do {
      size = waiting.length;
      await nextTurn();
    } while (waiting.length > size && waiting.length < MAX_GROUP_SIZE);
  };

  const drain = async () => {
    while (waiting.length > 0) {
      await gather();
      await retryWhileBusy(startGroup, patienceMs).catch(error => {
        for (const member of waiting.splice(0)) member.turn.reject(error);
      });
      if (!isClosing) afterCommit?.();
    }
    draining = null;
  };

  const executeAlone = async query => {
    while (runningGroup) await runningGroup;
    return execute(query);
  };

  // A refusal waits for the sync too: it may rest on what an earlier member wrote.
  const finish = (connection, keep) => {
    const { member } = connection;
    connection.member = null;
    member?.verdict.resolve(keep);
    return member?.outcome.promise;
  };

  class Connection {
    member = null;

    async executeQuery(query) {
      const { member } = this;
      if (!member) return retryWhileBusy(() => executeAlone(query), patienceMs);
      // Once SQLite has rolled the group back, a statement would commit by itself.
      if (!sqlite.inTransaction) throw member.error;
      try {
        return execute(query);
      } catch (error) {
        member.error = error;
        throw error;
      }
    }
  }

  return {
    init: async () => {},
    acquireConnection: async () => new Connection(),
    releaseConnection: async () => {},
    beginTransaction: async connection => {
      const member = { turn: deferred(), verdict: deferred(), outcome: deferred(), error: null };
      waiting.push(member);
      draining ??= drain();
      await member.turn.promise;
      connection.member = member;
    },
    commitTransaction: async connection => finish(connection, true),
    rollbackTransaction: async connection => finish(connection, false),
    /** Resolves once every transaction that is queued now has had its turn. */
    finishWaitingWrites: () => waiting.at(-1)?.turn.promise.catch(() => {}),
    destroy: async () => {
      isClosing = true;
      while (draining) await draining;
      // Closing copies the log into the file only if no other process, such as a backup, has it open.
      await executeAlone({ sql: 'pragma wal_checkpoint(passive)' }).catch(() => {});
      sqlite.close();
    },
  };
};
