import { removeAbandonedBackups } from './backup/partials.js';
import { keepingFileCurrent } from './db/current-file.js';
import { MINUTE } from './db/values.js';
import { removeExpiredAttempts } from './features/account/attempts.js';
import { removeExpiredCodes } from './features/account/codes.js';
import { removeExpiredInvitations } from './features/guests/invitations.js';
import { removeSettledLinks } from './features/guests/links.js';
import { removeExpiredTokens } from './http/tokens.js';
import { everySecond } from './utils/repeat.js';

const EXPIRY_INTERVAL = 5 * MINUTE;
const EXPIRIES = [
  removeExpiredAttempts,
  removeExpiredCodes,
  removeExpiredInvitations,
  removeExpiredTokens,
  removeSettledLinks,
];

/** Forgets what has expired. */
export const runHousekeeping = async ({ db, settings, log }) => {
  for (const chore of EXPIRIES) {
    await chore(db, settings).catch(error => log(`${chore.name} failed`, error));
  }
};

const atIntervals = (intervalMs, chore) => {
  let dueAt = 0;
  return async () => {
    if (performance.now() < dueAt) return;
    dueAt = performance.now() + intervalMs;
    await chore();
  };
};

/** Does each chore now, and then whenever it is due. Returns the function that stops them. */
export const startHousekeeping = async services => {
  const { db, eraser, log, settings } = services;
  const chores = {
    'erasing deleted accounts': eraser.finish,
    'updating the database file': keepingFileCurrent(db, settings),
    'removing abandoned backups': () => removeAbandonedBackups(settings),
    'forgetting what has expired': atIntervals(EXPIRY_INTERVAL, () => runHousekeeping(services)),
  };

  const stops = [];
  for (const [name, chore] of Object.entries(chores)) {
    const logFailure = error => log(`${name} failed`, error);
    await chore().catch(logFailure);
    stops.push(everySecond(chore, logFailure));
  }
  return () => Promise.all(stops.map(stop => stop()));
};
