import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ScanResultCard, ScanResultLine } from '@/components/admin/scanner/ScanResultCard';
import { spacing } from '@/constants/theme';
import type { ScanResultText } from '@/hooks/useScanResultText';
import { SECOND_MS } from '@/lib/clock';
import type { Scan } from '@/lib/scanning';

/** A green card that stayed would seem to admit a later person whose code was never read. */
const SUCCESS_CARD_DURATION_MS = 8 * SECOND_MS;

/** In a shorter window, in units of the text size, a third result would cover the viewfinder. */
const MIN_HEIGHT_FOR_THIRD_RESULT = 740;

interface ScanResultsProps {
  /** Newest first. */
  scans: Scan[];
  /** Shows the latest scan as a line too. */
  isCollapsed: boolean;
  getResultText: (scan: Scan) => ScanResultText;
  onRetry: (text: string) => void;
}

export const ScanResults = ({ scans, isCollapsed, getResultText, onRetry }: ScanResultsProps) => {
  const { height, fontScale } = useWindowDimensions();
  const shownScans = height / fontScale < MIN_HEIGHT_FOR_THIRD_RESULT ? scans.slice(0, 2) : scans;
  const [collapsedScan, setCollapsedScan] = useState<Scan | null>(null);
  const cardScan = isCollapsed || scans[0] === collapsedScan ? undefined : scans[0];
  const kind = cardScan?.result.kind;

  useEffect(() => {
    if (cardScan?.result.kind === 'checkedIn') {
      const timer = setTimeout(() => setCollapsedScan(cardScan), SUCCESS_CARD_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [cardScan]);

  return (
    <View style={styles.results}>
      {shownScans
        .filter((scan) => scan !== cardScan)
        .reverse()
        .map((scan) => (
          <ScanResultLine key={scan.id} result={scan.result} text={getResultText(scan)} />
        ))}
      {cardScan && (
        <ScanResultCard
          key={cardScan.id}
          result={cardScan.result}
          text={getResultText(cardScan)}
          onRetry={
            kind === 'unanswered' || kind === 'failed' ? () => onRetry(cardScan.text) : undefined
          }
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  results: { gap: spacing.sm },
});
