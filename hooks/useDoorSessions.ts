import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { useApiClient } from '@/contexts/AuthContext';
import { useClock, useClockSelector } from '@/contexts/ClockContext';
import { getSession } from '@/lib/api/door';
import { doorKeys } from '@/lib/api/doorKeys';
import type { Mosque, PrayerSession, Role } from '@/lib/api/schema';
import { getTimetable } from '@/lib/api/timetable';
import { SECOND_MS } from '@/lib/clock';
import { findCurrentSession, selectTodaySessions } from '@/lib/doorSessions';
import { addDays, getMosqueToday } from '@/lib/localDate';
import { WEEK_DAY_COUNT } from '@/lib/schedule';

/** Another administrator can move or cancel the session while the door is open. */
const SESSION_POLL_INTERVAL_MS = 30 * SECOND_MS;

/** The week from `firstDate`, and the day before it, whose check-in can run past midnight. */
export const useDoorWeek = (mosqueId: string, firstDate: string) => {
  const client = useApiClient();

  return useQuery<PrayerSession[]>({
    queryKey: doorKeys.week(mosqueId, firstDate),
    queryFn: () =>
      getTimetable(client, mosqueId, { date: addDays(firstDate, -1), days: WEEK_DAY_COUNT + 1 }),
  });
};

export const useDoorSession = (sessionId: string, listedSession?: PrayerSession) => {
  const client = useApiClient();

  return useQuery({
    queryKey: doorKeys.session(sessionId),
    queryFn: () => getSession(client, sessionId),
    initialData: listedSession,
    refetchInterval: ({ state }) => (state.data ? SESSION_POLL_INTERVAL_MS : false),
  });
};

/** The session that the roster shows. Without `initialSessionId`, the one that is current on opening. */
export const useSessionSelection = (mosque: Mosque, role: Role, initialSessionId?: string) => {
  const clock = useClock();
  const today = useClockSelector((now) => getMosqueToday(mosque, now));
  const weekQuery = useDoorWeek(mosque.id, today);
  const [selectedId, setSelectedId] = useState(initialSessionId);

  const weekSessions = weekQuery.data ?? [];
  const listAccessibleSessions = (now: number) =>
    role === 'volunteer' ? selectTodaySessions(weekSessions, today, now) : weekSessions;
  const currentId = useClockSelector(
    (now) => findCurrentSession(listAccessibleSessions(now), now)?.id,
  );
  if (selectedId === undefined && currentId !== undefined && !weekQuery.isFetching) {
    setSelectedId(currentId);
  }

  return {
    today,
    weekQuery,
    sessions: listAccessibleSessions(clock.getTime()),
    currentId,
    selectedId: selectedId ?? currentId,
  };
};
