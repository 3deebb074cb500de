import { randomUUID } from 'node:crypto';

import { ApiFailure } from '../apiFailure';
import { promoteWaitlist, updateReservation } from '../booking';
import type { Handlers } from '../handlers';
import { toSession } from '../responses';
import { isActive, isWaitlisted, type SessionRow, type Store, type UserRow } from '../store';

export const getManagedSession = (store: Store, user: UserRow, sessionId: string): SessionRow => {
  const session = store.getSession(sessionId);
  store.requireStaff(user, session.mosqueId);
  return session;
};

const requireFreeFutureTime = (store: Store, session: SessionRow): void => {
  if (store.hasReached(toSession(store, session).startsAt)) {
    throw new ApiFailure('VALIDATION_FAILED', { fields: { localTime: 'in_past' } });
  }
  const keys = ['mosqueId', 'prayer', 'date', 'localTime', 'status'] as const;
  const isDuplicate = store.sessions.some(
    (other) => other.id !== session.id && keys.every((key) => other[key] === session[key]),
  );
  if (isDuplicate) throw new ApiFailure('DUPLICATE_SESSION');
};

export const sessionHandlers: Handlers = {
  'POST /mosques/{mosqueId}/sessions': ({ store, user, path: { mosqueId }, body }) => {
    store.requireStaff(user, mosqueId);
    const id = randomUUID();
    const session: SessionRow = { id, mosqueId, status: 'scheduled', note: '', ...body };
    requireFreeFutureTime(store, session);
    store.sessions.push(session);
    return toSession(store, session);
  },

  'GET /sessions/{sessionId}': ({ store, path }) =>
    toSession(store, store.getSession(path.sessionId)),

  'PATCH /sessions/{sessionId}': ({ store, user, path, body }) => {
    const session = getManagedSession(store, user, path.sessionId);
    const bookedSpots = session.capacity - store.getSpotsLeft(session);
    const changedSession = { ...session, ...body };
    if (changedSession.capacity < bookedSpots) {
      throw new ApiFailure('CAPACITY_BELOW_BOOKED', { bookedSpots });
    }
    if (body.prayer || body.date || body.localTime) requireFreeFutureTime(store, changedSession);
    Object.assign(session, body);
    promoteWaitlist(store, session);
    return toSession(store, session);
  },

  'DELETE /sessions/{sessionId}': ({ store, user, path }) => {
    const session = getManagedSession(store, user, path.sessionId);
    if (store.listSessionReservations(session.id).length > 0) {
      throw new ApiFailure('SESSION_HAS_RESERVATIONS');
    }
    store.sessions = store.sessions.filter((row) => row !== session);
  },

  'POST /sessions/{sessionId}/cancel': ({ store, user, path }) => {
    const session = getManagedSession(store, user, path.sessionId);
    session.status = 'cancelled';
    store
      .listSessionReservations(session.id)
      .filter((reservation) => isActive(reservation) || isWaitlisted(reservation))
      .forEach((row) => updateReservation(store, row, { status: 'session_cancelled' }));
    return toSession(store, session);
  },
};
