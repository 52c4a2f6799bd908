import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { SecureStore } from '../adapters';

const getServiceName = (key: string): string => `reliefmark.${key}`;

export function createKeychainStore(): SecureStore {
  return {
    async getItem(key) {
      const credentials = await getGenericPassword({ service: getServiceName(key) });
      return credentials ? credentials.password : null;
    },
    async setItem(key, value) {
      const result = await setGenericPassword(key, value, {
        service: getServiceName(key),
        // Background sync reads the item on a locked phone, where no prompt can be answered.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) throw new Error(`the keychain did not store key ${key}`);
    },
    async removeItem(key) {
      await resetGenericPassword({ service: getServiceName(key) });
    },
  };
}
