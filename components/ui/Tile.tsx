import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

/** The square at the start of a row. */
export const Tile = ({ style, ...viewProps }: ViewProps) => {
  const { colors, scheme } = useTheme();
  const backgroundColor = scheme === 'light' ? colors.background : colors.surfaceMuted;

  return <View style={[styles.tile, { backgroundColor }, style]} {...viewProps} />;
};

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.tile,
    minHeight: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
});
