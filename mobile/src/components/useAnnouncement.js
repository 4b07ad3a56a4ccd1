import { useEffect } from 'react';

import { announce } from '../services/announce';

/** Has screen readers say the message when it appears or changes. */
export const useAnnouncement = message => {
  useEffect(() => {
    if (message) announce(message);
  }, [message]);
};
