import { toInstant } from '@/test/api/testData';

import { expect, test } from './fixtures';

const OPEN_SESSION = { localTime: '12:20' };

test('self check-in succeeds within the radius', async ({ data }) => {
  const { user, reservation } = await data.createReservation(OPEN_SESSION);

  expect(await data.checkIn(user, reservation, 100)).toMatchObject({
    status: 'checked_in',
    checkedInBy: 'self',
    checkedInLocalTime: '12:00',
  });
});

test('self check-in is refused outside the radius', async ({ data }) => {
  const { user, reservation } = await data.createReservation(OPEN_SESSION);

  await expect(data.checkIn(user, reservation, 2000)).rejects.toMatchObject({
    code: 'OUTSIDE_CHECK_IN_RADIUS',
  });
});

test('check-in is refused before the window opens', async ({ data }) => {
  const { user, reservation } = await data.createReservation({ localTime: '13:01' });

  await expect(data.checkIn(user, reservation)).rejects.toMatchObject({ code: 'CHECK_IN_CLOSED' });
});

test('a second scan gives ALREADY_CHECKED_IN with the entry', async ({ data }) => {
  const { session, reservation } = await data.createReservation(OPEN_SESSION);
  await data.checkInAtDoor(session, reservation);

  await expect(data.checkInAtDoor(session, reservation)).rejects.toMatchObject({
    code: 'ALREADY_CHECKED_IN',
    entry: { displayName: 'Maryam', spots: 2, checkedInLocalTime: '12:00' },
  });
});

test("another session's code gives WRONG_SESSION", async ({ data }) => {
  const { session, reservation } = await data.createReservation();
  const openSession = await data.createSession({ mosque: session.mosque, ...OPEN_SESSION });

  await expect(data.checkInAtDoor(openSession, reservation)).rejects.toMatchObject({
    code: 'WRONG_SESSION',
    session: { localTime: '13:30' },
  });
});

test('the roster total leaves out a cancelled party', async ({ data }) => {
  const { session } = await data.createReservation({ spots: 2 });
  const user = await data.createUser();
  await data.cancel(user, await data.reserve(user, session, 3));

  const { totals } = await session.mosque.admin.request('GET /sessions/{sessionId}/roster', {
    path: { sessionId: session.id },
  });

  expect(totals).toMatchObject({ bookedSpots: 2, expectedSpots: 2 });
});

test('the job marks a no-show after the window', async ({ data, server }) => {
  const { user } = await data.createReservation();
  await server.setTime(toInstant('14:01'));

  await server.runJobs();

  expect(await data.listReservations(user)).toMatchObject([{ status: 'no_show' }]);
});
