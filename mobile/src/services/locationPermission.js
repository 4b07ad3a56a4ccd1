import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const askOnAndroid = async () => {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  // Android 12 wants both in one request, and lets the player grant only the coarse one.
  const answers = await PermissionsAndroid.requestMultiple([
    ACCESS_FINE_LOCATION,
    ACCESS_COARSE_LOCATION,
  ]);
  return Object.values(answers).includes(PermissionsAndroid.RESULTS.GRANTED);
};

const askOnIos = async () => (await Geolocation.requestAuthorization('whenInUse')) === 'granted';

/** Whether to try for a position. On a phone, trying without permission fails and never prompts. */
export const mayLocate = async ({ ask }) =>
  !ask || (Platform.OS === 'android' ? askOnAndroid() : askOnIos());
