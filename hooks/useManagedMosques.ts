import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useAdminMutation } from '@/hooks/useAdminMutation';
import { useRefetchAt } from '@/hooks/useRefetchAt';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import {
  listManagedMosques,
  submitMosqueDecision,
  type MosqueDecision,
} from '@/lib/api/managedMosques';
import { cursorPaging, flattenPages } from '@/lib/api/paging';
import { queryKeys } from '@/lib/api/queryKeys';
import type { ManagedMosqueScope } from '@/lib/api/schema';

const MANAGED_MOSQUES_KEY = [...queryKeys.admin, 'managed-mosques'];

export const useManagedMosques = (scope: ManagedMosqueScope, searchText: string) => {
  const client = useApiClient();
  const query = useInfiniteQuery({
    ...cursorPaging,
    queryKey: [...MANAGED_MOSQUES_KEY, scope, searchText],
    queryFn: ({ pageParam: cursor }) =>
      listManagedMosques(client, { scope, q: searchText || undefined, cursor }),
    select: flattenPages,
    placeholderData: searchText ? keepPreviousData : undefined,
    // The counts change with every reservation and scan.
    staleTime: 0,
  });

  const closingTimes = query.data?.flatMap(
    ({ currentSession }) => currentSession?.checkInClosesAt ?? [],
  );
  useRefetchAt(closingTimes?.sort()[0], query.refetch);
  useRefetchOnFocus(MANAGED_MOSQUES_KEY);

  return query;
};

export const useMosqueDecision = (mosqueId: string) =>
  useAdminMutation((client, decision: MosqueDecision) =>
    submitMosqueDecision(client, mosqueId, decision),
  );
