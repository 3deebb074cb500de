import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/navigation/Screen';
import { ScreenTitle } from '@/components/navigation/ScreenTitle';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { PagedList } from '@/components/network/PagedList';
import { ReservationRow } from '@/components/reservations/ReservationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SectionTitle } from '@/components/ui/Section';
import { spacing } from '@/constants/theme';
import { useClock, useClockSelector } from '@/contexts/ClockContext';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useReservationList } from '@/hooks/useReservations';
import { queryKeys } from '@/lib/api/queryKeys';
import { isUpcoming, splitReservations } from '@/lib/reservations';

export default function MyReservationsScreen() {
  const { t } = useTranslation();
  const clock = useClock();
  const query = useReservationList();
  const reservations = query.data ?? [];
  const upcomingCount = useClockSelector(
    (now) => reservations.filter((item) => isUpcoming(item, now)).length,
  );
  const { upcoming, past } = splitReservations(reservations, clock.getTime());
  useRefetchOnFocus(queryKeys.reservationList);

  return (
    <Screen>
      <PagedList
        query={query}
        items={query.data && [...upcoming, ...past]}
        keyExtractor={(reservation) => reservation.id}
        renderItem={({ item, index }) => {
          const isFirst = index === 0 || index === upcomingCount;
          const isLast = index === upcomingCount - 1 || index === reservations.length - 1;
          return (
            <>
              {isFirst && (
                <View style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
                  <SectionTitle>
                    {t(index < upcomingCount ? 'reservations.upcoming' : 'reservations.past')}
                  </SectionTitle>
                </View>
              )}
              <RowGroupItem isFirst={isFirst} isLast={isLast}>
                <ReservationRow reservation={item} />
              </RowGroupItem>
            </>
          );
        }}
        header={
          <>
            <ScreenTitle>{t('reservations.title')}</ScreenTitle>
            <OfflineBanner query={query} />
          </>
        }
        emptyState={
          <EmptyState
            icon="ticket-outline"
            title={t('reservations.emptyTitle')}
            message={t('reservations.emptyMessage')}
            action={{ label: t('common.findMosque'), onPress: () => router.navigate('/') }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  sectionTitle: { paddingVertical: spacing.sm },
  laterSectionTitle: { paddingTop: spacing.xxl },
});
