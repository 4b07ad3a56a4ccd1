/* global ErrorUtils */
import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { Platform } from 'react-native';

// The real SDK with its own transport, sending to a server that keeps what arrives.
jest.dontMock('@sentry/react-native');
const Sentry = require('@sentry/react-native');

const {
  noteFailedRequest,
  reportCrash,
  startCrashReports,
} = require('../../src/services/crashReports');

const MATCH_ID = '4f1c2a9e-7b3d-4c55-9a10-0e6f5d8b2c71';
const SECRETS = [
  'Maya',
  'maya@example.com',
  'Riverside',
  MATCH_ID,
  '53.8008',
  'tok_9Zq',
  '1985-06',
];

let envelopes;
let isReachable;

const server = createServer(async (request, response) => {
  if (!isReachable) return request.socket.destroy();
  envelopes.push(await text(request));
  return response.end('{}');
});

const sentEvents = async () => {
  await Sentry.flush();
  return envelopes.map(envelope => JSON.parse(envelope.split('\n')[2]));
};

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => server.close());

beforeEach(() => {
  envelopes = [];
  isReachable = true;
});

test('does nothing until a DSN is set', () => {
  delete process.env.SQUASH_SENTRY_DSN;
  startCrashReports();
  reportCrash(new Error('Nobody hears this'));

  expect(Sentry.getClient()).toBeUndefined();
});

describe('with a DSN', () => {
  beforeAll(() => {
    process.env.SQUASH_SENTRY_DSN = `http://key@127.0.0.1:${server.address().port}/1`;
    ErrorUtils.setGlobalHandler(() => {});
    startCrashReports();
  });

  afterEach(() => Sentry.getIsolationScope().clear());

  test('sends the class of an error, where it was thrown and the failed requests', async () => {
    noteFailedRequest({ method: 'post', path: `/matches/${MATCH_ID}/approve`, status: 500 });
    noteFailedRequest({ method: 'get', path: '/players?q=Maya' });
    // As Hermes writes it in a release.
    const stack = 'TypeError: oops\n    at saveMatch (address at index.android.bundle:1:9120)';
    reportCrash(Object.assign(new TypeError('oops'), { stack }));

    const [event] = await sentEvents();
    expect(event).toMatchObject({
      platform: 'javascript',
      contexts: { os: { name: Platform.OS } },
    });
    expect(event.exception.values).toMatchObject([
      {
        type: 'TypeError',
        stacktrace: {
          frames: [{ filename: 'app:///index.android.bundle', function: 'saveMatch', colno: 9120 }],
        },
      },
    ]);
    expect(event.breadcrumbs.map(({ data }) => data)).toEqual([
      { method: 'POST', url: '/matches/:id/approve', status_code: 500 },
      { method: 'GET', url: '/players' },
    ]);
  });

  test('sends an error that nothing caught', async () => {
    await ErrorUtils.getGlobalHandler()(new RangeError('oops'), true);

    expect(await sentEvents()).toMatchObject([
      {
        level: 'fatal',
        exception: { values: [{ type: 'RangeError', mechanism: { handled: false } }] },
      },
    ]);
  });

  test('sends no name, id, place, date or token, wherever it was put', async () => {
    const everything = SECRETS.join(' ');
    Sentry.setUser({ id: MATCH_ID, email: 'maya@example.com' });
    Sentry.setExtra('match', everything);
    Sentry.setTag('venue', 'Riverside');
    Sentry.setContext('state', { everything });
    Sentry.addBreadcrumb({ category: 'console', message: everything });
    noteFailedRequest({ method: 'get', path: '/venues?q=Riverside&lat=53.8008', status: 429 });
    noteFailedRequest({ method: 'delete', path: `/blocks/${MATCH_ID}`, status: 404 });

    const message = `${everything}\nMaya@/matches/${MATCH_ID}\n    at Maya (Riverside:3:1)`;
    reportCrash(new Error(message, { cause: new Error(everything) }));
    reportCrash(Object.assign(new Error('Refused'), { name: 'Maya', config: { everything } }));
    reportCrash({ [MATCH_ID]: everything });
    reportCrash(everything);

    expect(await sentEvents()).toHaveLength(4);
    expect(SECRETS.filter(secret => envelopes.join().includes(secret))).toEqual([]);
  });

  test('drops a report that cannot be delivered', async () => {
    isReachable = false;
    reportCrash(new SyntaxError('lost'));
    await Sentry.flush();

    isReachable = true;
    reportCrash(new URIError('delivered'));

    expect(await sentEvents()).toMatchObject([{ exception: { values: [{ type: 'URIError' }] } }]);
  });
});
