import { ApiError } from '../../api/ApiError';
import { thunk } from '../../utils/thunk';
import { selectUnreadOnServer } from '../alerts/alertsSlice';
import { syncAlerts } from '../alerts/alertThunks';
import { syncSettled } from '../connection/connectionSlice';
import { revisionReached, selectRevision, selectSync } from '../history/historySlice';
import { loadBlocked, loadUnavailable } from '../players/playerThunks';
import { refreshProfile } from '../profile/profileThunks';
import { sendOutbox } from '../sending/sendingThunks';
import { selectProfile } from '../session/sessionSlice';
import { syncHistory } from './historySync';

const fetchChanges = async ({ dispatch, getState }, { news, everything }) => {
  const run = action => dispatch(action).unwrap();
  const { revision } = await run(syncHistory(news));
  if (everything) dispatch(loadUnavailable());
  const isRevised = everything || revision !== selectRevision(getState());
  await Promise.all(
    [syncAlerts(), ...(isRevised ? [refreshProfile(), loadBlocked()] : [])].map(run),
  );
  dispatch(revisionReached(revision));
};

/**
 * Brings the phone level with the server, and resolves to whether it could. When nothing has
 * happened it is one small request and no write. It rejects only for a fault of the app's own.
 */
export const poll = thunk('sync/poll', async (options = {}, tools) => {
  const { dispatch, getState } = tools;
  try {
    // Before there is a profile, asking for it is how the phone learns that it is online.
    if (selectProfile(getState())) await fetchChanges(tools, options);
    else await dispatch(refreshProfile()).unwrap();
    dispatch(syncSettled(false));
    return true;
  } catch (error) {
    if (error.code === 'no_profile') await dispatch(refreshProfile());
    if (!error.signedOut) dispatch(syncSettled(true));
    if (error instanceof ApiError) return false;
    throw error;
  }
});

/** Waits up to `wait` seconds for news. Resolves to it, for `poll` to file, or to null. */
export const awaitNews = thunk('sync/awaitNews', async ({ wait, signal }, { api, getState }) => {
  const since = selectSync(getState());
  const unread = selectUnreadOnServer(getState());
  const revision = selectRevision(getState());
  const feed = await api.history.nextChanges({ since, wait, unread, revision }, signal);
  const isQuiet = feed.sync === since && feed.unread === unread && feed.revision === revision;
  return isQuiet ? null : { ...feed, since };
});

/** Everything at once, with no back-off, when the player asks. */
export const refresh = thunk('sync/refresh', async (_, { dispatch, getState }) => {
  const sending = selectProfile(getState()) && dispatch(sendOutbox());
  await Promise.all([dispatch(poll({ everything: true })), sending]);
});
