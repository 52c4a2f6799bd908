import type { NetworkState } from '../../src/mobile/platform/adapters';
import { createEmitter } from '../../src/mobile/platform/emitter';
import type { PushMessage } from '../../src/mobile/platform/push';

/** A `SecureStore` or `SettingsStorage`. While `isLocked`, reading rejects as a keychain does. */
export function createMemoryStorage() {
  const items = new Map<string, string>();
  const storage = {
    items,
    isLocked: false,
    async getItem(key: string) {
      if (storage.isLocked) throw new Error('isLocked is true');
      return items.get(key) ?? null;
    },
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
  };
  return storage;
}

export function createFakeNetwork() {
  const changes = createEmitter<NetworkState>();
  let state: NetworkState = { isConnected: true, connectionType: 'cellular' };
  return {
    getState: () => state,
    subscribe: changes.subscribe,
    setConnectionType(connectionType: 'cellular' | 'wifi' | 'none') {
      state = { isConnected: connectionType !== 'none', connectionType };
      changes.emit(state);
    },
  };
}

export function createFakeAppState() {
  const changes = createEmitter<boolean>();
  let isActive = true;
  return {
    isActive: () => isActive,
    subscribe: changes.subscribe,
    setActive: (value: boolean) => changes.emit((isActive = value)),
  };
}

export function createFakePushService() {
  const messages = createEmitter<PushMessage>();
  let registeredToken: string | null = null;
  return {
    register: (token: string) => void (registeredToken = token),
    unregister: () => void (registeredToken = null),
    onMessage: messages.subscribe,
    isRegistered: () => registeredToken !== null,
    deliverMessage() {
      if (registeredToken) messages.emit({ type: 'sync_required' });
    },
  };
}
