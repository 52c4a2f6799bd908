import AsyncStorage from '@react-native-async-storage/async-storage';
import type { NativeAppConfig } from '../../config/appConfig';
import type { PlatformAdapters } from '../adapters';
import { createAxiosTransport } from '../http';
import { createWebSocketPushService } from '../push';
import { createRandomIdGenerator, createSystemClock } from '../system';
import { createAppStateMonitor } from './appState';
import { createBackgroundFetchScheduler } from './backgroundScheduler';
import { DateTimeInput } from './DateTimeInput';
import { createDeviceInfoProvider } from './deviceInfo';
import { createFileSharer } from './fileSharer';
import { createGeolocationClient } from './geolocation';
import { createHaptics } from './haptics';
import { createMapboxAdapters } from './map/mapAdapters';
import { createNetInfoMonitor, refreshNetworkState } from './network';
import { createNotifeeNotifier } from './notifier';
import { createPasskeyClient } from './passkeys';
import { createKeychainStore } from './secureStore';
import { createSqliteStorageDriver } from './sqlDriver';

export function createNativeAdapters(config: NativeAppConfig): PlatformAdapters {
  const appState = createAppStateMonitor();
  const clock = createSystemClock();
  return {
    ...createMapboxAdapters(config.mapboxAccessToken),
    appState,
    backgroundScheduler: createBackgroundFetchScheduler(refreshNetworkState),
    clock,
    DateTimeInput,
    deviceInfo: createDeviceInfoProvider(),
    fileSharer: createFileSharer(),
    geolocation: createGeolocationClient(),
    haptics: createHaptics(),
    // React Native itself compresses a text body that has `Content-Encoding: gzip`.
    http: createAxiosTransport(text => text),
    ids: createRandomIdGenerator(),
    network: createNetInfoMonitor(appState),
    notifier: createNotifeeNotifier(),
    passkeys: createPasskeyClient(),
    push: createWebSocketPushService(config.serverUrl, clock),
    secureStore: createKeychainStore(),
    // Only the library's default store is excluded from iOS backups, as the database and token are.
    settings: AsyncStorage,
    sql: createSqliteStorageDriver(),
  };
}
