import { useLayoutEffect, useMemo } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { createApiClient } from '@/lib/api/client';
import { checkServerReachable } from '@/lib/api/health';
import { createConnectivityMonitor, type ConnectivityMonitor } from '@/lib/connectivity';

export const useConnectivityMonitor = (): ConnectivityMonitor => {
  const { api, network } = useServices();
  const monitor = useMemo(() => {
    const client = createApiClient({ api });
    return createConnectivityMonitor(network, () => checkServerReachable(client));
  }, [api, network]);

  // A layout effect runs before the screens below start their first requests.
  useLayoutEffect(() => monitor.start(), [monitor]);

  return monitor;
};
