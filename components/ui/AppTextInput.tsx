import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { maxFontScale, typographyByDirection } from '@/constants/typography';
import { useTheme } from '@/contexts/ThemeContext';
import { useDirection } from '@/hooks/useDirection';

export interface AppTextInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the theme's font and colors, and no frame. */
export const AppTextInput = ({ style, ...inputProps }: AppTextInputProps) => {
  const { colors, scheme } = useTheme();
  const direction = useDirection();
  const { fontSize } = typographyByDirection[direction].body;
  // Unlike Text, TextInput does not mirror textAlign. Its writing direction follows what is typed.
  const textAlign = direction === 'rtl' ? 'right' : 'left';

  return (
    <TextInput
      keyboardAppearance={scheme}
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.accent}
      maxFontSizeMultiplier={maxFontScale.system}
      style={[styles.input, { fontSize, color: colors.text, textAlign }, style]}
      {...inputProps}
    />
  );
};

const styles = StyleSheet.create({
  input: { minWidth: 0, outlineStyle: 'solid', outlineWidth: 0 },
});
