import { getErrorBody, getErrorCode, isUnanswered } from '@/lib/api/errors';
import type { PrayerSession, RosterEntry } from '@/lib/api/schema';
import { SECOND_MS } from '@/lib/clock';
import { normalizeDigits } from '@/lib/digits';

const CHECK_IN_CODE_PATTERN = /^[A-Z0-9]{8}$/;
/** Longer than the gap in frames while the camera refocuses on a code that is still in view. */
export const RESCAN_INTERVAL_MS = 2 * SECOND_MS;

export type ScanResult =
  | { kind: 'pending' | 'unknown' | 'foreign' | 'unanswered' }
  | { kind: 'checkedIn' | 'alreadyCheckedIn' | 'cancelled'; entry: RosterEntry }
  | { kind: 'wrongSession' | 'windowClosed'; session: PrayerSession }
  | { kind: 'failed'; error: unknown };

export interface Scan {
  id: number;
  /** The scanned or typed text. */
  text: string;
  result: ScanResult;
}

/** Returns null for any other text, so that the content of a foreign QR code is never sent. */
export const parseCheckInCode = (text: string): string | null => {
  const code = normalizeDigits(text).replace(/[\s-]/g, '').toUpperCase();
  return CHECK_IN_CODE_PATTERN.test(code) ? code : null;
};

/** Creates a predicate that passes a text once, and again after `RESCAN_INTERVAL_MS` out of view. */
export const createFrameFilter = (): ((text: string, now: number) => boolean) => {
  const lastFrameTimes = new Map<string, number>();

  return (text, now) => {
    lastFrameTimes.forEach((frameTime, key) => {
      if (now - frameTime >= RESCAN_INTERVAL_MS) {
        lastFrameTimes.delete(key);
      }
    });
    const isNew = !lastFrameTimes.has(text);
    lastFrameTimes.set(text, now);
    return isNew;
  };
};

/**
 * `unansweredAt` is the time of an earlier request for the same code that got no answer. A check-in
 * since then is that request's own, and must not turn the person away.
 */
export const toScanResult = (error: unknown, unansweredAt = Infinity): ScanResult => {
  const code = getErrorCode(error);
  const { entry, session } = getErrorBody(error) ?? {};

  if (code === 'ALREADY_CHECKED_IN' && entry?.checkedInAt) {
    const isOwnCheckIn = Date.parse(entry.checkedInAt) >= unansweredAt;
    return { kind: isOwnCheckIn ? 'checkedIn' : 'alreadyCheckedIn', entry };
  }
  if (code === 'RESERVATION_NOT_ACTIVE' && entry) {
    return { kind: 'cancelled', entry };
  }
  if (code === 'WRONG_SESSION' && session) {
    return { kind: 'wrongSession', session };
  }
  if (code === 'CHECK_IN_CLOSED' && session) {
    return { kind: 'windowClosed', session };
  }
  if (code === 'NOT_FOUND') {
    return { kind: 'unknown' };
  }
  return isUnanswered(error) ? { kind: 'unanswered' } : { kind: 'failed', error };
};
