const MAX_NAMED_STATEMENTS = 300;
const statementNames = new Map();

/** With a name, PostgreSQL parses a statement once per connection. */
const nameOf = text => {
  if (!statementNames.has(text) && statementNames.size < MAX_NAMED_STATEMENTS) {
    statementNames.set(text, `s${statementNames.size}`);
  }
  return statementNames.get(text);
};

/** Whatever is sent before the next tick leaves in one packet. */
const gatherWrites = ({ connection: { stream } }) => {
  if (stream.writableCorked) return;
  stream.cork();
  process.nextTick(() => stream.uncork());
};

/** Borrows from the pool at its first statement, so a transaction holds nothing while it queues. */
class Connection {
  #pool;
  #timeoutMs;
  #borrowing = null;
  #client = null;
  #endTurn = null;
  #owesBegin = false;
  #isSuspect = false;
  #isReleased = false;

  constructor(pool, timeoutMs) {
    this.#timeoutMs = timeoutMs;
    this.#pool = pool;
  }

  async executeQuery({ sql: text, parameters: values = [] }) {
    if (this.#isReleased) throw new Error('The connection has gone back to the pool.');
    this.#client = await (this.#borrowing ??= this.#pool.connect());
    gatherWrites(this.#client);
    // BEGIN travels with the first statement, which saves a round trip.
    const beginning = this.#owesBegin && this.#client.query('begin');
    this.#owesBegin = false;
    const name = values.length > 0 ? nameOf(text) : undefined;
    const query = { name, text, values, query_timeout: this.#timeoutMs };
    try {
      const answers = await Promise.all([beginning, this.#client.query(query)]);
      const { command, rows = [], rowCount } = answers[1];
      return { command, rows, numAffectedRows: BigInt(rowCount ?? 0) };
    } catch (error) {
      // Short of PostgreSQL refusing the statement, it is the connection that has failed.
      if (error.severity !== 'ERROR') this.#isSuspect = true;
      throw error;
    }
  }

  begin(endTurn) {
    this.#endTurn = endTurn;
    this.#owesBegin = true;
  }

  async end(sql) {
    try {
      return this.#owesBegin ? {} : await this.executeQuery({ sql });
    } finally {
      this.#owesBegin = false;
      this.#endTurn?.();
      this.#endTurn = null;
    }
  }

  release() {
    this.#isReleased = true;
    this.#client?.release(this.#isSuspect);
  }
}

/**
 * A Kysely driver on a pool of pipelining clients: statements that are started together share a
 * round trip, and run in the order in which they were started. A transaction first takes one of
 * `turns`, if there are any. A statement that is unanswered after `timeoutMs` ends its connection.
 */
export const createPostgresDriver = (pool, { timeoutMs, turns, destroy = async () => {} }) => ({
  init: async () => {},
  acquireConnection: async () => new Connection(pool, timeoutMs),
  releaseConnection: async connection => connection.release(),
  beginTransaction: async connection => connection.begin(await turns?.take()),
  commitTransaction: async connection => {
    const { command } = await connection.end('commit');
    if (command === 'ROLLBACK') throw new Error('An earlier error has aborted the transaction.');
  },
  // A connection that cannot roll back is closed, which does, and the first error is the one to tell.
  rollbackTransaction: connection => connection.end('rollback').catch(() => {}),
  destroy,
});
