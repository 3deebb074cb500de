import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import { spacing } from '@/constants/theme';

interface FigureMeterProps extends Pick<ComponentProps<typeof Meter>, 'total' | 'segments'> {
  figure: number;
  caption: string;
}

/** A large number and its caption, above a meter. */
export const FigureMeter = ({ figure, caption, ...meterProps }: FigureMeterProps) => (
  <View style={styles.container}>
    <View accessible aria-label={`${figure} ${caption}`} style={styles.headline}>
      <AppText variant="figure">{figure}</AppText>
      <AppText variant="subhead" color="textSecondary" style={styles.caption}>
        {caption}
      </AppText>
    </View>
    <Meter {...meterProps} style={styles.meter} />
  </View>
);

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  caption: { flexShrink: 1 },
  meter: { height: spacing.sm },
});
