import { randomInt, randomUUID } from 'node:crypto';

import { OPERATOR_EMAIL } from '../../api/testServer';
import { ApiFailure } from '../apiFailure';
import { cancelReservation, listOpenReservations } from '../booking';
import type { Handlers } from '../handlers';
import { toSession } from '../responses';
import { MINUTE_MS, type Store, type UserRow } from '../store';

const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const LOCK_DURATION_MS = 15 * MINUTE_MS;
const MAX_FAILURE_COUNT = 5;

const normalizeEmail = (email: string): string => email.trim().toLowerCase();

const normalizeCode = (code: string): string =>
  code.replace(/\s/g, '').replace(/[٠-٩]/g, (digit) => String('٠١٢٣٤٥٦٧٨٩'.indexOf(digit)));

const getUnlockedAttempt = (store: Store, email: string) => {
  const attempt = store.signInAttemptsByEmail.get(email) ?? {
    code: null,
    expiresAt: 0,
    failureCount: 0,
    lockedUntil: 0,
  };
  store.signInAttemptsByEmail.set(email, attempt);
  if (store.now < attempt.lockedUntil) {
    const retryAfterSeconds = Math.ceil((attempt.lockedUntil - store.now) / 1000);
    throw new ApiFailure('EMAIL_LOCKED', { retryAfterSeconds });
  }
  return attempt;
};

const createUser = (store: Store, email: string): UserRow => {
  const user: UserRow = {
    id: randomUUID(),
    email,
    displayName: email === OPERATOR_EMAIL ? 'Operator' : null,
    remindersOn: true,
    language: 'en',
    pushEnabled: true,
    createdAt: store.timestamp,
    roles: email === OPERATOR_EMAIL ? [{ mosqueId: null, role: 'operator' }] : [],
  };
  store.users.push(user);
  return user;
};

export const accountHandlers: Handlers = {
  'POST /auth/code': ({ store, body }) => {
    const email = normalizeEmail(body.email);
    if (!/^\S+@\S+\.\S+$/.test(email)) {
      throw new ApiFailure('VALIDATION_FAILED', { fields: { email: 'invalid' } });
    }
    const attempt = getUnlockedAttempt(store, email);
    attempt.code = String(randomInt(1_000_000)).padStart(6, '0');
    attempt.expiresAt = store.now + CODE_LIFETIME_MS;
    store.emails.push({ to: email, subject: 'Sign-in code', body: attempt.code });
    return { expiresAt: new Date(attempt.expiresAt).toISOString() };
  },

  'POST /auth/verify': ({ store, body }) => {
    const email = normalizeEmail(body.email);
    const attempt = getUnlockedAttempt(store, email);
    if (attempt.code !== normalizeCode(body.code) || store.now >= attempt.expiresAt) {
      attempt.failureCount += 1;
      if (attempt.failureCount === MAX_FAILURE_COUNT) {
        const lockedUntil = store.now + LOCK_DURATION_MS;
        Object.assign(attempt, { code: null, failureCount: 0, lockedUntil });
      }
      throw new ApiFailure('INVALID_SIGN_IN_CODE');
    }
    store.signInAttemptsByEmail.delete(email);
    const user = store.users.find((row) => row.email === email) ?? createUser(store, email);
    const token = randomUUID();
    store.userIdsByToken.set(token, user.id);
    return { token, user };
  },

  'POST /auth/sign-out': ({ store, token }) => {
    store.userIdsByToken.delete(token!);
  },

  'GET /me': ({ user }) => user,

  'PATCH /me': ({ user, body: { pushToken, ...changes } }) => Object.assign(user, changes),

  'DELETE /me': ({ store, user }) => {
    for (const reservation of listOpenReservations(store, user)) {
      const { startsAt } = toSession(store, store.getSession(reservation.sessionId));
      if (!store.hasReached(startsAt)) cancelReservation(store, reservation);
    }
    for (const reservation of store.listUserReservations(user)) {
      Object.assign(reservation, { userId: null, attendeeNote: '' });
    }
    store.users = store.users.filter((row) => row !== user);
  },
};
