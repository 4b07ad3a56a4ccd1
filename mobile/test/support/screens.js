import { act, configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { setAppState } from '../device';
import { serverForFile } from './server';

configure({ asyncUtilTimeout: 15000 });

// Jest's own phone has its text at 200%.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

// The app runs on real timers against a real server, so it updates whenever it likes.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** The app reads the server's address as it loads, so it is loaded only once there is one. */
const loadApp = () => require('../../App').default;

// With no cache, loading the app compiles it and React Native, which is no test's own time.
const COMPILING_MS = 600_000;

/** `serverForFile`, for a file that launches the app. */
export const serverForApp = () => {
  const server = serverForFile();
  beforeAll(() => void loadApp(), COMPILING_MS);
  return server;
};

export const launch = () => {
  const App = loadApp();
  return render(<App />);
};

export const see = async words => (await screen.findAllByText(words))[0];

export const control = async (name, role = 'button') =>
  (await screen.findAllByRole(role, { name })).at(-1);

export const tap = async (name, role) => {
  await waitFor(async () => expect(await control(name, role)).toBeEnabled());
  const target = await control(name, role);
  await act(async () => fireEvent.press(target));
};

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

/** Coming back to the app makes it catch up at once. */
export const comeBack = () => act(async () => setAppState('active'));

export const submitSignIn = async ({ email, password }) => {
  await tap('Sign in', 'tab');
  await type('E-mail', email);
  await type('Password', password);
  await tap('Sign in');
};

export const signIn = async player => {
  await submitSignIn(player);
  await control('Record match');
};

export const launchAs = async player => {
  const app = launch();
  await signIn(player);
  return app;
};
