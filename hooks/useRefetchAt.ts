import { useEffect } from 'react';

import { useClockSelector } from '@/contexts/ClockContext';
import { hasPassed } from '@/lib/clock';

/** Refetches once when `instant` passes, for data that is only true until then. */
export const useRefetchAt = (
  instant: string | undefined,
  refetch: (options: { cancelRefetch: boolean }) => unknown,
): void => {
  const isDue = useClockSelector((now) => instant !== undefined && hasPassed(instant, now));

  useEffect(() => {
    if (isDue) {
      refetch({ cancelRefetch: false });
    }
  }, [isDue, instant, refetch]);
};
