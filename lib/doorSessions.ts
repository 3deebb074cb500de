import type { PrayerSession } from '@/lib/api/schema';
import { getCheckInWindow, type CheckInWindow } from '@/lib/reservations';

export type DoorState = CheckInWindow | 'cancelled';

export const getDoorState = (session: PrayerSession, now: number): DoorState =>
  session.status === 'cancelled' ? 'cancelled' : getCheckInWindow(session, now);

export const canStillCheckIn = (state: DoorState): boolean => state === 'early' || state === 'open';

/** Today's sessions, and those of the adjacent days whose check-in runs across midnight. */
export const selectTodaySessions = (
  sessions: PrayerSession[],
  today: string,
  now: number,
): PrayerSession[] =>
  sessions.filter((session) => {
    const checkInWindow = getCheckInWindow(session, now);
    return session.date < today
      ? checkInWindow !== 'closed'
      : session.date === today || checkInWindow === 'open';
  });

/** The session nearest to `now` whose check-in has not closed, or else the last one. */
export const findCurrentSession = (
  sessions: PrayerSession[],
  now: number,
): PrayerSession | undefined => {
  const getDistanceMs = ({ startsAt }: PrayerSession) => Math.abs(Date.parse(startsAt) - now);
  const scheduledSessions = sessions.filter(({ status }) => status === 'scheduled');
  const [nearestSession] = scheduledSessions
    .filter((session) => getCheckInWindow(session, now) !== 'closed')
    .sort((first, second) => getDistanceMs(first) - getDistanceMs(second));

  return nearestSession ?? scheduledSessions.at(-1) ?? sessions.at(-1);
};
