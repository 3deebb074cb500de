import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { CameraPrompt } from '@/components/admin/scanner/CameraPrompt';
import { CodeEntrySheet } from '@/components/admin/scanner/CodeEntrySheet';
import { resultAppearances } from '@/components/admin/scanner/resultAppearances';
import { ScanResults } from '@/components/admin/scanner/ScanResults';
import { Viewfinder } from '@/components/admin/scanner/Viewfinder';
import { Screen, useBottomPadding } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { WriteButton } from '@/components/network/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { sizes, spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useDoorText } from '@/hooks/useDoorText';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useScanner } from '@/hooks/useScanner';
import { useScannerCamera } from '@/hooks/useScannerCamera';
import { useScanResultText } from '@/hooks/useScanResultText';
import type { Mosque, PrayerSession, RosterTotals } from '@/lib/api/schema';
import { getDoorState } from '@/lib/doorSessions';
import { playHaptic } from '@/lib/haptics';
import { getMosqueToday } from '@/lib/localDate';
import type { Scan } from '@/lib/scanning';

const HAPTIC_INTERVAL_MS = 450;

interface ScannerProps {
  mosque: Mosque;
  session: PrayerSession;
  totals: RosterTotals;
}

export const Scanner = ({ mosque, session, totals }: ScannerProps) => {
  const { t } = useTranslation();
  const { ScannerView } = useServices().camera;
  const camera = useScannerCamera();
  const isOffline = useIsOffline();
  const paddingBottom = useBottomPadding(false);
  const today = useClockSelector((now) => getMosqueToday(mosque, now));
  const doorState = useClockSelector((now) => getDoorState(session, now));
  const { formatDoorState } = useDoorText();
  const { formatSessionName, formatSessionTitle } = useFormatter();
  const getResultText = useScanResultText(session, today);
  const [isTyping, setIsTyping] = useState(false);
  const [typedText, setTypedText] = useState('');

  const signalResult = (scan: Scan) => {
    const { title, subject, detail } = getResultText(scan);
    // Not queued like other announcements: the latest result interrupts the previous one.
    AccessibilityInfo.announceForAccessibility([title, subject, detail].filter(Boolean).join('. '));
    resultAppearances[scan.result.kind].haptics.forEach((name, index) =>
      setTimeout(() => playHaptic(name), index * HAPTIC_INTERVAL_MS),
    );
  };
  const { scans, submitFrame, submitText } = useScanner(session.id, signalResult);

  const [latestScan] = scans;
  const isTypedTextUnknown = latestScan?.text === typedText && latestScan.result.kind === 'unknown';
  const hint =
    doorState === 'open' ? t('door.scanner.prompt') : formatDoorState(session, doorState, today);

  const cameraView = camera.isRunning && (
    <View style={StyleSheet.absoluteFill}>
      <ScannerView
        isTorchOn={camera.isTorchOn}
        onScan={(text) => !isOffline && !isTyping && submitFrame(text)}
        onError={camera.reportFailure}
      />
      <Viewfinder />
    </View>
  );

  return (
    <Screen backdrop={cameraView}>
      <ScreenHeader
        title={
          session.date === today ? formatSessionName(session) : formatSessionTitle(session, today)
        }
        subtitle={t('door.scanner.progress', {
          checkedIn: totals.checkedInSpots,
          reserved: totals.bookedSpots,
        })}
        subtitleColor="text"
      />
      <View style={[styles.body, { paddingBottom }]}>
        {!camera.isUsable && camera.permissionState && (
          <CameraPrompt
            permissionState={camera.permissionState}
            isCompact={Boolean(latestScan)}
            onResolve={camera.startCamera}
          />
        )}
        <ScanResults
          scans={scans}
          isCollapsed={isOffline}
          getResultText={getResultText}
          onRetry={submitText}
        />
        {isOffline && (
          <Notice
            isAlert
            tone="danger"
            icon="cloud-offline"
            title={t('common.needsConnection')}
            message={t('door.scanner.offlineMessage')}
          />
        )}
        {camera.isUsable && !latestScan && !isOffline && (
          <AppText isCentered style={styles.hint}>
            {hint}
          </AppText>
        )}
        <View style={styles.controls}>
          <WriteButton
            variant="tonal"
            icon="keypad"
            label={t('door.scanner.typeCode')}
            onPress={() => setIsTyping(true)}
            style={styles.fill}
          />
          {camera.isUsable && (
            <IconButton
              icon={camera.isTorchOn ? 'flashlight' : 'flashlight-outline'}
              label={t(camera.isTorchOn ? 'door.scanner.torchOff' : 'door.scanner.torchOn')}
              fill={camera.isTorchOn ? 'outline' : 'surfaceMuted'}
              size={sizes.control}
              onPress={camera.toggleTorch}
            />
          )}
        </View>
      </View>
      {isTyping && (
        <CodeEntrySheet
          initialText={isTypedTextUnknown ? typedText : ''}
          onSubmit={(text) => {
            setIsTyping(false);
            setTypedText(text);
            void submitText(text);
          }}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  body: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  hint: { paddingBottom: spacing.xl },
  fill: { flex: 1 },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
});
