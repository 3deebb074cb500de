import type {
  PrayerSession,
  Reservation,
  ReservationStatus,
  TimetableSession,
} from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';

/** True while the reservation holds spots. */
export const isActive = ({ status }: Pick<Reservation, 'status'>): boolean =>
  status === 'reserved' || status === 'checked_in';

const UPCOMING_STATUSES: ReservationStatus[] = [
  'reserved',
  'checked_in',
  'waitlisted',
  'session_cancelled',
];

/** A prayer that the mosque cancelled stays upcoming, so that nobody overlooks it and travels. */
export const isUpcoming = (reservation: Reservation, now: number): boolean =>
  UPCOMING_STATUSES.includes(reservation.status) &&
  !hasPassed(reservation.session.checkInClosesAt, now);

export type CheckInWindow = 'early' | 'open' | 'closed';

export const getCheckInWindow = (session: PrayerSession, now: number): CheckInWindow => {
  if (!hasPassed(session.checkInOpensAt, now)) {
    return 'early';
  }
  return hasPassed(session.checkInClosesAt, now) ? 'closed' : 'open';
};

/** A lowered per-booking limit or an unlisted mosque never forces a party to shrink. */
export const getMaximumSpots = ({ spots, session, mosque }: Reservation): number =>
  mosque.status === 'approved'
    ? Math.max(spots, Math.min(mosque.maxSpotsPerBooking, spots + session.spotsLeft))
    : spots;

const compareStartTimes = (first: Reservation, second: Reservation): number =>
  Date.parse(first.session.startsAt) - Date.parse(second.session.startsAt);

/** Upcoming reservations are sorted soonest first, and past ones latest first. */
export const splitReservations = (
  reservations: Reservation[],
  now: number,
): { upcoming: Reservation[]; past: Reservation[] } => ({
  upcoming: reservations.filter((item) => isUpcoming(item, now)).sort(compareStartTimes),
  past: reservations
    .filter((item) => !isUpcoming(item, now))
    .sort((first, second) => compareStartTimes(second, first)),
});

/** The reservation whose QR code the user needs next. */
export const findNextReservation = (
  reservations: Reservation[],
  now: number,
): Reservation | undefined =>
  splitReservations(reservations, now).upcoming.find(
    ({ status, session }) =>
      status === 'reserved' || (status === 'checked_in' && !hasPassed(session.startsAt, now)),
  );

/** The other times of the same prayer and day that have not started. */
export const listAlternativeSessions = (
  { session }: Reservation,
  sessions: TimetableSession[],
  now: number,
): TimetableSession[] =>
  sessions.filter(
    ({ id, prayer, date, status, locksAt }) =>
      id !== session.id &&
      prayer === session.prayer &&
      date === session.date &&
      status === 'scheduled' &&
      !hasPassed(locksAt, now),
  );
