// An open app keeps one request at the server, which answers it when there is news. That request
// never decides that the phone is offline, since a proxy may have cut it: an ordinary one does.

import { MAX_WAIT_SECONDS } from '../../../../rules/feed';
import { backOff } from '../../utils/backOff';
import { selectInbox } from '../alerts/alertsSlice';
import { selectStuck } from '../connection/connectionSlice';
import { selectSync } from '../history/historySlice';
import { sendOutbox } from '../sending/sendingThunks';
import { selectProfile } from '../session/sessionSlice';
import { awaitNews, poll } from './syncThunks';

const RETRIES = { first: 1000, longest: 8000 };
// However soon requests come back without news, no more than one goes out in this time.
const QUIET_ROUND_MS = 5000;
// A server that shuts down answers every phone in the same instant.
const SCATTER_MS = 2000;

const pause = (ms, signal) =>
  new Promise(resolve => {
    const end = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', end);
      resolve();
    };
    const timer = setTimeout(end, signal.aborted ? 0 : Math.max(0, ms));
    signal.addEventListener('abort', end);
  });

/**
 * One held request: `{ news, error, ms }`. It is called off once its question is out of date, or
 * another request has found that the server cannot be reached.
 */
const hold = async ({ dispatch, getState, subscribe }, wait, signal) => {
  const request = new AbortController();
  const callOff = () => request.abort();
  const since = selectSync(getState());
  const unsubscribe = subscribe(() => {
    if (selectSync(getState()) !== since || selectStuck(getState())) callOff();
  });
  signal.addEventListener('abort', callOff);

  const startedAt = performance.now();
  const outcome = await dispatch(awaitNews({ wait, signal: request.signal }))
    .unwrap()
    .then(
      news => ({ news }),
      error => ({ error }),
    );
  unsubscribe();
  signal.removeEventListener('abort', callOff);
  return { ...outcome, ms: performance.now() - startedAt };
};

const selectAlertsBehind = state => {
  const { stale, unsentReads } = selectInbox(state);
  return stale || unsentReads.length > 0;
};

/** Keeps the store level with the server until `signal` aborts. */
export const runSyncLoop = async (store, signal) => {
  const { dispatch, getState } = store;
  let wait = MAX_WAIT_SECONDS;

  // A thunk that fails by a fault of the app's is reported by the store, and tried again here.
  const sync = async options => (await dispatch(poll(options))).payload === true;

  /** Waits for news and files it. Resolves to whether the phone is still level. */
  const listen = async () => {
    const { news, error, ms } = await hold(store, wait, signal);
    if (signal.aborted) return false;
    if (news || error?.code === 'cancelled') return sync({ news });

    if (error) {
      if (!(await sync())) return false;
      // The server is there, so something on the way allows less time than was asked for.
      wait = Math.max(1, Math.floor(Math.min(wait, ms / 1000) / 2));
    } else {
      if (ms < wait * 1000 - SCATTER_MS) await pause(Math.random() * SCATTER_MS, signal);
      if (selectAlertsBehind(getState()) && !(await sync())) return false;
      wait = Math.min(wait + 1, MAX_WAIT_SECONDS);
    }
    await pause(QUIET_ROUND_MS - ms, signal);
    return true;
  };

  if (selectProfile(getState())) dispatch(sendOutbox());
  let failures = (await sync({ everything: true })) ? 0 : 1;
  while (!signal.aborted) {
    const mayListen = failures === 0 && selectProfile(getState());
    if (!mayListen) await pause(failures ? backOff(failures, RETRIES) : QUIET_ROUND_MS, signal);
    if (signal.aborted) return;
    failures = (await (mayListen ? listen() : sync())) ? 0 : failures + 1;
  }
};
