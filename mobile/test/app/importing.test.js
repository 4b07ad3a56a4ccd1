import { Platform } from 'react-native';

import { MAX_IMPORT_BYTES } from '../../../rules/imports';
import { signUpPlayer } from '../../../server/test/support/players';
import { device } from '../device';
import { launchAs, see, serverForApp, tap } from '../support/screens';

const server = serverForApp();

test("a file from the phone's picker reaches the server byte for byte", async () => {
  const ray = await signUpPlayer(server.url, { name: 'Ray Holt' });
  await launchAs(ray);
  await tap('Settings', 'tab');
  await tap(/^Import matches/);
  await tap('Choose a file');

  device.document = { name: 'film.mov', bytes: Buffer.alloc(MAX_IMPORT_BYTES + 1) };
  await tap('Choose a file');
  await see(/larger than 5 MB/);

  const text = '\uFEFFDate\tOpponent\tScore\r\n14/3/85\tZoë Müller\t3-1';
  device.document = { name: 'results.txt', bytes: Buffer.from(text, 'utf16le') };
  await tap('Choose a file');
  await see('You beat Zoë Müller 3-1');
  await tap('Import 1 match');
  await see('Imported 1 match');

  expect(await ray.matches()).toMatchObject([
    { guest_name: 'Zoë Müller', played_on: '1985-03-14' },
  ]);
  // The copy that iOS makes is removed, and the player's own file on Android is not.
  expect(device.files.has('picked://results.txt')).toBe(Platform.OS === 'android');
});
