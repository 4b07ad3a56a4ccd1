import { useRef, useState } from 'react';
import { useDispatch } from 'react-redux';

import { useSaving } from '../../data/requests/useSaving';
import { toastShown } from '../../data/toasts/toastsSlice';

/**
 * A setting that is saved as it is tapped, by the thunk `change(value)`. A tap during a save follows
 * it, so the last one stands. `saving` is the value that is on its way, or else null.
 */
export const useSetting = (change, savedText) => {
  const dispatch = useDispatch();
  const { save } = useSaving();
  const latest = useRef(null);
  const [saving, setSaving] = useState(null);

  const sendLatest = async () => {
    const value = latest.current;
    const sent = dispatch(change(value));
    await sent;
    if (value !== latest.current) return sendLatest();
    setSaving(null);
    await sent.unwrap();
    return dispatch(toastShown(savedText(value)));
  };

  const choose = value => {
    latest.current = value;
    setSaving(value);
    save(sendLatest);
  };

  return { choose, saving };
};
