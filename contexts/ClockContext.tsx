import { createContext, useState, useSyncExternalStore, type ReactNode } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { createClock, type Clock } from '@/lib/clock';

const ClockContext = createContext<Clock | null>(null);

interface ClockProviderProps {
  children: ReactNode;
}

export const ClockProvider = ({ children }: ClockProviderProps) => {
  const services = useServices();
  const [clock] = useState(() => createClock(() => services.getDeviceTime()));

  return <ClockContext value={clock}>{children}</ClockContext>;
};

export const useClock = (): Clock => useRequiredContext(ClockContext, 'ClockProvider');

/** Derives a value from the current time, and re-renders only when that value changes. */
export const useClockSelector = <Value extends string | number | boolean | null | undefined>(
  select: (now: number) => Value,
): Value => {
  const clock = useClock();
  return useSyncExternalStore(clock.subscribe, () => select(clock.getTime()));
};
