import { TODAY, toEpochMs, toInstant, TOMORROW } from '@/test/api/testData';
import { buildSession } from '@/test/factories';

import type { ReservationStatus } from '../api/schema';
import { findNextSession, getSessionState, isScarce, selectDaySessions } from '../timetable';

const withGroupReservation = (sessionId: string, status: ReservationStatus) => ({
  groupHeld: status !== 'waitlisted',
  groupReservation: { id: 'reservation', sessionId, status, spots: 2, localTime: '13:30' },
});

test.each([
  ['has free spots', '13:29', 'available', {}],
  ['has started', '13:30', 'passed', {}],
  ['is cancelled', '12:00', 'cancelled', { status: 'cancelled' }],
  ['is full', '12:59', 'waitlistOpen', { spotsLeft: 0 }],
  ['is full', '13:00', 'full', { spotsLeft: 0 }],
  ['the user reserved', '13:45', 'reserved', withGroupReservation('this', 'reserved')],
  ['the user waits for', '12:00', 'waitlisted', withGroupReservation('this', 'waitlisted')],
  ['is beside a reserved one', '12:00', 'groupHeld', withGroupReservation('other', 'reserved')],
  ['is beside a waitlist entry', '12:00', 'available', withGroupReservation('other', 'waitlisted')],
  [
    'is full beside a waitlist entry',
    '12:00',
    'full',
    { spotsLeft: 0, ...withGroupReservation('other', 'waitlisted') },
  ],
] as const)('a 13:30 session that %s, at %s, is %s', (_condition, time, expected, fields) => {
  expect(
    getSessionState(buildSession({ id: 'this', ...fields }), 'approved', toEpochMs(time)),
  ).toBe(expected);
});

test.each([
  [10, 50, true],
  [11, 50, false],
  [100, 1000, true],
  [8, 8, false],
])('isScarce with %d of %d left is %s', (spotsLeft, capacity, expected) => {
  expect(isScarce(buildSession({ spotsLeft, capacity }))).toBe(expected);
});

test('the next session is neither started nor cancelled', () => {
  const sessions = [
    buildSession({ localTime: '07:00' }),
    buildSession({ localTime: '13:30', status: 'cancelled' }),
    buildSession({ localTime: '15:00' }),
  ];

  expect(findNextSession(sessions, toEpochMs('12:00'))).toBe(sessions[2]);
});

describe("yesterday's Isha after midnight", () => {
  const sessions = [buildSession({ date: TODAY, startsAt: toInstant('00:30', TOMORROW) })];
  const selectAt = (time: string) =>
    selectDaySessions(sessions, TOMORROW, TOMORROW, toEpochMs(time, TOMORROW));

  test("is in today's table until it starts", () => {
    expect(selectAt('00:29')).toEqual(sessions);
  });

  test("leaves today's table when it starts", () => {
    expect(selectAt('00:30')).toEqual([]);
  });
});
