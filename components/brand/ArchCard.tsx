import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { palettes } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { ThemeScope } from '@/contexts/ThemeContext';

const colors = palettes.light;
const CROWN_HEIGHT_RATIO = 0.4;
/** How far the content rises into the crown, as a share of the crown's height. */
const CONTENT_OVERLAP_RATIO = 0.56;
const TRIM_INSET = 10;

/** The outline of a pointed arch from its bottom start to its bottom end corner. */
const createCrownPath = (width: number, height: number, inset: number): string => {
  const [start, middle, end, top] = [inset, width / 2, width - inset, inset * 1.3];
  const shoulder = top + (height - top) * 0.45;
  const neck = top + (height - top) * 0.36;
  const neckOffset = (middle - inset) * 0.42;
  return (
    `M${start} ${height}C${start} ${shoulder} ${middle - neckOffset} ${neck} ${middle} ${top}` +
    `C${middle + neckOffset} ${neck} ${end} ${shoulder} ${end} ${height}`
  );
};

interface ArchCardProps {
  width: number;
  /** The part under the dashed line. */
  stub: ReactNode;
  children: ReactNode;
}

/** A card in the shape of the arch. It is light in both schemes, so that a QR code on it scans. */
export const ArchCard = ({ width, stub, children }: ArchCardProps) => {
  const crownHeight = Math.round(width * CROWN_HEIGHT_RATIO);

  return (
    <ThemeScope scheme="light">
      <View style={[styles.card, { width }]}>
        <Svg aria-hidden width={width} height={crownHeight}>
          <Path d={createCrownPath(width, crownHeight, 0)} fill={colors.surface} />
          <Path
            d={createCrownPath(width, crownHeight, TRIM_INSET + 0.5)}
            fill="none"
            stroke={colors.accent}
          />
        </Svg>
        <View style={styles.body}>
          <View style={styles.trim}>
            <View style={[styles.content, { marginTop: -crownHeight * CONTENT_OVERLAP_RATIO }]}>
              {children}
            </View>
          </View>
          <Svg aria-hidden width={width} height={2}>
            <Line x1={0} x2={width} y1={1} y2={1} stroke={colors.outline} strokeDasharray="4 4" />
          </Svg>
          <View style={styles.stub}>{stub}</View>
        </View>
      </View>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  card: { alignSelf: 'center' },
  body: {
    // The overlap hides a seam on screens with a fractional pixel ratio.
    marginTop: -1,
    backgroundColor: colors.surface,
    borderBottomStartRadius: radii.card,
    borderBottomEndRadius: radii.card,
  },
  trim: {
    marginHorizontal: TRIM_INSET,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.accent,
  },
  content: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  stub: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
});
