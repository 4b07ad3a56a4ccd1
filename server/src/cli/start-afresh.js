import { hasPlayers, rememberDatabase } from '../db/last-database.js';
import { usingDatabase } from '../db/open.js';
import { readStorageSettings } from '../settings.js';
import { explain, OperatorError } from '../utils/operator-error.js';

export const run = async () => {
  const settings = readStorageSettings(process.env);
  await usingDatabase(settings, async db => {
    if (await hasPlayers(db)) {
      throw new OperatorError('The database holds players, so nothing was changed.');
    }
    await rememberDatabase(db, settings);
  }).catch(explain('Cannot start afresh'));
  console.log('There is now an empty database, and the server will start with it.');
};
