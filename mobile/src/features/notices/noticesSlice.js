import { createSlice } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../account/sessionSlice';

const noticesSlice = createSlice({
  name: 'notices',
  // `farewell` tells the Sign-in screen how the last sign-in ended.
  initialState: { toast: null, farewell: null },
  reducers: {
    toastShown: (state, { payload }) => ({ ...state, toast: { message: payload } }),
    toastDismissed: state => ({ ...state, toast: null }),
    farewellSet: (state, { payload }) => ({ ...state, farewell: payload }),
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => ({ toast: null, farewell: null }))
      .addCase(sessionEnded, state => ({ ...state, toast: null })),
});

export const { toastShown, toastDismissed, farewellSet } = noticesSlice.actions;
export const selectToast = state => state.notices.toast;
export const selectFarewell = state => state.notices.farewell;

export default noticesSlice.reducer;
