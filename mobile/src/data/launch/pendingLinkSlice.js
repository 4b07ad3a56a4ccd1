import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/sessionSlice';

/**
 * The link that the player opened, kept through sign-in and restarts until it has led somewhere:
 * `{ screen, params, openedAt }`. An invitation also has its `token`, then its `preview` or `dead`.
 */
const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: null,
  reducers: {
    linkOpened: (state, { payload }) => payload,
    linkClosed: () => null,
    invitationChecked: (state, { payload }) =>
      state?.token === payload.token ? { ...state, ...payload } : state,
  },
  extraReducers: builder =>
    builder
      // Sign-in has already said that it is dead.
      .addCase(sessionStarted, state => (state?.dead ? null : state))
      .addCase(sessionEnded, (state, { payload }) => (payload.reason === 'deleted' ? null : state)),
});

export const { linkOpened, linkClosed, invitationChecked } = pendingLinkSlice.actions;
export const selectPendingLink = state => state.pendingLink;

export default pendingLinkSlice.reducer;
