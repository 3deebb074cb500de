import { reloadAppAsync } from 'expo';
import { I18nManager } from 'react-native';

import type { KeyValueStore } from '@/types/services';

/** Holds the direction that the last reload was for, until that direction takes effect. */
const PENDING_DIRECTION_KEY = 'pendingLayoutDirection';

/**
 * React Native reads the direction once, at launch, so a change needs a reload. If the reload does
 * not apply `direction`, the stored key prevents another one.
 */
export const applyLayoutDirection = async (
  direction: 'ltr' | 'rtl',
  store: KeyValueStore,
): Promise<void> => {
  const isRtl = direction === 'rtl';
  // allowRTL(false) keeps English left-to-right on an Arabic, Hebrew or Urdu device, and
  // forceRTL(true) makes Arabic right-to-left on an English one. Both settings persist.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);

  if (I18nManager.isRTL === isRtl) {
    await store.removeItem(PENDING_DIRECTION_KEY);
  } else if ((await store.getItem(PENDING_DIRECTION_KEY)) !== direction) {
    await store.setItem(PENDING_DIRECTION_KEY, direction);
    await reloadAppAsync(`Layout direction changed to ${direction}`);
  }
};
