import { availableParallelism } from 'node:os';

/**
 * Returns the function that says whether a read should go to `thread`. The first in each turn of the
 * event loop should not. So a quiet server starts no thread, and a busy one reads on two cores.
 */
export const overflowingTo = thread => {
  if (availableParallelism() < 2) return () => false;
  let isBusy = false;

  return () => {
    if (isBusy) return thread.warmUp();
    isBusy = true;
    setImmediate(() => (isBusy = false));
    return false;
  };
};
