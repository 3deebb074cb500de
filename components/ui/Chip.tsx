import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { tones, type Tone } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ChipProps {
  label: string;
  icon: IconName;
  tone: Tone;
  style?: StyleProp<ViewStyle>;
}

export const Chip = ({ label, icon, tone, style }: ChipProps) => {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];

  return (
    <View style={[styles.chip, { backgroundColor: colors[background] }, style]}>
      <Icon name={icon} size={sizes.iconSmall} color={foreground} />
      <AppText variant="captionStrong" color={foreground} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

interface ChipRowProps {
  children: ReactNode;
}

/** Lays chips out at their own width, under the text of a row. */
export const ChipRow = ({ children }: ChipRowProps) => <View style={styles.row}>{children}</View>;

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.round,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, paddingTop: spacing.xs },
});
