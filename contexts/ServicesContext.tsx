import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from '@/contexts/useRequiredContext';
import type { Services } from '@/types/services';

const ServicesContext = createContext<Services | null>(null);

interface ServicesProviderProps {
  services: Services;
  children: ReactNode;
}

export const ServicesProvider = ({ services, children }: ServicesProviderProps) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export const useServices = (): Services => useRequiredContext(ServicesContext, 'ServicesProvider');
