import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { useFormRules } from '@/hooks/useFormRules';
import type { SessionValues } from '@/hooks/useSessionForm';
import { LIMITS } from '@/lib/api/limits';

const { capacity, note } = LIMITS.SessionCreate;

interface CapacityAndNoteFieldsProps {
  control: Control<SessionValues>;
  bookedSpots?: number;
}

export const CapacityAndNoteFields = ({ control, bookedSpots = 0 }: CapacityAndNoteFieldsProps) => {
  const { t } = useTranslation();
  const { createIntegerRules } = useFormRules();

  return (
    <>
      <FormTextField
        control={control}
        name="capacity"
        rules={createIntegerRules(capacity)}
        label={t('schedule.form.capacity')}
        placeholder={t('schedule.form.capacityPlaceholder')}
        hint={bookedSpots > 0 ? t('schedule.form.capacityHint', { count: bookedSpots }) : undefined}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="note"
        label={t('schedule.form.note')}
        placeholder={t('schedule.form.notePlaceholder')}
        maxLength={note.maxLength}
        returnKeyType="done"
      />
    </>
  );
};
