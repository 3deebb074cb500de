import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/typography';
import type { AuthState } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { createOfflineCache, type OfflineCache } from '@/lib/cache/offlineCache';
import { createQueryClient } from '@/lib/cache/queryClient';
import { loadCredentials } from '@/lib/credentials';
import { loadPreferences, type Preferences } from '@/lib/preferences';
import type { Services } from '@/types/services';

interface StartupState {
  preferences: Preferences;
  authState: AuthState;
  offlineCache: OfflineCache;
}

const loadStartupState = async ({ localStore, secureStore }: Services): Promise<StartupState> => {
  const [preferences, credentials] = await Promise.all([
    loadPreferences(localStore),
    loadCredentials(secureStore),
  ]);
  const queryClient = createQueryClient();
  const offlineCache = createOfflineCache(localStore);
  if (credentials) {
    await offlineCache.restore(queryClient, credentials.userId);
    // However recent the stored data is, a launch shows it and then refetches it.
    await queryClient.invalidateQueries();
  }
  return { preferences, authState: { credentials, queryClient }, offlineCache };
};

/** Loads all that the first frame needs from the device. Returns null until then. */
export const useStartupState = (): StartupState | null => {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...Ionicons.font });
  const [state, setState] = useState<StartupState | null>(null);

  useEffect(() => {
    void loadStartupState(services).then(setState);
  }, [services]);

  return areFontsLoaded || fontError ? state : null;
};
