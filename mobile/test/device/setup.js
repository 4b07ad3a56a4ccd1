import 'react-native-gesture-handler/jestSetup';

import { appState } from './appState';
import { asyncStorage } from './asyncStorage';
import { dateDialog } from './dateDialog';
import { resetDevice } from './device';
import { documentPicker } from './documentPicker';
import { fileAccess } from './fileAccess';
import { androidPermissions, geolocation } from './geolocation';
import { keychain } from './keychain';
import { netinfo } from './netinfo';
import { notifee } from './notifee';
import { sentry } from './sentry';
import { share } from './share';
import { stopTimers, trackTimers } from './timers';

const PICKER = '@react-native-community/datetimepicker/src/specs';

const FAKES = {
  '@notifee/react-native': notifee,
  '@react-native-async-storage/async-storage': asyncStorage,
  '@react-native-community/netinfo': netinfo,
  '@react-native-documents/picker': documentPicker,
  '@sentry/react-native': sentry,
  'react-native-file-access': fileAccess,
  'react-native-geolocation-service': geolocation,
  'react-native-keychain': keychain,
  'react-native-share': share,
  'react-native/Libraries/AppState/AppState': appState,
  'react-native/Libraries/PermissionsAndroid/NativePermissionsAndroid': androidPermissions,
  [`${PICKER}/NativeModuleDatePicker`]: dateDialog,
  // Only keyboard-controller needs these, and it is mocked below.
  'react-native-reanimated': {},
  'react-native-worklets': {},
  // Loaded with the date dialog, and never opened.
  [`${PICKER}/NativeModuleMaterialDatePicker`]: {},
  [`${PICKER}/NativeModuleMaterialTimePicker`]: {},
  [`${PICKER}/NativeModuleTimePicker`]: {},
};

Object.entries(FAKES).forEach(([name, fake]) =>
  jest.doMock(name, () => ({ __esModule: true, ...fake })),
);

// These libraries ship their own.
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

beforeEach(() => {
  resetDevice();
});

trackTimers();
afterAll(stopTimers);
