import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/network/ConfirmSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useCancelReservation } from '@/hooks/useReservationMutations';
import type { Reservation } from '@/lib/api/schema';

interface CancelSheetProps {
  reservation: Reservation;
  onClose: () => void;
}

/** Confirms cancelling a reservation or leaving a waitlist. */
export const CancelSheet = ({
  reservation: { id, status, spots, session },
  onClose,
}: CancelSheetProps) => {
  const { t } = useTranslation();
  const { formatSessionTime } = useFormatter();
  const showToast = useShowToast();

  const keyPrefix = status === 'waitlisted' ? 'reservations.leave' : 'reservations.cancel';
  const cancellation = useCancelReservation(id, () =>
    showToast({ title: t(`${keyPrefix}.saved`) }),
  );

  return (
    <ConfirmSheet
      title={t(`${keyPrefix}.title`)}
      message={t(`${keyPrefix}.message`, {
        count: spots,
        prayer: t(`common.prayer.${session.prayer}`),
        time: formatSessionTime(session),
      })}
      confirmLabel={t(`${keyPrefix}.confirm`)}
      dismissLabel={t(`${keyPrefix}.dismiss`)}
      mutation={cancellation}
      onConfirm={cancellation.mutate}
      onClose={onClose}
    />
  );
};
