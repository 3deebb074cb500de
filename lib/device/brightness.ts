import * as Brightness from 'expo-brightness';
import { AppState, Platform } from 'react-native';

import { createTaskQueue } from './taskQueue';

const enqueue = createTaskQueue();
let requestCount = 0;
/** The user's brightness while it is overridden, otherwise null. */
let savedBrightness: number | null = null;

const restoreBrightness = (brightness: number): Promise<void> =>
  // On Android the override belongs to the activity, and removing it resumes adaptive brightness.
  Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(brightness);

const applyBrightness = async (): Promise<void> => {
  // On iOS the brightness is system-wide, so it must be restored when the app leaves the screen.
  const shouldOverride = requestCount > 0 && AppState.currentState === 'active';
  if (shouldOverride && savedBrightness === null) {
    savedBrightness = await Brightness.getBrightnessAsync();
    await Brightness.setBrightnessAsync(1);
  } else if (!shouldOverride && savedBrightness !== null) {
    await restoreBrightness(savedBrightness);
    savedBrightness = null;
  }
};

const updateBrightness = (): void => {
  // Android rejects while the app has no activity; the next app state change tries again.
  enqueue(applyBrightness).catch(() => undefined);
};

/** Sets full brightness while the app is active, until the returned function is called. */
export const requestFullBrightness = (): (() => void) => {
  const subscription = AppState.addEventListener('change', updateBrightness);
  requestCount += 1;
  updateBrightness();
  return () => {
    subscription.remove();
    requestCount -= 1;
    updateBrightness();
  };
};
