// Which way imports run. In each list, a part may import only the parts that come after it, so no
// two can form a loop. ESLint holds the code to this, and refuses to run while a part is unlisted.

import { readdirSync } from 'node:fs';

const LAYERS = {
  'mobile/src': [
    'navigation',
    'store',
    'features',
    'data',
    'components',
    'api',
    'theme',
    'services',
    'utils',
  ],
  'mobile/src/features': [
    'settings',
    'home',
    'statistics',
    'imports',
    'invitations',
    'confirmation',
    'guests',
    'outbox',
    'recording',
    'filters',
    'inbox',
    'matches',
    'blocks',
    'profile',
    'account',
    'players',
    'venues',
    'community',
    'feedback',
    'toasts',
  ],
  'mobile/src/data': [
    // Flows, which span several kinds of state.
    'account',
    'matches',
    'sync',
    'profile',
    'sending',
    'launch',
    'requests',
    // State.
    'alerts',
    'filters',
    'venues',
    'timeline',
    'history',
    'outbox',
    'players',
    'toasts',
    'connection',
    'session',
  ],
  'server/src': ['cli', 'backup', 'features', 'mail', 'players', 'http', 'db', 'utils'],
  'server/src/features': [
    'health',
    'account',
    'reminders',
    'imports',
    'guests',
    'blocks',
    'profile',
    'feed',
    'matches',
    'inbox',
    'venues',
    'community',
    'feedback',
  ],
};

const foldersIn = parent =>
  readdirSync(new URL(parent, import.meta.url), { withFileTypes: true })
    .filter(entry => entry.isDirectory())
    .map(({ name }) => name);

const zonesOf = ([parent, order]) => {
  const unlisted = foldersIn(parent).find(name => !order.includes(name));
  if (unlisted) throw new Error(`Give ${parent}/${unlisted} its place in layers.js.`);
  const paths = order.map(name => `./${parent}/${name}`);
  return paths.slice(1).map((target, index) => ({
    target,
    from: paths.slice(0, index + 1),
    message: 'Imports run down the lists in layers.js.',
  }));
};

/** The zones of ESLint's `import/no-restricted-paths`. */
export const zones = [
  { target: './rules', from: ['./server', './mobile'] },
  { target: './server', from: './mobile' },
  { target: './mobile/src', from: ['./server', './mobile/App.js'] },
  { target: './server/src/!(cli)/**/*', from: './server/src/{app,housekeeping,mailing,server}.js' },
  {
    target: './mobile/src/features/*/{screens,components}/**',
    from: './mobile/src/api',
    message: 'A screen reaches the server through a thunk.',
  },
  ...Object.entries(LAYERS).flatMap(zonesOf),
];
