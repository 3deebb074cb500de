import type { QueryClient } from '@tanstack/react-query';

import { queryKeys } from '@/lib/api/queryKeys';
import { DAY_MS, SECOND_MS } from '@/lib/clock';

import { createOfflineCache, type OfflineCache } from '../offlineCache';
import { createQueryClient } from '../queryClient';
import { CACHE_MAX_LENGTH } from '../storedQueries';

const USER_ID = 'maryam';

let storedValue: string | null;
let cache: OfflineCache;
let queryClient: QueryClient;

const storage = {
  getItem: async () => storedValue,
  setItem: async (_key, value) => void (storedValue = value),
  removeItem: async () => void (storedValue = null),
};

const flushWrites = () => jest.advanceTimersByTimeAsync(2 * SECOND_MS);

const storeQuery = (queryKey: string[], data: unknown) => {
  queryClient.setQueryData(queryKey, data);
  return flushWrites();
};

const restoreClient = async (userId = USER_ID): Promise<QueryClient> => {
  const restoredClient = createQueryClient();
  await createOfflineCache(storage).restore(restoredClient, userId);
  return restoredClient;
};

const restoreData = async (queryKey: string[]) => (await restoreClient()).getQueryData(queryKey);

const storeLargeTimetables = async (count: number) => {
  for (let index = 0; index < count; index += 1) {
    await storeQuery(queryKeys.timetable(`mosque-${index}`), 'x'.repeat(CACHE_MAX_LENGTH / 4));
  }
};

beforeEach(() => {
  jest.useFakeTimers();
  storedValue = null;
  cache = createOfflineCache(storage);
  queryClient = createQueryClient();
  cache.persist(queryClient, USER_ID);
});

afterEach(() => jest.restoreAllMocks());

test.each([
  [queryKeys.me],
  [queryKeys.mosqueList('')],
  [queryKeys.mosque('noor')],
  [queryKeys.timetable('noor')],
  [queryKeys.reservationList],
])('restores %j, also a week after its last use', async (queryKey) => {
  await storeQuery(queryKey, 'data');

  await jest.advanceTimersByTimeAsync(7 * DAY_MS);

  expect(await restoreData(queryKey)).toBe('data');
});

test.each([
  [[...queryKeys.admin, 'roster', 'session']],
  [queryKeys.mosqueList('search text')],
  [queryKeys.position],
])('does not store %j', async (queryKey) => {
  await storeQuery(queryKey, 'private data');

  expect(JSON.parse(storedValue!).clientState.queries).toEqual([]);
});

test('stores only the first page of a list', async () => {
  await storeQuery(queryKeys.reservationList, { pages: ['one', 'two'], pageParams: [null, 'b'] });

  expect(await restoreData(queryKeys.reservationList)).toEqual({
    pages: ['one'],
    pageParams: [null],
  });
});

test('restores the data of a failed refresh without its error', async () => {
  await storeQuery(queryKeys.me, 'data');
  await queryClient.prefetchQuery({
    queryKey: queryKeys.me,
    queryFn: () => Promise.reject(new Error('Timeout')),
    staleTime: 0,
  });
  await flushWrites();

  expect((await restoreClient()).getQueryState(queryKeys.me)).toMatchObject({
    data: 'data',
    error: null,
  });
});

test('drops the least recently updated queries beyond the size limit', async () => {
  await storeLargeTimetables(5);

  const storedQueries = (await restoreClient()).getQueryCache().getAll();

  expect(storedQueries.map(({ queryKey }) => queryKey[1])).toEqual([
    'mosque-4',
    'mosque-3',
    'mosque-2',
  ]);
});

test('keeps the reservations when newer queries exceed the size limit', async () => {
  await storeQuery(queryKeys.reservationList, 'data');

  await storeLargeTimetables(5);

  expect(await restoreData(queryKeys.reservationList)).toBe('data');
});

test('drops a query that was last updated more than 14 days ago', async () => {
  queryClient.setQueryData(queryKeys.timetable('noor'), 'data', {
    updatedAt: Date.now() - 15 * DAY_MS,
  });
  await flushWrites();

  expect(await restoreData(queryKeys.timetable('noor'))).toBeUndefined();
});

test('discards the cache of another user', async () => {
  await storeQuery(queryKeys.me, 'data');

  const restoredClient = await restoreClient('yusuf');

  expect([restoredClient.getQueryData(queryKeys.me), storedValue]).toEqual([undefined, null]);
});

test.each([
  ['of an earlier format', (value) => value.replace(/"buster":"\d+/, '"buster":"0')],
  ['with truncated JSON', (value) => value.slice(0, -10)],
  ['with a malformed query', (value) => value.replace('}],"mutations"', '},null],"mutations"')],
])('discards a cache %s', async (_, alterValue) => {
  // The library logs each cache that it cannot read.
  jest.spyOn(console, 'error').mockImplementation();
  jest.spyOn(console, 'warn').mockImplementation();
  await storeQuery(queryKeys.me, 'data');
  storedValue = alterValue(storedValue);

  expect([await restoreData(queryKeys.me), storedValue]).toEqual([undefined, null]);
});

test('a throttled write does not recreate a removed cache', async () => {
  queryClient.setQueryData(queryKeys.me, 'first');
  await jest.advanceTimersByTimeAsync(10);
  queryClient.setQueryData(queryKeys.me, 'second');

  await cache.remove();
  await flushWrites();

  expect(storedValue).toBeNull();
});
