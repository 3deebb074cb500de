import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CapacityAndNoteFields } from '@/components/admin/schedule/CapacityAndNoteFields';
import { PrayerField } from '@/components/admin/schedule/PrayerField';
import { RepeatField } from '@/components/admin/schedule/RepeatField';
import { StartFields } from '@/components/admin/schedule/StartFields';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useAddSessions } from '@/hooks/useSchedule';
import { parseSessionValues, useSessionForm } from '@/hooks/useSessionForm';
import type { Prayer, PrayerSession } from '@/lib/api/schema';
import { getDefaultPrayer, listRepeatDates, suggestSession } from '@/lib/schedule';

interface AddSessionSheetProps {
  mosqueId: string;
  today: string;
  initialDate: string;
  /** The source of the suggested time, and of the capacity until there is a `lastCapacity`. */
  recentSessions: PrayerSession[];
  lastCapacity: number | undefined;
  onAdded: (session: Pick<PrayerSession, 'date' | 'capacity'>) => void;
  onClose: () => void;
}

export const AddSessionSheet = ({
  mosqueId,
  today,
  initialDate,
  recentSessions,
  lastCapacity,
  onAdded,
  onClose,
}: AddSessionSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const addition = useAddSessions(mosqueId);

  const getSuggestedValues = (prayer: Prayer) => {
    const { localTime, capacity } = suggestSession(prayer, recentSessions);
    return { prayer, localTime, capacity: String(lastCapacity ?? capacity ?? '') };
  };

  const { form, showError, getFormError } = useSessionForm({
    ...getSuggestedValues(getDefaultPrayer(initialDate)),
    date: initialDate,
    note: '',
  });
  const { dirtyFields } = form.formState;
  const [prayer, date] = useWatch({ control: form.control, name: ['prayer', 'date'] });
  const [weekdayIndexes, setWeekdayIndexes] = useState<number[]>([]);
  const dates = listRepeatDates(date, weekdayIndexes, today);

  /** The time and the capacity follow the prayer until the user edits them. */
  const changePrayer = (nextPrayer: Prayer) => {
    const suggestedValues = getSuggestedValues(nextPrayer);
    form.setValue('prayer', nextPrayer);
    form.clearErrors('localTime');
    for (const name of ['localTime', 'capacity'] as const) {
      if (!dirtyFields[name]) {
        form.resetField(name, { defaultValue: suggestedValues[name] });
      }
    }
  };

  const addSessions = form.handleSubmit((values) => {
    const { date: _date, ...fields } = parseSessionValues(values);
    addition.mutate(
      { ...fields, dates },
      {
        onSuccess: ({ createdCount, skippedCount }) => {
          if (createdCount === 0) {
            form.setError('localTime', { message: t('schedule.add.allSkipped') });
            return;
          }
          onAdded({ date, capacity: fields.capacity });
          showToast({
            title: t('schedule.add.saved', { count: createdCount }),
            body: skippedCount > 0 ? t('schedule.add.skipped', { count: skippedCount }) : undefined,
          });
        },
        onError: showError,
      },
    );
  });

  return (
    <FormSheet
      title={t('schedule.add.title')}
      isDirty={Object.keys(dirtyFields).length > 0 || dates.length > 1}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={getFormError(addition.error)} />
          <WriteButton
            label={t('schedule.add.submit', { count: dates.length })}
            isLoading={addition.isPending}
            onPress={addSessions}
          />
        </>
      }
    >
      <PrayerField value={prayer} onChange={changePrayer} />
      <StartFields form={form} today={today} />
      <RepeatField
        date={date}
        today={today}
        weekdayIndexes={weekdayIndexes}
        onChange={setWeekdayIndexes}
      />
      <CapacityAndNoteFields control={form.control} />
    </FormSheet>
  );
};
