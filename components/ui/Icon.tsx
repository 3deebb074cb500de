import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDirection } from '@/hooks/useDirection';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_NAME_PATTERN = /back|forward|log-out|log-in|undo|help/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** A decorative icon. The control or text beside it carries the accessible name. */
export const Icon = ({ name, size = sizes.icon, color = 'primary' }: IconProps) => {
  const { colors } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_NAME_PATTERN.test(name);

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
};

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
