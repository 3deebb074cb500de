import { getDayOfWeek, parseDate } from '@internationalized/date';

import type { Prayer, PrayerSession, RosterTotals } from '@/lib/api/schema';
import { DAY_MS } from '@/lib/clock';
import { addDays, listDates } from '@/lib/localDate';

export const WEEK_DAY_COUNT = 7;

const SCHEDULING_YEAR_COUNT = 2;
const FRIDAY_INDEX = 4;

/** The time that a new session starts from when the mosque has no recent one of that prayer. */
const DEFAULT_TIMES: Record<Prayer, string> = {
  fajr: '06:00',
  dhuhr: '13:30',
  jumuah: '13:30',
  asr: '16:00',
  maghrib: '18:00',
  isha: '20:00',
  taraweeh: '21:00',
  eid: '08:30',
  other: '19:00',
};

export const PRAYERS = Object.keys(DEFAULT_TIMES) as Prayer[];

/** Monday is 0. */
export const getWeekdayIndex = (date: string): number =>
  getDayOfWeek(parseDate(date), 'en-GB', 'mon');

export const getWeekStart = (date: string): string => addDays(date, -getWeekdayIndex(date));

export const addWeeks = (date: string, weekCount: number): string =>
  addDays(date, weekCount * WEEK_DAY_COUNT);

export const countWeeksBetween = (firstWeekStart: string, secondWeekStart: string): number =>
  (Date.parse(secondWeekStart) - Date.parse(firstWeekStart)) / (WEEK_DAY_COUNT * DAY_MS);

export const listWeekDates = (date: string): string[] =>
  listDates(getWeekStart(date), WEEK_DAY_COUNT);

export const getLastSchedulableDate = (today: string): string =>
  parseDate(today).add({ years: SCHEDULING_YEAR_COUNT }).toString();

export const getBookedSpots = ({ capacity, spotsLeft }: PrayerSession): number =>
  capacity - spotsLeft;

export interface SessionUsage {
  bookedSpots: number;
  waitlistedSpots: number;
  /** Counts cancelled reservations too: they also fix a session's prayer and date. */
  hasReservations: boolean;
}

/** Estimates from `session` until `totals` have loaded. */
export const getSessionUsage = (session: PrayerSession, totals?: RosterTotals): SessionUsage => ({
  bookedSpots: totals?.bookedSpots ?? getBookedSpots(session),
  waitlistedSpots: totals?.waitlistedSpots ?? 0,
  hasReservations: (totals?.reservationCount ?? getBookedSpots(session)) > 0,
});

export const isScheduled = ({ status }: PrayerSession): boolean => status === 'scheduled';

export const getDefaultPrayer = (date: string): Prayer =>
  getWeekdayIndex(date) === FRIDAY_INDEX ? 'jumuah' : 'dhuhr';

/** Proposes the time and capacity of a new session from `recentSessions`, which are in time order. */
export const suggestSession = (
  prayer: Prayer,
  recentSessions: PrayerSession[],
): { localTime: string; capacity: number | undefined } => {
  const sessions = recentSessions.filter(isScheduled);
  const samePrayerSession = sessions.findLast((session) => session.prayer === prayer);
  return {
    localTime: samePrayerSession?.localTime ?? DEFAULT_TIMES[prayer],
    capacity: (samePrayerSession ?? sessions.at(-1))?.capacity,
  };
};

/** Returns `date` and the chosen weekdays of its week, without the days before `today`. */
export const listRepeatDates = (date: string, weekdayIndexes: number[], today: string): string[] =>
  listWeekDates(date).filter(
    (weekDate, index) => weekDate === date || (weekDate >= today && weekdayIndexes.includes(index)),
  );

export type ScheduleItem =
  | { type: 'day'; key: string; date: string; isEmpty: boolean }
  | { type: 'session'; key: string; session: PrayerSession; isFirst: boolean; isLast: boolean };

/** Flattens days into list items: a heading for each, then its sessions. */
export const buildScheduleItems = (dates: string[], sessions: PrayerSession[]): ScheduleItem[] =>
  dates.flatMap((date): ScheduleItem[] => {
    const rows = sessions
      .filter((session) => session.date === date)
      .map((session, index, daySessions): ScheduleItem => ({
        type: 'session',
        key: session.id,
        session,
        isFirst: index === 0,
        isLast: index === daySessions.length - 1,
      }));
    return [{ type: 'day', key: date, date, isEmpty: rows.length === 0 }, ...rows];
  });
