import type { ComponentType } from 'react';
import type { GeolocationClient } from './geolocation';
import type { HttpTransport } from './http';
import type { MapAdapters } from './map';
import type { PushService } from './push';
import type { SqlDriver } from './sql';
import type { Clock, IdGenerator, Unsubscribe } from './system';

interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** `getItem` rejects while the keychain is locked, which does not mean that the item is gone. */
export type SecureStore = KeyValueStorage;
export type SettingsStorage = KeyValueStorage;

export interface NetworkState {
  /** True while the state is unknown, so that it never blocks a sync. */
  isConnected: boolean;
  /** For example `wifi`, `cellular` or `none`; `unknown` before the first report. */
  connectionType: string;
}

export interface NetworkMonitor {
  getState(): NetworkState;
  subscribe(listener: (state: NetworkState) => void): Unsubscribe;
}

export interface AppStateMonitor {
  /** False in the background and while the screen is locked. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}

export type PasskeyOutcome =
  | { status: 'completed'; credential: object }
  | { status: 'cancelled' | 'no_credential' | 'already_registered' | 'failed' };

/** Options and credentials are WebAuthn's JSON forms, passed to and from the server unchanged. */
export interface PasskeyClient {
  isSupported(): boolean;
  createCredential(options: object): Promise<PasskeyOutcome>;
  getCredential(options: object): Promise<PasskeyOutcome>;
}

export type NotificationTarget =
  { screen: 'EventDetail'; eventId: string } | { screen: 'Events' } | { screen: 'SyncQueue' };

export interface LocalNotification {
  /** A notification replaces the one with the same id. */
  id: string;
  title: string;
  body: string;
  /** The Android channel; `name` is shown in the system settings. */
  channel: { id: string; name: string };
  target: NotificationTarget;
}

export interface Notifier {
  hasPermission(): Promise<boolean>;
  requestPermission(): Promise<boolean>;
  openSettings(): Promise<void>;
  showNotification(notification: LocalNotification): Promise<void>;
  cancelAllNotifications(): Promise<void>;
  /** Also delivers a press from before the subscription, such as the one that launched the app. */
  onPress(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface BackgroundScheduler {
  /** Runs `task` at the system's background wake-ups, including Android's headless ones. */
  registerTask(task: () => Promise<void>): void;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** Written as UTF-8. */
  content: string;
}

/** Sharing also resolves when the user closes the share sheet. */
export interface FileSharer {
  shareText(text: string): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
  /** Removes the app's own copy of the latest shared file. */
  deleteSharedFiles(): Promise<void>;
}

export interface DateTimeInputProps {
  label: string;
  value: Date;
  /** `value` in the user's format, for an adapter that draws its own field. */
  displayValue: string;
  maximumDate: Date;
  locale: string;
  appearance: { colorScheme: 'light' | 'dark'; textColor: string };
  onChange(value: Date): void;
}

export interface Haptics {
  triggerFeedback(kind: 'success' | 'error' | 'selection'): void;
}

export interface DeviceDetails {
  appVersion: string;
  systemVersion: string;
  model: string;
}

export interface DeviceInfoProvider {
  getDetails(): DeviceDetails;
  getFreeDiskBytes(): Promise<number>;
  /** BCP 47 tags in the user's order of preference. */
  getLanguageTags(): string[];
}

/** What the session, the device database and the sync engine need; none of it uses React. */
export interface CoreAdapters {
  appState: AppStateMonitor;
  clock: Clock;
  http: HttpTransport;
  ids: IdGenerator;
  network: NetworkMonitor;
  push: PushService;
  secureStore: SecureStore;
  settings: SettingsStorage;
  sql: SqlDriver;
}

export interface PlatformAdapters extends CoreAdapters, MapAdapters {
  backgroundScheduler: BackgroundScheduler;
  /** Draws only the control; the caller draws the label and the frame around it. */
  DateTimeInput: ComponentType<DateTimeInputProps>;
  deviceInfo: DeviceInfoProvider;
  fileSharer: FileSharer;
  geolocation: GeolocationClient;
  haptics: Haptics;
  notifier: Notifier;
  passkeys: PasskeyClient;
}
