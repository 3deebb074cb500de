import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useClockSelector } from '@/contexts/ClockContext';
import type { Reservation } from '@/lib/api/schema';
import { hasPassed, SECOND_MS } from '@/lib/clock';

const POLL_INTERVAL_MS = 15 * SECOND_MS;

/** True while a promotion, a scan at the door or the no-show job can change the status. */
const isAwaitingChange = ({ status, session }: Reservation, now: number): boolean =>
  status === 'waitlisted' || (status === 'reserved' && hasPassed(session.checkInOpensAt, now));

/** Refetches the reservation on screen, so that a change by someone else appears unprompted. */
export const useReservationPolling = (
  reservation: Reservation | undefined,
  refetch: () => unknown,
): void => {
  const isFocused = useIsFocused();
  const shouldPoll = useClockSelector((now) => reservation && isAwaitingChange(reservation, now));

  useEffect(() => {
    if (isFocused && shouldPoll) {
      const timer = setInterval(() => refetch(), POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isFocused, shouldPoll, refetch]);
};
