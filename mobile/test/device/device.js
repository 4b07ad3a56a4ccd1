// The phone that tests run on. The fakes in this folder keep their state here, where a test can
// read and change it. It is new before each test, and outlives an unmount or jest.resetModules().
const newPhone = () => ({
  /** AsyncStorage: key → string. */
  storage: new Map(),
  /** Makes every write to storage fail. */
  diskFull: false,
  /** Service → { username, password, options }. */
  keychain: new Map(),
  /** Makes every read of the keychain fail. */
  keychainLocked: false,
  /** Path → Buffer. */
  files: new Map(),
  folders: new Set(),
  /** What the player will choose in the document picker: { name, bytes }, or null to cancel. */
  document: null,

  /** 'granted', 'denied', or 'undecided' until the app asks. */
  permissions: { location: 'undecided', notifications: 'undecided' },
  /** What the player will answer when asked. */
  answers: { location: 'denied', notifications: 'granted' },
  /** The permissions that were asked for, in order. */
  prompts: [],
  /** { lat, lng }, or null while location is switched off. */
  position: null,

  /** Id → notification, for those now showing. */
  notifications: new Map(),
  /** The notification whose tap started the app. */
  launchNotification: null,
  /** What was handed to the share sheet. */
  shared: [],
  cancelsSharing: false,
  /** Android's open date dialog: { options, choose(day), cancel() }. */
  dateDialog: null,
  crashes: [],

  connected: true,
  appState: 'active',
  listeners: {
    radio: new Set(),
    appState: new Set(),
    foregroundNotification: new Set(),
    backgroundNotification: new Set(),
  },
});

export const device = newPhone();

export const resetDevice = () => Object.assign(device, newPhone());

export const listen = (topic, listener) => {
  const listeners = device.listeners[topic];
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
};

export const emit = (topic, event) => [...device.listeners[topic]].forEach(tell => tell(event));

/** Like the real systems, this prompts only the first time. */
export const requestPermission = name => {
  if (device.permissions[name] === 'undecided') {
    device.prompts.push(name);
    device.permissions[name] = device.answers[name];
  }
  return device.permissions[name];
};
