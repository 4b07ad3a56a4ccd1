import { createSlice } from '@reduxjs/toolkit';

import { historySynced } from '../history/historySlice';

const alertsSlice = createSlice({
  name: 'alerts',
  // The newest page of alerts. `stale` is set from a change in the history until they are fetched.
  initialState: { alerts: [], unread: 0, next: null, stale: true, askedToNotify: false },
  reducers: {
    alertsReceived: (state, { payload: { alerts, unread, next } }) => {
      Object.assign(state, { alerts, unread, next, stale: false });
    },
    notificationsOffered: state => {
      state.askedToNotify = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(historySynced, (state, { payload: { changed, unread } }) => {
      if (changed || unread !== state.unread) state.stale = true;
    }),
});

export const { alertsReceived, notificationsOffered } = alertsSlice.actions;
export const selectInbox = state => state.inbox;
export const selectUnread = state => state.inbox.unread;

export default alertsSlice.reducer;
