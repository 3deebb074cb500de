import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { queryKeys } from '@/lib/api/queryKeys';
import { getTimetable } from '@/lib/api/timetable';
import { BOOKABLE_DAY_COUNT } from '@/lib/localDate';

/** Loads every bookable day in one request, so that changing the date needs no other. */
export const useTimetable = (mosqueId: string) => {
  const client = useApiClient();

  return useQuery({
    queryKey: queryKeys.timetable(mosqueId),
    queryFn: () => getTimetable(client, mosqueId, { days: BOOKABLE_DAY_COUNT }),
  });
};
