import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApiClient } from '@/contexts/AuthContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePosition } from '@/hooks/usePosition';
import { useRefetchAt } from '@/hooks/useRefetchAt';
import { getMosque, listMosques } from '@/lib/api/mosques';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';
import type { Mosque, MosquePage } from '@/lib/api/schema';
import { matchesSearch } from '@/lib/search';

/** Offline, a search filters the stored list instead of asking the server. */
export const useMosqueList = (searchText: string) => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const position = usePosition();
  const previousPosition = useRef(position);
  const isOffline = useIsOffline();
  const serverSearchText = isOffline ? '' : searchText;

  // The position is not in the key: keys are stored on the device, and coordinates never are.
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: queryKeys.mosqueList(serverSearchText),
    queryFn: ({ pageParam: cursor }) =>
      listMosques(client, { q: serverSearchText || undefined, cursor, ...position }),
    select: (data) =>
      flattenPages(data).filter(
        ({ name, area, addressText }) =>
          !isOffline || matchesSearch(`${name} ${area} ${addressText}`, searchText),
      ),
    enabled: position !== undefined,
    placeholderData: keepPreviousData,
  });

  useEffect(() => {
    if (position !== undefined) {
      // A request in flight has the previous position, unless this is the first one.
      const cancelRefetch = previousPosition.current !== undefined;
      void queryClient.invalidateQueries({ queryKey: queryKeys.mosqueLists }, { cancelRefetch });
    }
    previousPosition.current = position;
  }, [position, queryClient]);

  const startTimes = query.data?.flatMap(({ nextSession }) => nextSession?.startsAt ?? []);
  useRefetchAt(position === undefined ? undefined : startTimes?.sort()[0], query.refetch);

  return query;
};

const findListedMosque = (queryClient: QueryClient, mosqueId: string) => {
  const lists = queryClient.getQueriesData<InfiniteData<MosquePage>>({
    queryKey: queryKeys.mosqueLists,
  });
  for (const [queryKey, data] of lists) {
    const mosque = data && flattenPages(data).find(({ id }) => id === mosqueId);
    if (mosque) {
      return { mosque, updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt };
    }
  }
};

export const useMosque = (mosqueId: string) => {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useQuery<Mosque>({
    queryKey: queryKeys.mosque(mosqueId),
    queryFn: () => getMosque(client, mosqueId),
    initialData: () => findListedMosque(queryClient, mosqueId)?.mosque,
    initialDataUpdatedAt: () => findListedMosque(queryClient, mosqueId)?.updatedAt,
  });
};
