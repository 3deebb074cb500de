import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppTextInput, type AppTextInputProps } from '@/components/ui/AppTextInput';
import { Field, type FieldProps } from '@/components/ui/Field';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export interface TextFieldProps
  extends Pick<FieldProps, 'label' | 'hint' | 'error'>, AppTextInputProps {
  /** Shows the length of `value` against `maxLength`. */
  hasCounter?: boolean;
}

export const TextField = ({
  label,
  hint,
  error,
  hasCounter = false,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps) => {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;
  const counter = hasCounter ? `${inputProps.value?.length}/${inputProps.maxLength}` : undefined;

  return (
    <Field label={label} hint={hint} error={error} counter={counter}>
      <AppTextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        onFocus={() => setIsFocused(true)}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
          style,
        ]}
        {...inputProps}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderRadius: radii.control,
  },
  multiline: { minHeight: sizes.control * 2, textAlignVertical: 'top' },
});
