import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionEnded, sessionStarted } from '../session/sessionSlice';

const NO_TOAST = { toast: null };

const toastsSlice = createSlice({
  name: 'toasts',
  initialState: NO_TOAST,
  reducers: {
    toastShown: (state, { payload }) => ({ toast: { message: payload } }),
    toastDismissed: () => NO_TOAST,
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(sessionStarted, sessionEnded), () => NO_TOAST),
});

export const { toastShown, toastDismissed } = toastsSlice.actions;
export const selectToast = state => state.toasts.toast;

export default toastsSlice.reducer;
