import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { NetworkMonitor, Unsubscribe } from '@/types/services';

/** Reports the network and foreground states to react-query, which refetches on both. */
export const monitorConnectivity = (network: NetworkMonitor): Unsubscribe => {
  const unsubscribeFromNetwork = network.subscribe((isConnected) =>
    onlineManager.setOnline(isConnected),
  );
  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  return () => {
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
};
