// The far end of sqlite-thread-driver.js: a worker thread that runs the statements it is sent.

import { parentPort, workerData } from 'node:worker_threads';

import { connect } from './sqlite-connection.js';

// An empty file in place of one that has gone would hide the loss.
const { sqlite, execute } = connect(workerData.file, workerData.pragmas, { fileMustExist: true });

const answer = ({ query, isInTransaction }) => {
  // After some errors, such as a full disk, SQLite has already rolled back.
  if (isInTransaction && !sqlite.inTransaction) {
    if (query.sql === 'rollback') return { rows: [] };
    throw Object.assign(new Error('The transaction was rolled back.'), { code: 'SQLITE_ABORT' });
  }
  return execute(query);
};

parentPort.on('message', request => {
  if (request === 'close') {
    sqlite.close();
    parentPort.close();
    return;
  }
  try {
    parentPort.postMessage({ result: answer(request) });
  } catch ({ message, code }) {
    parentPort.postMessage({ failure: { message, code } });
  }
});
