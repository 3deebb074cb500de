import { useRef, useState } from 'react';

import { useClock } from '@/contexts/ClockContext';
import { useDoorCheckIn } from '@/hooks/useDoorMutations';
import {
  createFrameFilter,
  parseCheckInCode,
  toScanResult,
  type Scan,
  type ScanResult,
} from '@/lib/scanning';

const RECENT_SCAN_COUNT = 3;

/**
 * Checks in each code as it arrives, without waiting for the previous request. `scans` is newest
 * first, and `onResult` is called once for each scan.
 */
export const useScanner = (sessionId: string, onResult: (scan: Scan) => void) => {
  const clock = useClock();
  const { mutateAsync: checkIn } = useDoorCheckIn(sessionId);
  const [scans, setScans] = useState<Scan[]>([]);
  const [isNewInView] = useState(createFrameFilter);
  const scanCount = useRef(0);
  const pendingTexts = useRef(new Set<string>());
  const unansweredTimes = useRef(new Map<string, number>());

  const requestResult = async (code: string): Promise<ScanResult> => {
    const requestedAt = clock.getTime();
    const unansweredAt = unansweredTimes.current.get(code);
    const result = await checkIn(code).then(
      (entry): ScanResult => ({ kind: 'checkedIn', entry }),
      (error: unknown) => toScanResult(error, unansweredAt),
    );
    if (result.kind === 'unanswered') {
      unansweredTimes.current.set(code, unansweredAt ?? requestedAt);
    } else if (result.kind !== 'failed') {
      unansweredTimes.current.delete(code);
    }
    return result;
  };

  /** Updates a listed scan, or lists it first, which also brings a very late answer back. */
  const showScan = (scan: Scan) =>
    setScans((previous) =>
      previous.some(({ id }) => id === scan.id)
        ? previous.map((item) => (item.id === scan.id ? scan : item))
        : [scan, ...previous.filter(({ text }) => text !== scan.text)].slice(0, RECENT_SCAN_COUNT),
    );

  const submitText = async (text: string): Promise<void> => {
    if (pendingTexts.current.has(text)) {
      return;
    }
    const id = (scanCount.current += 1);
    const code = parseCheckInCode(text);
    let result: ScanResult = { kind: 'foreign' };
    if (code) {
      pendingTexts.current.add(text);
      showScan({ id, text, result: { kind: 'pending' } });
      result = await requestResult(code);
      pendingTexts.current.delete(text);
    }
    showScan({ id, text, result });
    onResult({ id, text, result });
  };

  return {
    scans,
    submitText,
    submitFrame: (text: string): void => {
      if (isNewInView(text, performance.now())) {
        void submitText(text);
      }
    },
  };
};
