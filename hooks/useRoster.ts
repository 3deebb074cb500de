import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useApiClient } from '@/contexts/AuthContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { getRoster, getRosterTotals } from '@/lib/api/door';
import { doorKeys } from '@/lib/api/doorKeys';
import { getErrorCode } from '@/lib/api/errors';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import type { RosterPage } from '@/lib/api/schema';
import { MINUTE_MS, SECOND_MS } from '@/lib/clock';
import {
  findPageIndex,
  hasStalePage,
  refetchPageRange,
  type PageRange,
  type RosterPages,
} from '@/lib/rosterPages';

export const TOTALS_POLL_INTERVAL_MS = 3 * SECOND_MS;
const ROSTER_CACHE_MS = 5 * MINUTE_MS;

export const useRosterTotals = (sessionId: string) => {
  const client = useApiClient();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: doorKeys.totals(sessionId),
    queryFn: () => getRosterTotals(client, sessionId),
    enabled: isFocused,
    staleTime: 0,
    // Polling after a failed first load, or a refusal, would alternate the error with the skeleton.
    refetchInterval: ({ state }) =>
      state.data && getErrorCode(state.error) !== 'FORBIDDEN' ? TOTALS_POLL_INTERVAL_MS : false,
  });
};

/**
 * The totals and rows of a session. react-query would refetch every loaded page, so the rows never
 * go stale by time: a newer revision in the totals refetches only the pages that are in view.
 */
export const useRoster = (sessionId: string, searchText: string) => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const totalsQuery = useRosterTotals(sessionId);
  const [firstIndex, setFirstIndex] = useState(0);
  const [lastIndex, setLastIndex] = useState(0);

  const queryKey = doorKeys.roster(sessionId, searchText);
  const fetchPage = (cursor: string | undefined) =>
    getRoster(client, sessionId, { q: searchText || undefined, cursor });

  const rowsQuery = useInfiniteQuery<RosterPage, Error, RosterPages, string[], string | undefined>({
    ...cursorPaging,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    staleTime: Infinity,
    gcTime: ROSTER_CACHE_MS,
    placeholderData: isOffline ? undefined : keepPreviousData,
  });
  const { data: pages } = rowsQuery;

  const { mutate: refetchRange } = useMutation({
    mutationKey: queryKey,
    mutationFn: async ({ previous, range }: { previous: RosterPages; range: PageRange }) => {
      const next = await refetchPageRange(previous, range, fetchPage);
      // Pages that changed meanwhile, through a check-in or a scroll, may be newer than `next`.
      if (queryClient.getQueryData(queryKey) === previous) {
        queryClient.setQueryData(queryKey, next);
      }
    },
  });

  const revision = totalsQuery.data?.revision ?? 0;
  const canRefetch = isFocused && !isOffline && !rowsQuery.isFetching;
  // Each poll runs the effect again, which retries a refetch that failed or was skipped.
  const polledAt = totalsQuery.dataUpdatedAt;
  useEffect(() => {
    const key = doorKeys.roster(sessionId, searchText);
    const previous = queryClient.getQueryData<RosterPages>(key);
    if (!canRefetch || !previous || queryClient.isMutating({ mutationKey: key })) {
      return;
    }
    const lastLoadedIndex = previous.pages.length - 1;
    const range = {
      firstIndex: Math.min(firstIndex, lastLoadedIndex),
      lastIndex: Math.min(lastIndex, lastLoadedIndex),
    };
    if (hasStalePage(previous, range, revision)) {
      refetchRange({ previous, range });
    }
  }, [
    sessionId,
    searchText,
    firstIndex,
    lastIndex,
    revision,
    polledAt,
    canRefetch,
    queryClient,
    refetchRange,
  ]);

  const setVisibleRows = useCallback(
    (firstRowIndex: number, lastRowIndex: number) => {
      if (pages) {
        setFirstIndex(findPageIndex(pages, firstRowIndex));
        setLastIndex(findPageIndex(pages, lastRowIndex));
      }
    },
    [pages],
  );

  return {
    totalsQuery,
    entries: useMemo(() => pages && flattenPages(pages), [pages]),
    setVisibleRows,
    rowsQuery: {
      error: rowsQuery.error,
      dataUpdatedAt: rowsQuery.dataUpdatedAt,
      isFetching: rowsQuery.isFetching,
      hasNextPage: rowsQuery.hasNextPage,
      isFetchingNextPage: rowsQuery.isFetchingNextPage,
      fetchNextPage: rowsQuery.fetchNextPage,
      refetch: () => Promise.all([totalsQuery.refetch(), pages ? null : rowsQuery.refetch()]),
    },
  };
};
