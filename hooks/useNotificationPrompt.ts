import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';
import { queryKeys } from '@/lib/api/queryKeys';

const STORAGE_KEY = 'notificationPromptAnswered';

interface NotificationPromptControls {
  isVisible: boolean;
  accept: () => void;
  dismiss: () => void;
}

/** Offers the notification permission until the user has answered once on this device. */
export const useNotificationPrompt = (): NotificationPromptControls => {
  const { localStore, crashReporter } = useServices();
  const queryClient = useQueryClient();
  const permission = usePermission('notifications');
  const { data: isAnswered } = useQuery({
    queryKey: queryKeys.notificationPrompt,
    queryFn: async () => (await localStore.getItem(STORAGE_KEY)) !== null,
    networkMode: 'always',
    staleTime: Infinity,
  });
  // Android reports a permission that was never requested as `denied`.
  const canRequest = permission.state === 'undetermined' || permission.state === 'denied';

  const dismiss = () => {
    queryClient.setQueryData(queryKeys.notificationPrompt, true);
    localStore.setItem(STORAGE_KEY, 'true').catch(crashReporter.recordError);
  };

  return {
    isVisible: canRequest && isAnswered === false,
    accept: () => void permission.request().then(dismiss, crashReporter.recordError),
    dismiss,
  };
};
