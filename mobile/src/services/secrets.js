import { AppState } from 'react-native';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

const serviceOf = name => `app.squashmatchrecord.${name}`;

/** Null if there is no such secret. It rejects while the keychain cannot be read. */
export const readSecret = async name => {
  const entry = await getGenericPassword({ service: serviceOf(name) });
  if (entry) return entry.password;
  // An app that the system starts behind a locked screen cannot trust "no such entry".
  if (AppState.currentState === 'background') throw new Error('The keychain may be locked.');
  return null;
};

export const saveSecret = async (name, value) => {
  await setGenericPassword(name, value, {
    service: serviceOf(name),
    // iOS: left out of iCloud Keychain, and of backups restored to another phone.
    accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    // Android: a Keystore key that asks for no fingerprint.
    storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
  });
};

export const clearSecret = async name => {
  await resetGenericPassword({ service: serviceOf(name) });
};
