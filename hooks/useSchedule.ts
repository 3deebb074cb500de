import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useAdminMutation } from '@/hooks/useAdminMutation';
import { queryKeys } from '@/lib/api/queryKeys';
import {
  cancelSession,
  copyWeek,
  createSession,
  deleteSession,
  repeatSession,
  updateSession,
} from '@/lib/api/schedule';
import type { SessionRepeat, SessionUpdate } from '@/lib/api/schema';
import { getTimetable } from '@/lib/api/timetable';
import { WEEK_DAY_COUNT } from '@/lib/schedule';

export const SCHEDULE_QUERY_KEY = [...queryKeys.admin, 'schedule'];

export const useWeekSessions = (mosqueId: string, weekStart: string) => {
  const client = useApiClient();

  return useQuery({
    queryKey: [...SCHEDULE_QUERY_KEY, mosqueId, weekStart],
    queryFn: async () => {
      const sessions = await getTimetable(client, mosqueId, {
        date: weekStart,
        days: WEEK_DAY_COUNT,
      });
      // A timetable that starts today also has yesterday's after-midnight sessions.
      return sessions.filter(({ date }) => date >= weekStart);
    },
  });
};

/** A single date uses the create route, which states why a time is refused instead of skipping it. */
export const useAddSessions = (mosqueId: string) =>
  useAdminMutation(async (client, { dates, ...fields }: SessionRepeat) => {
    const [date, ...otherDates] = dates;
    if (date === undefined || otherDates.length > 0) {
      return repeatSession(client, mosqueId, { ...fields, dates });
    }
    await createSession(client, mosqueId, { ...fields, date });
    return { createdCount: 1, skippedCount: 0 };
  });

export const useCopyWeek = (mosqueId: string, weekStart: string) =>
  useAdminMutation((client) => copyWeek(client, mosqueId, { weekStart }));

export const useUpdateSession = (sessionId: string) =>
  useAdminMutation((client, changes: SessionUpdate) => updateSession(client, sessionId, changes));

export const useCancelSession = (sessionId: string) =>
  useAdminMutation((client) => cancelSession(client, sessionId));

export const useDeleteSession = (sessionId: string) =>
  useAdminMutation((client) => deleteSession(client, sessionId));
