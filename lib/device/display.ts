import { randomUUID } from 'expo-crypto';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Appearance } from 'react-native';

import type { CrashReporter, DisplayService, KeyValueStore } from '@/types/services';

import { requestFullBrightness } from './brightness';
import { applyLayoutDirection } from './layoutDirection';

const keepAwake = (): (() => void) => {
  // The screen can sleep when every tag is released, so each caller has a tag of its own.
  const tag = randomUUID();
  // Android rejects both calls while the app has no activity, and so no screen to keep awake.
  activateKeepAwakeAsync(tag).catch(() => undefined);
  return () => {
    deactivateKeepAwake(tag).catch(() => undefined);
  };
};

export const createDisplayService = (
  store: KeyValueStore,
  crashReporter: CrashReporter,
): DisplayService => ({
  keepAwake,

  keepBright() {
    const releaseWakeLock = keepAwake();
    const releaseBrightness = requestFullBrightness();
    return () => {
      releaseBrightness();
      releaseWakeLock();
    };
  },

  setColorScheme(scheme) {
    Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
  },

  setLayoutDirection(direction) {
    applyLayoutDirection(direction, store).catch(crashReporter.recordError);
  },

  announce(message) {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  },

  subscribeToReduceTransparency(listener) {
    AccessibilityInfo.isReduceTransparencyEnabled().then(listener, crashReporter.recordError);
    const subscription = AccessibilityInfo.addEventListener('reduceTransparencyChanged', listener);
    return () => subscription.remove();
  },
});
