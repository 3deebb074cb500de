import { partialMatchKey, type DehydratedState, type InfiniteData } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { DAY_MS } from '@/lib/clock';

type StoredQuery = DehydratedState['queries'][number];

/** Longer than the booking range, so that every upcoming QR code outlasts a week offline. */
export const CACHE_MAX_AGE_MS = 14 * DAY_MS;

/** The limit, in characters of JSON, beyond which no query but the required ones is stored. */
export const CACHE_MAX_LENGTH = 1_000_000;

/** A cold start without a network needs these. The first page holds every upcoming reservation. */
const REQUIRED_QUERY_KEYS = [
  queryKeys.me,
  queryKeys.pushToken,
  queryKeys.reservationList,
  queryKeys.mosqueList(''),
];

/** The key prefixes of all that is stored. Staff data, searches and positions are not among them. */
export const STORED_QUERY_KEYS = [
  ...REQUIRED_QUERY_KEYS,
  queryKeys.reservations,
  queryKeys.mosqueDetails,
  queryKeys.timetables,
];

const matchesAnyKey = ({ queryKey }: StoredQuery, prefixes: string[][]): boolean =>
  prefixes.some((prefix) => partialMatchKey(queryKey, prefix));

/** A restored list refetches each of its pages in turn, so only the first one is stored. */
const keepFirstPage = ({ pages, pageParams }: InfiniteData<unknown>): InfiniteData<unknown> => ({
  pages: pages.slice(0, 1),
  pageParams: pageParams.slice(0, 1),
});

/** Drops the error of a failed refresh, which the next launch would otherwise display. */
const toStoredQuery = (query: StoredQuery): StoredQuery => {
  const { data } = query.state;
  const isPaged = data instanceof Object && 'pages' in data;
  return {
    ...query,
    state: {
      ...query.state,
      data: isPaged ? keepFirstPage(data as InfiniteData<unknown>) : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
    },
  };
};

/** Returns the required queries, then the most recently updated ones that fit the size limit. */
export const selectStoredQueries = (queries: StoredQuery[], now: number): StoredQuery[] => {
  const candidates = queries
    .filter((query) => matchesAnyKey(query, STORED_QUERY_KEYS))
    .filter(({ state }) => now - state.dataUpdatedAt < CACHE_MAX_AGE_MS)
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .map(toStoredQuery);
  const selectedQueries = candidates.filter((query) => matchesAnyKey(query, REQUIRED_QUERY_KEYS));

  let length = JSON.stringify(selectedQueries).length;
  for (const query of candidates.filter((item) => !matchesAnyKey(item, REQUIRED_QUERY_KEYS))) {
    length += JSON.stringify(query).length;
    if (length > CACHE_MAX_LENGTH) {
      break;
    }
    selectedQueries.push(query);
  }
  return selectedQueries;
};
