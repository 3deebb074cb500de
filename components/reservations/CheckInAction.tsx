import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { usePermission } from '@/hooks/usePermission';
import { useSelfCheckIn } from '@/hooks/useReservationMutations';
import { getErrorCode } from '@/lib/api/errors';
import type { Reservation } from '@/lib/api/schema';
import { PositionError } from '@/lib/positionError';
import { getCheckInWindow } from '@/lib/reservations';
import type { PermissionState } from '@/types/services';

/** Why the user must show the code instead of checking in, if there is a reason. */
const getFallbackReason = (
  isOffline: boolean,
  permissionState: PermissionState | undefined,
  error: Error | null,
) => {
  if (isOffline) {
    return 'offline';
  }
  if (permissionState === 'denied' || permissionState === 'blocked') {
    return 'denied';
  }
  if (error instanceof PositionError) {
    return error.reason;
  }
  return getErrorCode(error) === 'OUTSIDE_CHECK_IN_RADIUS' ? 'tooFar' : null;
};

interface CheckInActionProps {
  reservation: Reservation;
}

export const CheckInAction = ({ reservation }: CheckInActionProps) => {
  const { t } = useTranslation();
  const { formatSessionTime } = useFormatter();
  const isOffline = useIsOffline();
  const permission = usePermission('location');
  const checkIn = useSelfCheckIn(reservation);
  const { session, checkedInLocalTime } = reservation;
  const checkInWindow = useClockSelector((now) => getCheckInWindow(session, now));

  if (checkedInLocalTime) {
    const isRepeated = getErrorCode(checkIn.error) === 'ALREADY_CHECKED_IN';
    return (
      <Notice
        isAlert={!checkIn.isIdle}
        tone="success"
        icon="checkmark-circle"
        title={isRepeated ? t('errors.ALREADY_CHECKED_IN') : undefined}
        message={t('reservations.checkIn.done', {
          time: formatSessionTime(session, checkedInLocalTime),
        })}
      />
    );
  }

  const isOpen = checkInWindow === 'open';
  const fallbackReason = isOpen && getFallbackReason(isOffline, permission.state, checkIn.error);
  const windowTime =
    checkInWindow === 'early' ? session.checkInOpensLocalTime : session.checkInClosesLocalTime;

  return (
    <>
      {fallbackReason ? (
        <Notice
          isAlert={checkIn.isError}
          tone="accent"
          icon="qr-code"
          title={t('reservations.checkIn.fallbackTitle')}
          message={t(`reservations.checkIn.${fallbackReason}`)}
          action={
            !isOffline && permission.state === 'blocked'
              ? { label: t('common.openSettings'), onPress: permission.requestOrOpenSettings }
              : undefined
          }
        />
      ) : (
        <>
          <ErrorNotice error={checkIn.error instanceof PositionError ? null : checkIn.error} />
          <AppText variant="footnote" color="textSecondary" isCentered>
            {t(`reservations.checkIn.${checkInWindow}`, {
              time: formatSessionTime(session, windowTime),
            })}
            {isOpen &&
              permission.state === 'undetermined' &&
              ` ${t('reservations.checkIn.locationReason')}`}
          </AppText>
        </>
      )}
      <WriteButton
        icon="location"
        label={t('reservations.checkIn.action')}
        isDisabled={!isOpen}
        isLoading={checkIn.isPending}
        onPress={checkIn.mutate}
      />
    </>
  );
};
