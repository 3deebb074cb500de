import { useIncomingNotifications } from '@/hooks/useIncomingNotifications';
import { useLocalReminders } from '@/hooks/useLocalReminders';
import { usePushRegistration } from '@/hooks/usePushRegistration';

/** Renders nothing. As a component, it keeps each sync from re-rendering the navigator. */
export const NotificationSync = () => {
  const { isPushExpected } = usePushRegistration();
  useLocalReminders(isPushExpected);
  useIncomingNotifications();

  return null;
};
