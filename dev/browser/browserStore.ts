import type { KeyValueStore } from '@/types/services';

export const SECURE_STORE_PREFIX = 'secure:';
export const LOCAL_STORE_PREFIX = 'local:';

export const createBrowserStore = (keyPrefix: string): KeyValueStore => ({
  getItem: async (key) => localStorage.getItem(keyPrefix + key),
  setItem: async (key, value) => localStorage.setItem(keyPrefix + key, value),
  removeItem: async (key) => localStorage.removeItem(keyPrefix + key),
});
