import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise poll a Google host. The app's own requests tell whether the server answers.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the listener whether there is a network, now and at each change. Unknown counts as yes. */
export const watchConnectivity = listener =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
