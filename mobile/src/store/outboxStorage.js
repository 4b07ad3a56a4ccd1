import { reportCrash } from '../services/crashReports';
import { createMutex } from '../utils/mutex';

const PREFIX = 'outbox/1/';

const byId = items => new Map(items.map(item => [item.id, item]));

/**
 * A redux-persist engine that keeps each queued item under a key of its own. It writes only what
 * this store has changed, so it never overwrites what it could not read, nor another tab's work.
 */
export const createOutboxStorage = storage => {
  const mutex = createMutex();
  const textsOnDisk = new Map();
  let inStore = new Map();
  let lastWrite = Promise.resolve();

  const write = async items => {
    const wanted = byId(items);
    const changed = items
      .filter(item => inStore.get(item.id) !== item)
      .map(item => [item.id, JSON.stringify(item)])
      .filter(([id, text]) => textsOnDisk.get(id) !== text);
    const gone = [...inStore.keys()].filter(id => !wanted.has(id) && textsOnDisk.has(id));
    if (changed.length > 0) {
      await storage.setMany(Object.fromEntries(changed.map(([id, text]) => [PREFIX + id, text])));
      changed.forEach(([id, text]) => textsOnDisk.set(id, text));
      inStore = new Map([...inStore, ...wanted]);
    }
    if (gone.length > 0) await storage.removeMany(gone.map(id => PREFIX + id));
    gone.forEach(id => textsOnDisk.delete(id));
    inStore = wanted;
  };

  const allIds = async () => {
    const keys = (await storage.getAllKeys()).filter(key => key.startsWith(PREFIX));
    return [...new Set([...keys.map(key => key.slice(PREFIX.length)), ...textsOnDisk.keys()])];
  };

  const readChanges = async ids => {
    const changes = { ids: [], items: [] };
    const read = async id => {
      const text = await storage.getItem(PREFIX + id);
      if (text === (textsOnDisk.get(id) ?? null)) return;
      if (text === null) textsOnDisk.delete(id);
      else {
        textsOnDisk.set(id, text);
        changes.items.push(JSON.parse(text));
      }
      changes.ids.push(id);
    };
    await Promise.all((ids ?? (await allIds())).map(id => read(id).catch(reportCrash)));
    return changes;
  };

  return {
    getItem: async () => {
      const { items } = await readChanges();
      inStore = byId(items);
      return { items: items.sort((a, b) => a.order - b.order) };
    },
    setItem: (key, { items }) => (lastWrite = mutex(() => write(items))),
    /** Rejects if the latest write failed, which redux-persist itself keeps quiet about. */
    written: () => lastWrite,
    /** What another tab has done to these items, or to any: the `ids` changed, the `items` left. */
    changes: ids => mutex(() => readChanges(ids)),
  };
};
