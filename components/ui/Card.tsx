import { StyleSheet, View, type ViewProps } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export const Card = ({ style, ...viewProps }: ViewProps) => {
  const { colors } = useTheme();

  return (
    <View
      style={[
        styles.card,
        { backgroundColor: colors.surface, boxShadow: `0 1px 3px ${colors.shadow}` },
        style,
      ]}
      {...viewProps}
    />
  );
};

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.md, borderRadius: radii.card },
});
