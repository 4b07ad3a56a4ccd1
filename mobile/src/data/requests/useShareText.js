import { useDispatch } from 'react-redux';

import { shareText } from '../../services/sharing';
import { toastShown } from '../toasts/toastsSlice';

/**
 * `share(text)` opens the share sheet. Where there is none it copies the text, and says so.
 * `onFailure(text)` takes the place of the toast for a device that does neither.
 */
export const useShareText = onFailure => {
  const dispatch = useDispatch();
  return async text => {
    const outcome = await shareText(text).catch(() => 'failed');
    if (outcome === 'copied') dispatch(toastShown('Copied. Paste it into a message.'));
    if (outcome !== 'failed') return;
    if (onFailure) onFailure(text);
    else dispatch(toastShown("Couldn't share from this device"));
  };
};
