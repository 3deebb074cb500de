import { useQueryClient } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';

import { getMe } from '@/lib/api/me';
import { queryKeys } from '@/lib/api/queryKeys';
import { createOfflineCache } from '@/lib/cache/offlineCache';
import { createQueryClient } from '@/lib/cache/queryClient';
import { loadCredentials } from '@/lib/credentials';
import type { TestUser } from '@/test/api/testData';
import { advanceTime, data, device, server, services, setConnected } from '@/test/testApp';

import { AuthProvider, useAuth } from '../AuthContext';
import { ClockProvider } from '../ClockContext';
import { ServicesProvider } from '../ServicesContext';

const renderSignedIn = async (user: TestUser) => {
  const providerProps = {
    initialState: { credentials: null, queryClient: createQueryClient() },
    offlineCache: createOfflineCache(services.localStore),
  };
  const { result } = renderHook(() => ({ ...useAuth(), queryClient: useQueryClient() }), {
    wrapper: ({ children }) => (
      <ServicesProvider services={services}>
        <ClockProvider>
          <AuthProvider {...providerProps}>{children}</AuthProvider>
        </ClockProvider>
      </ServicesProvider>
    ),
  });
  const signIn = (nextUser: TestUser) =>
    act(() => result.current.storeSignIn({ token: nextUser.token, user: nextUser }));
  await signIn(user);
  return { result, signIn, signOut: () => act(() => result.current.clearSignIn()) };
};

test('signing out offline removes the token, the cache and the reminders', async () => {
  const { result, signOut } = await renderSignedIn(await data.createUser());
  result.current.queryClient.setQueryData(queryKeys.reservationList, 'reservations');
  await advanceTime(100);
  device.records.reminders = [{ id: 'asr', title: 'Asr', body: '', triggerAt: 0 }];
  await setConnected(false);

  await signOut();
  await advanceTime(5000);

  expect(await loadCredentials(services.secureStore)).toBeNull();
  expect(await services.localStore.getItem('cache')).toBeNull();
  expect(device.records.reminders).toEqual([]);
});

test("the previous user's late response does not reach the next user", async () => {
  const { result, signIn, signOut } = await renderSignedIn(await data.createUser());
  const previousQueryClient = result.current.queryClient;
  await signOut();
  await signIn(await data.createUser());

  previousQueryClient.setQueryData(queryKeys.reservationList, 'late response');

  expect(result.current.queryClient.getQueryData(queryKeys.reservationList)).toBeUndefined();
});

test('a refused token signs the user out', async () => {
  const { result } = await renderSignedIn(await data.createUser());
  server.fail('GET /me', 'UNAUTHENTICATED');

  await act(() => getMe(result.current.client).catch(() => {}));

  expect(result.current.isSignedIn).toBe(false);
});

test("a late refusal of the previous user's token leaves the next user signed in", async () => {
  const { result, signIn, signOut } = await renderSignedIn(await data.createUser());
  const previousClient = result.current.client;
  await signOut();
  await signIn(await data.createUser());
  server.fail('GET /me', 'UNAUTHENTICATED');

  await act(() => getMe(previousClient).catch(() => {}));

  expect(result.current.isSignedIn).toBe(true);
});
