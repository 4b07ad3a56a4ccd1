import Geolocation from 'react-native-geolocation-service';

import { locate } from '../../src/services/location';
import { device } from '../device';

const LEEDS = { lat: 53.8, lng: -1.55 };

beforeEach(() => {
  device.position = LEEDS;
});

test('gives the position once the player agrees', async () => {
  device.answers.location = 'granted';

  expect(await locate({ ask: true })).toEqual(LEEDS);
  expect(await locate({ ask: false })).toEqual(LEEDS);
  expect(device.prompts).toEqual(['location']);
});

test('never prompts unless told to ask', async () => {
  device.answers.location = 'granted';

  expect(await locate({ ask: false })).toBeNull();
  expect(device.prompts).toEqual([]);
});

test('gives null when the player refuses', async () => {
  expect(await locate({ ask: true })).toBeNull();
  expect(device.prompts).toEqual(['location']);
});

test('gives null when location is switched off', async () => {
  device.permissions.location = 'granted';
  device.position = null;

  expect(await locate({ ask: true })).toBeNull();
});

test('gives null when no position comes in five seconds', async () => {
  jest.useFakeTimers();
  jest
    .spyOn(Geolocation, 'getCurrentPosition')
    .mockImplementationOnce((_, fail, { timeout }) => setTimeout(fail, timeout, { code: 3 }));
  const settled = jest.fn();

  locate({ ask: false }).then(settled);
  await jest.advanceTimersByTimeAsync(5000);

  expect(settled).toHaveBeenCalledWith(null);
  jest.useRealTimers();
});
