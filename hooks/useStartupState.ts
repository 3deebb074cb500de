import type { QueryClient } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';

import { fontAssets } from '@/constants/typography';
import { useServices } from '@/contexts/ServicesContext';
import { restoreCache } from '@/lib/cache/persistence';
import { createQueryClient } from '@/lib/cache/queryClient';
import { loadCredentials, type Credentials } from '@/lib/credentials';
import { loadPreferences, type Preferences } from '@/lib/preferences';
import type { Services } from '@/types/services';

interface StartupState {
  preferences: Preferences;
  credentials: Credentials | null;
  queryClient: QueryClient;
}

const loadStartupState = async ({ localStore, secureStore }: Services): Promise<StartupState> => {
  const [preferences, credentials] = await Promise.all([
    loadPreferences(localStore),
    loadCredentials(secureStore),
  ]);
  const queryClient = createQueryClient();
  if (credentials) {
    await restoreCache(queryClient, localStore, credentials.userId);
  }
  return { preferences, credentials, queryClient };
};

/** Loads all that the first frame needs from the device. Returns null until then. */
export const useStartupState = (): StartupState | null => {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [state, setState] = useState<StartupState | null>(null);

  useEffect(() => {
    void loadStartupState(services).then(setState);
  }, [services]);

  return areFontsLoaded || fontError ? state : null;
};
