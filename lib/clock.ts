import type { Unsubscribe } from '@/types/services';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const DAY_MS = 24 * 60 * MINUTE_MS;

/** The device clock, corrected by the time that the server reports in each response. */
export interface Clock {
  getTime(): number;
  synchronize(serverTime: number): void;
  /** Calls `listener` every second and after each synchronization. */
  subscribe(listener: () => void): Unsubscribe;
}

export const createClock = (getDeviceTime: () => number): Clock => {
  const listeners = new Set<() => void>();
  let offsetMs = 0;
  let timer: ReturnType<typeof setInterval> | undefined;

  const notifyListeners = () => listeners.forEach((listener) => listener());

  return {
    getTime: () => getDeviceTime() + offsetMs,
    synchronize: (serverTime) => {
      offsetMs = serverTime - getDeviceTime();
      notifyListeners();
    },
    subscribe: (listener) => {
      if (listeners.size === 0) {
        timer = setInterval(notifyListeners, SECOND_MS);
      }
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        if (listeners.size === 0) {
          clearInterval(timer);
        }
      };
    },
  };
};

export const hasPassed = (instant: string, now: number): boolean => now >= Date.parse(instant);

export const getMinutesUntil = (instant: string, now: number): number =>
  Math.ceil((Date.parse(instant) - now) / MINUTE_MS);
