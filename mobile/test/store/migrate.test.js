import { storage } from '../../src/services/storage';
import { migrate } from '../../src/store/migrate';
import { device } from '../device';

const appending = letter => async stored => ({ word: (await stored.getItem('word')) + letter });
const STEPS = [appending('b'), appending('c')];

beforeEach(() => storage.setItem('word', 'a'));

test('each migration runs once, in order', async () => {
  await migrate(storage, STEPS.slice(0, 1));
  await migrate(storage, STEPS);
  await migrate(storage, STEPS);
  expect(await storage.getItem('word')).toBe('abc');
});

test('a migration that meets a full disk changes nothing, and runs at the next launch', async () => {
  device.diskFull = true;
  await expect(migrate(storage, STEPS)).rejects.toThrow('full');
  expect(await storage.getItem('word')).toBe('a');
  device.diskFull = false;
  await migrate(storage, STEPS);
  expect(await storage.getItem('word')).toBe('abc');
});

test('what a newer release stored is left alone', async () => {
  await migrate(storage, STEPS);
  await expect(migrate(storage, STEPS.slice(0, 1))).rejects.toThrow('newer release');
  expect(await storage.getItem('word')).toBe('abc');
});
