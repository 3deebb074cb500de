import { useQueryClient } from '@tanstack/react-query';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';

import { useClock } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { createApiClient, type ApiClient } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import type { SignInResult } from '@/lib/api/schema';
import { persistCache, removeCache } from '@/lib/cache/persistence';
import { monitorConnectivity } from '@/lib/connectivity';
import { removeCredentials, saveCredentials, type Credentials } from '@/lib/credentials';

interface AuthContextValue {
  client: ApiClient;
  isSignedIn: boolean;
  storeSignIn: (result: SignInResult) => Promise<void>;
  /** Removes the token and the user's data from the device. Needs no connection. */
  clearSignIn: () => Promise<void>;
}

const AuthContext = createContext<AuthContextValue | null>(null);

interface AuthProviderProps {
  initialCredentials: Credentials | null;
  children: ReactNode;
}

export const AuthProvider = ({ initialCredentials, children }: AuthProviderProps) => {
  const { api, secureStore, localStore, network } = useServices();
  const clock = useClock();
  const queryClient = useQueryClient();
  const [credentials, setCredentials] = useState(initialCredentials);

  useEffect(() => monitorConnectivity(network), [network]);

  useEffect(() => {
    if (credentials) {
      return persistCache(queryClient, localStore, credentials.userId);
    }
    queryClient.clear();
    void removeCache(localStore);
  }, [credentials, queryClient, localStore]);

  const value = useMemo(() => {
    const storeSignIn = async ({ token, user }: SignInResult) => {
      const nextCredentials = { token, userId: user.id };
      await saveCredentials(secureStore, nextCredentials);
      queryClient.setQueryData(queryKeys.me, user);
      setCredentials(nextCredentials);
    };

    const clearSignIn = async () => {
      await removeCredentials(secureStore);
      setCredentials(null);
    };

    const client = createApiClient({
      api,
      token: credentials?.token,
      onServerTime: clock.synchronize,
      onError: (error) => {
        if (error.code === 'UNAUTHENTICATED') {
          void clearSignIn();
        }
      },
    });

    return { client, isSignedIn: credentials !== null, storeSignIn, clearSignIn };
  }, [api, clock, credentials, queryClient, secureStore]);

  return <AuthContext value={value}>{children}</AuthContext>;
};

export const useAuth = (): AuthContextValue => useRequiredContext(AuthContext, 'AuthProvider');

export const useApiClient = (): ApiClient => useAuth().client;
