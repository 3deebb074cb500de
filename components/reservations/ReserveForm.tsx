import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { AttendeeNoteField } from '@/components/reservations/AttendeeNoteField';
import { SessionSummaryCard } from '@/components/reservations/SessionSummaryCard';
import { SessionUnavailable } from '@/components/reservations/SessionUnavailable';
import { SpotPicker } from '@/components/reservations/SpotPicker';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useClockSelector } from '@/contexts/ClockContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useBookingForm } from '@/hooks/useBookingForm';
import { useFormatter } from '@/hooks/useFormatter';
import type { Mosque, TimetableSession } from '@/lib/api/schema';
import { getSessionState } from '@/lib/timetable';

interface ReserveFormProps {
  mosque: Mosque;
  session: TimetableSession;
  banner: ReactNode;
}

export const ReserveForm = ({ mosque, session, banner }: ReserveFormProps) => {
  const { t } = useTranslation();
  const { formatSessionTime } = useFormatter();
  const showToast = useShowToast();
  const state = useClockSelector((now) => getSessionState(session, mosque.status, now));
  const form = useBookingForm(mosque, session, ({ id, status, spots }) => {
    router.replace(`/reservation/${id}`);
    showToast({
      title:
        status === 'waitlisted' ? t('reserve.waitlisted') : t('reserve.reserved', { count: spots }),
    });
  });
  const { groupReservation, spotsLeft } = session;

  if (!form.isSubmitted && state !== 'available' && state !== 'waitlistOpen') {
    return <SessionUnavailable reason={state} reservationId={groupReservation?.id} />;
  }

  const submitLabel = t(form.isWaitlist ? 'reserve.submitWaitlist' : 'reserve.submit', {
    count: form.spots,
  });
  const footer = (
    <>
      {groupReservation?.status === 'waitlisted' && (
        <Notice
          tone="accent"
          icon="hourglass"
          message={t('reserve.replacesWaitlistEntry', {
            time: formatSessionTime(session, groupReservation.localTime),
          })}
        />
      )}
      {form.isOutcomeUnknown ? (
        <Notice
          isAlert
          tone="accent"
          icon="help-circle"
          title={t('reserve.unknownOutcomeTitle')}
          message={t('reserve.unknownOutcomeMessage')}
        />
      ) : (
        <ErrorNotice error={form.error} />
      )}
      {!form.error && !form.isWaitlist && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('reserve.changeUntil', { time: formatSessionTime(session) })}
        </AppText>
      )}
      <WriteButton
        label={form.isOutcomeUnknown ? t('common.tryAgain') : submitLabel}
        isLoading={form.isSubmitted}
        onPress={form.submit}
      />
    </>
  );

  return (
    <ScreenScroll footer={footer}>
      {banner}
      <SessionSummaryCard mosqueName={mosque.name} session={session} />
      <Section title={t('reserve.spotsLabel')}>
        <SpotPicker
          spots={form.spots}
          maximumSpots={form.maximumSpots}
          perBookingLimit={mosque.maxSpotsPerBooking}
          spotsLeft={spotsLeft}
          onChange={form.changeSpots}
        />
        {form.shouldOfferWaitlist && (
          <Notice
            tone="accent"
            icon="hourglass"
            message={t('reserve.waitlistOffer', { spotsLeft })}
            action={{ label: t('reserve.joinWaitlist'), onPress: form.chooseWaitlist }}
          />
        )}
        {form.isWaitlist && (
          <Notice
            tone="accent"
            icon="hourglass"
            title={t('reserve.waitlistTitle')}
            message={t('reserve.waitlistMessage')}
          />
        )}
      </Section>
      <AttendeeNoteField value={form.attendeeNote} onChangeText={form.changeAttendeeNote} />
      <UnsavedChangesGuard isDirty={form.attendeeNote !== '' && !form.isSubmitted} />
    </ScreenScroll>
  );
};
