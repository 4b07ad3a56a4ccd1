import { open } from 'node:fs/promises';
import { dirname } from 'node:path';

const sync = async (path, flags) => {
  const file = await open(path, flags);
  await file.sync().finally(() => file.close());
};

/** Makes a file outlast a power cut. */
export const syncToDisk = async path => {
  await sync(path, 'r+');
  // A new name lasts only once its folder is synced, which Windows neither needs nor allows.
  if (process.platform !== 'win32') await sync(dirname(path), 'r');
};
