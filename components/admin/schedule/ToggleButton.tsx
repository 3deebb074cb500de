import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { playHaptic } from '@/lib/haptics';

interface ToggleButtonProps {
  role: 'radio' | 'checkbox';
  label: string;
  /** Replaces an abbreviated `label` for screen readers. */
  accessibilityLabel?: string;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

export const ToggleButton = ({
  role,
  label,
  accessibilityLabel = label,
  isChecked,
  isDisabled = false,
  onPress,
  style,
}: ToggleButtonProps) => {
  const { colors } = useTheme();
  const uncheckedFill = isDisabled ? 'transparent' : colors.surface;
  const uncheckedLabelColor = isDisabled ? 'textSecondary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.button, { backgroundColor: isChecked ? colors.button : uncheckedFill }, style]}
    >
      <AppText
        variant={isChecked ? 'subheadStrong' : 'subhead'}
        color={isChecked ? 'buttonLabel' : uncheckedLabelColor}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.tile,
  },
});
