import { screen, waitFor } from '@testing-library/react-native';

import { clientFor, signUpPlayer } from '../../../server/test/support/players';
import { device } from '../device';
import {
  comeBack,
  control,
  launch,
  launchAs,
  see,
  serverForApp,
  signIn,
  tap,
} from '../support/screens';

const UNREADABLE = 'Your sign-in cannot be read just now';
const MATCH = /^You beat Uncle Ray 3-1/;

const server = serverForApp();
let ana;

const storedToken = () => [...device.keychain.values()][0].password.split(' ').at(-1);

beforeEach(async () => {
  ana = await signUpPlayer(server.url, { name: 'Ana Roy' });
  const { id } = await ana.record('Uncle Ray');
  const app = await launchAs(ana);
  await waitFor(() => expect([...device.storage.values()].join()).toContain(id));
  app.unmount();
});

test('a keychain that cannot be read signs nobody out, and the app opens once it can', async () => {
  server.signal.set(() => 'lost');
  device.keychainLocked = true;
  launch();
  await see(UNREADABLE);

  device.keychainLocked = false;
  await comeBack();
  await control(MATCH);
  expect(device.crashes).toEqual([]);
});

test('an entry that seems to be missing counts only once the app is in front', async () => {
  const entries = device.keychain;
  Object.assign(device, { keychain: new Map(), appState: 'background' });
  const app = launch();
  await see(UNREADABLE);
  device.keychain = entries;
  await comeBack();
  await control(MATCH);

  app.unmount();
  device.keychain = new Map();
  launch();
  await see('You are signed out');
});

test('a keychain that stays unreadable leaves the password as a way in', async () => {
  device.keychainLocked = true;
  launch();
  await tap('Sign in with my password');
  await signIn(ana);
  await control(MATCH);
  expect(screen.queryByText(UNREADABLE)).toBeNull();
});

test('a sign-out with no signal is revoked at the next launch, then leaves the keychain', async () => {
  const stolen = clientFor(server.url, storedToken());
  server.signal.set(() => 'lost');
  const app = launch();
  await tap('Settings', 'tab');
  await tap('Sign out');
  await control('Reset password');
  app.unmount();
  expect((await stolen.get('/profile')).status).toBe(200);

  server.signal.clear();
  launch();
  await waitFor(() => expect(device.keychain.size).toBe(0));
  expect((await stolen.get('/profile')).status).toBe(401);
});
