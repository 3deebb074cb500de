import { toEpochMs, TOMORROW } from '@/test/api/testData';
import { buildMosqueSummary, buildReservation, buildSession } from '@/test/factories';

import {
  findNextReservation,
  getCheckInWindow,
  getMaximumSpots,
  listAlternativeSessions,
  splitReservations,
} from '../reservations';

const buildReservationAt = (localTime: string, fields = {}) =>
  buildReservation({ session: buildSession({ localTime }), ...fields });

test.each([
  ['12:29', 'early'],
  ['12:30', 'open'],
  ['13:59', 'open'],
  ['14:00', 'closed'],
])('at %s the check-in window of a 13:30 session is %s', (time, expected) => {
  expect(getCheckInWindow(buildSession(), toEpochMs(time))).toBe(expected);
});

test.each([
  ['the per-booking limit', 5, 50, {}],
  ['its spots plus the spots left', 4, 1, {}],
  ['its spots under a lowered limit', 3, 50, { maxSpotsPerBooking: 2 }],
  ['its spots at a suspended mosque', 3, 50, { status: 'suspended' }],
] as const)(
  'the maximum of a party of 3 can be %s',
  (_bound, expected, spotsLeft, mosqueFields) => {
    const reservation = buildReservation({
      spots: 3,
      session: buildSession({ spotsLeft }),
      mosque: buildMosqueSummary(mosqueFields),
    });

    expect(getMaximumSpots(reservation)).toBe(expected);
  },
);

test('upcoming reservations are soonest first and past ones latest first', () => {
  const fajr = buildReservationAt('07:00');
  const jumuah = buildReservationAt('13:30');
  const cancelledAsr = buildReservationAt('15:00', { status: 'cancelled' });
  const waitlistedIsha = buildReservationAt('19:00', { status: 'waitlisted' });

  const groups = splitReservations(
    [waitlistedIsha, fajr, cancelledAsr, jumuah],
    toEpochMs('12:00'),
  );

  expect(groups).toEqual({ upcoming: [jumuah, waitlistedIsha], past: [cancelledAsr, fajr] });
});

describe('findNextReservation', () => {
  const isha = buildReservationAt('19:00');

  test('keeps a started prayer whose code is still needed', () => {
    const jumuah = buildReservationAt('13:30');

    expect(findNextReservation([isha, jumuah], toEpochMs('13:45'))).toBe(jumuah);
  });

  test.each([
    ['checked_in', '13:45'],
    ['waitlisted', '12:00'],
  ])('skips a %s 13:30 reservation at %s', (status, time) => {
    const jumuah = buildReservationAt('13:30', { status });

    expect(findNextReservation([jumuah, isha], toEpochMs(time))).toBe(isha);
  });
});

test('the alternatives are the other future times of the same prayer and day', () => {
  const session = buildSession();
  const alternative = buildSession({ localTime: '14:30' });
  const sessions = [
    buildSession({ localTime: '11:30' }),
    session,
    alternative,
    buildSession({ localTime: '15:00', status: 'cancelled' }),
    buildSession({ localTime: '15:30', prayer: 'asr' }),
    buildSession({ date: TOMORROW }),
  ];

  expect(
    listAlternativeSessions(buildReservation({ session }), sessions, toEpochMs('12:00')),
  ).toEqual([alternative]);
});
