import { randomUUID } from 'node:crypto';

import { toInstant, TOMORROW } from '@/test/api/testData';

import { expect, test } from './fixtures';

test('a reservation takes its spots and has a code', async ({ data }) => {
  const { reservation } = await data.createReservation({ capacity: 10, spots: 3 });

  expect(reservation).toMatchObject({
    status: 'reserved',
    spots: 3,
    checkInCode: expect.stringMatching(/^[A-Z0-9]{8}$/),
    waitlistPosition: null,
    session: { spotsLeft: 7 },
  });
});

test('more spots than are left gives FULL with the count', async ({ data }) => {
  const { session } = await data.createReservation({ capacity: 3, spots: 2 });

  await expect(data.reserve(await data.createUser(), session, 2)).rejects.toMatchObject({
    status: 409,
    code: 'FULL',
    spotsLeft: 1,
  });
});

test('a second time in one group gives DUPLICATE_GROUP', async ({ data }) => {
  const { user, session } = await data.createReservation();
  const second = await data.createSession({ mosque: session.mosque, localTime: '14:30' });

  await expect(data.reserve(user, second)).rejects.toMatchObject({ code: 'DUPLICATE_GROUP' });
});

test('the same prayer at another mosque can be reserved', async ({ data }) => {
  const { user } = await data.createReservation();

  const reservation = await data.reserve(user, await data.createSession());

  expect(reservation.status).toBe('reserved');
});

test('spots above the per-booking limit are refused', async ({ data }) => {
  await expect(data.createReservation({ spots: 6 })).rejects.toMatchObject({
    status: 422,
    fields: { spots: 'out_of_range' },
  });
});

test('a session eight days ahead gives BOOKING_NOT_OPEN', async ({ data }) => {
  await expect(data.createReservation({ date: '2027-01-23' })).rejects.toMatchObject({
    code: 'BOOKING_NOT_OPEN',
  });
});

test('a repeated idempotency key returns the first reservation', async ({ data }) => {
  const user = await data.createUser();
  const session = await data.createSession();
  const options = {
    body: { sessionId: session.id, spots: 2 },
    headers: { 'Idempotency-Key': randomUUID() },
  };
  const { id } = await user.request('POST /reservations', options);

  expect(await user.request('POST /reservations', options)).toMatchObject({ id });
});

test('an increase beyond the spots left gives FULL', async ({ data }) => {
  const { user, reservation } = await data.createReservation({ capacity: 3, spots: 2 });

  await expect(data.change(user, reservation, { spots: 4 })).rejects.toMatchObject({
    code: 'FULL',
    spotsLeft: 1,
  });
});

test('a change at the start time gives LOCKED', async ({ data, server }) => {
  const { user, reservation } = await data.createReservation();
  await server.setTime(toInstant('13:30'));

  await expect(data.change(user, reservation, { spots: 1 })).rejects.toMatchObject({
    code: 'LOCKED',
  });
});

test('a cancelled reservation cannot be changed', async ({ data }) => {
  const { user, reservation } = await data.createReservation();
  await data.cancel(user, reservation);

  await expect(data.change(user, reservation, { spots: 3 })).rejects.toMatchObject({
    code: 'RESERVATION_NOT_ACTIVE',
  });
});

test('cancelling frees the spots', async ({ data }) => {
  const { user, reservation } = await data.createReservation({ capacity: 10 });

  expect(await data.cancel(user, reservation)).toMatchObject({
    status: 'cancelled',
    session: { spotsLeft: 10 },
  });
});

test('cancelling a session ends its reservations', async ({ data }) => {
  const { user, session } = await data.createReservation();

  await data.cancelSession(session);

  expect(await data.listReservations(user)).toMatchObject([{ status: 'session_cancelled' }]);
});

test("another user's reservation is not found", async ({ data }) => {
  const { reservation } = await data.createReservation();

  await expect(data.getReservation(await data.createUser(), reservation)).rejects.toMatchObject({
    status: 404,
  });
});

test('upcoming reservations are listed before past ones', async ({ data, server }) => {
  const { user, reservation: past } = await data.createReservation();
  const later = await data.reserve(user, await data.createSession({ date: TOMORROW }));
  const sooner = await data.reserve(user, await data.createSession({ localTime: '19:00' }));
  await server.setTime(toInstant('15:00'));

  const reservations = await data.listReservations(user);

  expect(reservations.map(({ id }) => id)).toEqual([sooner.id, later.id, past.id]);
});

test('switching time keeps the code', async ({ data }) => {
  const { user, session, reservation } = await data.createReservation();
  const second = await data.createSession({ mosque: session.mosque, localTime: '14:30' });

  expect(await data.change(user, reservation, { sessionId: second.id })).toMatchObject({
    checkInCode: reservation.checkInCode,
    session: { id: second.id, spotsLeft: 48 },
  });
});

test('a waitlist entry has a position and no code', async ({ data }) => {
  const { session } = await data.createReservation({ capacity: 2, spots: 2 });

  expect(await data.joinWaitlist(await data.createUser(), session)).toMatchObject({
    status: 'waitlisted',
    waitlistPosition: 1,
    checkInCode: null,
  });
});

test('a cancellation promotes the waitlist', async ({ data }) => {
  const { user, session, reservation } = await data.createReservation({ capacity: 2, spots: 2 });
  const waitingUser = await data.createUser();
  await data.joinWaitlist(waitingUser, session, 2);

  await data.cancel(user, reservation);

  expect(await data.listReservations(waitingUser)).toMatchObject([{ status: 'reserved' }]);
});

test('the waitlist closes 30 minutes before the start', async ({ data, server }) => {
  const { session } = await data.createReservation({ capacity: 2, spots: 2 });
  await server.setTime(toInstant('13:00'));

  await expect(data.joinWaitlist(await data.createUser(), session)).rejects.toMatchObject({
    code: 'LOCKED',
  });
});
