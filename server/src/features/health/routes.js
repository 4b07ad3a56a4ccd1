import { randomBytes } from 'node:crypto';
import { access } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

import { watchForUntrustedProxy } from '../../http/proxies.js';
import { hasDatabaseFile } from '../../settings.js';

// More than recording a match writes, or the last free pages of a full disk would pass for room.
const PROBE_BYTES = 128 * 1024;
// Anyone may ask, so a success stands for a moment.
const FRESH_MS = 1000;
// A write that only waits its turn behind a long one is no sign of trouble.
const MAX_WAIT_MS = 1000;

const WARNINGS = {
  proxy:
    'Requests come through a proxy that TRUST_PROXY does not name, so all players share one ' +
    'limit on signing in. Set TRUST_PROXY, and have the proxy send X-Forwarded-For.',
  erasure:
    "A deleted account's last bytes are overdue. The rewrite needs free space of twice the " +
    "database's size, and no backup running.",
};

const tryWrite = db =>
  db.transaction().execute(async trx => {
    const filler = randomBytes(PROBE_BYTES / 2).toString('hex');
    await trx.insertInto('write_probes').values({ filler }).execute();
    await trx.deleteFrom('write_probes').execute();
  });

/** GET /health: 200 while the database takes writes, with whatever its operator should know. */
export const healthRoutes = (app, { db, eraser, log, settings }) => {
  const hasSeenUntrustedProxy = watchForUntrustedProxy(app, () => log(WARNINGS.proxy));
  let probing = null;
  let goodUntil = 0;

  const ensureWritable = () => {
    if (performance.now() < goodUntil) return null;
    probing ??= tryWrite(db)
      .then(() => (goodUntil = performance.now() + FRESH_MS))
      .finally(() => (probing = null));
    return Promise.race([probing, sleep(MAX_WAIT_MS, null, { ref: false })]);
  };

  app.addHook('onError', (request, reply, error, done) => {
    if (!error.status) goodUntil = 0;
    done();
  });

  app.get('/health', { config: { access: 'open', rateLimit: false } }, async request => {
    // SQLite goes on writing to a file that has been deleted, and all of it is lost at the exit.
    if (hasDatabaseFile(settings)) await access(settings.databaseFile);
    const warnings = [
      hasSeenUntrustedProxy(request) && WARNINGS.proxy,
      (await eraser.isOverdue()) && WARNINGS.erasure,
    ].filter(Boolean);
    await ensureWritable();
    return { status: 'ok', ...(warnings.length > 0 && { warnings }) };
  });
};
