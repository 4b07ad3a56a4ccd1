import { sheetRows } from './support/assertions.js';
import { journey } from './support/journey.js';
import * as moves from './support/moves.js';
import { loseSignal } from './support/network.js';

journey('a past opponent is not offered while they are private', async scene => {
  const [maya, tom, priya] = await scene.players('Maya Lind', 'Tom Berg', 'Priya Nair');
  for (const rival of [tom, priya]) await maya.record(rival);
  const phone = await scene.phoneOf(maya);
  await tom.updateProfile({ visibility: 'private' });

  await phone.tap('Record match');
  await phone.offers('Priya Nair');
  await phone.lacks('Tom Berg');
  const reconnect = await loseSignal(phone);
  await phone.tap('Choose opponent');
  await sheetRows(phone, /^Priya Nair/).waitFor();
  await phone.lacks(/^Tom Berg/);

  await phone.tap('Close');
  await moves.goBack(phone);
  await tom.updateProfile({ visibility: 'opponents' });
  await reconnect();
  await phone.tap('Record match');
  await phone.offers('Tom Berg');
});

journey('offline, past opponents are found as the server finds them', async scene => {
  const [maya, ...rivals] = await scene.players('Maya Lind', 'Maren van der Holt', 'Jan Müller');
  for (const rival of rivals) await maya.record(rival);
  const phone = await scene.phoneOf(maya);
  await phone.tap('Record match');
  await phone.offers('Jan Müller');
  await loseSignal(phone);
  await phone.tap('Choose opponent');

  for (const [query, found, other] of [
    ['Holt, Maren', /^Maren/, /^Jan/],
    ['mueller', /^Jan/, /^Maren/],
  ]) {
    await phone.type('Search players by name', query);
    await sheetRows(phone, other).waitFor({ state: 'detached' });
    await sheetRows(phone, found).waitFor();
  }
});
