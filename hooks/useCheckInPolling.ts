import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useClockSelector } from '@/contexts/ClockContext';
import type { Reservation } from '@/lib/api/schema';
import { SECOND_MS } from '@/lib/clock';
import { getCheckInWindow } from '@/lib/reservations';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** Refetches while the code is being shown at the door, so that a scan appears unprompted. */
export const useCheckInPolling = (
  reservation: Reservation | undefined,
  refetch: () => unknown,
): void => {
  const isFocused = useIsFocused();
  const isAwaitingScan = useClockSelector(
    (now) =>
      reservation?.status === 'reserved' && getCheckInWindow(reservation.session, now) === 'open',
  );

  useEffect(() => {
    if (isFocused && isAwaitingScan) {
      const timer = setInterval(() => refetch(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isFocused, isAwaitingScan, refetch]);
};
