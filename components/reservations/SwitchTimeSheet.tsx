import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { OptionList } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useUpdateReservation } from '@/hooks/useReservationMutations';
import type { PrayerSession, Reservation } from '@/lib/api/schema';

interface SwitchTimeSheetProps {
  reservation: Reservation;
  alternatives: PrayerSession[];
  onClose: () => void;
}

export const SwitchTimeSheet = ({ reservation, alternatives, onClose }: SwitchTimeSheetProps) => {
  const { t } = useTranslation();
  const { formatSessionTime, formatSpotsLeft, joinDetails } = useFormatter();
  const showToast = useShowToast();
  const update = useUpdateReservation(reservation.id);
  const fitsParty = (session: PrayerSession) => session.spotsLeft >= reservation.spots;
  const [chosenId, setChosenId] = useState(alternatives.find(fitsParty)?.id);
  const target = alternatives.find((session) => session.id === chosenId && fitsParty(session));

  const switchTime = () =>
    update.mutate(
      { sessionId: chosenId },
      {
        onSuccess: ({ session }) => {
          onClose();
          showToast({
            title: t('reservations.switch.saved', { time: formatSessionTime(session) }),
          });
        },
      },
    );

  return (
    <Sheet
      title={t('reservations.switch.action')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <WriteButton
            label={
              target
                ? t('reservations.switch.submit', { time: formatSessionTime(target) })
                : t('reservations.switch.action')
            }
            isDisabled={!target}
            isLoading={update.isPending}
            onPress={switchTime}
          />
        </>
      }
    >
      <Section
        footnote={t('reservations.switch.message', {
          time: formatSessionTime(reservation.session),
        })}
      >
        <OptionList
          value={target?.id ?? null}
          onChange={setChosenId}
          options={alternatives.map((session) => ({
            value: session.id,
            label: joinDetails(formatSessionTime(session), session.note),
            detail: formatSpotsLeft(session.spotsLeft),
            isDisabled: !fitsParty(session),
          }))}
        />
      </Section>
    </Sheet>
  );
};
