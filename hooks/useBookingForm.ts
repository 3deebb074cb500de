import { useState } from 'react';

import { useClockSelector } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useCreateReservation, type BookingRequest } from '@/hooks/useReservationMutations';
import { isUnanswered, mayHaveBeenSaved } from '@/lib/api/errors';
import type { Mosque, Reservation, TimetableSession } from '@/lib/api/schema';
import { canJoinWaitlist } from '@/lib/timetable';

/** The state of Reserve Spot: the party, whether it reserves or waits, and the request. */
export const useBookingForm = (
  { maxSpotsPerBooking }: Mosque,
  session: TimetableSession,
  onBooked: (reservation: Reservation) => void,
) => {
  const { createUuid } = useServices();
  const booking = useCreateReservation();
  const [chosenSpots, setChosenSpots] = useState(1);
  const [attendeeNote, setAttendeeNote] = useState('');
  const [isWaitlistChosen, setIsWaitlistChosen] = useState(false);
  const isWaitlistOpen = useClockSelector((now) => canJoinWaitlist(session, now));

  const { spotsLeft } = session;
  const isWaitlistAvailable = isWaitlistOpen && spotsLeft < maxSpotsPerBooking;
  const canExceedSpotsLeft = isWaitlistAvailable && (isWaitlistChosen || spotsLeft === 0);
  const maximumSpots = canExceedSpotsLeft
    ? maxSpotsPerBooking
    : Math.max(1, Math.min(maxSpotsPerBooking, spotsLeft));
  const spots = Math.min(chosenSpots, maximumSpots);
  const isWaitlist = canExceedSpotsLeft && spots > spotsLeft;
  const isOutcomeUnknown = isUnanswered(booking.error);

  const clearError = () => {
    if (booking.isError) {
      booking.reset();
    }
  };

  const createRequest = (): BookingRequest => ({
    body: { sessionId: session.id, spots, attendeeNote },
    isWaitlist,
    idempotencyKey: createUuid(),
  });

  return {
    spots,
    maximumSpots,
    attendeeNote,
    isWaitlist,
    isOutcomeUnknown,
    shouldOfferWaitlist: isWaitlistAvailable && !canExceedSpotsLeft,
    isSubmitted: booking.isPending || booking.isSuccess,
    error: booking.error,

    changeSpots: (nextSpots: number) => {
      clearError();
      setChosenSpots(nextSpots);
    },

    changeAttendeeNote: (note: string) => {
      clearError();
      setAttendeeNote(note);
    },

    chooseWaitlist: () => {
      clearError();
      setIsWaitlistChosen(true);
      setChosenSpots(Math.max(chosenSpots, spotsLeft + 1));
    },

    /** Repeats a request that may have been saved, so that its key prevents a duplicate. */
    submit: () => {
      const previousRequest = mayHaveBeenSaved(booking.error) ? booking.variables : undefined;
      const request = previousRequest ?? createRequest();
      booking.mutate(request, { onSuccess: onBooked });
    },
  };
};
