import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** Equals `defaultChannel` in app.config.ts, which routes remote messages to this channel. */
export const NOTIFICATION_CHANNEL_ID = 'reservations';

/** Creates the Android channel. Android 13 and later show no permission prompt without one. */
export const createNotificationChannel = async (): Promise<void> => {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(NOTIFICATION_CHANNEL_ID, {
    name: 'Saff',
    importance: Notifications.AndroidImportance.HIGH,
    showBadge: false,
  });
};
