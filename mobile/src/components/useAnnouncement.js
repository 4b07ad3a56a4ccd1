import { useEffect } from 'react';

import { announce } from '../services/announce';

/** Has screen readers say the message when it appears or changes, and on each new `occasion`. */
export const useAnnouncement = (message, occasion) => {
  useEffect(() => {
    if (message) announce(message);
  }, [message, occasion]);
};
