import { useFocusEffect, useIsFocused } from 'expo-router';
import { useCallback, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { usePermission } from '@/hooks/usePermission';

/** The state of the scanner's camera. The screen stays awake while the scanner has focus. */
export const useScannerCamera = () => {
  const { display } = useServices();
  const permission = usePermission('camera');
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useFocusEffect(useCallback(() => display.keepAwake(), [display]));
  const isUsable = permission.state === 'granted' && !hasFailed;

  return {
    permissionState: permission.state,
    isUsable,
    isRunning: isUsable && isFocused,
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
    reportFailure: () => setHasFailed(true),
    /** Takes the step that the camera needs: a restart, the system prompt or the settings. */
    startCamera: () =>
      permission.state === 'granted' ? setHasFailed(false) : permission.requestOrOpenSettings(),
  };
};
