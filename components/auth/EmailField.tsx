import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { useFormRules } from '@/hooks/useFormRules';
import { LIMITS } from '@/lib/api/limits';

interface EmailFieldProps {
  control: Control<{ email: string }>;
  /** Offers the device's own address through autofill. */
  isOwnAddress?: boolean;
  onSubmit: () => void;
}

export const EmailField = ({ control, isOwnAddress = false, onSubmit }: EmailFieldProps) => {
  const { t } = useTranslation();
  const { emailRules } = useFormRules();

  return (
    <FormTextField
      control={control}
      name="email"
      rules={emailRules}
      label={t('auth.emailLabel')}
      placeholder={t('auth.emailPlaceholder')}
      maxLength={LIMITS.SignInCodeRequest.email.maxLength}
      inputMode="email"
      autoComplete={isOwnAddress ? 'email' : 'off'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
      onSubmitEditing={onSubmit}
      style={{ writingDirection: 'ltr' }}
    />
  );
};
