import { device, requestPermission } from './device';

const PERMISSION_DENIED = 1;
const POSITION_UNAVAILABLE = 2;

export const geolocation = {
  default: {
    requestAuthorization: async () => requestPermission('location'),
    getCurrentPosition: (succeed, fail) => {
      if (device.permissions.location !== 'granted') fail({ code: PERMISSION_DENIED });
      else if (!device.position) fail({ code: POSITION_UNAVAILABLE });
      else succeed({ coords: { latitude: device.position.lat, longitude: device.position.lng } });
    },
  },
};

// The native half of PermissionsAndroid, which the app uses for location alone.
export const androidPermissions = {
  default: {
    requestMultiplePermissions: async names =>
      Object.fromEntries(names.map(name => [name, requestPermission('location')])),
  },
};
