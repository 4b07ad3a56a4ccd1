import { alertKindOf } from '../../../../rules/alerts';
import { askToNotify, showNotification } from '../../services/notifications';
import { thunk } from '../../utils/thunk';
import { countOf } from '../../utils/words';
import { selectOffline } from '../connection/connectionSlice';
import { selectHistory } from '../history/historySlice';
import { selectPlayerId } from '../session/sessionSlice';
import {
  alertsRead,
  alertsReceived,
  notificationsOffered,
  readSent,
  selectInbox,
} from './alertsSlice';
import { describeAlert } from './alertText';

/** Asks once, when there is first something to be told about. */
export const offerNotifications = thunk('alerts/offer', async (_, { dispatch, getState }) => {
  if (selectInbox(getState()).askedToNotify) return;
  dispatch(notificationsOffered());
  await askToNotify();
});

const notify = thunk('alerts/notify', async (alerts, { dispatch, getState }) => {
  const me = selectPlayerId(getState());
  await dispatch(offerNotifications());
  if (selectPlayerId(getState()) !== me) return;
  const [alert] = alerts;
  const { id, match_id: matchId } = alert;
  const match = selectHistory(getState()).find(held => held.id === matchId);
  const body = match ? describeAlert(alert, match, me) : 'Open the app to see it.';
  await showNotification(
    alerts.length === 1
      ? { id, matchId, title: alertKindOf(alert).title, body }
      : { id, title: countOf(alerts.length, 'new alert'), body: 'Open your Inbox to see them.' },
  );
});

const unseenIn = (page, { alerts, next }) => {
  const seen = new Set(alerts.map(({ id }) => id));
  // An old alert that slides onto the first page, as newer ones are deleted, is no news.
  const oldest = next ? alerts.at(-1).created_at : '';
  return page.alerts.filter(
    ({ id, read, created_at }) => !read && !seen.has(id) && created_at > oldest,
  );
};

const sendReads = async ({ api, dispatch, getState }) => {
  for (const read of selectInbox(getState()).unsentReads) {
    await api.alerts.markRead(read);
    dispatch(readSent(read));
  }
};

const fetchNewest = async ({ api, dispatch, getState }) => {
  const page = await api.alerts.newest();
  const unseen = unseenIn(page, selectInbox(getState()));
  dispatch(alertsReceived(page));
  if (unseen.length > 0) dispatch(notify(unseen));
};

export const syncAlerts = thunk('alerts/sync', (_, tools) =>
  tools.alertsMutex(async () => {
    if (selectInbox(tools.getState()).stale) await fetchNewest(tools);
    await sendReads(tools);
  }),
);

export const loadOlderAlerts = thunk('alerts/loadOlder', (cursor, { api }) =>
  api.alerts.older(cursor),
);

/** Marks the alerts about a match read, or all of them. If it cannot be sent, the next sync does. */
export const readAlerts = thunk('alerts/read', async (matchId, { dispatch, getState }) => {
  dispatch(alertsRead(matchId));
  if (!selectOffline(getState())) await dispatch(syncAlerts());
});
