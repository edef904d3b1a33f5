// Stand-ins for the native side of each module. All of the app's own phone code runs as it is.
import { phone as mockPhone } from './phone';

Object.assign(globalThis, globalThis.host.web);

globalThis.WebSocket = class extends globalThis.host.WebSocket {
  constructor(url) {
    super(url);
    this.on('error', () => {});
    mockPhone().sockets.add(this);
    if (mockPhone().offline) this.terminate();
  }
};

jest.mock('axios', () => {
  const axios = jest.requireActual('axios');
  axios.defaults.adapter = 'fetch';
  axios.defaults.env.fetch = (...request) =>
    mockPhone().offline ? Promise.reject(new TypeError('Network request failed')) : fetch(...request);
  return axios;
});

jest.mock('expo-sqlite', () => {
  const rows = (sql, ...values) => {
    const statement = mockPhone().database.prepare(sql, values);
    const found = [];
    while (statement.step()) found.push(statement.getAsObject());
    statement.free();
    return found;
  };
  return {
    openDatabaseAsync: async () => ({
      execAsync: async (sql) => void mockPhone().database.exec(sql),
      runAsync: async (...query) => void rows(...query),
      getAllAsync: async (...query) => rows(...query),
      getFirstAsync: async (...query) => rows(...query)[0] ?? null,
    }),
  };
});

jest.mock('expo-secure-store', () => ({
  getItemAsync: async (key) => mockPhone().keychain.get(key) ?? null,
  setItemAsync: async (key, value) => void mockPhone().keychain.set(key, value),
  deleteItemAsync: async (key) => void mockPhone().keychain.delete(key),
}));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener(listener) {
    const { networkListeners, offline } = mockPhone();
    networkListeners.add(listener);
    listener({ isConnected: !offline });
    return () => networkListeners.delete(listener);
  },
}));

jest.mock('expo-linking', () => ({
  createURL: (path) => `teamattendance:/${path}`,
  getLinkingURL: () => mockPhone().link,
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en' }],
  getCalendars: () => [{ timeZone: mockPhone().timeZone }],
}));

jest.mock('expo-clipboard', () => ({
  getStringAsync: async () => mockPhone().clipboard,
  async setStringAsync(text) {
    mockPhone().clipboard = text;
    return true;
  },
}));

jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').getRandomValues(bytes),
}));

jest.mock('expo-haptics', () => ({ selectionAsync: jest.fn(async () => {}) }));

jest.mock('expo-image', () => ({
  Image: Object.assign((props) => require('react').createElement('Image', props), {
    clearDiskCache: async () => true,
    clearMemoryCache: async () => true,
  }),
}));

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })) },
}));

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
}));

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' },
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => null),
  getPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true, canAskAgain: true })),
  async getDevicePushTokenAsync() {
    if (!mockPhone().pushToken) throw new Error('This build has no push credentials');
    return { type: require('react-native').Platform.OS, data: mockPhone().pushToken };
  },
  scheduleNotificationAsync: async (request) => void mockPhone().notifications.push(request),
  dismissAllNotificationsAsync: async () => void mockPhone().notifications.splice(0),
  getLastNotificationResponse: () => mockPhone().lastNotificationTap,
  clearLastNotificationResponse: () => void (mockPhone().lastNotificationTap = null),
  addNotificationResponseReceivedListener(listener) {
    const { notificationListeners } = mockPhone();
    notificationListeners.add(listener);
    return { remove: () => notificationListeners.delete(listener) };
  },
}));

// The real module would replace `fetch` with its native one at each launch.
jest.mock('expo', () => ({ reloadAppAsync: jest.fn(async () => {}) }));
