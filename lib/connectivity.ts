import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { SECOND_MS } from '@/lib/clock';
import type { NetworkMonitor, Unsubscribe } from '@/types/services';

const FIRST_PROBE_DELAY_MS = 2 * SECOND_MS;
const MAX_PROBE_DELAY_MS = 15 * SECOND_MS;

export interface ConnectivityMonitor {
  /** Reports the online and foreground states to react-query, which refetches on both. */
  start(): Unsubscribe;
  /**
   * Call after a request gets no answer. The app goes offline only if the probe gets none either,
   * because one slow route does not mean that the server is unreachable.
   */
  probeServer(): void;
}

/** The app is offline while the device has no network, or the server does not answer. */
export const createConnectivityMonitor = (
  network: NetworkMonitor,
  checkServerReachable: () => Promise<boolean>,
): ConnectivityMonitor => {
  let hasNetwork = false;
  let pendingProbe: Promise<boolean> | null = null;
  let probeTimer: ReturnType<typeof setTimeout> | undefined;

  const cancelProbe = () => {
    pendingProbe = null;
    clearTimeout(probeTimer);
  };

  const probeUntilReachable = async (retryDelayMs: number) => {
    if (!hasNetwork || pendingProbe) {
      return;
    }
    clearTimeout(probeTimer);
    const probe = checkServerReachable();
    pendingProbe = probe;
    const isReachable = await probe;
    const wasCancelled = pendingProbe !== probe;
    if (wasCancelled) {
      return;
    }
    pendingProbe = null;
    onlineManager.setOnline(isReachable);
    if (!isReachable) {
      const nextDelayMs = Math.min(2 * retryDelayMs, MAX_PROBE_DELAY_MS);
      probeTimer = setTimeout(() => probeUntilReachable(nextDelayMs), retryDelayMs);
    }
  };

  const probeServer = () => void probeUntilReachable(FIRST_PROBE_DELAY_MS);

  const start = () => {
    const unsubscribeFromNetwork = network.subscribe((isConnected) => {
      // The device also reports changes of signal and network type, with the same `isConnected`.
      if (isConnected && hasNetwork) {
        return;
      }
      cancelProbe();
      hasNetwork = isConnected;
      onlineManager.setOnline(isConnected);
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      focusManager.setFocused(state === 'active');
      if (state === 'active' && !onlineManager.isOnline()) {
        probeServer();
      }
    });

    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      cancelProbe();
      hasNetwork = false;
    };
  };

  return { start, probeServer };
};
