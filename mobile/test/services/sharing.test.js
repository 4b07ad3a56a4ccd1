import { clearSharedFiles, shareFile, shareText } from '../../src/services/sharing';
import { device } from '../device';

const CSV = { name: 'matches.csv', type: 'text/csv', text: '\uFEFFopponent\r\nKalvø 山田' };

test('shares words, and takes a cancelled sheet as no error', async () => {
  expect(await shareText('I won 3-1')).toBe('shared');
  expect(device.shared).toEqual([{ message: 'I won 3-1' }]);

  device.cancelsSharing = true;
  expect(await shareText('I won 3-1')).toBe('cancelled');
});

test('shares a UTF-8 file with its byte order mark', async () => {
  await shareFile(CSV);

  expect(device.shared).toEqual([{ url: 'file:///cache/exports/matches.csv', type: 'text/csv' }]);
  expect(device.files.get('/cache/exports/matches.csv')).toEqual(Buffer.from(CSV.text));
});

test('keeps only the latest export, and none after clearing', async () => {
  await shareFile(CSV);
  await shareFile({ name: 'all.json', type: 'application/json', text: '{}' });
  expect([...device.files.keys()]).toEqual(['/cache/exports/all.json']);

  await clearSharedFiles();
  await clearSharedFiles();
  expect(device.files.size).toBe(0);
});
