import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/haptics';

interface SegmentedControlProps<Value> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) => {
  const { colors, scheme } = useTheme();
  const [trackColor, thumbColor] =
    scheme === 'light'
      ? [colors.surfaceMuted, colors.surface]
      : [colors.surface, colors.surfaceMuted];

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role={TAB_ROLE}
            aria-selected={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              playHaptic('selection');
              onChange(option.value);
            }}
            style={[styles.segment, isSelected && { backgroundColor: thumbColor }]}
          >
            <AppText
              variant={isSelected ? 'subheadStrong' : 'subhead'}
              color={isSelected ? 'text' : 'textSecondary'}
              isCentered
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  track: { flexDirection: 'row', padding: spacing.xs, borderRadius: radii.control },
  segment: {
    flex: 1,
    minHeight: sizes.touchTarget - spacing.sm,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - spacing.xs,
  },
});
