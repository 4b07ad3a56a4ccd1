import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const service = 'app.squashmatchrecord.token';

export const readToken = async () => {
  const entry = await getGenericPassword({ service });
  return entry ? entry.password : null;
};

export const saveToken = async token => {
  await setGenericPassword('token', token, {
    service,
    // iOS: left out of iCloud Keychain, and of backups restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android: a Keystore key that asks for no fingerprint.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
};

export const clearToken = async () => {
  await resetGenericPassword({ service });
};
