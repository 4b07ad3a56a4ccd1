// Limits on requests, counted in each process's memory. Those that guard passwords must hold across
// processes, and are in features/account/attempts.js.

import rateLimit, { normalizeIP } from '@fastify/rate-limit';

import { HOUR, MINUTE } from '../db/values.js';
import { addressOf } from './proxies.js';
import { Refusal } from './refusal.js';

// Room for a phone that sends a long queue as fast as it can.
const REQUESTS_PER_MINUTE = 3000;

/** Who is asking, as far as the network tells. One IPv6 subscriber holds a whole /64. */
export const networkOf = request => normalizeIP(addressOf(request), 64);

export const rateLimited = waitMs =>
  new Refusal('rate_limited', { retryAfter: Math.max(1, Math.ceil(waitMs / 1000)) });

/** A route's own `rateLimit`, in place of the general one. */
export const perHour = max => ({ max, timeWindow: HOUR });

const NO_HEADERS = {
  'x-ratelimit-limit': false,
  'x-ratelimit-remaining': false,
  'x-ratelimit-reset': false,
};

/** Counts by player where there is one, so that a club behind one router shares no allowance. */
export const limitRequests = app =>
  app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: MINUTE,
    keyGenerator: request => request.player?.id ?? networkOf(request),
    errorResponseBuilder: (request, { ttl }) => rateLimited(ttl),
    addHeadersOnExceeding: NO_HEADERS,
    addHeaders: NO_HEADERS,
  });
