import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Sky } from '@/components/brand/Sky';
import { DateStrip } from '@/components/mosques/DateStrip';
import { SessionRow } from '@/components/mosques/SessionRow';
import { TimetableHero } from '@/components/mosques/TimetableHero';
import { Screen, useBottomPadding } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useClock, useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefetchAt } from '@/hooks/useRefetchAt';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useShareTimes } from '@/hooks/useSharing';
import { useTimetable } from '@/hooks/useTimetable';
import type { Mosque } from '@/lib/api/schema';
import { getZoneLabel } from '@/lib/format';
import { BOOKABLE_DAY_COUNT, getMosqueToday, listDates } from '@/lib/localDate';
import { findNextSession, prayerSkies, selectDaySessions } from '@/lib/timetable';

const SKY_HEIGHT = 400;

interface MosqueTimetableProps {
  mosque: Mosque;
  refetchMosque: () => Promise<unknown>;
}

export const MosqueTimetable = ({ mosque, refetchMosque }: MosqueTimetableProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const clock = useClock();
  const isOffline = useIsOffline();
  const query = useTimetable(mosque.id);
  const refreshControl = useRefreshControl(() => Promise.all([query.refetch(), refetchMosque()]));
  const paddingBottom = useBottomPadding(false);
  const shareTimes = useShareTimes(mosque);
  const [chosenDate, setChosenDate] = useState('');
  useRefetchAt(mosque.todayEndsAt, query.refetch);

  const sessions = query.data ?? [];
  const today = useClockSelector((now) => getMosqueToday(mosque, now));
  const nextSessionId = useClockSelector((now) => findNextSession(sessions, now)?.id);
  const nextSession = sessions.find(({ id }) => id === nextSessionId);
  const date = chosenDate > today ? chosenDate : today;
  const daySessions = selectDaySessions(sessions, date, today, clock.getTime());
  // A timetable that was stored some days ago lacks the last bookable days.
  const isDayLoaded = query.data && !(isOffline && date > (sessions.at(-1)?.date ?? ''));
  const zoneLabel = daySessions[0] && getZoneLabel(daySessions[0]);

  const header = (
    <View style={styles.header}>
      <TimetableHero
        date={date}
        today={today}
        hijriOffsetDays={mosque.hijriOffsetDays}
        nextSession={nextSession}
        isLoaded={query.data !== undefined}
      />
      <DateStrip
        dates={listDates(today, BOOKABLE_DAY_COUNT)}
        today={today}
        selectedDate={date}
        onSelect={setChosenDate}
      />
      <OfflineBanner query={query} />
      {mosque.status !== 'approved' && (
        <Notice tone="accent" message={t('errors.MOSQUE_UNAVAILABLE')} />
      )}
    </View>
  );

  const emptyState = (
    <EmptyState
      icon="calendar-outline"
      title={t('timetable.emptyTitle')}
      message={t('timetable.emptyMessage')}
      action={
        nextSession && {
          label: t('timetable.showNextDay', { date: formatDate(nextSession.date, 'long') }),
          onPress: () => setChosenDate(nextSession.date),
        }
      }
    />
  );

  return (
    <Screen
      backdrop={<Sky name={prayerSkies[nextSession?.prayer ?? 'other']} height={SKY_HEIGHT} />}
    >
      <ScreenHeader
        title={mosque.name}
        subtitle={mosque.addressText}
        subtitleColor="textOnSky"
        action={
          daySessions[0] && {
            icon: 'share-outline',
            label: t('timetable.share'),
            onPress: () => shareTimes(date, daySessions),
          }
        }
      />
      <FlashList
        data={daySessions}
        keyExtractor={(session) => session.id}
        renderItem={({ item, index }) => (
          <RowGroupItem isFirst={index === 0} isLast={index === daySessions.length - 1}>
            <SessionRow session={item} mosqueStatus={mosque.status} />
          </RowGroupItem>
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={
          isDayLoaded ? (
            emptyState
          ) : (
            <QueryFallback query={query} skeleton={<SkeletonRows hasTile={false} />} />
          )
        }
        ListFooterComponent={
          zoneLabel ? (
            <AppText variant="footnote" color="textSecondary" isCentered style={styles.footnote}>
              {t('timetable.timeZone', { zoneLabel, timezone: mosque.timezone })}
            </AppText>
          ) : null
        }
        refreshControl={refreshControl}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      />
    </Screen>
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footnote: { padding: spacing.md },
});
