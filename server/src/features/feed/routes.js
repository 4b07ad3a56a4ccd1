import { MAX_WAIT_SECONDS } from '../../../../rules/feed.js';
import { cursorFor, pageRequest } from '../../http/paging.js';
import { invalid, Refusal } from '../../http/refusal.js';
import { createAuthenticator } from '../../http/tokens.js';
import { HISTORY_CURSOR, historyPage } from '../matches/history.js';
import { jsonWithMatches } from '../matches/match-json.js';
import { changesSince, syncValue } from './changes.js';
import { findCounters } from './counters.js';
import { createWaiters } from './waiters.js';
import { startWaking } from './waking.js';

const numberIn = (query, name) => {
  const text = query[name];
  if (text === undefined) return undefined;
  if (typeof text === 'string' && /^\d+(\.\d+)?$/.test(text)) return Number(text);
  throw invalid(name, `Give "${name}" as a number that is not negative.`);
};

const waitMsIn = query => {
  const seconds = numberIn(query, 'wait') ?? 0;
  if (seconds <= MAX_WAIT_SECONDS) return seconds * 1000;
  throw invalid('wait', `A request can wait for at most ${MAX_WAIT_SECONDS} seconds.`);
};

export const feedRoutes = (app, services) => {
  const { db, epoch } = services;
  const authenticate = createAuthenticator(services);
  const waiters = createWaiters(db);

  let stopWaking;
  app.addHook('onReady', async () => {
    stopWaking = await startWaking(services, waiters);
  });
  app.addHook('preClose', async () => waiters.close());
  app.addHook('onClose', async () => stopWaking?.());

  // `player.seq` was read with the token, before the page, so the feed repeats rather than skips.
  const readPage = async ({ player, query }) => {
    const { rows, after } = await historyPage(db, player.id, pageRequest(query, HISTORY_CURSOR));
    return { matches: rows, next: cursorFor(after), sync: syncValue(epoch, player.seq) };
  };

  const readFeed = async (request, waiter = {}) => {
    const { id, tokenHash } = request.player;
    const counters = (waiter.counters = await findCounters(db, tokenHash));
    if (!counters) {
      // The token has stopped working since the request came. The authenticator says why.
      await authenticate(request);
      throw new Refusal('unauthorized');
    }
    const { seq, revision, unread } = counters;
    const changes = await changesSince(db, epoch, { id, seq }, request.query.since);
    return { ...changes, unread, revision };
  };

  // The waiter is listed before the first reading, so no commit can fall between the two.
  const holdFeed = async (request, reply, waitMs) => {
    const { player, query } = request;
    const known = { unread: numberIn(query, 'unread'), revision: numberIn(query, 'revision') };
    const waiter = waiters.add(player, waitMs);
    reply.raw.once('close', () => waiter.end());
    try {
      let feed = await readFeed(request, waiter);
      const { unread = feed.unread, revision = feed.revision } = known;
      const isQuiet = () =>
        feed.sync === query.since && feed.unread === unread && feed.revision === revision;
      while (isQuiet() && (await waiter.woken())) feed = await readFeed(request, waiter);
      return feed;
    } finally {
      waiters.remove(waiter);
    }
  };

  const read = (request, reply) => {
    if (request.query.since === undefined) return readPage(request);
    const waitMs = waitMsIn(request.query);
    return waitMs > 0 ? holdFeed(request, reply, waitMs) : readFeed(request);
  };

  app.get('/matches', async (request, reply) => {
    const { matches, ...fields } = await read(request, reply);
    reply.type('application/json; charset=utf-8');
    return jsonWithMatches(matches, fields);
  });
};
