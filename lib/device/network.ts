import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/types/services';

export const createNetworkMonitor = (): NetworkMonitor => {
  // NetInfo's reachability check polls a Google host. The app's own requests serve that purpose.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the state is unknown, which must not block requests.
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected ?? true)),
  };
};
