// The reader's own process, which reader.js starts. It answers each file that it is sent.

import { Refusal } from '../../../http/refusal.js';
import { batchesOf } from '../batches.js';
import { readCareer } from './career.js';

// csv-parse makes an Error of every row that is longer or shorter than the first, as under a title.
Error.stackTraceLimit = 1;

const ROWS_PER_BATCH = 500;

// As text, rows cost the server nothing until it turns to them.
const packed = career => ({
  ...career,
  rows: batchesOf(career.rows, ROWS_PER_BATCH).map(batch => JSON.stringify(batch)),
});

const answer = async ({ bytes, ...context }) => {
  try {
    return { career: packed(await readCareer(bytes, context)) };
  } catch (error) {
    return error instanceof Refusal ? { refusal: { ...error, message: error.message } } : { error };
  }
};

process.on('message', async file =>
  process.send({ ...(await answer(file)), residentBytes: process.memoryUsage.rss() }),
);
