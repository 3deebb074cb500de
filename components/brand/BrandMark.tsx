import { StyleSheet, View } from 'react-native';

import { Arch } from '@/components/brand/Arch';

const OUTER_ARCH_SCALE = 0.8;

interface BrandMarkProps {
  /** The width of the middle arch. */
  archWidth: number;
}

export const BrandMark = ({ archWidth }: BrandMarkProps) => (
  <View style={[styles.mark, { gap: archWidth / 10 }]}>
    <Arch width={archWidth * OUTER_ARCH_SCALE} stroke="accent" />
    <Arch width={archWidth} stroke="accent" fill="accent" />
    <Arch width={archWidth * OUTER_ARCH_SCALE} stroke="accent" />
  </View>
);

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'flex-end' },
});
