import { setTimeout as sleep } from 'node:timers/promises';

/** Long enough for a request to time out, or for several polls on a busy machine. */
export const PATIENCE_MS = 30000;

const RETRY_MS = 50;

/** Repeats `check` until its assertions hold, and returns what it returns. */
export const eventually = async (check, patience = PATIENCE_MS) => {
  const deadline = Date.now() + patience;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(RETRY_MS);
    }
  }
};
