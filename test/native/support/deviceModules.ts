import { randomBytes } from 'node:crypto';
import { EVENT_EMITTER_METHODS } from './nativeEvents';

const mockAsync = (result?: unknown) => jest.fn(async () => result);

function createKeychainModule() {
  const items = new Map();
  return {
    getConstants: () => ({}),
    setGenericPasswordForOptions: jest.fn(async ({ service, storage }, username, password) => {
      items.set(service, { service, username, password });
      return { service, storage };
    }),
    getGenericPasswordForOptions: jest.fn(async ({ service }) => items.get(service) ?? false),
    resetGenericPasswordForOptions: jest.fn(async ({ service }) => items.delete(service)),
  };
}

function createAsyncStorageModule() {
  const values = new Map();
  return {
    legacy_multiGet: async (keys: string[]) => keys.map(key => [key, values.get(key) ?? null]),
    legacy_multiSet: async (pairs: string[][]) =>
      pairs.forEach(([key, value]) => values.set(key, value)),
    legacy_multiRemove: async (keys: string[]) => keys.forEach(key => values.delete(key)),
  };
}

/** The native modules of an online English-language phone that grants every permission. */
export function createDeviceModules() {
  return {
    AppState: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ initialAppState: 'active' }),
      getCurrentAppState() {},
    },
    FileAccess: {
      ...EVENT_EMITTER_METHODS,
      getConstants: () => ({ CacheDir: '/app/cache' }),
      exists: mockAsync(false),
      mkdir: mockAsync(),
      unlink: mockAsync(),
      writeFile: mockAsync(),
    },
    HeadlessJsTaskSupport: { notifyTaskFinished: jest.fn() },
    NotifeeApiModule: {
      ...EVENT_EMITTER_METHODS,
      ANDROID_API_LEVEL: 36,
      cancelAllNotifications: mockAsync(),
      createChannel: mockAsync(),
      displayNotification: mockAsync(),
      getInitialNotification: mockAsync(null),
      getNotificationSettings: mockAsync({ authorizationStatus: 1 }),
      openNotificationSettings: mockAsync(),
      requestPermission: mockAsync({ authorizationStatus: 1 }),
    },
    Passkey: { create: mockAsync(), get: mockAsync() },
    PermissionsAndroid: {
      checkPermission: mockAsync(true),
      requestMultiplePermissions: mockAsync({}),
    },
    RNAsyncStorage: createAsyncStorageModule(),
    RNBackgroundFetch: { ...EVENT_EMITTER_METHODS, configure: mockAsync(2), finish: jest.fn() },
    RNCDatePicker: { open: mockAsync() },
    RNCMaterialDatePicker: {},
    RNCMaterialTimePicker: {},
    RNCNetInfo: {
      ...EVENT_EMITTER_METHODS,
      configure() {},
      getCurrentState: mockAsync({ type: 'wifi', isConnected: true }),
    },
    RNCTimePicker: { open: mockAsync() },
    RNDeviceInfo: {
      ...EVENT_EMITTER_METHODS,
      appVersion: '1.0.0',
      buildNumber: '7',
      model: 'Test phone',
      systemName: 'iOS',
      systemVersion: '16',
      getFreeDiskStorage: mockAsync(5e9),
      isLocationEnabled: mockAsync(true),
    },
    RNFusedLocation: {
      ...EVENT_EMITTER_METHODS,
      requestAuthorization: mockAsync('granted'),
      startObserving: jest.fn(),
      stopObserving: jest.fn(),
    },
    RNGetRandomValues: {
      getRandomBase64: (byteCount: number) => randomBytes(byteCount).toString('base64'),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNKeychainManager: createKeychainModule(),
    RNLocalize: { getLocales: jest.fn(() => [{ languageTag: 'en-GB' }]) },
    RNShare: {
      getConstants: () => ({}),
      isBase64File: mockAsync(false),
      open: mockAsync({ success: true }),
    },
  };
}
