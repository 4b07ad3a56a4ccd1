import compress from '@fastify/compress';
import Fastify from 'fastify';

import { accountRoutes } from './features/account/routes.js';
import { blockRoutes } from './features/blocks/routes.js';
import { communityRoutes } from './features/community/routes.js';
import { feedRoutes } from './features/feed/routes.js';
import { feedbackRoutes } from './features/feedback/routes.js';
import { guestRoutes } from './features/guests/routes.js';
import { healthRoutes } from './features/health/routes.js';
import { importRoutes } from './features/imports/routes.js';
import { inboxRoutes } from './features/inbox/routes.js';
import { matchRoutes } from './features/matches/routes.js';
import { profileRoutes } from './features/profile/routes.js';
import { reminderRoutes } from './features/reminders/routes.js';
import { venueRoutes } from './features/venues/routes.js';
import { appLinks } from './http/app-links.js';
import { createErrorHandler, notFoundHandler } from './http/errors.js';
import { acceptJsonBodies, MAX_BODY_BYTES } from './http/input.js';
import { limitRequests } from './http/limits.js';
import { createAuthenticator } from './http/tokens.js';
import { webApp } from './http/web-app.js';

const FEATURES = [
  accountRoutes,
  communityRoutes,
  feedbackRoutes,
  importRoutes,
  inboxRoutes,
  matchRoutes,
  feedRoutes,
  profileRoutes,
  reminderRoutes,
  blockRoutes,
  guestRoutes,
  venueRoutes,
];

// Long pages of history and exports repay compression. Everyday replies are smaller than this.
const COMPRESS_FROM_BYTES = 64 * 1024;

const api = async (app, { services }) => {
  app.decorateRequest('player', null);
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('cache-control', 'no-store').header('x-content-type-options', 'nosniff');
    done();
  });
  app.addHook('onRequest', createAuthenticator(services));
  if (services.settings.rateLimits) await limitRequests(app);
  await app.register(compress, {
    encodings: ['gzip'],
    threshold: COMPRESS_FROM_BYTES,
    globalDecompression: false,
  });

  healthRoutes(app, services);
  for (const addRoutes of FEATURES) addRoutes(app, services);
};

/** The HTTP side, not yet listening. `services` is `{ db, epoch, eraser, log, mailer, settings }`. */
export const buildApp = services => {
  const { settings, log } = services;
  const errorHandler = createErrorHandler(log);
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 30_000,
    https: settings.tls,
    trustProxy: settings.trustProxy,
    frameworkErrors: errorHandler,
  });

  acceptJsonBodies(app);
  app.setErrorHandler(errorHandler);
  app.setNotFoundHandler(notFoundHandler);
  app.register(api, { services });
  app.register(appLinks, { settings });
  app.register(webApp, { appDir: settings.appDir });
  return app;
};
