import { signIn } from '../../src/data/account/accountThunks';
import { refresh } from '../../src/data/sync/syncThunks';
import { selectTimeline } from '../../src/data/timeline/timeline';
import { createStore } from '../../src/store';

const createStorage = () => {
  const texts = new Map();
  const read = key => texts.get(key) ?? null;
  return {
    getItem: async key => read(key),
    getMany: async keys => Object.fromEntries(keys.map(key => [key, read(key)])),
    getAllKeys: async () => [...texts.keys()],
    setItem: async (key, text) => texts.set(key, text),
    setMany: async entries => Object.entries(entries).forEach(entry => texts.set(...entry)),
    removeItem: async key => texts.delete(key),
    removeMany: async keys => keys.forEach(key => texts.delete(key)),
  };
};

/** The app's real store, signed in, on storage of its own, so that several can run side by side. */
export const openOtherPhone = async (serverUrl, { email, password }) => {
  const { store, opened } = createStore({ serverUrl, storage: createStorage() });
  const run = action => store.dispatch(action).unwrap();
  await opened;
  await run(signIn({ email, password }));
  return {
    ...store,
    run,
    timeline: () => selectTimeline(store.getState()),
    // The first pass is how an offline phone learns that it can send again.
    catchUp: () => run(refresh()).then(() => run(refresh())),
  };
};
