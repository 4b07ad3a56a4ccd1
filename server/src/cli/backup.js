import { backUp } from '../backup/back-up.js';
import { existingStorage } from './with-database.js';

export const run = async file => {
  const settings = existingStorage();
  const { accounts, matches } = await backUp(settings, file);
  console.log(`Saved ${file} (accounts: ${accounts}, matches: ${matches}).`);
  console.log(`A restore on another machine also needs the latest ${settings.deletedIdsFile}`);
};
