import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { tileColors } from '@/constants/colors';
import { radii, sizes } from '@/constants/theme';
import { ThemeScope } from '@/contexts/ThemeContext';

interface IconTileProps {
  icon: IconName;
  color?: keyof typeof tileColors;
}

export const IconTile = ({ icon, color = 'blue' }: IconTileProps) => (
  <View style={[styles.tile, { backgroundColor: tileColors[color] }]}>
    <ThemeScope scheme="light">
      <Icon name={icon} size={sizes.iconTile * 0.6} color="textOnFill" />
    </ThemeScope>
  </View>
);

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
  },
});
