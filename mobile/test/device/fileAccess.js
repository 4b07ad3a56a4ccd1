import { dirname } from 'node:path/posix';

import { device } from './device';

// As strict as Android, which refuses to make a folder twice or to remove what is not there.
export const fileAccess = {
  Dirs: { CacheDir: '/cache' },
  FileSystem: {
    exists: async path => device.folders.has(path) || device.files.has(path),
    mkdir: async path => {
      if (device.folders.has(path)) throw new Error(`'${path}' already exists.`);
      device.folders.add(path);
    },
    writeFile: async (path, data, encoding) => {
      if (!device.folders.has(dirname(path))) throw new Error(`No folder for '${path}'.`);
      device.files.set(path, Buffer.from(data, encoding));
    },
    readFile: async (path, encoding) => device.files.get(path).toString(encoding),
    unlink: async folder => {
      if (device.files.delete(folder)) return;
      if (!device.folders.delete(folder)) throw new Error(`Failed to unlink '${folder}'.`);
      [...device.files.keys()]
        .filter(path => dirname(path) === folder)
        .forEach(path => device.files.delete(path));
    },
  },
};
