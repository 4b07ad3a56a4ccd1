import { restore } from '../backup/restore.js';
import { readStorageSettings } from '../settings.js';

const KEPT =
  'Addresses, passwords, sign-ins, profiles, blocks and invitations keep their newer state.';

const NOT_KEPT = `No newer state of this database could be read, so every token is revoked and everyone must sign in again.
Invitations are cancelled, and reminders by mail are off until a player turns them on.
Not carried over: changes of address, password and visibility, blocks, and accounts made since the backup.
Ask players to check these. A phone that signed in after the backup is signed out, but not wiped.`;

export const run = async (file, options) => {
  const restored = await restore(readStorageSettings(process.env), file, options);
  const { madeAt, accounts, matches, deletedAgain, keptNewerState } = restored;
  console.log(`Restored the backup of ${madeAt} (accounts: ${accounts}, matches: ${matches}).`);
  console.log(`Accounts deleted since, and left out: ${deletedAgain}.`);
  console.log(keptNewerState ? KEPT : NOT_KEPT);
};
