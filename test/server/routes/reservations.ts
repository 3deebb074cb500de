import { randomInt, randomUUID } from 'node:crypto';

import type { Schemas } from '../../api/routes';
import { buildPage } from '../../factories';
import { ApiFailure } from '../apiFailure';
import {
  cancelReservation,
  listOpenReservations,
  promoteWaitlist,
  requireBookable,
  requireNotStarted,
  requireSpotsLeft,
  updateReservation,
} from '../booking';
import type { Handlers } from '../handlers';
import { toReservation, toSession } from '../responses';
import { isActive, isWaitlisted, type ReservationRow, type Store, type UserRow } from '../store';

const CODE_ALPHABET = 'ACDEFHJKMNPRTWXY3479';

const createCheckInCode = (): string =>
  Array.from({ length: 8 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

type BookingRequest = Schemas['ReservationCreate'] & {
  idempotencyKey: string | undefined;
  allowWaitlist?: boolean;
};

const createReservation = (store: Store, user: UserRow, request: BookingRequest) => {
  const { sessionId, spots, attendeeNote = '', idempotencyKey, allowWaitlist } = request;
  const original = store
    .listUserReservations(user)
    .find((row) => idempotencyKey && row.idempotencyKey === idempotencyKey);
  if (original) {
    if (original.sessionId === sessionId && original.spots === spots) return original;
    throw new ApiFailure('IDEMPOTENCY_KEY_REUSED');
  }

  const session = store.getSession(sessionId);
  requireBookable(store, session, spots);
  const mustWait = allowWaitlist && spots > store.getSpotsLeft(session);
  if (mustWait && store.hasReached(toSession(store, session).waitlistClosesAt)) {
    throw new ApiFailure('LOCKED');
  }
  const held = store.findGroupReservation(user, session);
  if (held && (isActive(held) || mustWait)) throw new ApiFailure('DUPLICATE_GROUP');
  if (!mustWait) requireSpotsLeft(store, session, spots);
  if (held) cancelReservation(store, held);

  const reservation: ReservationRow = {
    id: randomUUID(),
    userId: user.id,
    sessionId,
    spots,
    attendeeNote,
    idempotencyKey,
    status: mustWait ? 'waitlisted' : 'reserved',
    checkInCode: createCheckInCode(),
    checkedInAt: null,
    checkedInBy: null,
    createdAt: store.timestamp,
    updatedAt: store.timestamp,
  };
  store.reservations.push(reservation);
  return reservation;
};

export const reservationHandlers: Handlers = {
  'GET /reservations': ({ store, user }) => {
    const openIds = listOpenReservations(store, user).map(({ id }) => id);
    const isUpcoming = ({ id, session }: Schemas['Reservation']) =>
      openIds.includes(id) && !store.hasReached(session.checkInClosesAt);
    const reservations = store
      .listUserReservations(user)
      .map((row) => toReservation(store, row))
      .sort((a, b) => a.session.startsAt.localeCompare(b.session.startsAt));
    const pastReservations = reservations.filter((reservation) => !isUpcoming(reservation));
    return buildPage([...reservations.filter(isUpcoming), ...pastReservations.reverse()]);
  },

  'POST /reservations': ({ store, user, body, idempotencyKey }) =>
    toReservation(store, createReservation(store, user, { ...body, idempotencyKey })),

  'POST /sessions/{sessionId}/waitlist': ({ store, user, path, body, idempotencyKey }) =>
    toReservation(
      store,
      createReservation(store, user, { ...path, ...body, idempotencyKey, allowWaitlist: true }),
    ),

  'GET /reservations/{reservationId}': ({ store, user, path }) =>
    toReservation(store, store.getOwnReservation(user, path.reservationId)),

  'PATCH /reservations/{reservationId}': ({ store, user, path, body }) => {
    const reservation = store.getOwnReservation(user, path.reservationId);
    const source = store.getSession(reservation.sessionId);
    const target = store.getSession(body.sessionId ?? source.id);
    const spots = body.spots ?? reservation.spots;
    requireNotStarted(store, source);
    const canChange = target === source ? isActive(reservation) : reservation.status === 'reserved';
    if (!canChange) throw new ApiFailure('RESERVATION_NOT_ACTIVE');
    if (store.findGroupReservation(user, target) !== reservation) {
      throw new ApiFailure('VALIDATION_FAILED', { fields: { sessionId: 'invalid' } });
    }
    const addedSpots = target === source ? spots - reservation.spots : spots;
    if (addedSpots > 0) {
      requireBookable(store, target, spots);
      requireSpotsLeft(store, target, addedSpots);
    }
    updateReservation(store, reservation, body);
    promoteWaitlist(store, source);
    return toReservation(store, reservation);
  },

  'POST /reservations/{reservationId}/cancel': ({ store, user, path }) => {
    const reservation = store.getOwnReservation(user, path.reservationId);
    if (!isWaitlisted(reservation)) {
      requireNotStarted(store, store.getSession(reservation.sessionId));
      if (!isActive(reservation)) throw new ApiFailure('RESERVATION_NOT_ACTIVE');
    }
    cancelReservation(store, reservation);
    return toReservation(store, reservation);
  },
};
