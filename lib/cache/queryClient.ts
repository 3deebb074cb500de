import { QueryClient } from '@tanstack/react-query';

import { DAY_MS, SECOND_MS } from '@/lib/clock';

/** Longer than the booking range, so that every upcoming QR code outlasts a week offline. */
export const CACHE_MAX_AGE_MS = 14 * DAY_MS;

export const createQueryClient = (): QueryClient =>
  new QueryClient({
    defaultOptions: {
      queries: { staleTime: 15 * SECOND_MS, gcTime: CACHE_MAX_AGE_MS, retry: false },
      // The default mode would queue a write while offline and send it later.
      mutations: { networkMode: 'always' },
    },
  });
