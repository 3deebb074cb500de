import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import type { ColorName } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ButtonColors {
  label: ColorName;
  fill?: ColorName;
  border?: ColorName;
}

const variantColors = {
  filled: { label: 'buttonLabel', fill: 'button' },
  tonal: { label: 'primary', fill: 'primarySoft' },
  outlined: { label: 'text', fill: 'surface', border: 'border' },
  plain: { label: 'primary' },
  dangerFilled: { label: 'textOnFill', fill: 'danger' },
  dangerOutlined: { label: 'danger', fill: 'surface', border: 'border' },
  dangerPlain: { label: 'danger' },
} satisfies Record<string, ButtonColors>;

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantColors;
  /** A second line, such as the reason why the button is disabled. */
  caption?: string;
  icon?: IconName;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const getDisabledColors = ({ fill }: ButtonColors): ButtonColors => ({
  label: 'textSecondary',
  fill: fill && 'surfaceMuted',
});

export const Button = ({
  label,
  onPress,
  variant = 'filled',
  caption,
  icon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) => {
  const { colors } = useTheme();
  const buttonColors: ButtonColors = isDisabled
    ? getDisabledColors(variantColors[variant])
    : variantColors[variant];

  return (
    <Touchable
      onPress={() => onPress()}
      disabled={isDisabled || isLoading}
      aria-label={caption ? `${accessibilityLabel}, ${caption}` : accessibilityLabel}
      aria-busy={isLoading}
      style={[
        styles.button,
        isCompact && styles.compact,
        buttonColors.fill && { backgroundColor: colors[buttonColors.fill] },
        buttonColors.border && { borderWidth: 1, borderColor: colors[buttonColors.border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[buttonColors.label]} />
      ) : (
        icon && <Icon name={icon} color={buttonColors.label} />
      )}
      <View style={styles.label}>
        <AppText
          variant={isCompact ? 'subheadStrong' : 'headline'}
          color={buttonColors.label}
          isCentered
        >
          {label}
        </AppText>
        {caption && (
          <AppText variant="caption" color={buttonColors.label} isCentered>
            {caption}
          </AppText>
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  compact: { minHeight: sizes.touchTarget, borderRadius: radii.tile },
  label: { flexShrink: 1 },
});
