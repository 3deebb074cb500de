import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { radii, sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  fill?: ColorName;
  size?: number;
  isDisabled?: boolean;
}

export const IconButton = ({
  icon,
  label,
  onPress,
  fill = 'surfaceTranslucent',
  size = sizes.touchTarget,
  isDisabled = false,
}: IconButtonProps) => {
  const { colors } = useTheme();

  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      disabled={isDisabled}
      style={[
        styles.button,
        { width: size, height: size },
        isDisabled
          ? { borderWidth: 1, borderColor: colors.border }
          : { backgroundColor: colors[fill] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={isDisabled ? 'outline' : 'text'} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
});
