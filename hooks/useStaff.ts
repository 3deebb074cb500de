import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useAdminMutation } from '@/hooks/useAdminMutation';
import { queryKeys } from '@/lib/api/queryKeys';
import type { StaffAssignment } from '@/lib/api/schema';
import { assignStaff, listStaff, removeStaff } from '@/lib/api/staff';

export const useStaff = (mosqueId: string) => {
  const client = useApiClient();

  return useQuery({
    queryKey: [...queryKeys.admin, 'staff', mosqueId],
    queryFn: () => listStaff(client, mosqueId),
  });
};

export const useAssignStaff = (mosqueId: string) =>
  useAdminMutation((client, body: StaffAssignment) => assignStaff(client, mosqueId, body));

export const useRemoveStaff = (mosqueId: string, userId: string) =>
  useAdminMutation((client) => removeStaff(client, mosqueId, userId));
