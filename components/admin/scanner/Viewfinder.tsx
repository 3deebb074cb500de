import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { palettes } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';

const MAX_FRAME_SIZE = 250;
const FRAME_STROKE_WIDTH = 1.6;
const CORNERS_PATH =
  'M2 24V12A10 10 0 0 1 12 2H24M76 2H88A10 10 0 0 1 98 12V24' +
  'M98 76V88A10 10 0 0 1 88 98H76M24 98H12A10 10 0 0 1 2 88V76';

interface ViewfinderProps {
  hint?: string;
}

/** Marks where to hold a code. It shrinks to the room that the results leave. */
export const Viewfinder = ({ hint }: ViewfinderProps) => (
  <View style={styles.viewfinder}>
    <View aria-hidden style={styles.frame}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
        <Path
          d={CORNERS_PATH}
          fill="none"
          stroke={palettes.dark.accent}
          strokeWidth={FRAME_STROKE_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </View>
    {hint && (
      <View style={styles.hint}>
        <AppText variant="subhead" isCentered>
          {hint}
        </AppText>
      </View>
    )}
  </View>
);

const styles = StyleSheet.create({
  viewfinder: { flex: 1, justifyContent: 'center', gap: spacing.xxl, pointerEvents: 'none' },
  frame: { flex: 1, maxHeight: MAX_FRAME_SIZE },
  hint: {
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: palettes.dark.surface,
  },
});
