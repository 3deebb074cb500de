import { ApiFailure } from './apiFailure';
import { addDays, toMosque, toSession } from './responses';
import {
  isActive,
  isWaitlisted,
  type ReservationRow,
  type SessionRow,
  type Store,
  type UserRow,
} from './store';

const BOOKING_RANGE_DAYS = 7;

export const requireNotStarted = (store: Store, session: SessionRow): void => {
  if (store.hasReached(toSession(store, session).locksAt)) throw new ApiFailure('LOCKED');
};

export const requireBookable = (store: Store, session: SessionRow, spots: number): void => {
  const mosque = toMosque(store, store.getMosque(session.mosqueId));
  requireNotStarted(store, session);
  if (session.status === 'cancelled') throw new ApiFailure('SESSION_CANCELLED');
  if (mosque.status !== 'approved') throw new ApiFailure('MOSQUE_UNAVAILABLE');
  if (session.date > addDays(mosque.today, BOOKING_RANGE_DAYS)) {
    throw new ApiFailure('BOOKING_NOT_OPEN');
  }
  if (spots < 1 || spots > mosque.maxSpotsPerBooking) {
    throw new ApiFailure('VALIDATION_FAILED', { fields: { spots: 'out_of_range' } });
  }
};

export const requireSpotsLeft = (store: Store, session: SessionRow, spots: number): void => {
  const spotsLeft = store.getSpotsLeft(session);
  if (spots > spotsLeft) throw new ApiFailure('FULL', { spotsLeft });
};

export const updateReservation = (
  store: Store,
  reservation: ReservationRow,
  changes: Partial<ReservationRow>,
): ReservationRow => Object.assign(reservation, changes, { updatedAt: store.timestamp });

export const promoteWaitlist = (store: Store, session: SessionRow): void => {
  if (store.hasReached(toSession(store, session).waitlistClosesAt)) return;
  for (const entry of store.listSessionReservations(session.id).filter(isWaitlisted)) {
    if (entry.spots <= store.getSpotsLeft(session)) {
      updateReservation(store, entry, { status: 'reserved' });
    }
  }
};

export const cancelReservation = (store: Store, reservation: ReservationRow): void => {
  updateReservation(store, reservation, { status: 'cancelled' });
  promoteWaitlist(store, store.getSession(reservation.sessionId));
};

export const listOpenReservations = (store: Store, user: UserRow): ReservationRow[] =>
  store.listUserReservations(user).filter((row) => isActive(row) || isWaitlisted(row));

/** Marks the no-shows and expires the waitlist entries that are due. */
export const closeDueReservations = (store: Store): void => {
  for (const reservation of store.reservations) {
    const session = toSession(store, store.getSession(reservation.sessionId));
    if (reservation.status === 'reserved' && store.hasReached(session.checkInClosesAt)) {
      updateReservation(store, reservation, { status: 'no_show' });
    } else if (isWaitlisted(reservation) && store.hasReached(session.waitlistClosesAt)) {
      updateReservation(store, reservation, { status: 'waitlist_expired' });
    }
  }
};
