import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';

/** Refetches every query that shows a reservation, or the terms on which one can be made. */
export const invalidateBookingQueries = (queryClient: QueryClient): void => {
  for (const queryKey of [queryKeys.reservations, queryKeys.timetables, queryKeys.mosques]) {
    void queryClient.invalidateQueries({ queryKey });
  }
};
