import { signUpPlayer } from '../../../server/test/support/players';
import { selectOffline, selectStuck } from '../../src/data/connection/connectionSlice';
import { runSyncLoop } from '../../src/data/sync/syncLoop';
import { poll } from '../../src/data/sync/syncThunks';
import { reportCrash } from '../../src/services/crashReports';
import { openStore } from '../support/phone';
import { serverForFile } from '../support/server';

jest.mock('../../src/services/crashReports');

const server = serverForFile();
const sleep = ms => new Promise(resolve => setTimeout(resolve, ms));
const isHeld = request => request.includes('wait=');

let stop;
afterEach(() => stop());

/** Ana's app, open, with each request noted and given the fault that `decide` returns. */
const openApp = async (decide = () => null) => {
  const [ana, ben] = await Promise.all(
    ['Ana', 'Ben'].map(name => signUpPlayer(server.url, { name })),
  );
  const phone = await openStore(server.signal.url, ana);
  const requests = [];
  server.signal.set(request => {
    requests.push(request);
    return decide(request);
  });
  const loop = new AbortController();
  const running = runSyncLoop(phone, loop.signal);
  stop = async () => {
    loop.abort();
    await running;
    await phone.flush();
  };
  return { ana, ben, phone, requests };
};

const until = async condition => {
  while (!condition()) await sleep(10);
};

test('an idle app makes no request while one is held, and hears of a match by that one', async () => {
  const { ana, ben, phone, requests } = await openApp();
  await until(() => requests.some(isHeld));
  requests.length = 0;
  await ben.record(ana);
  await until(() => requests.some(isHeld));
  expect(phone.history()).toHaveLength(1);
  expect(requests).toEqual([
    expect.stringMatching(/^GET \/alerts/),
    expect.stringMatching('wait=25'),
  ]);
});

test.each(['lost', 504])(
  'behind a proxy that cuts long requests (%s), it stays calm',
  async cut => {
    const { phone, requests } = await openApp(request => (isHeld(request) ? cut : null));
    let wasStuck = false;
    phone.subscribe(() => (wasStuck ||= selectStuck(phone.getState())));
    await until(() => requests.some(isHeld));
    const cutAt = Date.now();

    await until(() => requests.filter(isHeld).length === 2);
    expect(Date.now() - cutAt).toBeGreaterThan(4000);
    expect(requests.slice(requests.findIndex(isHeld) + 1).slice(0, 2)).toEqual([
      expect.stringMatching(/since=[^&]+$/),
      expect.stringMatching('wait=1&'),
    ]);
    expect(wasStuck).toBe(false);
  },
);

test('it comes back from an outage by itself, even one that left its request hanging', async () => {
  let fault = null;
  const { ana, ben, phone, requests } = await openApp(() => fault);
  await until(() => requests.some(isHeld));
  fault = 'lost';
  await phone.run(poll());
  expect(selectOffline(phone.getState())).toBe(true);

  fault = null;
  await until(() => !selectStuck(phone.getState()));
  await ben.record(ana);
  await until(() => phone.history().length === 1);
});

test('a bug inside it is reported, and the next round goes on', async () => {
  const { ana, ben, phone, requests } = await openApp();
  await until(() => requests.some(isHeld));
  const bug = new TypeError('Not a function.');
  const { api } = phone.dispatch((dispatch, getState, tools) => tools);
  jest.spyOn(api.alerts, 'newest').mockRejectedValueOnce(bug);

  await ben.record(ana);
  await until(() => phone.getState().inbox.unread === 1);
  expect(reportCrash.mock.calls).toEqual([[bug]]);
});
