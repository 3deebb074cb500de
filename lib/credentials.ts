import { readJson } from '@/lib/readJson';
import type { KeyValueStore } from '@/types/services';

const STORAGE_KEY = 'credentials';

export interface Credentials {
  token: string;
  userId: string;
}

export const loadCredentials = (store: KeyValueStore): Promise<Credentials | null> =>
  readJson<Credentials>(store, STORAGE_KEY);

export const saveCredentials = (store: KeyValueStore, credentials: Credentials): Promise<void> =>
  store.setItem(STORAGE_KEY, JSON.stringify(credentials));

export const removeCredentials = (store: KeyValueStore): Promise<void> =>
  store.removeItem(STORAGE_KEY);
