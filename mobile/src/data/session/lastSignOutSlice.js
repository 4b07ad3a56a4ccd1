import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from './sessionSlice';

/** Tells the Sign-in screen how the last sign-in ended, as `{ reason, unsent }`. */
const lastSignOutSlice = createSlice({
  name: 'lastSignOut',
  initialState: null,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => null)
      .addCase(sessionEnded, (state, { payload: { reason, unsent } }) => ({ reason, unsent })),
});

export const selectLastSignOut = state => state.lastSignOut;

export default lastSignOutSlice.reducer;
