import { useController, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionValues } from '@/hooks/useSessionForm';
import { getLastSchedulableDate } from '@/lib/schedule';

/** Two pickers share a line when each can be this wide. */
const PICKER_MIN_WIDTH = 150;

interface StartFieldsProps {
  form: UseFormReturn<SessionValues>;
  today: string;
  hasDate?: boolean;
}

/** The native date and time pickers of a session. */
export const StartFields = ({ form, today, hasDate = true }: StartFieldsProps) => {
  const { t } = useTranslation();
  const { DateTimeInput } = useServices();
  const { is24Hour } = usePreferences();
  const { formatDate, formatTime } = useFormatter();
  const date = useController({ control: form.control, name: 'date', rules: { deps: 'localTime' } });
  const time = useController({ control: form.control, name: 'localTime' });

  return (
    <View style={styles.pickers}>
      {hasDate && (
        <View style={styles.picker}>
          <Field label={t('schedule.form.date')} error={date.fieldState.error?.message}>
            <DateTimeInput
              mode="date"
              accessibilityLabel={t('schedule.form.date')}
              value={date.field.value}
              formattedValue={formatDate(date.field.value, 'short')}
              minimumDate={today}
              maximumDate={getLastSchedulableDate(today)}
              is24Hour={is24Hour}
              onChange={date.field.onChange}
            />
          </Field>
        </View>
      )}
      <View style={styles.picker}>
        <Field label={t('schedule.form.time')} error={time.fieldState.error?.message}>
          <DateTimeInput
            mode="time"
            accessibilityLabel={t('schedule.form.time')}
            value={time.field.value}
            formattedValue={formatTime(time.field.value)}
            is24Hour={is24Hour}
            onChange={time.field.onChange}
          />
        </Field>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pickers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md, rowGap: spacing.lg },
  picker: { flexGrow: 1, flexBasis: PICKER_MIN_WIDTH },
});
