/**
 * The pretend phone behind the native mocks. Tests read and set its fields,
 * and call its methods to do what a person or the system would. It starts new
 * for each test, and outlives `jest.resetModules()` as a phone outlives an app.
 */
const disk = () => ({
  keychain: new Map(), // service → {username, password, options}
  keychainError: null, // an Error makes every keychain call reject
  storage: new Map(), // AsyncStorage
  storageError: null, // an Error makes every write reject
  clipboard: '',
  shared: [], // each message given to the share sheet
  dismissesShareSheet: false,
  language: 'en',
  timeZone: 'Asia/Seoul',
  network: 'wifi', // or 'cellular', or 'none'
  allowsBackgroundRefresh: true,
  crashReports: [], // errors given to Sentry while it is on
  notifications: {
    permission: 'unasked', // or 'granted', or 'denied'
    answer: 'granted', // what the person says when asked
    timesAsked: 0,
    channels: new Map(),
    blockedChannels: new Set(),
    displayed: [], // every notification shown, in order
    scheduled: new Map(), // id → {notification, trigger}
    settingsOpened: 0,
  },
});

/** What the system forgets when the app's process ends. */
const memory = () => ({
  appState: 'active',
  launchUrl: null,
  launchNotification: null,
  isScreenKeptAwake: false,
  backgroundFetch: {config: null, finished: []},
  sentryOptions: null,
  listeners: {},
});

const actions = {
  reset() {
    Object.assign(phone, disk(), memory());
  },

  /** Follow it with `jest.resetModules()` to start the app again. */
  killApp() {
    Object.assign(phone, memory());
  },

  /** Points the loaded app, and any loaded later, at a server. */
  useServer(url) {
    process.env.SERVER_URL = url;
    require('../data/device/buildSettings').serverUrl = url;
  },

  setAppState(appState) {
    phone.appState = appState;
    return phone.emit('appState:change', appState);
  },

  /** Tells the app's listeners. It does not cut real connections. */
  setNetwork(network) {
    phone.network = network;
    return phone.emit('network');
  },

  openUrl: (url) => phone.emit('url', {url}),

  tapNotification: (notification) =>
    phone.emit(
      phone.appState === 'active' ? 'foregroundTap' : 'backgroundTap',
      notification,
    ),

  runBackgroundFetch: () => phone.emit('fetch', 'task'),
  timeOutBackgroundFetch: () => phone.emit('fetchTimeout', 'task'),
  runHeadlessFetch: ({timeout = false} = {}) =>
    phone.emit('headlessFetch', {taskId: 'task', timeout}),

  on(event, listener) {
    const listeners = (phone.listeners[event] ??= new Set());
    listeners.add(listener);
    return () => listeners.delete(listener);
  },

  /** For the native calls that keep one listener, the latest. */
  only(event, listener) {
    phone.listeners[event] = new Set([listener]);
  },

  async emit(event, payload) {
    const listeners = [...(phone.listeners[event] ?? [])];
    await Promise.all(listeners.map((listener) => listener(payload)));
  },
};

const phone = (globalThis.pretendPhone ??= {
  ...disk(),
  ...memory(),
  ...actions,
});

module.exports = phone;
