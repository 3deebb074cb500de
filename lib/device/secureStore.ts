import * as SecureStore from 'expo-secure-store';

import type { KeyValueStore } from '@/types/services';

// A value with this attribute is not restored onto another device from a backup.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: KeyValueStore = {
  // Android rejects when the Keystore can no longer decrypt a value; the user then signs in again.
  getItem: (key) => SecureStore.getItemAsync(key, OPTIONS).catch(() => null),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};
