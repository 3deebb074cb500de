import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { Lattice } from '@/components/brand/Lattice';
import { skyColors, type SkyName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';

interface SkyProps {
  name: SkyName;
  height: DimensionValue;
}

/** A backdrop at the top of its parent: the sky color and the lattice fade into the background. */
export const Sky = ({ name, height }: SkyProps) => {
  const { colors, scheme } = useTheme();

  return (
    <View style={[styles.sky, { height, backgroundColor: skyColors[name][scheme] }]}>
      <Lattice />
      <LinearGradient
        colors={[`${colors.background}00`, `${colors.background}66`, colors.background]}
        locations={[0.1, 0.6, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  sky: { position: 'absolute', top: 0, start: 0, end: 0, pointerEvents: 'none' },
});
