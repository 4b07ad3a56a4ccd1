import { byNewest } from '../../src/data/history/matchOrder';
import { storage } from '../../src/services/storage';
import { createHistoryStorage } from '../../src/store/historyStorage';
import { device } from '../device';

const player = id => ({ id, display_name: `Player ${id}`, deleted: false });

const matchNumber = (n, rest) => ({
  id: `match-${n}`,
  recorder_id: 'me',
  recorder: player('me'),
  opponent_id: `rival-${n % 50}`,
  opponent: player(`rival-${n % 50}`),
  guest_name: null,
  venue_id: 'club',
  venue: { id: 'club', name: 'Club', city: 'York', country: 'GB' },
  played_on: `${1990 + (n % 30)}-01-01`,
  recorder_games: 3,
  opponent_games: n % 3,
  status: 'approved',
  declined: false,
  version: 2,
  kept: false,
  distinct_from: [],
  corrections: [],
  edits: [],
  created_at: '2024-01-01T00:00:00.000Z',
  updated_at: '2024-01-01T00:00:00.000Z',
  ...rest,
});

const career = (count, rest) =>
  Array.from({ length: count }, (_, n) => matchNumber(n, rest)).sort(byNewest);
const stateOf = matches => ({ owner: 'me', sync: '1', cursor: null, matches });
const reopen = () => createHistoryStorage(storage).getItem();

test('one changed match rewrites one page of a career', async () => {
  const engine = createHistoryStorage(storage);
  const matches = career(10000);
  await engine.setItem('', stateOf(matches));
  const before = new Set(device.storage.keys());

  const changed = matches.with(4321, { ...matches[4321], version: 3 });
  await engine.setItem('', stateOf(changed));
  expect([...device.storage.keys()].filter(key => !before.has(key))).toHaveLength(1);
  expect(device.storage.size).toBe(before.size);
  expect(await reopen()).toEqual(stateOf(changed));
});

test('matches added one by one share their pages', async () => {
  const engine = createHistoryStorage(storage);
  const matches = career(300);
  for (let count = 1; count <= 300; count += 1)
    await engine.setItem('', stateOf(matches.slice(0, count)));
  expect(device.storage.size).toBeLessThanOrEqual(3);
  expect(await reopen()).toEqual(stateOf(matches));
});

test('no value passes 1 MB, however much the matches hold', async () => {
  const corrections = Array.from({ length: 50 }, () => ({ note: '語'.repeat(280) }));
  const matches = career(200, { corrections });
  await createHistoryStorage(storage).setItem('', stateOf(matches));
  const largest = Math.max(...[...device.storage.values()].map(value => Buffer.byteLength(value)));
  expect(largest).toBeLessThan(1e6);
  expect(await reopen()).toEqual(stateOf(matches));
});

test('fields beyond the columns are kept, also those that this release does not know', async () => {
  const matches = career(2, { kept: true, edits: [{ played_on: '2001-01-01' }], court: 4 });
  await createHistoryStorage(storage).setItem('', stateOf(matches));
  expect(await reopen()).toEqual(stateOf(matches));
});

test('a failed write leaves the moment before, and the next one makes it up', async () => {
  const engine = createHistoryStorage(storage);
  const matches = career(3);
  await engine.setItem('', stateOf(matches.slice(1)));
  device.diskFull = true;
  await expect(engine.setItem('', stateOf(matches))).rejects.toThrow('full');
  expect(await reopen()).toEqual(stateOf(matches.slice(1)));
  device.diskFull = false;
  await engine.setItem('', stateOf(matches));
  expect(await reopen()).toEqual(stateOf(matches));
});

test('two browser tabs that write in turn each leave a whole history', async () => {
  const matches = career(1200);
  const [one, other] = [createHistoryStorage(storage), createHistoryStorage(storage)];
  await one.setItem('', stateOf(matches.slice(2)));
  await other.setItem('', stateOf(matches.slice(1)));
  await one.setItem('', stateOf(matches));
  expect(await reopen()).toEqual(stateOf(matches));
});
