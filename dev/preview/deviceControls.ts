import type { Coordinates } from '@reliefmark/domain';
import { persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LocalNotification, NotificationTarget } from '../../src/mobile/platform/adapters';
import type { LocationPermission } from '../../src/mobile/platform/geolocation';
import type { Unsubscribe } from '../../src/mobile/platform/system';
import { DEMO_TOWN_CENTER } from '../demoTown/center';

/** The simulated conditions of one device. The dev panel and the end-to-end tests set them. */
export interface DeviceControls {
  isAirplaneMode: boolean;
  connectionType: 'cellular' | 'wifi';
  serverFailure: 'none' | 'unavailable' | 'captive_portal' | 'no_response';
  locationPermission: LocationPermission;
  hasFix: boolean;
  position: Coordinates;
  accuracyM: number;
  fixAgeMs: number;
  isDiskFull: boolean;
  isInBackground: boolean;
  hasNotificationPermission: boolean;
  /** A build setting, so it is read only when the app starts. */
  hasMapboxToken: boolean;
  /** The notifications that the app has shown, newest first. */
  notifications: LocalNotification[];
}

export type DeviceControlStore = StoreApi<DeviceControls>;

export type DeviceCommand =
  | { type: 'background_wake' }
  | { type: 'push_message' }
  | { type: 'notification_press'; target: NotificationTarget };

const DEFAULT_CONTROLS: DeviceControls = {
  isAirplaneMode: false,
  connectionType: 'cellular',
  serverFailure: 'none',
  locationPermission: 'granted',
  hasFix: true,
  position: DEMO_TOWN_CENTER,
  accuracyM: 45,
  fixAgeMs: 0,
  isDiskFull: false,
  isInBackground: false,
  hasNotificationPermission: true,
  hasMapboxToken: true,
  notifications: [],
};

export function getStorageKey(deviceName: string, key: string): string {
  return `reliefmark:${deviceName}:${key}`;
}

/** The state is kept in localStorage, which also carries it between the panel and the device's frame. */
export function createDeviceControlStore(deviceName: string): DeviceControlStore {
  const name = getStorageKey(deviceName, 'controls');
  const store = createStore(persist(() => DEFAULT_CONTROLS, { name }));
  window.addEventListener('storage', event => event.key === name && void store.persist.rehydrate());
  return store;
}

export function sendDeviceCommand(deviceName: string, command: DeviceCommand): void {
  const channel = new BroadcastChannel(getStorageKey(deviceName, 'commands'));
  channel.postMessage(command);
  channel.close();
}

export function subscribeToDeviceCommands(
  deviceName: string,
  listener: (command: DeviceCommand) => void,
): Unsubscribe {
  const channel = new BroadcastChannel(getStorageKey(deviceName, 'commands'));
  channel.onmessage = event => listener(event.data);
  return () => channel.close();
}
