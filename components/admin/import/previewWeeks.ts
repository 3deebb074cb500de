import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';

import type { ImportOutcome, PreviewSession } from '@/lib/api/schema';

export interface PreviewWeek {
  firstDate: string;
  lastDate: string;
  sessions: PreviewSession[];
}

/** Groups sessions that are sorted by date into the weeks, from Monday, that have any. */
export const groupByWeek = (sessions: PreviewSession[]): PreviewWeek[] => {
  const weeks = new Map<string, PreviewWeek>();
  for (const session of sessions) {
    const monday = format(startOfISOWeek(parseISO(session.date)), 'yyyy-MM-dd');
    const week = weeks.get(monday) ?? { firstDate: session.date, lastDate: '', sessions: [] };
    week.lastDate = session.date;
    week.sessions.push(session);
    weeks.set(monday, week);
  }
  return [...weeks.values()];
};

export const countOutcome = (sessions: PreviewSession[], outcome: ImportOutcome): number =>
  sessions.filter((session) => session.outcome === outcome).length;

export const countWrites = (sessions: PreviewSession[]): number =>
  countOutcome(sessions, 'new') + countOutcome(sessions, 'changed');

/** Returns the index of the first week that the import changes or, without one, has not passed. */
export const findInitialWeekIndex = (weeks: PreviewWeek[]): number => {
  const changedIndex = weeks.findIndex(({ sessions }) => countWrites(sessions) > 0);
  const futureIndex = weeks.findIndex(({ sessions }) => sessions.some(({ isPast }) => !isPast));
  return changedIndex >= 0 ? changedIndex : Math.max(futureIndex, 0);
};
