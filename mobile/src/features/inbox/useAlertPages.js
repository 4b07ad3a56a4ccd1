import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectInbox } from '../../data/alerts/alertsSlice';
import { loadOlderAlerts } from '../../data/alerts/alertThunks';

/** The newest alerts, which the phone stores, followed by older ones for as long as Inbox is open. */
export const useAlertPages = () => {
  const dispatch = useDispatch();
  const newest = useSelector(selectInbox);
  const [loaded, setLoaded] = useState(null);

  const listed = new Set(newest.alerts.map(({ id }) => id));
  const restAreRead = newest.alerts.filter(({ read }) => !read).length === newest.unread;
  const older = (loaded?.alerts ?? [])
    .filter(({ id }) => !listed.has(id))
    .map(alert => ({ ...alert, read: alert.read || restAreRead }));
  const alerts = [...newest.alerts, ...older];
  const { next } = loaded ?? newest;

  const loadOlder = async () => {
    const page = await dispatch(loadOlderAlerts(next)).unwrap();
    setLoaded({ alerts: [...alerts, ...page.alerts], next: page.next });
  };
  return { ...newest, alerts, next, loadOlder };
};
