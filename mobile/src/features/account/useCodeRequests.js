import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { toastShown } from '../../data/toasts/toastsSlice';

/** `ask(action)` runs a thunk that asks for a code, and `requests` counts those that succeeded. */
export const useCodeRequests = () => {
  const dispatch = useDispatch();
  const [requests, setRequests] = useState(0);

  const ask = async action => {
    await dispatch(action).unwrap();
    // The first request changes the screen. A later one would otherwise seem to do nothing.
    if (requests > 0) dispatch(toastShown('Asked again. Use the newest code.'));
    setRequests(requests + 1);
  };

  return { ask, requests };
};
