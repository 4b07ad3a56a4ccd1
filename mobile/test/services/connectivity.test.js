import { DeviceEventEmitter, NativeModules } from 'react-native';

// The real library over a fake radio, to see what requests it makes.
jest.dontMock('@react-native-community/netinfo');
NativeModules.RNCNetInfo = {
  configure: () => {},
  addListener: () => {},
  removeListeners: () => {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};

const changeRadio = isConnected =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected });

test('follows the radio until unsubscribed, and probes no host', async () => {
  const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new Error('No request expected'));
  const { watchConnectivity } = require('../../src/services/connectivity');
  const heard = [];

  const unsubscribe = watchConnectivity(connected => heard.push(connected));
  await new Promise(setImmediate);
  expect(heard.at(-1)).toBe(true);

  changeRadio(false);
  expect(heard.at(-1)).toBe(false);

  changeRadio(null);
  expect(heard.at(-1)).toBe(true);

  unsubscribe();
  changeRadio(false);
  expect(heard.at(-1)).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});
