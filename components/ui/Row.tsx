import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { sizes, spacing } from '@/constants/theme';

/** Above this text size, the value goes under the title instead of beside it. */
const INLINE_VALUE_MAX_FONT_SCALE = 1.3;

interface RowProps {
  title: string;
  titleColor?: ColorName;
  subtitle?: string;
  /** The current value of a setting, shown at the end. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron that a pressable row has; `null` removes it. */
  trailing?: ReactNode;
  /** Further lines under the subtitle. */
  children?: ReactNode;
  onPress?: () => void;
}

export const Row = ({
  title,
  titleColor,
  subtitle,
  value,
  leading,
  onPress,
  trailing = onPress && <Icon name="chevron-forward" color="textSecondary" />,
  children,
}: RowProps) => {
  const isValueInline = useWindowDimensions().fontScale <= INLINE_VALUE_MAX_FONT_SCALE;
  const valueText = value && (
    <AppText
      variant="subhead"
      color="textSecondary"
      numberOfLines={2}
      style={isValueInline && styles.value}
    >
      {value}
    </AppText>
  );

  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <AppText variant={subtitle ? 'headline' : 'body'} color={titleColor} numberOfLines={2}>
          {title}
        </AppText>
        {subtitle && (
          <AppText variant="footnote" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {!isValueInline && valueText}
        {children}
      </View>
      {isValueInline && valueText}
      {trailing}
    </>
  );

  return onPress ? (
    <Touchable feedback="fade" onPress={() => onPress()} style={styles.row}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs / 2 },
  value: { maxWidth: '45%' },
});
