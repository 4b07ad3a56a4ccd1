import { MINUTE } from './db/values.js';
import { removeExpiredAttempts } from './features/account/attempts.js';
import { removeExpiredCodes } from './features/account/codes.js';
import { finishErasures } from './features/account/erasures.js';
import { removeExpiredTokens } from './http/tokens.js';

const INTERVAL = 5 * MINUTE;

/** Finishes deletions that a crash cut short, and forgets what has expired. */
export const runHousekeeping = async ({ db, settings, log }) => {
  const chores = [finishErasures, removeExpiredAttempts, removeExpiredCodes, removeExpiredTokens];
  for (const chore of chores) {
    await chore(db, settings).catch(error => log(`${chore.name} failed`, error));
  }
};

/** Runs now and then at intervals. Returns the function that stops it. */
export const startHousekeeping = async services => {
  let round = runHousekeeping(services);
  await round;
  const timer = setInterval(() => (round = round.then(() => runHousekeeping(services))), INTERVAL);
  return async () => {
    clearInterval(timer);
    await round;
  };
};
