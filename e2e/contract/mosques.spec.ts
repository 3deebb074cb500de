import { randomUUID } from 'node:crypto';

import { getPositionAtDistance, TODAY, toInstant, type TestUser } from '@/test/api/testData';

import { expect, test } from './fixtures';

/** A search word that separates a test's mosques from the others on a shared server. */
const createTag = () => randomUUID().slice(0, 8);

const searchMosques = async (user: TestUser, q: string, position = {}) =>
  (await user.request('GET /mosques', { query: { q, ...position } })).items;

const toTime = (instant: string) => Date.parse(instant);

test('a pending mosque is not listed', async ({ data }) => {
  const { name, admin } = await data.registerMosque({ name: createTag() });

  expect(await searchMosques(admin, name)).toEqual([]);
});

test('approval makes the requester an administrator', async ({ data }) => {
  const { id, admin } = await data.createMosque();

  expect(admin.roles).toEqual([{ mosqueId: id, role: 'admin' }]);
});

test('mosques are alphabetical without a position', async ({ data }) => {
  const area = createTag();
  await data.createMosque({ name: 'Zakaria', area });
  const { admin } = await data.createMosque({ name: 'Bilal', area });

  expect(await searchMosques(admin, area)).toMatchObject([
    { name: 'Bilal', distanceM: null },
    { name: 'Zakaria', distanceM: null },
  ]);
});

test('mosques are nearest first with a position', async ({ data }) => {
  const area = createTag();
  await data.createMosque({ name: 'Bilal', area, ...getPositionAtDistance(2000) });
  const { admin } = await data.createMosque({ name: 'Zakaria', area });

  expect(await searchMosques(admin, area, getPositionAtDistance(0))).toMatchObject([
    { name: 'Zakaria', distanceM: 0 },
    { name: 'Bilal', distanceM: expect.closeTo(2000, -1) },
  ]);
});

test('search ignores accents, case and word order', async ({ data }) => {
  const tag = createTag();
  const { id, admin } = await data.createMosque({ name: `Mosquée ${tag}` });

  expect(await searchMosques(admin, `${tag} MOSQUEE`)).toMatchObject([{ id }]);
});

test("a session's instants follow the mosque's time zone", async ({ data }) => {
  const mosque = await data.createMosque({ timezone: 'Europe/Berlin' });

  const session = await data.createSession({ mosque, localTime: '18:00' });

  expect(session).toMatchObject({
    utcOffsetMinutes: 60,
    zoneLabel: 'CET',
    checkInOpensLocalTime: '17:00',
    checkInClosesLocalTime: '18:30',
  });
  const { checkInOpensAt, waitlistClosesAt, startsAt, locksAt, checkInClosesAt } = session;
  expect(
    [checkInOpensAt, waitlistClosesAt, startsAt, locksAt, checkInClosesAt].map(toTime),
  ).toEqual(['16:00', '16:30', '17:00', '17:00', '17:30'].map((time) => toTime(toInstant(time))));
});

test("the timetable flags every time of the caller's group", async ({ data }) => {
  const user = await data.createUser();
  const first = await data.createSession({ capacity: 10 });
  const { mosque } = first;
  await data.createSession({ mosque, localTime: '14:30' });
  await data.createSession({ mosque, prayer: 'asr', localTime: '15:00' });
  const { id } = await data.reserve(user, first, 2);

  const { items } = await user.request('GET /mosques/{mosqueId}/sessions', {
    path: { mosqueId: mosque.id },
    query: { date: TODAY },
  });

  expect(items).toMatchObject([
    { spotsLeft: 8, groupHeld: true, groupReservation: { id, localTime: '13:30' } },
    { spotsLeft: 50, groupHeld: true, groupReservation: { id, localTime: '13:30' } },
    { spotsLeft: 50, groupHeld: false, groupReservation: null },
  ]);
});

test('capacity cannot fall below the booked spots', async ({ data }) => {
  const session = await data.createSession();
  await data.bookSpots(session, 5);

  const request = session.mosque.admin.request('PATCH /sessions/{sessionId}', {
    path: { sessionId: session.id },
    body: { capacity: 4 },
  });

  await expect(request).rejects.toMatchObject({ code: 'CAPACITY_BELOW_BOOKED', bookedSpots: 5 });
});

test('a session with a reservation cannot be deleted', async ({ data }) => {
  const session = await data.createSession();
  await data.bookSpots(session, 1);

  const request = session.mosque.admin.request('DELETE /sessions/{sessionId}', {
    path: { sessionId: session.id },
  });

  await expect(request).rejects.toMatchObject({ code: 'SESSION_HAS_RESERVATIONS' });
});

test('a second session at the same time is refused', async ({ data }) => {
  const { mosque } = await data.createSession();

  await expect(data.createSession({ mosque })).rejects.toMatchObject({ code: 'DUPLICATE_SESSION' });
});

test('a worshipper cannot create a session', async ({ data }) => {
  const mosque = { ...(await data.createMosque()), admin: await data.createUser() };

  await expect(data.createSession({ mosque })).rejects.toMatchObject({ status: 403 });
});
