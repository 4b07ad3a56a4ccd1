import { device } from './device';

const read = key => device.storage.get(key) ?? null;

const setMany = async entries => {
  if (device.diskFull) throw new Error('database or disk is full');
  if (Object.values(entries).some(value => typeof value !== 'string')) {
    throw new TypeError('AsyncStorage holds only strings');
  }
  Object.entries(entries).forEach(([key, value]) => device.storage.set(key, value));
};

const removeMany = async keys => keys.forEach(key => device.storage.delete(key));

export const asyncStorage = {
  createAsyncStorage: () => ({
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => [...device.storage.keys()],
    setItem: (key, value) => setMany({ [key]: value }),
    setMany,
    removeItem: key => removeMany([key]),
    removeMany,
    clear: async () => device.storage.clear(),
  }),
};
