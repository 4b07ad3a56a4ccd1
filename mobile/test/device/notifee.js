import { AuthorizationStatus, EventType } from '@notifee/react-native/dist/types/Notification';
import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import validateChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validatePermissions from '@notifee/react-native/dist/validators/validateIOSPermissions';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';

import { device, emit, listen, requestPermission } from './device';

const STATUSES = {
  granted: AuthorizationStatus.AUTHORIZED,
  denied: AuthorizationStatus.DENIED,
  undecided: AuthorizationStatus.NOT_DETERMINED,
};

export const tapNotification = id => {
  const event = { type: EventType.PRESS, detail: { notification: device.notifications.get(id) } };
  device.notifications.delete(id);
  emit(device.appState === 'active' ? 'foregroundNotification' : 'backgroundNotification', event);
};

// Arguments pass through the library's own validators, so a call it would refuse fails here too.
export const notifee = {
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  default: {
    requestPermission: async permissions => {
      validatePermissions(permissions);
      return { authorizationStatus: STATUSES[requestPermission('notifications')] };
    },
    getNotificationSettings: async () => ({
      authorizationStatus: STATUSES[device.permissions.notifications],
    }),
    createChannel: async channel => validateChannel(channel).id,
    displayNotification: async notification => {
      const valid = validateNotification(notification);
      device.notifications.set(valid.id, valid);
      return valid.id;
    },
    cancelAllNotifications: async () => device.notifications.clear(),
    getInitialNotification: async () =>
      device.launchNotification && { notification: device.launchNotification },
    onForegroundEvent: listener => listen('foregroundNotification', listener),
    onBackgroundEvent: listener => {
      listen('backgroundNotification', listener);
    },
  },
};
