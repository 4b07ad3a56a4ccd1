import { ACCESSIBLE, STORAGE_TYPE } from '../../../node_modules/react-native-keychain/src/enums';
import { device } from './device';

export const keychain = {
  ACCESSIBLE,
  STORAGE_TYPE,
  getGenericPassword: async ({ service }) => device.keychain.get(service) ?? false,
  setGenericPassword: async (username, password, options) => {
    device.keychain.set(options.service, { username, password, options });
    return { service: options.service };
  },
  resetGenericPassword: async ({ service }) => device.keychain.delete(service),
};
