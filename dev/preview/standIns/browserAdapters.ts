import type { PlatformAdapters, SettingsStorage } from '../../../src/mobile/platform/adapters';
import { createRandomIdGenerator, createSystemClock } from '../../../src/mobile/platform/system';
import { version } from '../../../package.json';
import {
  type DeviceControlStore,
  getStorageKey,
  subscribeToDeviceCommands,
} from '../deviceControls';
import { createAppStateMonitor } from './appState';
import { BrowserDateTimeInput } from './BrowserDateTimeInput';
import { createDownloadSharer } from './fileSharer';
import { createBrowserGeolocation, createSimulatedGeolocation } from './geolocation';
import { createBrowserMapAdapters } from './map/mapAdapters';
import {
  createControlledPushService,
  createControlledTransport,
  createNetworkMonitor,
} from './network';
import { createPanelNotifier } from './notifier';
import { createBrowserPasskeyClient } from './passkeys';
import { createWasmSqlDriver } from './sqlDriver';

export interface BrowserDevice {
  deviceName: string;
  controls: DeviceControlStore;
  serverUrl: string;
  usesBrowserGps: boolean;
}

function createLocalStorage(prefix: string): SettingsStorage {
  return {
    getItem: async key => localStorage.getItem(`${prefix}:${key}`),
    setItem: async (key, value) => localStorage.setItem(`${prefix}:${key}`, value),
    removeItem: async key => localStorage.removeItem(`${prefix}:${key}`),
  };
}

export function createBrowserAdapters({
  deviceName,
  controls,
  serverUrl,
  usesBrowserGps,
}: BrowserDevice): PlatformAdapters {
  const clock = createSystemClock();
  const network = createNetworkMonitor(controls);
  return {
    ...(controls.getState().hasMapboxToken
      ? createBrowserMapAdapters(deviceName, network)
      : { MapRenderer: null, tilePacks: null }),
    appState: createAppStateMonitor(controls),
    backgroundScheduler: {
      registerTask: task =>
        subscribeToDeviceCommands(
          deviceName,
          ({ type }) => type === 'background_wake' && void task(),
        ),
    },
    clock,
    DateTimeInput: BrowserDateTimeInput,
    deviceInfo: {
      getDetails: () => ({
        appVersion: version,
        systemVersion: 'Browser preview',
        model: deviceName,
      }),
      async getFreeDiskBytes() {
        const { quota = 0, usage = 0 } = await navigator.storage.estimate();
        return controls.getState().isDiskFull ? 0 : quota - usage;
      },
      getLanguageTags: () => [...navigator.languages],
    },
    fileSharer: createDownloadSharer(),
    geolocation: usesBrowserGps ? createBrowserGeolocation() : createSimulatedGeolocation(controls),
    haptics: {
      triggerFeedback: () => navigator.userActivation.hasBeenActive && navigator.vibrate?.(20),
    },
    http: createControlledTransport(controls),
    ids: createRandomIdGenerator(),
    network,
    notifier: createPanelNotifier(deviceName, controls),
    passkeys: createBrowserPasskeyClient(),
    push: createControlledPushService(deviceName, serverUrl, clock),
    secureStore: createLocalStorage(getStorageKey(deviceName, 'secure')),
    settings: createLocalStorage(getStorageKey(deviceName, 'settings')),
    sql: createWasmSqlDriver(deviceName, controls),
  };
}
