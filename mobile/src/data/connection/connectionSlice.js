import { createSlice } from '@reduxjs/toolkit';

const connectionSlice = createSlice({
  name: 'connection',
  initialState: {
    // The server cannot be reached. That is learnt from real requests.
    offline: false,
    syncFailed: false,
    // Passes through the queue, in a row, that left something unsent.
    failedSends: 0,
    sendAgainAt: 0,
    // The queued item that an open form is sending, which goes only when that form says so.
    claimedId: null,
  },
  reducers: {
    reachabilityLearnt: (state, { payload: reachable }) => {
      // Only once: when reads get through and sends do not, each read looks like a reconnection.
      if (reachable && state.offline && state.failedSends <= 1) state.sendAgainAt = 0;
      state.offline = !reachable;
    },
    syncSettled: (state, { payload: failed }) => {
      if (state.syncFailed && !failed) state.sendAgainAt = 0;
      state.syncFailed = failed;
    },
    sendingDelayed: (state, { payload: until }) => {
      state.sendAgainAt = until;
      state.failedSends += 1;
    },
    sendingResumed: state => {
      state.sendAgainAt = 0;
      state.failedSends = 0;
    },
    itemClaimed: (state, { payload: id }) => {
      state.claimedId = id;
    },
    itemReleased: (state, { payload: id }) => {
      if (state.claimedId === id) state.claimedId = null;
    },
  },
});

export const {
  reachabilityLearnt,
  syncSettled,
  sendingDelayed,
  sendingResumed,
  itemClaimed,
  itemReleased,
} = connectionSlice.actions;
export const selectOffline = state => state.connection.offline;
export const selectSyncFailed = state => state.connection.syncFailed;
export const selectStuck = state => selectOffline(state) || selectSyncFailed(state);
export const selectFailedSends = state => state.connection.failedSends;
export const selectSendAgainAt = state => state.connection.sendAgainAt;
export const selectClaimedId = state => state.connection.claimedId;

/** The server can be reached, and yet the queue is not getting through. */
export const selectSendingFails = state => selectFailedSends(state) > 0 && !selectOffline(state);

export default connectionSlice.reducer;
