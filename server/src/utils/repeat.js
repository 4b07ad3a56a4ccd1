import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs `work()` after each pause, and again at once while it resolves to true. Of a run of failures
 * only the first goes to `onFailure`. Returns the function that stops it.
 */
export const repeatEvery = (pauseMs, work, onFailure) => {
  const stopping = new AbortController();
  const { signal } = stopping;

  const loop = async () => {
    let wasFailing = false;
    while (!signal.aborted) {
      try {
        await sleep(pauseMs, null, { signal });
        let hasMore = true;
        while (hasMore && !signal.aborted) hasMore = await work();
        wasFailing = false;
      } catch (error) {
        if (!wasFailing && !signal.aborted) onFailure(error);
        wasFailing = true;
      }
    }
  };

  const looping = loop();
  return () => {
    stopping.abort();
    return looping;
  };
};

export const everySecond = (work, onFailure) => repeatEvery(1000, work, onFailure);
