import { Kysely } from 'kysely';

import { trackingTransactions } from './pipelining.js';
import { createTurns } from './turns.js';

/** What a long job is given. A long job that it starts in turn is simply a part of it. */
class JobDatabase extends Kysely {
  longRead = work => work(this);
  longWrite = work => work(this);
}

const createLane = (db, around = job => job()) => {
  const turns = createTurns(1);
  const inTurn = async job => {
    const endTurn = await turns.take();
    try {
      return await job();
    } finally {
      endTurn();
    }
  };
  return {
    run: work => inTurn(() => around(() => work(db), db)),
    close: () => inTurn(() => db.destroy()),
  };
};

/**
 * A Kysely with two lanes for work that grows with a career or a table: `longRead(work)` and
 * `longWrite(work)`. Each runs one `work(db)` at a time, on a connection of its own, so that nobody
 * else's read waits for it and a short write waits for one at most. On SQLite that connection is on
 * another thread. Only the SQL moves there: long JavaScript must still yield to the event loop.
 *
 * Start a job outside any transaction, use only the `db` that it is given, and never let it wait
 * for a client.
 */
export class Database extends Kysely {
  #reads;
  #writes;
  #spare;
  #isOverflowing;

  /** `engine` is what sqlite.js or postgres.js makes. */
  constructor({ dialect, drivers, aroundLongWrite, isOverflowing }) {
    // One adapter for them all, since it is what a transaction knows its database by.
    const adapter = dialect.createAdapter();
    const configFor = driver => ({
      dialect: {
        ...dialect,
        createAdapter: () => adapter,
        createDriver: () => trackingTransactions(driver),
      },
    });
    super(configFor(drivers.main));
    this.#reads = createLane(new JobDatabase(configFor(drivers.longReads)));
    this.#writes = createLane(new JobDatabase(configFor(drivers.longWrites)), aroundLongWrite);
    this.#spare = drivers.spare && new Kysely(configFor(drivers.spare));
    this.#isOverflowing = isOverflowing;
  }

  /** While reads queue on this thread, a handle on which to run one on another. Otherwise null. */
  spareReader() {
    return this.#isOverflowing?.() ? this.#spare : null;
  }

  longRead(work) {
    return this.#reads.run(work);
  }

  longWrite(work) {
    return this.#writes.run(work);
  }

  async destroy() {
    await Promise.all([this.#reads.close(), this.#writes.close(), this.#spare?.destroy()]);
    await super.destroy();
  }
}
