import type { PermissionResponse } from 'expo';

import type { PermissionState } from '@/types/services';

/**
 * Reads `status` and not `granted`: on Android, `granted` stays true while the app's notifications
 * are switched off in the system settings.
 */
export const toPermissionState = ({ status, canAskAgain }: PermissionResponse): PermissionState => {
  if (status === 'granted') return 'granted';
  if (status === 'undetermined') return 'undetermined';
  return canAskAgain ? 'denied' : 'blocked';
};
