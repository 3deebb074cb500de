import { NotificationFeedbackType, notificationAsync, selectionAsync } from 'expo-haptics';

const hapticPlayers = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export type HapticName = keyof typeof hapticPlayers;

export const playHaptic = (name: HapticName): void => {
  // The call rejects on a device with no haptic engine, where silence is the correct result.
  hapticPlayers[name]().catch(() => undefined);
};
