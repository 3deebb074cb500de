import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { LIMITS } from '@/lib/api/limits';

interface AttendeeNoteFieldProps {
  value: string;
  onChangeText: (value: string) => void;
}

export const AttendeeNoteField = (inputProps: AttendeeNoteFieldProps) => {
  const { t } = useTranslation();

  return (
    <TextField
      label={t('reserve.noteLabel')}
      placeholder={t('reserve.notePlaceholder')}
      maxLength={LIMITS.ReservationCreate.attendeeNote.maxLength}
      hasCounter
      autoCapitalize="words"
      returnKeyType="done"
      {...inputProps}
    />
  );
};
