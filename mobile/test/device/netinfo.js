import { device, emit, listen } from './device';

/** Changes what the radio reports. Whether the server answers is up to the test's server. */
export const setRadio = connected => {
  device.connected = connected;
  emit('radio', { isConnected: connected });
};

export const netinfo = {
  default: {
    configure: () => {},
    addEventListener: listener => {
      listener({ isConnected: device.connected });
      return listen('radio', listener);
    },
  },
};
