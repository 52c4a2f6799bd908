import { NativeModules } from 'react-native';
import { createKeychainStore } from './secureStore';

const keychain = NativeModules.RNKeychainManager;
const store = createKeychainStore();

test('stores and removes each key separately', async () => {
  await store.setItem('first', 'one');
  await store.setItem('second', 'two');
  await store.removeItem('first');

  expect(await store.getItem('first')).toBeNull();
  expect(await store.getItem('second')).toBe('two');
});

test('binds an item to the device and keeps it readable without a prompt', async () => {
  await store.setItem('token', 'value');

  const [options] = keychain.setGenericPasswordForOptions.mock.lastCall;
  expect(options).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  expect(options.accessControl).toBeUndefined();
});

test('does not report a locked keychain as a missing item', async () => {
  keychain.getGenericPasswordForOptions.mockRejectedValueOnce(new Error('interaction not allowed'));

  await expect(store.getItem('token')).rejects.toThrow('interaction not allowed');
});
