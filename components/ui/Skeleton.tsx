import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from '@/components/ui/RowGroup';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const PULSE_DURATION_MS = 900;
const PULSE_OPACITY = 0.55;

interface SkeletonProps {
  children: ReactNode;
}

/** Pulses the placeholder shapes inside it, and tells screen readers that content is loading. */
export const Skeleton = ({ children }: SkeletonProps) => {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
};

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export const SkeletonBlock = ({
  width = '100%',
  height,
  radius = radii.tile,
}: SkeletonBlockProps) => {
  const { colors } = useTheme();

  return (
    <View style={{ width, height, borderRadius: radius, backgroundColor: colors.surfaceMuted }} />
  );
};

interface SkeletonRowsProps {
  rowCount?: number;
  hasTile?: boolean;
}

export const SkeletonRows = ({ rowCount = 5, hasTile = true }: SkeletonRowsProps) => (
  <Skeleton>
    <RowGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          {hasTile && <SkeletonBlock width={sizes.tile} height={sizes.tile} />}
          <View style={styles.lines}>
            <SkeletonBlock width="60%" height={spacing.lg} />
            <SkeletonBlock width="40%" height={spacing.md} />
          </View>
        </View>
      ))}
    </RowGroup>
  </Skeleton>
);

const styles = StyleSheet.create({
  skeleton: { gap: spacing.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  lines: { flex: 1, gap: spacing.sm },
});
