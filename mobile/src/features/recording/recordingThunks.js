import { findOut } from '../../data/requests/findOut';
import { sameEntry } from '../../data/sending/delivery';
import { saveMatch } from '../../data/sending/sendingThunks';
import { syncHistory } from '../../data/sync/historySync';
import { selectStoredMatch } from '../../data/timeline/timeline';
import { thunk } from '../../utils/thunk';

/** Saves a form's entry through the queue. After a server error, the feed says if it arrived. */
export const queueEntry = thunk('recording/queue', (options, tools) =>
  findOut(tools, () => tools.dispatch(saveMatch(options)).unwrap(), {
    refresh: () => tools.dispatch(syncHistory()).unwrap(),
    selectDone: state => {
      const stored = selectStoredMatch(state, options.entry.id);
      return stored && sameEntry(stored, options.entry);
    },
  }),
);
