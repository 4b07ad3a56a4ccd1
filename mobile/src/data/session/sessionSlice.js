import { createAction, createSlice } from '@reduxjs/toolkit';

export const sessionStarted = createAction('session/started');

/**
 * Payload: `{ playerId, reason, unsent }`. A reason is 'signed_out', 'expired', 'restored' or
 * 'deleted', and `unsent` counts the matches that stay queued.
 */
export const sessionEnded = createAction('session/ended');

const sessionSlice = createSlice({
  name: 'session',
  initialState: { playerId: null, profile: null },
  reducers: {
    profileReceived: (state, { payload }) => {
      // An unchanged profile must not cost a write to storage.
      if (JSON.stringify(state.profile) !== JSON.stringify(payload)) state.profile = payload;
    },
    profileChanged: (state, { payload }) => {
      Object.assign(state.profile, payload);
    },
    emailOfferDismissed: state => {
      state.emailOfferDismissed = true;
    },
    /** Names the write, if any, that cannot be repeated and may have gone through. */
    unsettledWriteSet: (state, { payload }) => {
      state.unsettledWrite = payload;
    },
  },
  extraReducers: builder => builder.addCase(sessionStarted, (state, { payload }) => payload),
});

export const { emailOfferDismissed, profileChanged, profileReceived, unsettledWriteSet } =
  sessionSlice.actions;
export const selectPlayerId = state => state.session.playerId;
export const selectProfile = state => state.session.profile;
export const selectEmailOfferDismissed = state => Boolean(state.session.emailOfferDismissed);
export const selectUnsettledWrite = state => state.session.unsettledWrite;

export default sessionSlice.reducer;
