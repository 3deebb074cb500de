import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { Query, QueryClient } from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
} from '@tanstack/react-query-persist-client';

import { CACHE_MAX_AGE_MS } from '@/lib/cache/queryClient';
import type { KeyValueStore, Unsubscribe } from '@/types/services';

const STORAGE_KEY = 'cache';
const FORMAT_VERSION = 1;
const PERSISTED_RESOURCES: unknown[] = ['me', 'mosques', 'timetables', 'reservations'];

const shouldPersistQuery = ({ queryKey, state }: Query): boolean =>
  state.data !== undefined && PERSISTED_RESOURCES.includes(queryKey[0]);

const getOptions = (queryClient: QueryClient, storage: KeyValueStore, userId: string) => ({
  queryClient,
  persister: createAsyncStoragePersister({ storage, key: STORAGE_KEY }),
  buster: `${FORMAT_VERSION}:${userId}`,
  maxAge: CACHE_MAX_AGE_MS,
  dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery },
});

export const restoreCache = (
  queryClient: QueryClient,
  storage: KeyValueStore,
  userId: string,
): Promise<void> =>
  // The library removes an unreadable cache before it rejects.
  persistQueryClientRestore(getOptions(queryClient, storage, userId)).catch(() => undefined);

export const persistCache = (
  queryClient: QueryClient,
  storage: KeyValueStore,
  userId: string,
): Unsubscribe => persistQueryClientSubscribe(getOptions(queryClient, storage, userId));

export const removeCache = (storage: KeyValueStore): Promise<void> =>
  storage.removeItem(STORAGE_KEY);
