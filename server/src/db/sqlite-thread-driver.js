import { Worker } from 'node:worker_threads';

import { retryWhileBusy } from './sqlite-connection.js';

// A thread takes about 10 MB, and 40 ms to start.
const IDLE_MS = 10_000;

const startThread = workerData => {
  const worker = new Worker(new URL('sqlite-thread.js', import.meta.url), {
    workerData,
    execArgv: [],
    resourceLimits: { maxYoungGenerationSizeMb: 4 },
  });
  const unanswered = [];
  let cause = new Error('The database thread has ended.');

  worker.on('message', ({ result, failure }) => {
    const { resolve, reject } = unanswered.shift();
    thread.isReady = true;
    if (failure) reject(Object.assign(new Error(failure.message), { code: failure.code }));
    else resolve(result);
  });
  worker.on('error', error => (cause = error));

  const thread = {
    worker,
    isReady: false,
    hasEnded: false,
    ended: new Promise(resolve => worker.on('exit', resolve)).then(() => {
      thread.isReady = false;
      thread.hasEnded = true;
      for (const { reject } of unanswered.splice(0)) reject(cause);
    }),
    ask: request =>
      new Promise((resolve, reject) => {
        if (thread.hasEnded) throw cause;
        worker.postMessage(request);
        unanswered.push({ resolve, reject });
      }),
  };
  return thread;
};

/**
 * A Kysely driver whose one connection lives on a worker thread, for as long as it is in use.
 * It serves one job at a time, or any number of single reads.
 */
export const createThreadDriver = ({ file, pragmas, patienceMs }) => {
  let thread = null;
  let users = 0;
  let idleTimer;
  let stopping;

  const stopThread = () => {
    clearTimeout(idleTimer);
    if (thread) {
      thread.worker.ref();
      thread.worker.postMessage('close');
      [stopping, thread] = [thread.ended, null];
    }
    return stopping;
  };

  class Connection {
    #thread = thread;
    isInTransaction = false;

    executeQuery({ sql, parameters }) {
      const request = { query: { sql, parameters }, isInTransaction: this.isInTransaction };
      return retryWhileBusy(() => this.#thread.ask(request), patienceMs);
    }
  }

  const step = (sql, isInTransaction) => async connection => {
    await connection.executeQuery({ sql });
    connection.isInTransaction = isInTransaction;
  };

  const driver = {
    init: async () => {},
    acquireConnection: async () => {
      clearTimeout(idleTimer);
      if (!thread || thread.hasEnded) thread = startThread({ file, pragmas });
      thread.worker.ref();
      users += 1;
      return new Connection();
    },
    releaseConnection: async () => {
      users -= 1;
      if (users > 0) return;
      thread.worker.unref();
      idleTimer = setTimeout(stopThread, IDLE_MS).unref();
    },
    beginTransaction: step('begin immediate', true),
    commitTransaction: step('commit', false),
    rollbackTransaction: step('rollback', false),
    destroy: async () => stopThread(),
    /** True if the thread is ready. Otherwise starts it, for the next time. */
    warmUp: () => {
      if (users === 0 && (!thread || thread.hasEnded)) {
        driver
          .acquireConnection()
          .then(connection => connection.executeQuery({ sql: 'select 1' }))
          .finally(driver.releaseConnection)
          .catch(() => {});
      }
      return Boolean(thread?.isReady);
    },
  };
  return driver;
};
