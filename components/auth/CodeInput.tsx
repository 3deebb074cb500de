import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { AppTextInput } from '@/components/ui/AppTextInput';
import { Field } from '@/components/ui/Field';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useDirection } from '@/hooks/useDirection';
import { extractDigits } from '@/lib/digits';

export const SIGN_IN_CODE_LENGTH = 6;

interface CodeInputProps {
  value: string;
  error?: string;
  onChange: (value: string) => void;
}

/** One real input lies invisibly over the boxes, so that paste and autofill work. */
export const CodeInput = ({ value, error, onChange }: CodeInputProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Digits run left to right in Arabic too.
  const flexDirection = useDirection() === 'rtl' ? 'row-reverse' : 'row';

  const getBorderColor = (index: number) => {
    if (error) {
      return colors.danger;
    }
    return index === value.length ? colors.primary : colors.border;
  };

  return (
    <Field label={t('auth.codeLabel')} hint={t('auth.codeHint')} error={error}>
      <View>
        <View aria-hidden style={[styles.boxes, { flexDirection }]}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                { backgroundColor: colors.surface, borderColor: getBorderColor(index) },
              ]}
            >
              <AppText variant="titleLarge">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <AppTextInput
          aria-label={t('auth.codeLabel')}
          accessibilityHint={error}
          value={value}
          onChangeText={(text) => onChange(extractDigits(text).slice(0, SIGN_IN_CODE_LENGTH))}
          inputMode="numeric"
          autoComplete="one-time-code"
          textContentType="oneTimeCode"
          autoFocus

          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  boxes: { gap: spacing.sm },
  box: {
    flex: 1,
    minHeight: sizes.control + spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderRadius: radii.tile,
  },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
