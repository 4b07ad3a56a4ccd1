import { restore } from '../backup/restore.js';
import { readStorageSettings } from '../settings.js';

export const run = async (file, options) => {
  const restored = await restore(readStorageSettings(process.env), file, options);
  const { madeAt, accounts, matches, deletedAgain } = restored;
  console.log(`Restored the backup of ${madeAt} (accounts: ${accounts}, matches: ${matches}).`);
  console.log(`Accounts deleted since, and left out: ${deletedAgain}.`);
};
