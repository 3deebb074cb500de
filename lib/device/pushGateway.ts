import * as Notifications from 'expo-notifications';

import type { PushGateway } from '@/types/services';

import { createNotificationChannel } from './notificationChannel';
import { notifications } from './notifications';
import { resolveOrNull } from './resolveOrNull';

const TOKEN_TIMEOUT_MS = 10_000;

// The app shows a toast in place of the banner. The message stays in the notification list, so it
// outlasts the toast. Android shows no banner for a message without sound.
const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export const createPushGateway = (): PushGateway => {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  return {
    async register() {
      // Both platforms issue a token without the permission, but would display no message.
      if ((await notifications.getPermission()) !== 'granted') return null;
      await createNotificationChannel();
      // The request rejects without Google Play services, and stays pending on iOS while offline.
      const token = await resolveOrNull(Notifications.getDevicePushTokenAsync(), TOKEN_TIMEOUT_MS);
      return token && `${token.type}:${token.data}`;
    },

    onReceive(listener) {
      const subscription = Notifications.addNotificationReceivedListener(({ request }) => {
        const { title, body } = request.content;
        if (title || body) listener({ title: title ?? '', body: body ?? '' });
      });
      return () => subscription.remove();
    },
  };
};
