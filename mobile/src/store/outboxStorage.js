import { reportCrash } from '../services/crashReports';
import { createMutex } from '../utils/mutex';

const PREFIX = 'outbox/1/';

/**
 * A redux-persist engine that keeps each queued item under a key of its own. It only ever touches
 * items that it has read or written, so what it could not read is never overwritten.
 */
export const createOutboxStorage = storage => {
  const mutex = createMutex();
  let onDisk = new Map();
  let lastWrite = Promise.resolve();

  const write = async items => {
    const wanted = new Map(items.map(item => [PREFIX + item.id, item]));
    const changed = [...wanted].filter(([key, item]) => onDisk.get(key) !== item);
    const gone = [...onDisk.keys()].filter(key => !wanted.has(key));
    if (changed.length > 0) {
      await storage.setMany(
        Object.fromEntries(changed.map(([key, item]) => [key, JSON.stringify(item)])),
      );
      onDisk = new Map([...onDisk, ...changed]);
    }
    if (gone.length > 0) await storage.removeMany(gone);
    onDisk = wanted;
  };

  return {
    getItem: async () => {
      const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
      const reads = await Promise.allSettled(
        keys.map(async key => onDisk.set(key, JSON.parse(await storage.getItem(key)))),
      );
      reads.filter(({ reason }) => reason).forEach(({ reason }) => reportCrash(reason));
      return { items: [...onDisk.values()].sort((a, b) => a.order - b.order) };
    },
    setItem: (key, { items }) => (lastWrite = mutex(() => write(items))),
    /** Rejects if the latest write failed, which redux-persist itself keeps quiet about. */
    written: () => lastWrite,
  };
};
