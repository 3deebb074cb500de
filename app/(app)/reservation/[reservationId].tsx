import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Sky } from '@/components/brand/Sky';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { NotificationPrompt } from '@/components/notifications/NotificationPrompt';
import { ReservationActions } from '@/components/reservations/ReservationActions';
import { ReservationPass } from '@/components/reservations/ReservationPass';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii, spacing } from '@/constants/theme';
import { useReservationPolling } from '@/hooks/useReservationPolling';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useReservation } from '@/hooks/useReservations';
import { useShareReservation } from '@/hooks/useSharing';
import { isActive } from '@/lib/reservations';
import { prayerSkies } from '@/lib/timetable';

const SKELETON_HEIGHT = 480;

export default function ReservationDetailScreen() {
  const { t } = useTranslation();
  const { reservationId } = useLocalSearchParams<{ reservationId: string }>();
  const query = useReservation(reservationId);
  const refreshControl = useRefreshControl(query.refetch);
  const shareReservation = useShareReservation();
  const reservation = query.data;
  useReservationPolling(reservation, query.refetch);

  if (!reservation) {
    return (
      <FallbackScreen
        title={t('reservations.detailTitle')}
        query={query}
        skeleton={
          <Skeleton>
            <SkeletonBlock height={SKELETON_HEIGHT} radius={radii.card} />
          </Skeleton>
        }
      />
    );
  }

  return (
    <Screen backdrop={<Sky name={prayerSkies[reservation.session.prayer]} height="70%" />}>
      <ScreenHeader
        title={t('reservations.detailTitle')}
        action={
          isActive(reservation)
            ? {
                icon: 'share-outline',
                label: t('reservations.share'),
                onPress: () => shareReservation(reservation),
              }
            : undefined
        }
      />
      <ScreenScroll refreshControl={refreshControl} contentContainerStyle={{ gap: spacing.md }}>
        <OfflineBanner query={query} />
        <ReservationPass reservation={reservation} />
        <NotificationPrompt reservation={reservation} />
        <ReservationActions reservation={reservation} />
      </ScreenScroll>
    </Screen>
  );
}
