import { onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createConnectivityMonitor, type ConnectivityMonitor } from '../connectivity';

const checkServerReachable = jest.fn();

let monitor: ConnectivityMonitor;
let reportNetwork: (isConnected: boolean) => void;
let stopMonitor: () => void;

const probeUnreachableServer = () => {
  checkServerReachable.mockResolvedValue(false);
  monitor.probeServer();
  return jest.advanceTimersByTimeAsync(0);
};

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  checkServerReachable.mockReset().mockResolvedValue(true);
  const subscribe = (listener) => {
    reportNetwork = listener;
    listener(true);
    return () => {};
  };
  monitor = createConnectivityMonitor({ subscribe }, checkServerReachable);
  stopMonitor = monitor.start();
});

afterEach(() => stopMonitor());

test('is offline without a network', () => {
  reportNetwork(false);

  expect(onlineManager.isOnline()).toBe(false);
});

test('stays online when the server answers the probe', async () => {
  monitor.probeServer();
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});

test('is offline when the server does not answer the probe', async () => {
  await probeUnreachableServer();

  expect(onlineManager.isOnline()).toBe(false);
});

test('sends one probe for several failed requests', () => {
  monitor.probeServer();
  monitor.probeServer();

  expect(checkServerReachable).toHaveBeenCalledTimes(1);
});

test('doubles the delay between probes, up to 15 seconds', async () => {
  const probeSeconds: number[] = [];
  checkServerReachable.mockImplementation(async () => {
    probeSeconds.push(Date.now() / 1000);
    return false;
  });

  monitor.probeServer();
  await jest.advanceTimersByTimeAsync(45_000);

  expect(probeSeconds).toEqual([0, 2, 6, 14, 29, 44]);
});

test('goes online and stops probing when the server answers again', async () => {
  await probeUnreachableServer();

  checkServerReachable.mockResolvedValue(true);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(onlineManager.isOnline()).toBe(true);
  expect(checkServerReachable).toHaveBeenCalledTimes(2);
});

test('probes at once when the app returns to the foreground', async () => {
  await probeUnreachableServer();
  checkServerReachable.mockResolvedValue(true);

  jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
  await jest.advanceTimersByTimeAsync(0);

  expect(onlineManager.isOnline()).toBe(true);
});

test('stays offline through a change of signal while the server is unreachable', async () => {
  await probeUnreachableServer();

  reportNetwork(true);

  expect(onlineManager.isOnline()).toBe(false);
});

test('stops probing without a network', async () => {
  await probeUnreachableServer();

  reportNetwork(false);
  await jest.advanceTimersByTimeAsync(60_000);

  expect(checkServerReachable).toHaveBeenCalledTimes(1);
});

test('ignores the failure of a probe that was sent on the previous network', async () => {
  const probe = probeUnreachableServer();

  reportNetwork(false);
  reportNetwork(true);
  await probe;

  expect(onlineManager.isOnline()).toBe(true);
});
