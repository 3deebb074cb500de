import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const TILE_SIZE = 56;

/** An eight-pointed star, with a line from each point to the edge of the tile. */
const TILE_PATH =
  'M28 6L34.4 12.4H43.6V21.6L50 28L43.6 34.4V43.6H34.4L28 50L21.6 43.6H12.4V34.4L6 28L12.4 21.6V12.4H21.6Z' +
  'M28 0V6M50 28H56M28 50V56M0 28H6M0 0L12.4 12.4M56 0L43.6 12.4M56 56L43.6 43.6M0 56L12.4 43.6';

/** Fills its parent with the star lattice. */
export const Lattice = () => {
  const { colors } = useTheme();
  const patternId = useId();

  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <Pattern id={patternId} width={TILE_SIZE} height={TILE_SIZE} patternUnits="userSpaceOnUse">
          <Path d={TILE_PATH} fill="none" stroke={colors.lattice} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </Svg>
  );
};
