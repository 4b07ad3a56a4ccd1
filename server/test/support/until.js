import { setTimeout as sleep } from 'node:timers/promises';

/** Waits for what the server does in its own time. */
export const until = async (condition, timeoutMs = 60_000) => {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`It never came true: ${condition}`);
    await sleep(50);
  }
};
