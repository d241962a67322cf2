// Stand-ins for the libraries that need a device, written from their types and source. Each reads
// the global `phone`. They show that the app's side works, and not that a real phone agrees.

jest.doMock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key) => phone.disk.get(key) ?? null,
  setItem: async (key, value) => void phone.disk.set(key, value),
  removeItem: async (key) => void phone.disk.delete(key),
  getAllKeys: async () => [...phone.disk.keys()],
}));

jest.doMock('expo-secure-store', () => {
  const checked = (key) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
    return key;
  };
  const getItem = (key) => phone.keychain.get(checked(key)) ?? null;
  const setItem = (key, value) => void phone.keychain.set(checked(key), value);
  return {
    getItem,
    setItem,
    getItemAsync: async (key) => getItem(key),
    setItemAsync: async (key, value) => setItem(key, value),
  };
});

jest.doMock('expo', () => ({
  ...jest.requireActual('expo'),
  reloadAppAsync: async () => void (phone.restarts += 1),
}));

jest.doMock('expo-file-system', () => ({
  File: { pickFileAsync: async () => ({ result: phone.files, canceled: false }) },
}));

// The real one ignores `aria-hidden`. The preset's would hide a sheet along with the one under it.
jest.doMock('react-native/Libraries/Modal/Modal', () => ({
  __esModule: true,
  default: ({ 'aria-hidden': _, ...props }) => require('react').createElement('Modal', props),
}));

jest.doMock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
}));

jest.doMock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', regionCode: 'US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'UTC' }],
}));

jest.doMock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `homepoker://${path}`,
  getLinkingURL: () => phone.launchUrl,
  addEventListener: (_, listener) => phone.subscribe('url', listener),
}));

jest.doMock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: async () => void (phone.haptics += 1),
}));

jest.doMock('expo-keep-awake', () => ({
  useKeepAwake: () =>
    require('react').useEffect(() => {
      phone.isKeptAwake = true;
      return () => void (phone.isKeptAwake = false);
    }, []),
}));

jest.doMock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ play() {}, seekTo: async () => {} }),
}));

jest.doMock('@react-native-community/datetimepicker', () => 'DateTimePicker');

jest.doMock('react-native-safe-area-context', () => {
  const mock = require('react-native-safe-area-context/jest/mock').default;
  return { ...mock, useSafeAreaInsets: () => ({ top: 59, bottom: 34, left: 0, right: 0 }) };
});

jest.doMock('expo-contacts', () => ({
  ContactField: { FULL_NAME: 'fullName', PHONES: 'phones' },
  ContactsSortOrder: { GivenName: 'givenName' },
  requestPermissionsAsync: async () => phone.ask('contacts'),
  Contact: {
    async getAllDetails() {
      if (!phone.permission('contacts').granted) throw new Error('Missing permission');
      return phone.contacts;
    },
  },
}));

jest.doMock('expo-sms', () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: async (numbers, message) => void phone.texts.push({ numbers, message }),
}));

jest.doMock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: () => require('react').useState(() => phone.ask('camera')),
}));

jest.doMock('expo-web-browser', () => ({ openAuthSessionAsync: (url) => phone.browser(url) }));

jest.doMock('expo-apple-authentication', () => ({
  ...jest.requireActual('expo-apple-authentication/src/AppleAuthentication.types'),
  AppleAuthenticationButton: ({ onPress }) =>
    require('react').createElement(require('react-native').Button, {
      title: 'Sign in with Apple',
      onPress,
    }),
  signInAsync: (options) => phone.appleSheet(options),
}));

jest.doMock('react-native-nitro-google-signin', () => {
  let configuration;
  return {
    GoogleSignInButton: ({ onPress, accessibilityLabel }) =>
      require('react').createElement(require('react-native').Button, {
        title: 'Google',
        accessibilityLabel,
        onPress,
      }),
    GoogleOneTapSignIn: {
      configure: (given) => void (configuration = given),
      checkPlayServices: async () => {},
      presentExplicitSignIn: () => phone.googleSheet(configuration),
      signOut: async () => {},
    },
  };
});

jest.doMock('expo-application', () => ({
  getIosPushNotificationServiceEnvironmentAsync: async () => null,
}));

jest.doMock('expo-notifications', () => {
  const isAndroid = require('react-native').Platform.OS === 'android';
  const exactAlarms = async () => ({ granted: !isAndroid || phone.allows.exactAlarms });
  return {
    AndroidImportance: { DEFAULT: 5, HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: async () => phone.permission('notifications'),
    async requestPermissionsAsync() {
      if (isAndroid && phone.channels.length === 0) throw new Error('No channel yet');
      return phone.ask('notifications');
    },
    getExactAlarmPermissionsAsync: exactAlarms,
    requestExactAlarmPermissionsAsync: async () => void (phone.allows.exactAlarms = true),
    setNotificationChannelAsync: async (id) => void phone.channels.push(id),

    async getDevicePushTokenAsync() {
      if (!phone.pushToken) throw new Error('No push credentials');
      return { data: phone.pushToken };
    },
    addPushTokenListener: (listener) => phone.subscribe('pushToken', listener),
    unregisterForNotificationsAsync: async () => void (phone.pushToken = null),

    async scheduleNotificationAsync(request) {
      if (request.trigger.type === 'date') phone.scheduled.push(request);
      else await phone.present(request);
    },
    cancelAllScheduledNotificationsAsync: async () => void (phone.scheduled = []),
    dismissAllNotificationsAsync: async () => void (phone.shown = []),

    setNotificationHandler: (handler) => void (phone.notificationHandler = handler),
    addNotificationReceivedListener: (listener) => phone.subscribe('received', listener),
    addNotificationResponseReceivedListener: (listener) => phone.subscribe('tapped', listener),
    getLastNotificationResponse: () => phone.lastTap,
    clearLastNotificationResponse: () => void (phone.lastTap = null),
  };
});
