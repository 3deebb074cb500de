import { QueryClientProvider, type QueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useClock } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { useConnectivityMonitor } from '@/hooks/useConnectivityMonitor';
import { useIsOffline } from '@/hooks/useIsOffline';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { isUnanswered, type ApiError } from '@/lib/api/errors';
import { queryKeys } from '@/lib/api/queryKeys';
import type { SignInResult } from '@/lib/api/schema';
import type { OfflineCache } from '@/lib/cache/offlineCache';
import { createQueryClient } from '@/lib/cache/queryClient';
import {
  loadCredentials,
  removeCredentials,
  saveCredentials,
  type Credentials,
} from '@/lib/credentials';

export interface AuthState {
  credentials: Credentials | null;
  /** Replaced at sign-out, so that a late response cannot reach the next user's cache. */
  queryClient: QueryClient;
}

interface AuthContextValue {
  client: ApiClient;
  isSignedIn: boolean;
  storeSignIn: (result: SignInResult) => Promise<void>;
  /** Removes the token and the user's data from the device. Needs no connection. */
  clearSignIn: () => Promise<void>;
}

const AuthContext = createContext<AuthContextValue | null>(null);

interface AuthProviderProps {
  initialState: AuthState;
  offlineCache: OfflineCache;
  children: ReactNode;
}

/** Provides the API client and the query client of the current user. */
export const AuthProvider = ({ initialState, offlineCache, children }: AuthProviderProps) => {
  const { api, secureStore, notifications, crashReporter } = useServices();
  const clock = useClock();
  const connectivity = useConnectivityMonitor();
  const isOffline = useIsOffline();
  const [{ credentials, queryClient }, setState] = useState(initialState);

  // The removal also runs at each signed-out launch, which completes an interrupted sign-out.
  useEffect(() => {
    if (credentials) {
      return offlineCache.persist(queryClient, credentials.userId);
    }
    offlineCache.remove().catch(crashReporter.recordError);
    notifications.replaceReminders([]).catch(crashReporter.recordError);
  }, [credentials, queryClient, offlineCache, notifications, crashReporter]);

  // After an offline sign-out the server still holds the push token, so the device disables it.
  useEffect(() => {
    if (!credentials) {
      void notifications.unregisterPushToken();
    }
  }, [credentials, isOffline, notifications]);

  const value = useMemo(() => {
    const storeSignIn = async ({ token, user }: SignInResult) => {
      const nextCredentials = { token, userId: user.id };
      await saveCredentials(secureStore, nextCredentials);
      queryClient.setQueryData(queryKeys.me, user);
      setState({ credentials: nextCredentials, queryClient });
    };

    const clearSignIn = async () => {
      await removeCredentials(secureStore);
      setState({ credentials: null, queryClient: createQueryClient() });
      queryClient.clear();
    };

    const handleError = async (error: ApiError) => {
      if (isUnanswered(error)) {
        connectivity.probeServer();
      } else if (error.code === 'UNAUTHENTICATED') {
        // A late refusal of the previous user's token must not sign the current user out.
        const storedCredentials = await loadCredentials(secureStore);
        if (storedCredentials?.token === credentials?.token) {
          await clearSignIn();
        }
      }
    };

    const client = createApiClient({
      api,
      token: credentials?.token,
      onServerTime: clock.synchronize,
      onError: (error) => void handleError(error).catch(crashReporter.recordError),
    });

    return { client, isSignedIn: credentials !== null, storeSignIn, clearSignIn };
  }, [api, clock, connectivity, crashReporter, credentials, queryClient, secureStore]);

  return (
    <QueryClientProvider client={queryClient}>
      <AuthContext value={value}>{children}</AuthContext>
    </QueryClientProvider>
  );
};

export const useAuth = (): AuthContextValue => useRequiredContext(AuthContext, 'AuthProvider');

export const useApiClient = (): ApiClient => useAuth().client;
