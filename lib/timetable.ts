import type { SkyName } from '@/constants/colors';
import type { MosqueStatus, Prayer, PrayerSession, TimetableSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { addDays } from '@/lib/localDate';

const SCARCE_SHARE = 0.1;
const SCARCE_SPOT_COUNT = 10;

export const prayerSkies: Record<Prayer, SkyName> = {
  fajr: 'dawn',
  dhuhr: 'noon',
  jumuah: 'noon',
  asr: 'afternoon',
  eid: 'afternoon',
  maghrib: 'sunset',
  isha: 'night',
  taraweeh: 'night',
  other: 'night',
};

/** What a session means for the user. `waitlistOpen` is full, with a waitlist to join. */
export type SessionState =
  | 'cancelled'
  | 'reserved'
  | 'passed'
  | 'waitlisted'
  | 'groupHeld'
  | 'mosqueUnavailable'
  | 'waitlistOpen'
  | 'full'
  | 'available';

/** A user has at most one reservation or waitlist entry in a prayer group. */
export const canJoinWaitlist = (session: TimetableSession, now: number): boolean =>
  session.groupReservation === null && !hasPassed(session.waitlistClosesAt, now);

export const getSessionState = (
  session: TimetableSession,
  mosqueStatus: MosqueStatus,
  now: number,
): SessionState => {
  const isOwnSession = session.groupReservation?.sessionId === session.id;
  if (session.status === 'cancelled') {
    return 'cancelled';
  }
  if (isOwnSession && session.groupHeld) {
    return 'reserved';
  }
  if (hasPassed(session.startsAt, now)) {
    return 'passed';
  }
  if (isOwnSession) {
    return 'waitlisted';
  }
  if (session.groupHeld) {
    return 'groupHeld';
  }
  if (mosqueStatus !== 'approved') {
    return 'mosqueUnavailable';
  }
  if (session.spotsLeft === 0) {
    return canJoinWaitlist(session, now) ? 'waitlistOpen' : 'full';
  }
  return 'available';
};

export const isScarce = ({ spotsLeft, capacity }: PrayerSession): boolean =>
  spotsLeft < capacity && spotsLeft <= Math.max(SCARCE_SPOT_COUNT, capacity * SCARCE_SHARE);

export const findNextSession = <Session extends PrayerSession>(
  sessions: Session[],
  now: number,
): Session | undefined =>
  sessions.find(({ status, startsAt }) => status === 'scheduled' && !hasPassed(startsAt, now));

/** Today's table also lists yesterday's after-midnight sessions, until they start. */
export const selectDaySessions = (
  sessions: TimetableSession[],
  date: string,
  today: string,
  now: number,
): TimetableSession[] => {
  const yesterday = addDays(today, -1);
  return sessions.filter(
    (session) =>
      session.date === date ||
      (date === today && session.date === yesterday && !hasPassed(session.startsAt, now)),
  );
};
