import { signUpPlayer } from '../../../server/test/support/players';
import { device } from '../device';
import { openStore } from '../support/phone';
import { serverForFile } from '../support/server';

const server = serverForFile();

const FORMAT_1_COLUMNS = 14;

test('a phone that stored matches without their newer fields hears them again', async () => {
  const ana = await signUpPlayer(server.url, { name: 'Ana' });
  const edited = await ana.edit(await ana.record('Uncle Ray'), { opponent_games: 2 });
  await (await openStore(server.signal.url, ana)).catchUp();

  device.storage.delete('format');
  for (const key of JSON.parse(device.storage.get('history/1/index')).keys) {
    const [shared, rows] = JSON.parse(device.storage.get(key));
    const cut = rows.map(row => row.slice(0, FORMAT_1_COLUMNS));
    device.storage.set(key, JSON.stringify([shared, cut]));
  }

  const upgraded = await openStore(server.signal.url);
  expect(upgraded.history()).toEqual([{ ...edited, edits: [] }]);
  await upgraded.catchUp();
  expect(upgraded.history()).toEqual([edited]);
});
