import Geolocation from 'react-native-geolocation-service';

import { mayLocate } from './locationPermission';

const QUICK = {
  timeout: 5000,
  maximumAge: 60_000,
  // Android: make do with the sources that are on, and never nag to turn on more.
  forceRequestLocation: true,
  showLocationDialog: false,
};

// Satellites take longer to find, above all indoors, and a recent rough fix must not stand in.
const PRECISE = { ...QUICK, enableHighAccuracy: true, timeout: 15_000, maximumAge: 0 };

const currentPosition = options =>
  new Promise((resolve, reject) => Geolocation.getCurrentPosition(resolve, reject, options));

/**
 * Where the device is, as `{ lat, lng, accuracy }` with the last in metres, or null if that is
 * denied, off or slow. Prompts only when `ask` is true.
 */
export const locate = async ({ ask, precise = false }) => {
  try {
    if (!(await mayLocate({ ask }))) return null;
    const { coords } = await currentPosition(precise ? PRECISE : QUICK);
    return { lat: coords.latitude, lng: coords.longitude, accuracy: coords.accuracy };
  } catch {
    return null;
  }
};
