const MAX_CACHED_STATEMENTS = 300;
const MAX_GROUP_SIZE = 64;

const deferred = () => {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
};

/**
 * A Kysely driver for one better-sqlite3 connection, with group commit.
 *
 * Transactions that begin in the same turn of the event loop run one after another, each in a
 * savepoint, inside one real transaction. They share its sync to disk, and none of them returns
 * before that sync. Queries from outside wait for the group, so they never see what might still be
 * lost. It follows that using the outer `db` inside a transaction hangs.
 */
export const createSqliteDriver = sqlite => {
  const statements = new Map();
  const waiting = [];
  let runningGroup = null;
  let isScheduled = false;

  const statementFor = sql => {
    let statement = statements.get(sql);
    if (!statement) {
      if (statements.size === MAX_CACHED_STATEMENTS) statements.clear();
      statements.set(sql, (statement = sqlite.prepare(sql)));
    }
    return statement;
  };

  const run = sql => statementFor(sql).run();

  const execute = ({ sql, parameters }) => {
    const statement = statementFor(sql);
    if (statement.reader) return { rows: statement.all(parameters) };
    return { rows: [], numAffectedRows: BigInt(statement.run(parameters).changes) };
  };

  const runGroup = async () => {
    const started = [];
    try {
      // A deferred transaction would fail at its first write if another process wrote meanwhile.
      run('begin immediate');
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
      if (started.length === 0) for (const member of waiting.splice(0)) member.turn.reject(error);
      if (sqlite.inTransaction) run('rollback');
    }
  };

  const schedule = () => {
    if (isScheduled || waiting.length === 0) return;
    isScheduled = true;
    setImmediate(() => {
      runningGroup = runGroup().finally(() => {
        runningGroup = null;
        isScheduled = false;
        schedule();
      });
    });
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
      if (!member) {
        while (runningGroup) await runningGroup;
        return execute(query);
      }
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
      schedule();
      await member.turn.promise;
      connection.member = member;
    },
    commitTransaction: async connection => finish(connection, true),
    rollbackTransaction: async connection => finish(connection, false),
    destroy: async () => {
      while (isScheduled) await new Promise(setImmediate);
      sqlite.close();
    },
  };
};
