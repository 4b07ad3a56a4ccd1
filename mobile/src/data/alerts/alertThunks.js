import { askToNotify, showNotification } from '../../services/notifications';
import { thunk } from '../../utils/thunk';
import { countOf } from '../../utils/words';
import { selectPlayerId } from '../session/sessionSlice';
import { selectMatch } from '../timeline/timeline';
import { alertsReceived, notificationsOffered, selectInbox } from './alertsSlice';
import { ALERT_KINDS, describeAlert } from './alertText';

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
  const [{ id, kind, match_id: matchId }] = alerts;
  const match = selectMatch(getState(), matchId);
  const body = match ? describeAlert(kind, match, me) : 'Open the app to see it.';
  await showNotification(
    alerts.length === 1
      ? { id, matchId, title: ALERT_KINDS[kind].title, body }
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

const loadAlerts = ({ api, dispatch, getState, alertsMutex }) =>
  alertsMutex(async () => {
    const page = await api.alerts.page();
    const unseen = unseenIn(page, selectInbox(getState()));
    dispatch(alertsReceived(page));
    if (unseen.length > 0) dispatch(notify(unseen));
  });

export const syncAlerts = thunk('alerts/sync', async (_, tools) => {
  if (selectInbox(tools.getState()).stale) await loadAlerts(tools);
});

export const loadOlderAlerts = thunk('alerts/loadOlder', (cursor, { api }) =>
  api.alerts.page(cursor),
);

export const readAlertsOf = thunk('alerts/read', async (matchId, tools) => {
  await tools.api.alerts.readMatch(matchId);
  await loadAlerts(tools);
});

export const readAllAlerts = thunk('alerts/readAll', async (_, tools) => {
  await tools.api.alerts.readAll();
  await loadAlerts(tools);
});
