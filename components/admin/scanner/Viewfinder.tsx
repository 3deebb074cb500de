import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { G, Path } from 'react-native-svg';

import { ARCH_HEIGHT, ARCH_PATH, ARCH_WIDTH } from '@/constants/brand';
import { palettes } from '@/constants/colors';

/** Room for the screen's header. */
const ARCH_TOP = 84;
/** Room for the header, the result card and the controls. The arch takes a share of the rest. */
const RESERVED_HEIGHT = 300;
const ARCH_HEIGHT_SHARE = 0.59;
/** Wider than the mark's own arch, so that a phone's screen fits inside. */
const ARCH_ASPECT_RATIO = 0.8;
const STROKE_WIDTH = 3;
/** Keeps the header legible over a bright camera image. */
const MASK_OPACITY = 0.72;
/** A square far larger than any screen, in the arch's own units. */
const MASK_PATH = `M-500 -500H500V500H-500Z${ARCH_PATH}`;

/** Dims the camera image around an arch, in which to hold a code. */
export const Viewfinder = () => {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const archHeight = (height - RESERVED_HEIGHT) * ARCH_HEIGHT_SHARE;
  const archWidth = archHeight * ARCH_ASPECT_RATIO;
  const scaleX = archWidth / ARCH_WIDTH;
  const translation = `translate(${(width - archWidth) / 2} ${insets.top + ARCH_TOP})`;

  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        <G transform={`${translation} scale(${scaleX} ${archHeight / ARCH_HEIGHT})`}>
          <Path
            d={MASK_PATH}
            fillRule="evenodd"
            fill={palettes.dark.background}
            fillOpacity={MASK_OPACITY}
            stroke={palettes.dark.accent}
            strokeWidth={STROKE_WIDTH / scaleX}
            strokeLinejoin="round"
          />
        </G>
      </Svg>
    </View>
  );
};

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'none' },
});
