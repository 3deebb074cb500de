import { useInfiniteQuery, useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';
import { getReservation, listReservations } from '@/lib/api/reservations';

export const useReservationList = () => {
  const client = useApiClient();

  return useInfiniteQuery({
    ...cursorPaging,
    queryKey: queryKeys.reservationList,
    queryFn: ({ pageParam: cursor }) => listReservations(client, cursor),
    select: flattenPages,
  });
};

/**
 * Reads a reservation from the list, whose first page holds every upcoming one. That keeps QR
 * codes available offline and in one copy. Only an unlisted reservation is fetched by its id.
 */
export const useReservation = (reservationId: string) => {
  const client = useApiClient();
  const listQuery = useReservationList();
  const listedReservation = listQuery.data?.find(({ id }) => id === reservationId);
  const detailQuery = useQuery({
    queryKey: queryKeys.reservation(reservationId),
    queryFn: () => getReservation(client, reservationId),
    enabled: !listedReservation && !listQuery.isPending,
  });

  const { error, dataUpdatedAt, isFetching, refetch } = listedReservation ? listQuery : detailQuery;
  return { data: listedReservation ?? detailQuery.data, error, dataUpdatedAt, isFetching, refetch };
};
