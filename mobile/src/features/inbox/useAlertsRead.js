import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectInbox } from '../../data/alerts/alertsSlice';
import { readAlertsOf } from '../../data/alerts/alertThunks';
import { selectOffline } from '../../data/connection/connectionSlice';

/** Marks a match's alerts read while it is on screen, those that arrive meanwhile included. */
export const useAlertsRead = ({ id, unsent }) => {
  const dispatch = useDispatch();
  const reachable = !useSelector(selectOffline);
  const watching = useIsFocused() && reachable && !unsent;
  const unreadAlert = useSelector(state => {
    const { alerts, unread } = selectInbox(state);
    const listed = alerts.filter(({ read }) => !read);
    // Unread alerts that are too old for the first page may be about this match too.
    return listed.find(alert => alert.match_id === id)?.id ?? (listed.length < unread && 'older');
  });

  useEffect(() => {
    if (watching && unreadAlert) dispatch(readAlertsOf(id));
  }, [dispatch, id, watching, unreadAlert]);
};
