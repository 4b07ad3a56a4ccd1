import { createSelector, createSlice } from '@reduxjs/toolkit';

import { historySynced } from '../history/historySlice';

/** A read is `{ match_id?, until }`: the alerts up to that moment, about one match or about all. */
const covers = ({ match_id, until }, alert) =>
  alert.created_at <= until && (!match_id || match_id === alert.match_id);

export const withReads = (alerts, reads) =>
  alerts.map(alert =>
    !alert.read && reads.some(read => covers(read, alert)) ? { ...alert, read: true } : alert,
  );

export const countUnread = alerts => alerts.filter(({ read }) => !read).length;

/** A page of alerts, as it will be once the server has these reads. */
const afterReads = (page, reads) => {
  const alerts = withReads(page.alerts, reads);
  const coversOlder = reads.some(
    read => !read.match_id && alerts.some(alert => covers(read, alert)),
  );
  const olderUnread = coversOlder ? 0 : page.unread - countUnread(page.alerts);
  return { alerts, unread: countUnread(alerts) + olderUnread };
};

const alertsSlice = createSlice({
  name: 'alerts',
  // The server's newest page of alerts. `stale` is set from a change in the history until they are
  // fetched.
  initialState: {
    alerts: [],
    unread: 0,
    next: null,
    stale: true,
    unsentReads: [],
    askedToNotify: false,
  },
  reducers: {
    alertsReceived: (state, { payload: { alerts, unread, next } }) => {
      Object.assign(state, { alerts, unread, next, stale: false });
    },
    /** Covers no alert that is newer than those the phone has, however late it is sent. */
    alertsRead: (state, { payload: match_id }) => {
      if (state.alerts.length === 0) return;
      const until = state.alerts
        .map(({ created_at }) => created_at)
        .sort()
        .at(-1);
      const others = state.unsentReads.filter(read => read.match_id !== match_id);
      state.unsentReads = [...others, { match_id, until }];
    },
    readSent: (state, { payload: sent }) => {
      const unsentReads = state.unsentReads.filter(
        ({ match_id, until }) => match_id !== sent.match_id || until !== sent.until,
      );
      Object.assign(state, afterReads(state, [sent]), { unsentReads });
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

export const { alertsReceived, alertsRead, readSent, notificationsOffered } = alertsSlice.actions;

/** The alerts as the player sees them: what they have read is read, sent or not. */
export const selectInbox = createSelector([state => state.inbox], inbox => ({
  ...inbox,
  ...afterReads(inbox, inbox.unsentReads),
}));

export const selectUnread = state => selectInbox(state).unread;
export const selectUnreadOnServer = state => state.inbox.unread;

export default alertsSlice.reducer;
