import { Platform } from 'react-native';

import { ACCESSIBLE, STORAGE_TYPE } from '../../../node_modules/react-native-keychain/src/enums';
import { device } from './device';

// What the library rejects with on a locked iPhone, and with Android's Keystore out of reach.
const lockedCode = () =>
  Platform.OS === 'ios' ? 'E_AUTH_INTERACTION_NOT_ALLOWED' : 'E_STORAGE_ACCESS_ERROR';

export const keychain = {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword: async ({ service }) => {
    if (device.keychainLocked) throw Object.assign(new Error('Locked'), { code: lockedCode() });
    return device.keychain.get(service) ?? false;
  },
  setGenericPassword: async (username, password, options) => {
    device.keychain.set(options.service, { username, password, options });
    return { service: options.service };
  },
  resetGenericPassword: async ({ service }) => device.keychain.delete(service),
};
