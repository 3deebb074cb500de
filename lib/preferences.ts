import type { LanguageCode } from '@/constants/locales';
import { readJson } from '@/lib/readJson';
import type { KeyValueStore } from '@/types/services';

const STORAGE_KEY = 'preferences';

/** `system` follows the device's own setting. */
export interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | LanguageCode;
  timeFormat: 'system' | '12-hour' | '24-hour';
}

const DEFAULT_PREFERENCES: Preferences = {
  theme: 'system',
  language: 'system',
  timeFormat: 'system',
};

export const loadPreferences = async (store: KeyValueStore): Promise<Preferences> => ({
  ...DEFAULT_PREFERENCES,
  ...(await readJson<Partial<Preferences>>(store, STORAGE_KEY)),
});

export const savePreferences = (store: KeyValueStore, preferences: Preferences): Promise<void> =>
  store.setItem(STORAGE_KEY, JSON.stringify(preferences));
