import { matchQuery, useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { addWalkIn, checkInByCode, exportRoster, removeWalkIn } from '@/lib/api/door';
import { doorKeys } from '@/lib/api/doorKeys';
import { getErrorBody, getErrorCode } from '@/lib/api/errors';
import { queryKeys } from '@/lib/api/queryKeys';
import type { PrayerSession, RosterEntry, WalkInCreate } from '@/lib/api/schema';
import { replaceEntry, type RosterPages } from '@/lib/rosterPages';

/**
 * Refetches the totals, whose new revision then brings the rows up to date. Other screens that show
 * a count refetch when they are next opened.
 */
const useInvalidateTotals = (sessionId: string) => {
  const queryClient = useQueryClient();

  return (): void => {
    void queryClient.invalidateQueries({ queryKey: doorKeys.totals(sessionId) });
    for (const queryKey of [queryKeys.admin, queryKeys.timetables, queryKeys.reservations]) {
      void queryClient.invalidateQueries({
        queryKey,
        predicate: (query) => !matchQuery({ queryKey: doorKeys.all }, query),
        refetchType: 'none',
      });
    }
  };
};

export const useDoorCheckIn = (sessionId: string) => {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const invalidateTotals = useInvalidateTotals(sessionId);

  return useMutation({
    mutationKey: doorKeys.checkIn,
    mutationFn: (code: string) => checkInByCode(client, sessionId, code),
    onSettled: (checkedInEntry, error) => {
      const entry = checkedInEntry ?? getErrorBody(error)?.entry;
      if (entry) {
        queryClient.setQueriesData<RosterPages>(
          { queryKey: doorKeys.rosters(sessionId) },
          (pages) => pages && replaceEntry(pages, entry),
        );
      }
      invalidateTotals();
    },
  });
};

export const useIsCheckingIn = (code: string): boolean =>
  useIsMutating({
    mutationKey: doorKeys.checkIn,
    predicate: ({ state }) => state.variables === code,
  }) > 0;

export interface WalkInRequest {
  body: WalkInCreate;
  idempotencyKey: string;
}

export const useAddWalkIn = (sessionId: string) => {
  const client = useApiClient();

  return useMutation({
    mutationFn: ({ body, idempotencyKey }: WalkInRequest) =>
      addWalkIn(client, sessionId, body, idempotencyKey),
    onSettled: useInvalidateTotals(sessionId),
  });
};

export type AddWalkInMutation = ReturnType<typeof useAddWalkIn>;

export const useRemoveWalkIn = ({ sessionId, id }: RosterEntry) => {
  const client = useApiClient();

  return useMutation({
    mutationFn: () =>
      removeWalkIn(client, sessionId, id).catch((error: unknown) => {
        // Another door, or an earlier request that got no answer, has removed it.
        if (getErrorCode(error) !== 'NOT_FOUND') {
          throw error;
        }
      }),
    onSettled: useInvalidateTotals(sessionId),
  });
};

export const useExportRoster = ({ id, date, prayer, localTime }: PrayerSession) => {
  const client = useApiClient();
  const { sharing } = useServices();

  return useMutation({
    mutationFn: async () =>
      sharing.shareFile({
        name: `roster-${date}-${prayer}-${localTime.replace(':', '')}.csv`,
        mimeType: 'text/csv',
        content: await exportRoster(client, id),
      }),
  });
};
