import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded } from '../session/sessionSlice';

/** Whether this device knows of no account that anyone could sign in to. */
const firstLaunchSlice = createSlice({
  name: 'firstLaunch',
  initialState: true,
  reducers: {},
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload }) => payload.reason === 'deleted'),
});

export const selectFirstLaunch = state => state.firstLaunch;

export default firstLaunchSlice.reducer;
