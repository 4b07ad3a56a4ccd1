// Files are read one at a time, in a process with a small heap of its own. Whatever a file holds, it
// can then neither keep the server from answering nor take it down: a thread that runs out of memory
// can end its whole process.

import { fork } from 'node:child_process';

import { MAX_IMPORT_BYTES } from '../../../../rules/imports.js';
import { createTurns } from '../../db/turns.js';
import { MINUTE } from '../../db/values.js';
import { Refusal } from '../../http/refusal.js';
import { tooMuchInside } from './reading/refusals.js';

const HEAP_FLAGS = ['--max-old-space-size=64', '--max-semi-space-size=2'];
const TIME_LIMIT_MS = 30_000;
// Long enough to look through a preview.
const IDLE_MS = 2 * MINUTE;
// Only by ending does it give back the memory that a large file took.
const MAX_IDLE_BYTES = 100 * 1024 * 1024;
const MAX_WAITING_BYTES = 4 * MAX_IMPORT_BYTES;

/** Returns `{ read, close }`. `read` takes and gives what reading/main.js does. */
export const createReader = () => {
  const turns = createTurns(1);
  let child, idleTimer;
  let waitingBytes = 0;

  const close = () => {
    clearTimeout(idleTimer);
    child?.kill('SIGKILL');
    child = null;
  };

  const start = () =>
    fork(new URL('reading/main.js', import.meta.url), {
      env: {},
      execArgv: HEAP_FLAGS,
      serialization: 'advanced',
      stdio: 'ignore',
    }).on('error', () => {});

  const ask = file => {
    clearTimeout(idleTimer);
    if (!child?.connected) child = start();
    const asked = child;
    const deadline = setTimeout(close, TIME_LIMIT_MS);
    return new Promise((resolve, reject) => {
      // A signal ends it when its heap or its time runs out.
      asked.once('close', (code, signal) =>
        reject(signal ? tooMuchInside() : new Error(`The file reader ended with code ${code}`)),
      );
      asked.once('message', resolve).send(file);
    }).finally(() => {
      asked.removeAllListeners('close');
      clearTimeout(deadline);
      idleTimer = setTimeout(close, IDLE_MS).unref();
    });
  };

  const read = async file => {
    if (waitingBytes + file.bytes.length > MAX_WAITING_BYTES) {
      const message = 'The server is busy with other files. Try again in a moment.';
      throw new Refusal('rate_limited', { message, retryAfter: 5 });
    }
    waitingBytes += file.bytes.length;
    const endTurn = await turns.take();
    try {
      const { career, refusal, error, residentBytes } = await ask(file);
      if (residentBytes > MAX_IDLE_BYTES) close();
      if (career) return career;
      throw refusal ? new Refusal(refusal.code, refusal) : error;
    } finally {
      waitingBytes -= file.bytes.length;
      endTurn();
    }
  };

  return { read, close };
};
