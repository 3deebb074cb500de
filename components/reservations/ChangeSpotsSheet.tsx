import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { AttendeeNoteField } from '@/components/reservations/AttendeeNoteField';
import { SpotPicker } from '@/components/reservations/SpotPicker';
import { FormSheet } from '@/components/ui/FormSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useUpdateReservation } from '@/hooks/useReservationMutations';
import type { Reservation } from '@/lib/api/schema';
import { getMaximumSpots } from '@/lib/reservations';

interface ChangeSpotsSheetProps {
  reservation: Reservation;
  onClose: () => void;
}

export const ChangeSpotsSheet = ({ reservation, onClose }: ChangeSpotsSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const update = useUpdateReservation(reservation.id);
  // Only edited fields are sent, so that a change from another phone is not overwritten.
  const [chosenSpots, setChosenSpots] = useState<number>();
  const [editedNote, setEditedNote] = useState<string>();
  const attendeeNote = editedNote ?? reservation.attendeeNote;
  const maximumSpots = getMaximumSpots(reservation);
  const spots = Math.min(chosenSpots ?? reservation.spots, maximumSpots);
  const isNoteChanged = attendeeNote !== reservation.attendeeNote;

  const saveChanges = () =>
    update.mutate(
      { spots: chosenSpots === undefined ? undefined : spots, attendeeNote: editedNote },
      {
        onSuccess: () => {
          onClose();
          showToast({ title: t('reservations.change.saved') });
        },
      },
    );

  return (
    <FormSheet
      title={t('reservations.change.action')}
      isDirty={isNoteChanged}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <WriteButton
            label={t('common.saveChanges')}
            isDisabled={spots === reservation.spots && !isNoteChanged}
            isLoading={update.isPending}
            onPress={saveChanges}
          />
        </>
      }
    >
      <SpotPicker
        spots={spots}
        maximumSpots={maximumSpots}
        perBookingLimit={reservation.mosque.maxSpotsPerBooking}
        spotsLeft={reservation.session.spotsLeft}
        onChange={setChosenSpots}
      />
      <AttendeeNoteField value={attendeeNote} onChangeText={setEditedNote} />
    </FormSheet>
  );
};
