export { setAppState } from './appState';
export { device, resetDevice } from './device';
export { setRadio } from './netinfo';
export { tapNotification } from './notifee';
