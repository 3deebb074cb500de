import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { queryKeys } from '@/lib/api/queryKeys';
import type { PermissionState } from '@/types/services';

interface PermissionControls {
  /** Undefined until the first read. Read again each time that the app returns to the foreground. */
  state: PermissionState | undefined;
  /** Shows the system prompt, unless the user has already answered it for good. */
  request: () => Promise<PermissionState>;
  /** Shows the system prompt, or the system settings when only they can change the answer. */
  requestOrOpenSettings: () => Promise<unknown>;
}

export const usePermission = (
  serviceName: 'location' | 'camera' | 'notifications',
): PermissionControls => {
  const services = useServices();
  const queryClient = useQueryClient();
  const queryKey = queryKeys.permission(serviceName);
  const { data: state } = useQuery({
    queryKey,
    queryFn: () => services[serviceName].getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  const request = async () => {
    const nextState = await services[serviceName].requestPermission();
    queryClient.setQueryData(queryKey, nextState);
    return nextState;
  };

  return {
    state,
    request,
    requestOrOpenSettings: () => (state === 'blocked' ? services.openSystemSettings() : request()),
  };
};
