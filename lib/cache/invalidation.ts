import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';

/** Refetches every query that shows a reservation or a count of spots left. */
export const invalidateBookingQueries = (queryClient: QueryClient): void => {
  for (const queryKey of [queryKeys.reservations, queryKeys.timetables, queryKeys.mosqueLists]) {
    void queryClient.invalidateQueries({ queryKey });
  }
};
