import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { useShowToast } from '@/contexts/ToastContext';
import { invalidateBookingQueries } from '@/lib/cache/invalidation';

/** One navigation action, so that a form with unsaved input can block all of it. */
const openMyReservations = () =>
  router.canDismiss() ? router.dismissTo('/reservations') : router.navigate('/reservations');

/** Shows a foreground message as a toast, and opens My Reservations when a message is tapped. */
export const useIncomingNotifications = (): void => {
  const { pushGateway, notifications } = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();

  useEffect(
    () =>
      pushGateway.onReceive((message) => {
        invalidateBookingQueries(queryClient);
        showToast({
          ...message,
          icon: 'notifications',
          tone: 'accent',
          onPress: openMyReservations,
        });
      }),
    [pushGateway, queryClient, showToast],
  );

  useEffect(
    () =>
      notifications.onOpen(() => {
        invalidateBookingQueries(queryClient);
        openMyReservations();
      }),
    [notifications, queryClient],
  );
};
