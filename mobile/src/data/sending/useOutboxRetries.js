import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectClaimedId, selectOffline, selectSendAgainAt } from '../connection/connectionSlice';
import { selectHistory } from '../history/historySlice';
import { selectOutbox } from '../outbox/outboxSlice';
import { releaseDelivered, sendOutbox } from './sendingThunks';

/** Sends the queue again whenever that may work, and lets go of what the feed shows has arrived. */
export const useOutboxRetries = () => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const sendAgainAt = useSelector(selectSendAgainAt);
  const claimedId = useSelector(selectClaimedId);
  const history = useSelector(state => selectOutbox(state).length > 0 && selectHistory(state));

  useEffect(() => {
    if (offline) return undefined;
    const timer = setTimeout(() => dispatch(sendOutbox()), Math.max(0, sendAgainAt - Date.now()));
    return () => clearTimeout(timer);
  }, [dispatch, offline, sendAgainAt, claimedId]);

  useEffect(() => {
    if (history) dispatch(releaseDelivered());
  }, [dispatch, history]);
};
