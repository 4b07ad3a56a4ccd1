import { createSlice } from '@reduxjs/toolkit';

const FIRST_RETRY_MS = 4000;
const LONGEST_RETRY_MS = 120000;

const connectionSlice = createSlice({
  name: 'connection',
  // Offline means that the server cannot be reached, and is learnt from real requests.
  initialState: { offline: false, syncFailed: false, failedSends: 0, sendAgainAt: 0 },
  reducers: {
    reachabilityLearnt: (state, { payload: reachable }) => {
      state.offline = !reachable;
    },
    syncSettled: (state, { payload: failed }) => {
      state.syncFailed = failed;
    },
    sendingDelayed: (state, { payload: now }) => {
      state.sendAgainAt = now + Math.min(FIRST_RETRY_MS * 2 ** state.failedSends, LONGEST_RETRY_MS);
      state.failedSends += 1;
    },
    sendingResumed: state => {
      state.sendAgainAt = 0;
      state.failedSends = 0;
    },
  },
});

export const { reachabilityLearnt, syncSettled, sendingDelayed, sendingResumed } =
  connectionSlice.actions;
export const selectOffline = state => state.connection.offline;
export const selectSyncFailed = state => state.connection.syncFailed;
export const selectStuck = state => selectOffline(state) || selectSyncFailed(state);
export const selectFailedSends = state => state.connection.failedSends;
export const selectSendAgainAt = state => state.connection.sendAgainAt;

export default connectionSlice.reducer;
