import Geolocation from 'react-native-geolocation-service';

import { mayLocate } from './locationPermission';

const TIMEOUT_MS = 5000;

const OPTIONS = {
  timeout: TIMEOUT_MS,
  maximumAge: 60_000,
  // Android: make do with the sources that are on, and never nag to turn on more.
  forceRequestLocation: true,
  showLocationDialog: false,
};

const currentPosition = () =>
  new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, OPTIONS));

/** Where the device is, or null if that is denied, off or slow. Prompts only when `ask` is true. */
export const locate = async ({ ask }) => {
  try {
    if (!(await mayLocate({ ask }))) return null;
    const { coords } = await currentPosition();
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
};
