import { useDispatch } from 'react-redux';

import { shareText } from '../../services/sharing';
import { toastShown } from '../toasts/toastsSlice';

/** `share(text)` opens the share sheet. Where there is none it copies the text, and says so. */
export const useShareText = () => {
  const dispatch = useDispatch();
  return async text => {
    const outcome = await shareText(text).catch(() => 'failed');
    if (outcome === 'copied') dispatch(toastShown('Copied. Paste it into a message.'));
    if (outcome === 'failed') dispatch(toastShown("Couldn't share from this device"));
  };
};
