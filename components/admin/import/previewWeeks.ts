import type { ImportOutcome, PreviewSession } from '@/lib/api/schema';
import { getWeekStart } from '@/lib/schedule';

export interface PreviewWeek {
  firstDate: string;
  lastDate: string;
  sessions: PreviewSession[];
}

/** Groups sessions that are sorted by date into the weeks, from Monday, that have any. */
export const groupByWeek = (sessions: PreviewSession[]): PreviewWeek[] => {
  const weeks = new Map<string, PreviewWeek>();
  for (const session of sessions) {
    const weekStart = getWeekStart(session.date);
    const week = weeks.get(weekStart) ?? { firstDate: session.date, lastDate: '', sessions: [] };
    week.lastDate = session.date;
    week.sessions.push(session);
    weeks.set(weekStart, week);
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
