import { useCallback, useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { selectOffline } from '../connection/connectionSlice';

/**
 * Runs a reading thunk whenever its argument changes or the connection returns. `data` is only
 * ever the answer for the current argument.
 */
export const useRemote = (read, argument, { delay = 0, enabled = true } = {}) => {
  const dispatch = useDispatch();
  const offline = useSelector(selectOffline);
  const key = JSON.stringify([argument]);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});

  useEffect(() => {
    if (!enabled || offline) return undefined;
    let wanted = true;
    const timer = setTimeout(async () => {
      const { error, payload } = await dispatch(read(JSON.parse(key)[0]));
      if (wanted) setAnswer({ key, attempt, failed: Boolean(error), data: error ? null : payload });
    }, delay);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [dispatch, read, key, delay, enabled, offline, attempt]);

  const current = enabled && answer.key === key;
  const settled = current && answer.attempt === attempt;
  return {
    data: current ? answer.data : null,
    loading: enabled && !offline && !settled,
    failed: settled && answer.failed && !offline,
    offline,
    reload: useCallback(() => setAttempt(count => count + 1), []),
  };
};
