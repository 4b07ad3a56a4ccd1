import { Linking } from 'react-native';

import { APP_URL } from './serverAddress';

/** React Navigation's `linking`, which only a browser's address bar needs. */
export const ADDRESS_BAR = { enabled: false, prefixes: [] };

/**
 * Calls `listener(link, { atLaunch })` for the link that started the app and for each later one.
 * A link is what follows /app/ in its address. Returns a way to stop.
 */
export const onLink = listener => {
  const hear = (url, atLaunch) => {
    const isOurs = url?.toLowerCase().startsWith(APP_URL.toLowerCase());
    if (isOurs) listener(url.slice(APP_URL.length), { atLaunch });
  };
  Linking.getInitialURL().then(url => hear(url, true));
  const subscription = Linking.addEventListener('url', ({ url }) => hear(url, false));
  return () => subscription.remove();
};
