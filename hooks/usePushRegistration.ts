import { useQuery } from '@tanstack/react-query';

import { useApiClient } from '@/contexts/AuthContext';
import { useServices } from '@/contexts/ServicesContext';
import { useMe } from '@/hooks/useMe';
import { usePermission } from '@/hooks/usePermission';
import { updateMe } from '@/lib/api/me';
import { queryKeys } from '@/lib/api/queryKeys';

/**
 * Keeps the server's copy of this device's push token current, at launch and on each return to the
 * foreground. `isPushExpected` is true while the registration is pending too, so that a user never
 * gets both a push and a local reminder.
 */
export const usePushRegistration = (): { isPushExpected: boolean } => {
  const client = useApiClient();
  const { pushGateway } = useServices();
  const { data: user } = useMe();
  const permission = usePermission('notifications');
  const isRelayEnabled = user?.pushEnabled === true;

  // The stored result is the token that the server holds, so an unchanged one needs no request.
  const { data: registeredToken, isPending } = useQuery({
    queryKey: queryKeys.pushToken,
    queryFn: async ({ client: queryClient, queryKey }) => {
      const pushToken = await pushGateway.register();
      if (pushToken !== queryClient.getQueryData(queryKey)) {
        await updateMe(client, { pushToken });
      }
      return pushToken;
    },
    enabled: isRelayEnabled && permission.state === 'granted',
    staleTime: 0,
  });

  return { isPushExpected: isRelayEnabled && (isPending || Boolean(registeredToken)) };
};
