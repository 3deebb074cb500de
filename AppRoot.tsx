import { ExpoRoot } from 'expo-router';

import { ServicesProvider } from '@/contexts/ServicesContext';
import type { Services } from '@/types/services';

const routes = require.context('./app', true, /\.tsx$/);

interface AppRootProps {
  services: Services;
}

export const AppRoot = ({ services }: AppRootProps) => (
  <ServicesProvider services={services}>
    <ExpoRoot context={routes} />
  </ServicesProvider>
);
