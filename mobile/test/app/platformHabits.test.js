// Where phones behave unlike a browser: redirects, screen readers and touches.

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { signUpPlayer } from '../../../server/test/support/players';
import { comeBack, control, launchAs, see, serverForApp, tap, type } from '../support/screens';

const server = serverForApp();
let ben;

beforeEach(async () => {
  const ana = await signUpPlayer(server.url, { name: 'Ana Roy' });
  ben = await signUpPlayer(server.url, { name: 'Ben Oke' });
  await ana.record(ben);
  await launchAs(ana);
  await see('Ben Oke');
  await tap('Record match');
  await tap('Ben Oke', 'radio');
});

const hear = async words => {
  const speak = AccessibilityInfo.announceForAccessibilityWithOptions;
  await waitFor(() =>
    expect(speak).toHaveBeenCalledWith(expect.stringContaining(words), { queue: true }),
  );
  speak.mockClear();
};

test('a redirect, which drops the token, signs nobody out and loses nothing', async () => {
  server.signal.set(() => 'redirect');
  await tap('I won 3-0', 'radio');
  await tap('Save');
  await see('Not synced');
  await see('Offline');

  server.signal.clear();
  await comeBack();
  await see('Pending · waiting for Ben Oke');
  await waitFor(async () => expect(await ben.matches()).toHaveLength(2));
});

test('errors and changes of status are spoken', async () => {
  for (let tries = 0; tries < 2; tries += 1) {
    await tap('Save');
    await hear('Enter a score with at least one game won');
  }
  await tap(/^Date:/);
  await type('Type a date', '3/9/1985');
  await hear('That can be read two ways');
  await tap('Today', 'radio');

  await tap('I won 3-0', 'radio');
  server.signal.set(request => request === 'POST /matches' && 500);
  await tap('Save');
  await hear("Couldn't save — try again");
  server.signal.clear();
  await tap('Save');
  await hear('Pending · waiting for Ben Oke');
  await ben.approve((await ben.matches())[0]);
  await hear('Approved by both players');
});

test('a second touch on the same spot counts on a stepper, and not on what replaces a button', async () => {
  const touch = async (name, timestamp) => {
    const target = await control(name);
    await act(async () =>
      fireEvent.press(target, { nativeEvent: { pageX: 200, pageY: 700, timestamp } }),
    );
  };
  await touch('My games: one more', 1000);
  await touch('My games: one more', 1120);
  await see(/^You beat Ben Oke 2-0/);

  await touch('Back', 2000);
  await touch('Leave', 2300);
  expect(screen.getByText('Leave without saving?')).toBeTruthy();
  await touch('Leave', 3000);
  await waitFor(() => expect(screen.queryByText(/^You beat Ben Oke 2-0/)).toBeNull());
});
