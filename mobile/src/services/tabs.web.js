import { createMutex } from '../utils/mutex';

const APP = 'squash-match-record';

/** A mutex that all tabs of the app share. Browsers have locks on HTTPS and localhost only. */
export const createSharedMutex = name =>
  navigator.locks ? job => navigator.locks.request(`${APP}/${name}`, () => job()) : createMutex();

const channel = new BroadcastChannel(APP);

export const otherTabs = {
  tell: news => channel.postMessage(news),
  listen: listener => {
    channel.onmessage = ({ data }) => listener(data);
  },
  /** Starts this tab again, from what the others have stored. */
  rejoin: () => window.location.reload(),
};
