import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect } from 'react';

import { announce } from '../services/announce';

/**
 * Has screen readers say the message when it appears or changes, and on each new `occasion`. A
 * screen that lies beneath another keeps quiet.
 */
export const useAnnouncement = (message, occasion) => {
  const screen = useContext(NavigationContext);
  useEffect(() => {
    if (message && (screen?.isFocused() ?? true)) announce(message);
  }, [screen, message, occasion]);
};
