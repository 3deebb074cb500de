import * as Notifications from 'expo-notifications';

import type { LocalReminder, NotificationService, PermissionState } from '@/types/services';

import { createNotificationChannel, NOTIFICATION_CHANNEL_ID } from './notificationChannel';
import { toPermissionState } from './permissionState';
import { createTaskQueue } from './taskQueue';

/** iOS keeps at most this many pending notifications for an app. */
const MAX_REMINDER_COUNT = 64;

const enqueue = createTaskQueue();

const getPermission = (): Promise<PermissionState> =>
  Notifications.getPermissionsAsync().then(toPermissionState);

const scheduleReminder = ({ id, title, body, triggerAt }: LocalReminder): Promise<string> =>
  Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: NOTIFICATION_CHANNEL_ID,
    },
  });

export const notifications: NotificationService = {
  getPermission,

  async requestPermission() {
    await createNotificationChannel();
    const response = await Notifications.requestPermissionsAsync({
      ios: { allowAlert: true, allowSound: true, allowBadge: false },
    });
    return toPermissionState(response);
  },

  onOpen(listener) {
    const handleResponse = (): void => {
      // The library retains the last response, which the next subscriber would receive again.
      Notifications.clearLastNotificationResponse();
      listener();
    };
    if (Notifications.getLastNotificationResponse()) handleResponse();
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
  },

  replaceReminders: (reminders) =>
    enqueue(async () => {
      await Notifications.cancelAllScheduledNotificationsAsync();
      // iOS rejects a request without the permission, or with a trigger in the past.
      if ((await getPermission()) !== 'granted') return;
      await createNotificationChannel();
      const earliestReminders = reminders
        .filter((reminder) => reminder.triggerAt > Date.now())
        .sort((first, second) => first.triggerAt - second.triggerAt)
        .slice(0, MAX_REMINDER_COUNT);
      await Promise.all(earliestReminders.map(scheduleReminder));
    }),

  // Android rejects while offline, and without Google Play services, where it has no token.
  unregisterPushToken: () => Notifications.unregisterForNotificationsAsync().catch(() => undefined),
};
