import { device, emit, listen } from './device';

/** 'active' or 'background'. */
export const setAppState = state => {
  device.appState = state;
  emit('appState', state);
};

export const appState = {
  default: {
    get currentState() {
      return device.appState;
    },
    addEventListener: (event, listener) => ({
      remove: event === 'change' ? listen('appState', listener) : () => {},
    }),
  },
};
