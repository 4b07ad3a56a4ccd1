import { createAction, createSlice } from '@reduxjs/toolkit';

export const sessionStarted = createAction('session/started');

/**
 * Payload: `{ playerId, reason, unsent }`. A reason is 'signed_out', 'expired', 'restored' or
 * 'deleted', and `unsent` counts the matches that stay queued.
 */
export const sessionEnded = createAction('session/ended');

const sessionSlice = createSlice({
  name: 'session',
  initialState: { playerId: null, profile: null, startedAt: null },
  reducers: {
    profileReceived: (state, { payload }) => {
      // An unchanged profile must not cost a write to storage.
      if (JSON.stringify(state.profile) !== JSON.stringify(payload)) state.profile = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, (state, { payload }) => payload),
});

export const { profileReceived } = sessionSlice.actions;
export const selectPlayerId = state => state.session.playerId;
export const selectProfile = state => state.session.profile;

export default sessionSlice.reducer;
