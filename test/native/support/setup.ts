// Replaces the native half of each library. The JavaScript half is the published one.
import { NativeModules } from 'react-native';
import { createDeviceModules } from './deviceModules';
import { createNetworkingModule } from './networkingModule';
import { createSqliteModule } from './sqliteModule';

jest.unmock('react-native/Libraries/AppState/AppState');

Object.assign(NativeModules, createDeviceModules(), {
  Networking: createNetworkingModule(),
  SQLite: createSqliteModule(),
});

NativeModules.PlatformConstants.getConstants = () => ({
  reactNativeVersion: { major: 0, minor: 86, patch: 3 },
  Version: 36,
  osVersion: '26.0',
});

Object.assign(globalThis, {
  // Without it, react-native-get-random-values assumes a remote debugger.
  nativeCallSyncHook() {},
  WebSocket: jest.requireActual('react-native/Libraries/WebSocket/WebSocket').default,
  XMLHttpRequest: jest.requireActual('react-native/Libraries/Network/XMLHttpRequest').default,
});
