import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface MeterProps {
  total: number;
  segments: { value: number; color: ColorName }[];
  style?: StyleProp<ViewStyle>;
}

/** A decorative bar. The text beside it states the same numbers. */
export const Meter = ({ total, segments, style }: MeterProps) => {
  const { colors } = useTheme();

  return (
    <View aria-hidden style={[styles.track, { backgroundColor: colors.surfaceMuted }, style]}>
      {segments.map(({ value, color }) => (
        <View
          key={color}
          style={{ width: `${(100 * value) / total}%`, backgroundColor: colors[color] }}
        />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    height: sizes.meter,
    flexDirection: 'row',
    overflow: 'hidden',
    borderRadius: radii.round,
  },
});
