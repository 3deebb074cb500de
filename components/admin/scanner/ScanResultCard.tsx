import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { resultAppearances } from '@/components/admin/scanner/resultAppearances';
import { Arch } from '@/components/brand/Arch';
import { WriteButton } from '@/components/network/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { palettes } from '@/constants/colors';
import { motion, radii, sizes, spacing } from '@/constants/theme';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScanResultText } from '@/hooks/useScanResultText';
import type { ScanResult } from '@/lib/scanning';

const ICON_SIZE = 48;
const SPOT_ARCH_WIDTH = 16;
const MIN_CARD_HEIGHT = 148;

interface ScanResultProps {
  result: ScanResult;
  text: ScanResultText;
}

interface ScanResultCardProps extends ScanResultProps {
  onRetry?: () => void;
}

/** The latest scan, large enough to read at arm's length. */
export const ScanResultCard = ({ result, text, onRetry }: ScanResultCardProps) => {
  const { t } = useTranslation();
  const { kind } = result;
  const { fill, scheme, icon } = resultAppearances[kind];

  return (
    <ThemeScope scheme={scheme}>
      <View testID="scan-result" style={[styles.card, { backgroundColor: fill }]}>
        <View style={styles.header}>
          {kind === 'pending' ? (
            <ActivityIndicator size="large" color={palettes[scheme].text} style={styles.spinner} />
          ) : (
            <Animated.View entering={ZoomIn.duration(motion.durationMs)}>
              <Icon name={icon} size={ICON_SIZE} color="text" />
            </Animated.View>
          )}
          <AppText role="heading" variant="titleLarge" style={styles.fill}>
            {text.title}
          </AppText>
        </View>
        <View style={styles.lines}>
          {text.subject && (
            <AppText variant="title" numberOfLines={3}>
              {text.subject}
            </AppText>
          )}
          {text.detail && (
            <View style={styles.detail}>
              <AppText variant={kind === 'checkedIn' ? 'title' : 'body'} style={styles.detailText}>
                {text.detail}
              </AppText>
              {kind === 'checkedIn' &&
                Array.from({ length: result.entry.spots }, (_, index) => (
                  <Arch key={index} width={SPOT_ARCH_WIDTH} stroke="text" fill="text" />
                ))}
            </View>
          )}
          {text.note ? (
            <AppText variant="subhead" numberOfLines={2}>
              {text.note}
            </AppText>
          ) : null}
        </View>
        {onRetry && <WriteButton isCompact label={t('common.tryAgain')} onPress={onRetry} />}
      </View>
    </ThemeScope>
  );
};

/** An earlier scan, so that its answer is not lost when the next code arrives first. */
export const ScanResultLine = ({ result: { kind }, text }: ScanResultProps) => {
  const { joinDetails } = useFormatter();
  const { fill, scheme, icon } = resultAppearances[kind];

  return (
    <View style={styles.line}>
      <View style={[styles.badge, { backgroundColor: fill }]}>
        <ThemeScope scheme={scheme}>
          <Icon name={icon} size={sizes.iconSmall} color="text" />
        </ThemeScope>
      </View>
      <AppText variant="footnoteStrong" numberOfLines={1} style={styles.shrink}>
        {joinDetails(text.title, text.subject, kind === 'checkedIn' && text.detail)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  card: {
    minHeight: MIN_CARD_HEIGHT,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.sheet,
  },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  spinner: { width: ICON_SIZE, height: ICON_SIZE },
  fill: { flex: 1 },
  shrink: { flexShrink: 1 },
  lines: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingBottom: spacing.xs },
  detail: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs / 2 },
  detailText: { flexShrink: 1, marginEnd: spacing.sm },
  badge: { padding: spacing.xs, borderRadius: radii.round },
  line: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    backgroundColor: palettes.dark.surface,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
    paddingStart: spacing.xs,
    paddingEnd: spacing.md,
    borderRadius: radii.round,
  },
});
