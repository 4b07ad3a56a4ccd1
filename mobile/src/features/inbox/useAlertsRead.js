import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectInbox } from '../../data/alerts/alertsSlice';
import { readAlerts } from '../../data/alerts/alertThunks';

/** Marks a match's alerts read while it is on screen, those that arrive meanwhile included. */
export const useAlertsRead = ({ id }) => {
  const dispatch = useDispatch();
  const focused = useIsFocused();
  const unreadAlert = useSelector(state => {
    const { alerts, unread } = selectInbox(state);
    const listed = alerts.filter(({ read }) => !read);
    // Unread alerts that are too old for the first page may be about this match too.
    return listed.find(alert => alert.match_id === id)?.id ?? (listed.length < unread && 'older');
  });

  useEffect(() => {
    if (focused && unreadAlert) dispatch(readAlerts(id));
  }, [dispatch, id, focused, unreadAlert]);
};
