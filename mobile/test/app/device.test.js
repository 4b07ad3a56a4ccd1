import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { signUpPlayer } from '../../../server/test/support/players';
import { device, tapNotification } from '../device';
import {
  comeBack,
  control,
  launch,
  launchAs,
  see,
  serverForApp,
  tap,
  type,
} from '../support/screens';

const server = serverForApp();
let ana;
let ben;
let match;

beforeEach(async () => {
  ana = await signUpPlayer(server.url, { name: 'Ana Roy' });
  ben = await signUpPlayer(server.url, { name: 'Ben Oke' });
  match = await ana.record(ben);
});

const stored = () => [...device.storage.values()].join();
const shown = () => [...device.notifications.values()];

const startAgainstBen = async () => {
  await see('Ben Oke');
  await tap('Record match');
  await tap('Ben Oke', 'radio');
  await tap('I won 3-0', 'radio');
};

test("the platform's own picker sets a day decades back", async () => {
  await launchAs(ana);
  await startAgainstBen();
  await tap(/^Date:/);
  await tap('Open the calendar');
  if (Platform.OS === 'android') await act(async () => device.dateDialog.choose('1968-03-14'));
  else {
    const timestamp = new Date(1968, 2, 14, 12).getTime();
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
  }
  await tap('Use Thu 14 March 1968');
  await tap('Save');
  await see('Pending · waiting for Ben Oke');
  expect((await ben.matches()).map(({ played_on }) => played_on)).toContain('1968-03-14');
});

test('each alert is shown once, a batch as one summary, and a tap opens the match', async () => {
  const app = await launchAs(ben);
  await waitFor(() => expect(shown()).toMatchObject([{ title: 'New result to confirm' }]));
  await act(async () => tapNotification(shown()[0].id));
  await see('You lost 1-3 to Ana Roy. Approving locks the result.');

  await waitFor(() => expect(stored()).toMatch(/read\W+true/));
  app.unmount();
  device.notifications.clear();
  for (let count = 0; count < 3; count += 1) await ana.record(ben);
  launch();
  await waitFor(() => expect(shown()).toMatchObject([{ title: '3 new alerts' }]));
  expect(device.prompts).toEqual(['notifications']);
});

test('refusing notifications breaks nothing', async () => {
  device.answers.notifications = 'denied';
  await launchAs(ben);
  await tap('Inbox, 1 unread');
  await see('New result to confirm');
  expect(shown()).toEqual([]);
});

test('venues are A–Z until the player asks for the nearest', async () => {
  await ana.addVenue({ name: 'Zenith Courts', lat: 53.8, lng: -1.5 });
  Object.assign(device, { position: { lat: 53.81, lng: -1.5 } }).answers.location = 'granted';
  await launchAs(ana);
  await tap('Venues', 'tab');
  await see('A–Z');
  expect(device.prompts).toEqual([]);
  await tap('Show nearest first');
  await see('Leeds, United Kingdom · 1.1 km');
});

test('Share offers a reminder while the opponent has not answered', async () => {
  await launchAs(ana);
  await tap(/^You beat Ben Oke 3-1/);
  await tap('Share');
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect(device.shared[0].message).toMatch(/^I beat you 3-1 at .* Please confirm the result/);
});

test('a match that cannot be written to the phone is not called saved', async () => {
  await launchAs(ana);
  await startAgainstBen();
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  device.diskFull = true;
  await tap('Save');
  await see("Couldn't save — try again");
  await see('You beat Ben Oke 3-0. They will be asked to confirm.');
  expect(await ben.matches()).toHaveLength(1);
  logged.mockRestore();
});

test('the app opens with no signal, and its token is in the keychain alone', async () => {
  const app = await launchAs(ana);
  await waitFor(() => expect(stored()).toContain(match.id));
  app.unmount();
  server.signal.set(() => 'lost');
  launch();
  await see('Offline');
  await control(/^You beat Ben Oke 3-1/);

  const [, token] = [...device.keychain.values()][0].password.split(' ');
  expect(token.length).toBeGreaterThan(40);
  expect(stored()).not.toContain(token);
});

test('deleting the account leaves nothing of it on the phone', async () => {
  await launchAs(ben);
  await waitFor(() => expect(shown()).toHaveLength(1));
  await tap('Settings', 'tab');
  await tap('Delete account');
  await tap(/^Export matches/);
  await waitFor(() => expect(device.shared).toHaveLength(1));
  expect([...device.files.values()].join()).toMatch(/^\uFEFF[^\uFEFF]+Ana Roy/);

  await tap('Delete my account');
  expect(await control('Delete for good')).toBeDisabled();
  await type('Type DELETE to confirm', 'DELETE');
  await tap('Delete for good');
  await see('Your account has been deleted');
  await waitFor(() => expect(device.keychain.size).toBe(0));
  for (const trace of [ben.id, ben.email, 'Ben Oke', 'Ana Roy'])
    expect(stored()).not.toContain(trace);
  expect([device.files.size, device.notifications.size]).toEqual([0, 0]);
});

test("an opponent's deletion takes their name from the store and the notifications", async () => {
  await launchAs(ben);
  await waitFor(() => expect(shown()).toHaveLength(1));
  await ana.delete('/account');
  await comeBack();
  await see('Deleted player');
  await waitFor(() => expect(stored()).not.toContain('Ana Roy'));
  expect(shown()).toEqual([]);
  expect(screen.queryByText('Waiting for you')).toBeNull();
});
