import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { watchPresses } from '../../../components/taps';
import { ToastContext } from '../../../components/ToastSlot';
import { selectToast, toastDismissed } from '../../../data/toasts/toastsSlice';
import { announce } from '../../../services/announce';

const SHOWN_MS = 4500;

/** Speaks each toast and hands it to the screens. The next press ends it, as it may make it untrue. */
const ToastProvider = ({ children }) => {
  const dispatch = useDispatch();
  const toast = useSelector(selectToast);

  useEffect(() => {
    if (!toast) return undefined;
    announce(toast.message);
    const dismiss = () => dispatch(toastDismissed());
    const timer = setTimeout(dismiss, SHOWN_MS);
    const stopWatching = watchPresses(dismiss);
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [dispatch, toast]);

  return <ToastContext value={toast?.message}>{children}</ToastContext>;
};

export default ToastProvider;
