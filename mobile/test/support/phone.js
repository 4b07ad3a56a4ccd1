import { resumeSession, signIn } from '../../src/data/account/accountThunks';
import { selectHistory } from '../../src/data/history/historySlice';
import { selectOutbox } from '../../src/data/outbox/outboxSlice';
import { refresh } from '../../src/data/sync/syncThunks';
import { selectTimeline } from '../../src/data/timeline/timeline';
import { createStore } from '../../src/store';

/** The app's real store on the device's storage, with no screens. Opening another is a restart. */
export const openStore = async (serverUrl, player) => {
  const { store, opened, flush } = createStore({ serverUrl });
  const run = action => store.dispatch(action).unwrap();
  await opened;
  await run(resumeSession());
  if (player) await run(signIn({ email: player.email, password: player.password }));
  return {
    ...store,
    run,
    flush,
    history: () => selectHistory(store.getState()),
    timeline: () => selectTimeline(store.getState()),
    outbox: () => selectOutbox(store.getState()),
    // The first pass is how an offline phone learns that it can send again.
    catchUp: async () => {
      await run(refresh());
      await run(refresh());
      await flush();
    },
  };
};
