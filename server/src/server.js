import { isIPv6 } from 'node:net';

import { buildApp } from './app.js';
import { readEpoch } from './db/epoch.js';
import { openForServing } from './db/open.js';
import { createEraser } from './features/account/erasures.js';
import { startHousekeeping } from './housekeeping.js';
import { startMailing } from './mailing.js';
import { createLog } from './utils/log.js';
import { OperatorError, reasonOf } from './utils/operator-error.js';

const CLOSING_GRACE_MS = 5000;

const listen = async (app, { host, port, tls }) => {
  await app.ready();
  await app.listen({ host, port }).catch(error => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use. Stop what is using it, or set PORT.`
        : `Cannot listen on ${host}, port ${port}: ${reasonOf(error)}`,
    );
  });
  const name = isIPv6(host) ? `[${host}]` : host;
  return `${tls ? 'https' : 'http'}://${name}:${app.server.address().port}`;
};

/** Lets requests under way finish, but waits only so long for a client that has gone quiet. */
const stopListening = async app => {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 50);
  const deadline = setTimeout(() => app.server.closeAllConnections(), CLOSING_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
};

/**
 * Opens the database and serves it. Returns `{ url, db, close }`.
 * `extend(app, services)` may add to the app before it listens.
 */
export const startServer = async (settings, { log = createLog(), extend } = {}) => {
  const db = await openForServing(settings);
  const mailer = startMailing({ db, log, settings });
  const eraser = createEraser(db, settings);
  const services = { db, epoch: await readEpoch(db), eraser, log, mailer, settings };
  const stopHousekeeping = await startHousekeeping(services);
  const app = buildApp(services);

  const close = async () => {
    await stopListening(app);
    await Promise.all([stopHousekeeping(), mailer.close()]);
    await db.destroy();
  };

  try {
    await extend?.(app, services);
    return { url: await listen(app, settings), db, close };
  } catch (error) {
    await close();
    throw error;
  }
};
