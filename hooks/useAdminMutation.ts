import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import type { ApiClient } from '@/lib/api/client';
import { queryKeys } from '@/lib/api/queryKeys';
import { playHaptic } from '@/lib/haptics';

const AFFECTED_QUERY_KEYS = [
  queryKeys.admin,
  queryKeys.me,
  queryKeys.mosques,
  queryKeys.timetables,
  queryKeys.reservations,
];

/**
 * A write to a mosque, its schedule or its staff. It refetches after a failure too: a refusal or a
 * timeout means that the cache may be wrong.
 */
export const useAdminMutation = <Result, Variables = void>(
  sendRequest: (client: ApiClient, variables: Variables) => Promise<Result>,
) => {
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (variables: Variables) => sendRequest(client, variables),
    onSuccess: () => playHaptic('success'),
    onError: () => playHaptic('error'),
    onSettled: () => {
      for (const queryKey of AFFECTED_QUERY_KEYS) {
        void queryClient.invalidateQueries({ queryKey });
      }
    },
  });
};
