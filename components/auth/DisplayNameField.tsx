import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { useFormRules } from '@/hooks/useFormRules';
import { LIMITS } from '@/lib/api/limits';

interface DisplayNameFieldProps {
  control: Control<{ displayName: string }>;
  autoFocus?: boolean;
  onSubmit: () => void;
}

export const DisplayNameField = ({ control, autoFocus, onSubmit }: DisplayNameFieldProps) => {
  const { t } = useTranslation();
  const { createTextRules } = useFormRules();
  const limits = LIMITS.UserUpdate.displayName;

  return (
    <FormTextField
      control={control}
      name="displayName"
      rules={createTextRules(limits)}
      label={t('auth.nameLabel')}
      hint={t('auth.nameHint')}
      maxLength={limits.maxLength}
      autoComplete="name"
      autoCapitalize="words"
      autoFocus={autoFocus}
      returnKeyType="done"
      onSubmitEditing={onSubmit}
    />
  );
};
