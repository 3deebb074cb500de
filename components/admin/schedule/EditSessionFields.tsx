import { useEffect } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CapacityAndNoteFields } from '@/components/admin/schedule/CapacityAndNoteFields';
import { PrayerField } from '@/components/admin/schedule/PrayerField';
import { StartFields } from '@/components/admin/schedule/StartFields';
import { Notice } from '@/components/ui/Notice';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { SessionValues } from '@/hooks/useSessionForm';
import type { PrayerSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import type { SessionUsage } from '@/lib/schedule';

interface EditSessionFieldsProps {
  form: UseFormReturn<SessionValues>;
  session: PrayerSession;
  usage: SessionUsage;
  today: string;
}

/** Shows only the fields that the server still lets change, and says why the others are absent. */
export const EditSessionFields = ({ form, session, usage, today }: EditSessionFieldsProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const prayer = useWatch({ control: form.control, name: 'prayer' });
  const hasStarted = useClockSelector((now) => hasPassed(session.startsAt, now));

  // A reservation or the start can arrive during an edit. A field that it hides must not be sent.
  useEffect(() => {
    const options = { shouldDirty: true };
    if (hasStarted || usage.hasReservations) {
      form.setValue('prayer', session.prayer, options);
      form.setValue('date', session.date, options);
    }
    if (hasStarted) {
      form.setValue('localTime', session.localTime, options);
    }
  }, [form, session, hasStarted, usage.hasReservations]);

  const renderStartFields = () => {
    if (hasStarted) {
      return <Notice icon="lock-closed-outline" message={t('schedule.edit.started')} />;
    }
    if (usage.hasReservations) {
      return (
        <>
          <Notice
            icon="lock-closed-outline"
            title={t('schedule.edit.fixedTitle', {
              prayer: t(`common.prayer.${session.prayer}`),
              date: formatDate(session.date, 'long'),
            })}
            message={t('schedule.edit.fixedMessage')}
          />
          <StartFields form={form} today={today} hasDate={false} />
        </>
      );
    }
    return (
      <>
        <PrayerField
          value={prayer}
          onChange={(nextPrayer) => form.setValue('prayer', nextPrayer, { shouldDirty: true })}
        />
        <StartFields form={form} today={today} />
      </>
    );
  };

  return (
    <>
      {renderStartFields()}
      <CapacityAndNoteFields control={form.control} bookedSpots={usage.bookedSpots} />
    </>
  );
};
