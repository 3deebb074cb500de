import type { KeyValueStore } from '@/types/services';

/** Resolves to null when the value is missing or unreadable, so that the app still starts. */
export const readJson = async <Value>(store: KeyValueStore, key: string): Promise<Value | null> => {
  try {
    return JSON.parse((await store.getItem(key)) ?? 'null');
  } catch {
    return null;
  }
};
