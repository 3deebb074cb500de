import type { PrayerSession } from '@/lib/api/schema';
import { MINUTE_MS } from '@/lib/clock';
import { findCurrentSession, selectTodaySessions } from '@/lib/doorSessions';

const TODAY = '2027-01-15';
const YESTERDAY = '2027-01-14';

const toTime = (time: string, date = TODAY) => Date.parse(`${date}T${time}:00Z`);

const buildSession = (startTime: number, fields: Partial<PrayerSession> = {}) =>
  ({
    date: TODAY,
    status: 'scheduled',
    startsAt: new Date(startTime).toISOString(),
    checkInOpensAt: new Date(startTime - 60 * MINUTE_MS).toISOString(),
    checkInClosesAt: new Date(startTime + 30 * MINUTE_MS).toISOString(),
    ...fields,
  }) as PrayerSession;

describe('findCurrentSession', () => {
  const first = buildSession(toTime('13:00'));
  const second = buildSession(toTime('13:30'));

  test.each([
    ['the next session before any window opens', '09:00', first],
    ['the nearer session while two windows are open', '13:20', second],
    ['the last session after every window has closed', '22:00', second],
  ])('returns %s', (_, time, expectedSession) => {
    expect(findCurrentSession([first, second], toTime(time))).toBe(expectedSession);
  });

  test('skips a cancelled session', () => {
    const cancelled = buildSession(toTime('13:00'), { status: 'cancelled' });

    expect(findCurrentSession([cancelled, second], toTime('13:00'))).toBe(second);
  });
});

describe('selectTodaySessions', () => {
  const lateIsha = buildSession(toTime('23:50', YESTERDAY), { date: YESTERDAY });

  test.each([
    ['00:10', [lateIsha]],
    ['00:20', []],
  ])('at %s, keeps yesterday’s session only while its check-in is open', (time, expected) => {
    expect(selectTodaySessions([lateIsha], TODAY, toTime(time))).toEqual(expected);
  });
});
