import { clearToken, readToken, saveToken } from '../../src/services/tokenStorage';
import { device } from '../device';

test('holds the latest token until it is cleared', async () => {
  expect(await readToken()).toBeNull();

  await saveToken('first');
  await saveToken('second');
  expect(await readToken()).toBe('second');

  await clearToken();
  expect(await readToken()).toBeNull();
});

test('keeps the token on this phone only, and out of plain storage', async () => {
  await saveToken('secret');

  const [{ options }] = device.keychain.values();
  expect(options.accessible).toBe('AccessibleAfterFirstUnlockThisDeviceOnly');
  expect(device.storage.size).toBe(0);
});
