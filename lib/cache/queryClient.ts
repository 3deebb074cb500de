import { QueryClient } from '@tanstack/react-query';

import { CACHE_MAX_AGE_MS, STORED_QUERY_KEYS } from '@/lib/cache/storedQueries';
import { SECOND_MS } from '@/lib/clock';

export const createQueryClient = (): QueryClient => {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15 * SECOND_MS, retry: false },
      // The default mode would queue a write while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
  // A query that is garbage-collected also leaves the stored cache.
  for (const queryKey of STORED_QUERY_KEYS) {
    queryClient.setQueryDefaults(queryKey, { gcTime: CACHE_MAX_AGE_MS });
  }
  return queryClient;
};
