import type { CSSProperties } from 'react';

import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { DateTimeInputProps } from '@/types/services';

export const HtmlDateTimeInput = ({
  mode,
  value,
  onChange,
  minimumDate,
  maximumDate,
  accessibilityLabel,
}: DateTimeInputProps) => {
  const { colors } = useTheme();

  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={(event) => {
        // A native picker has no empty value.
        if (event.target.value) onChange(event.target.value);
      }}
      style={{
        ...inputStyle,
        color: colors.text,
        backgroundColor: colors.surface,
        borderColor: colors.border,
      }}
    />
  );
};

const inputStyle: CSSProperties = {
  boxSizing: 'border-box',
  height: sizes.control,
  minWidth: 0,
  paddingInline: spacing.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderRadius: radii.control,
  font: '17px Roboto, system-ui, sans-serif',
};
