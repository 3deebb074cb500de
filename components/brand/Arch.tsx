import Svg, { Path } from 'react-native-svg';

import { ARCH_HEIGHT, ARCH_PATH, ARCH_WIDTH } from '@/constants/brand';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

const STROKE_WIDTH = 1.5;
/** Room in the view box for the outer half of the stroke. */
const MARGIN = 3;
const VIEW_WIDTH = ARCH_WIDTH + 2 * MARGIN;
const VIEW_HEIGHT = ARCH_HEIGHT + 2 * MARGIN;

interface ArchProps {
  width: number;
  stroke: ColorName;
  fill?: ColorName;
}

export const Arch = ({ width, stroke, fill }: ArchProps) => {
  const { colors } = useTheme();
  const scale = width / VIEW_WIDTH;

  return (
    <Svg
      aria-hidden
      width={width}
      height={VIEW_HEIGHT * scale}
      viewBox={`${-MARGIN} ${-MARGIN} ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
    >
      <Path
        d={ARCH_PATH}
        fill={fill ? colors[fill] : 'none'}
        stroke={colors[stroke]}
        strokeWidth={STROKE_WIDTH / scale}
        strokeLinejoin="round"
      />
    </Svg>
  );
};
