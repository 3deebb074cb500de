import { matchesSearch } from '@/lib/search';

import type { Schemas } from '../../api/routes';
import { buildPage } from '../../factories';
import { ApiFailure } from '../apiFailure';
import { updateReservation } from '../booking';
import { getDistanceM } from '../geography';
import type { Handlers } from '../handlers';
import { toReservation, toRosterEntry, toSession } from '../responses';

import {
  isActive,
  isWaitlisted,
  sumSpots,
  type ReservationRow,
  type SessionRow,
  type Store,
} from '../store';
import { getManagedSession } from './sessions';

const normalizeCode = (code: string): string => code.replace(/[\s-]/g, '').toUpperCase();

const requireCheckInOpen = (store: Store, reservation: ReservationRow): void => {
  const entry = toRosterEntry(store, reservation);
  const session = toSession(store, store.getSession(reservation.sessionId));
  if (reservation.status === 'checked_in') throw new ApiFailure('ALREADY_CHECKED_IN', { entry });
  if (reservation.status !== 'reserved') throw new ApiFailure('RESERVATION_NOT_ACTIVE', { entry });
  if (!store.hasReached(session.checkInOpensAt) || store.hasReached(session.checkInClosesAt)) {
    throw new ApiFailure('CHECK_IN_CLOSED', { session });
  }
};

const checkIn = (store: Store, reservation: ReservationRow, checkedInBy: Schemas['CheckedInBy']) =>
  updateReservation(store, reservation, {
    status: 'checked_in',
    checkedInAt: store.timestamp,
    checkedInBy,
  });

const getTotals = (store: Store, session: SessionRow): Schemas['RosterTotals'] => {
  const reservations = store.listSessionReservations(session.id);
  const active = reservations.filter(isActive);
  const waitlisted = reservations.filter(isWaitlisted);
  const checkedInSpots = sumSpots(active.filter(({ status }) => status === 'checked_in'));
  return {
    capacity: session.capacity,
    bookedSpots: sumSpots(active),
    checkedInSpots,
    expectedSpots: sumSpots(active) - checkedInSpots,
    spotsLeft: store.getSpotsLeft(session),
    waitlistedSpots: sumSpots(waitlisted),
    reservationCount: reservations.length,
    revision: store.writeCount,
  };
};

export const doorHandlers: Handlers = {
  'POST /reservations/{reservationId}/checkin': ({ store, user, path, body }) => {
    if (body.code !== undefined) {
      const reservation = store.getReservation(path.reservationId);
      getManagedSession(store, user, reservation.sessionId);
      if (normalizeCode(body.code) !== reservation.checkInCode) throw new ApiFailure('NOT_FOUND');
      requireCheckInOpen(store, reservation);
      return toReservation(store, checkIn(store, reservation, 'admin'));
    }
    const reservation = store.getOwnReservation(user, path.reservationId);
    const mosque = store.getMosque(store.getSession(reservation.sessionId).mosqueId);
    requireCheckInOpen(store, reservation);
    if (getDistanceM({ lat: body.lat!, lng: body.lng! }, mosque) > mosque.checkInRadiusM) {
      throw new ApiFailure('OUTSIDE_CHECK_IN_RADIUS');
    }
    return toReservation(store, checkIn(store, reservation, 'self'));
  },

  'POST /sessions/{sessionId}/checkin': ({ store, user, path, body }) => {
    const session = getManagedSession(store, user, path.sessionId);
    const reservation = store.reservations.find(
      ({ checkInCode }) => checkInCode === normalizeCode(body.code),
    );
    const reservedSession = reservation && store.getSession(reservation.sessionId);
    if (!reservation || reservedSession?.mosqueId !== session.mosqueId) {
      throw new ApiFailure('NOT_FOUND');
    }
    if (reservedSession !== session) {
      throw new ApiFailure('WRONG_SESSION', { session: toSession(store, reservedSession) });
    }
    requireCheckInOpen(store, reservation);
    return toRosterEntry(store, checkIn(store, reservation, 'admin'));
  },

  'GET /sessions/{sessionId}/roster': ({ store, user, path, query }) => {
    const session = getManagedSession(store, user, path.sessionId);
    const entries = store
      .listSessionReservations(session.id)
      .map((row) => toRosterEntry(store, row))
      .filter((entry) => matchesSearch(`${entry.displayName} ${entry.attendeeNote}`, query.q ?? ''))
      .sort((a, b) => (a.displayName ?? '').localeCompare(b.displayName ?? ''));
    return { ...buildPage(entries), totals: getTotals(store, session) };
  },

  'GET /sessions/{sessionId}/roster/totals': ({ store, user, path }) =>
    getTotals(store, getManagedSession(store, user, path.sessionId)),
};
