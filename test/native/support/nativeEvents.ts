import { DeviceEventEmitter, Platform } from 'react-native';

export const IS_ANDROID = Platform.OS === 'android';

/** The methods that `NativeEventEmitter` requires of a native module. */
export const EVENT_EMITTER_METHODS = { addListener() {}, removeListeners() {} };

export function emitAppState(state: 'active' | 'inactive' | 'background'): void {
  DeviceEventEmitter.emit('appStateDidChange', { app_state: state });
}

/** Resolves after all promise callbacks that are already due. */
export function flushPromises(): Promise<void> {
  return new Promise(resolve => setImmediate(resolve));
}
