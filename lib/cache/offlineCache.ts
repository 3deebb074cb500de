import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS, selectStoredQueries } from '@/lib/cache/storedQueries';
import type { KeyValueStore, Unsubscribe } from '@/types/services';

const STORAGE_KEY = 'cache';

/** Increment when a screen can no longer read the stored responses of the previous release. */
const FORMAT_VERSION = 1;

export interface OfflineCache {
  /** Loads the stored queries. Discards them if corrupt, expired, or of another user or format. */
  restore(queryClient: QueryClient, userId: string): Promise<void>;
  /** Stores the queries after each change, at most once a second. */
  persist(queryClient: QueryClient, userId: string): Unsubscribe;
  /** Also cancels a throttled write that has not started. */
  remove(): Promise<void>;
}

const getBuster = (userId: string): string => `${FORMAT_VERSION}:${userId}`;

const serialize = (client: PersistedClient): string => {
  const queries = selectStoredQueries(client.clientState.queries, client.timestamp);
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
};

export const createOfflineCache = (storage: KeyValueStore): OfflineCache => {
  const persister = createAsyncStoragePersister({ storage, key: STORAGE_KEY, serialize });

  return {
    restore: (queryClient, userId) =>
      persistQueryClientRestore({
        queryClient,
        persister,
        buster: getBuster(userId),
        maxAge: CACHE_MAX_AGE_MS,
        // The library removes an unreadable cache before it rejects, but may have loaded a part.
      }).catch(() => queryClient.clear()),

    persist: (queryClient, userId) =>
      persistQueryClientSubscribe({
        queryClient,
        persister,
        buster: getBuster(userId),
        // The default omits a query whose last refresh failed, although it still has data.
        dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
      }),

    remove: async () => persister.removeClient(),
  };
};
