import { parseDate } from '@internationalized/date';

import type { Mosque } from '@/lib/api/schema';
import { DAY_MS } from '@/lib/clock';

/** Today and the seven days after it. */
export const BOOKABLE_DAY_COUNT = 8;

/** Local dates are `YYYY-MM-DD` strings, which belong to no time zone and sort as text. */
export const addDays = (date: string, dayCount: number): string =>
  parseDate(date).add({ days: dayCount }).toString();

export const listDates = (firstDate: string, dayCount: number): string[] =>
  Array.from({ length: dayCount }, (_, index) => addDays(firstDate, index));

/** Advances the server's `today` when the app stays open, or offline, past the mosque's midnight. */
export const getMosqueToday = (
  { today, todayEndsAt }: Pick<Mosque, 'today' | 'todayEndsAt'>,
  now: number,
): string => addDays(today, Math.max(0, Math.floor((now - Date.parse(todayEndsAt)) / DAY_MS) + 1));
