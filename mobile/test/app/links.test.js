import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { ok, PASSWORD, signUpPlayer } from '../../../server/test/support/players';
import { device } from '../device';
import {
  control,
  launch,
  launchAs,
  see,
  serverForApp,
  signIn,
  submitSignIn,
  tap,
  type,
} from '../support/screens';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;

const server = serverForApp();
let ana;
let ben;
let listeners;

beforeEach(async () => {
  ana = await signUpPlayer(server.url, { name: 'Ana Roy' });
  ben = await signUpPlayer(server.url, { name: 'Ben Oke' });
  listeners = new Set();
  Linking.addEventListener.mockImplementation((event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

const addressOf = path => `${server.signal.url}/app/${path}`;
const stored = () => [...device.storage.values()].join();

const launchAt = path => {
  Linking.getInitialURL.mockResolvedValueOnce(addressOf(path));
  return launch();
};

const openWhileRunning = url => act(async () => listeners.forEach(listener => listener({ url })));

test('an invitation starts the app, and survives its closing during sign-up', async () => {
  await ana.record('Jo March');
  const { token } = await ok(ana.post('/invitations', { guest_name: 'Jo March' }));
  const locale = jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ locale: 'zh-Hant-HK' });

  const app = launchAt(`invite#${token}`);
  await see('Ana Roy invited you');
  await waitFor(() => expect(stored()).toContain(token));
  app.unmount();
  launch();
  await see('Ana Roy invited you');
  await type('E-mail', 'jo@example.com');
  await type('Password', PASSWORD);
  await tap('Create account');
  await control('Country: Hong Kong');
  locale.mockRestore();
  await tap('Save profile');
  await tap('Accept invitation');
  await tap('Approve');
  await see('Validated');

  expect(await ana.matches()).toMatchObject([
    { status: 'approved', opponent: { display_name: 'Jo March' } },
  ]);
  await waitFor(() => expect(stored()).not.toContain(token));
});

test('the share sheet gets a link to this server, with the token in its fragment', async () => {
  await ana.record('Jo March');
  await launchAs(ana);
  await tap(/^You beat Jo March/);
  await tap('Invite them to confirm');
  await see('An invitation is out');

  const [address, token] = device.shared[0].message.split(' ').at(-1).split('#');
  expect(address).toBe(addressOf('invite'));
  expect(await ok(ben.post('/invitations/accept', { token }))).toMatchObject({ linked: 1 });
});

test("a running app opens its own server's links, and no others", async () => {
  await launchAs(ben);
  await openWhileRunning('https://elsewhere.example/app/delete-account');
  await openWhileRunning(addressOf('no/such/%E0screen'));
  const match = await ana.record(ben);
  await openWhileRunning(addressOf(`match/${match.id}`));
  await control('Approve');
  await tap('Back');
  await control('Record match');

  await openWhileRunning(addressOf('delete-account'));
  await control('Delete my account');
});

test('a link to a match waits for sign-in', async () => {
  const match = await ana.record(ben);
  launchAt(`match/${match.id}`);
  await see('Sign in to see this match.');
  await submitSignIn(ben);
  await control('Approve');
});

test('a link that was opened days ago leads nowhere', async () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - TWO_DAYS_MS);
  const app = launchAt('delete-account');
  await waitFor(() => expect(stored()).toContain('DeleteAccount'));
  app.unmount();
  clock.mockRestore();

  launch();
  await signIn(ben);
  await waitFor(() => expect(stored()).not.toContain('DeleteAccount'));
  expect(screen.queryByText('Delete account')).toBeNull();
});
