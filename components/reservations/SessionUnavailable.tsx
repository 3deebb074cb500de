import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { navigateBack } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';
import type { SessionState } from '@/lib/timetable';

interface SessionUnavailableProps {
  reason: Exclude<SessionState, 'available' | 'waitlistOpen'> | 'missing';
  /** The user's reservation or waitlist entry that stands in the way. */
  reservationId?: string;
}

/** Replaces the form when its session stops being reservable while the screen is open. */
export const SessionUnavailable = ({ reason, reservationId }: SessionUnavailableProps) => {
  const { t } = useTranslation();

  return (
    <ScreenScroll>
      <EmptyState
        icon={reservationId ? 'bookmark-outline' : 'time-outline'}
        title={t(`reserve.unavailable.${reason}`)}
        action={
          reservationId
            ? {
                label: t('reserve.viewReservation'),
                onPress: () => router.replace(`/reservation/${reservationId}`),
              }
            : { label: t('reserve.otherTimes'), onPress: navigateBack }
        }
      />
    </ScreenScroll>
  );
};
