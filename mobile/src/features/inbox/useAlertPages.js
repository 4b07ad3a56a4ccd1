import { useIsFocused } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { countUnread, selectInbox, withReads } from '../../data/alerts/alertsSlice';
import { loadOlderAlerts } from '../../data/alerts/alertThunks';
import { selectOffline } from '../../data/connection/connectionSlice';
import { dayOfMoment } from '../../utils/days';

const dayOf = alert => dayOfMoment(alert.created_at);

const unreadBeyond = ({ alerts, unread }) => unread - countUnread(alerts);

/** `page` and those after it, until the whole of `lastDay` is there. */
const loadThrough = async (dispatch, page, lastDay) => {
  let { alerts, unread, next } = page;
  while (next && dayOf(alerts.at(-1)) >= lastDay) {
    const older = await dispatch(loadOlderAlerts(next)).unwrap();
    alerts = alerts.concat(older.alerts);
    ({ unread, next } = older);
  }
  return { alerts, unread, next, lastDay };
};

/**
 * The newest page, continued by what was loaded earlier. Old alerts change only by ceasing to be
 * unread, so the server's count of those tells whether the rest `isCurrent`.
 */
const joined = (newest, loaded) => {
  if (!newest.next) return { ...newest, isCurrent: true };
  const seam = loaded?.alerts.findIndex(({ id }) => id === newest.alerts.at(-1).id) ?? -1;
  if (seam < 0) return { ...newest, isCurrent: false };

  const allRead = unreadBeyond(newest) === 0 ? [{ until: newest.alerts[0].created_at }] : [];
  const older = withReads(loaded.alerts.slice(seam + 1), [...newest.unsentReads, ...allRead]);
  const list = { ...newest, alerts: newest.alerts.concat(older), next: loaded.next };
  return { ...list, isCurrent: unreadBeyond(list) === unreadBeyond(loaded) };
};

/**
 * The newest alerts, which the phone stores, followed by older ones for as long as Inbox is open.
 * They are loaded by whole days, so that a day's batch is counted in full.
 */
export const useAlertPages = () => {
  const dispatch = useDispatch();
  const newest = useSelector(selectInbox);
  const offline = useSelector(selectOffline);
  const [loaded, setLoaded] = useState(null);
  const list = useMemo(() => joined(newest, loaded), [newest, loaded]);

  const isSettled = !newest.stale && newest.unsentReads.length === 0;
  const mustLoad = useIsFocused() && !offline && isSettled && !list.isCurrent;
  const lastDay = loaded?.lastDay;
  useEffect(() => {
    if (!mustLoad) return undefined;
    let isWanted = true;
    const [earliest] = [lastDay, dayOf(newest.alerts.at(-1))].sort();
    // If this fails the list says "or more", and offers "Show older alerts".
    loadThrough(dispatch, newest, earliest).then(
      pages => isWanted && setLoaded(pages),
      () => {},
    );
    return () => {
      isWanted = false;
    };
  }, [dispatch, mustLoad, newest, lastDay]);

  const loadOlder = async () =>
    setLoaded(
      await loadThrough(dispatch, list.isCurrent ? list : newest, dayOf(list.alerts.at(-1))),
    );
  return { ...list, loadOlder };
};
