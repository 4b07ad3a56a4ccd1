import { thunk } from '../../utils/thunk';
import { syncAlerts } from '../alerts/alertThunks';
import { selectFailedSends, selectSendAgainAt, syncSettled } from '../connection/connectionSlice';
import { loadBlocked } from '../players/playerThunks';
import { refreshProfile } from '../profile/profileThunks';
import { sendOutbox } from '../sending/sendingThunks';
import { selectProfile } from '../session/sessionSlice';
import { syncHistory } from './historySync';

/** One beat of an open app. When nothing has happened it is one small request and no write. */
export const poll = thunk('sync/poll', async (_, { dispatch, getState }) => {
  if (Date.now() >= selectSendAgainAt(getState())) dispatch(sendOutbox());
  try {
    // Before there is a profile, asking for it is how the phone learns that it is online.
    const steps = selectProfile(getState()) ? [syncHistory, syncAlerts] : [refreshProfile];
    for (const step of steps) await dispatch(step()).unwrap();
    dispatch(syncSettled(false));
  } catch (error) {
    if (error.code === 'no_profile') await dispatch(refreshProfile());
    if (!error.signedOut) dispatch(syncSettled(true));
  }
});

/**
 * Coming back online ends the back-off, once. When reads get through and sends do not, each read
 * looks like a reconnection, and would otherwise set off another send.
 */
export const sendOnReconnect = thunk('sync/reconnect', async (_, { dispatch, getState }) => {
  if (selectFailedSends(getState()) <= 1) await dispatch(sendOutbox());
});

/** Everything at once, with no back-off: at launch, on foreground and when the player asks. */
export const refresh = thunk('sync/refresh', async (_, { dispatch, getState }) => {
  const rest = selectProfile(getState()) ? [sendOutbox(), refreshProfile(), loadBlocked()] : [];
  await Promise.all([poll(), ...rest].map(dispatch));
});
