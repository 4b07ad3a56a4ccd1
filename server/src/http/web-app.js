import { extname, join, sep } from 'node:path';

import helmet from '@fastify/helmet';
import serveFiles from '@fastify/static';

import { Refusal } from './refusal.js';

const CONTENT_SECURITY_POLICY = {
  useDefaults: false,
  directives: {
    defaultSrc: ["'self'"],
    baseUri: ["'self'"],
    fontSrc: ["'self'", 'data:'],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
    imgSrc: ["'self'", 'data:', 'blob:'],
    objectSrc: ["'none'"],
    // react-native-web writes its styles into the page.
    styleSrc: ["'self'", "'unsafe-inline'"],
  },
};

/** Serves the browser build at /app/. */
export const webApp = async (app, { appDir }) => {
  // The build puts a hash of its contents in the name of each file in this folder.
  const hashedDir = join(appDir, 'assets') + sep;

  await app.register(helmet, {
    contentSecurityPolicy: CONTENT_SECURITY_POLICY,
    strictTransportSecurity: { includeSubDomains: false },
  });
  await app.register(serveFiles, {
    root: appDir,
    serve: false,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        path.startsWith(hashedDir) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });

  app.get('/', (request, reply) => reply.redirect('/app/'));
  app.get('/app', (request, reply) => reply.redirect('/app/'));

  // The worker also opens /app offline, which lies just outside its folder.
  app.get('/app/sw.js', (request, reply) =>
    reply.header('service-worker-allowed', '/app').sendFile('sw.js'),
  );

  // A path that names no file is one of the app's own screens, such as /app/delete-account.
  app.get('/app/*', (request, reply) => {
    const path = request.params['*'];
    if (path.includes('\0')) throw new Refusal('not_found');
    return reply.sendFile(extname(path) ? path : 'index.html');
  });
};
