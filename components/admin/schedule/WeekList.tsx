import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DayHeading } from '@/components/admin/schedule/DayHeading';
import { EmptyWeek } from '@/components/admin/schedule/EmptyWeek';
import { ScheduleRow } from '@/components/admin/schedule/ScheduleRow';
import { OfflineBanner, type QueryStatus } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { Button } from '@/components/ui/Button';
import { RowGroupItem } from '@/components/ui/RowGroup';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { PrayerSession } from '@/lib/api/schema';
import { buildScheduleItems, getWeekStart, listWeekDates, type ScheduleItem } from '@/lib/schedule';

interface WeekListProps {
  mosqueId: string;
  weekStart: string;
  today: string;
  query: QueryStatus & { data: PrayerSession[] | undefined };
  onAdd: (date: string) => void;
  onSelect: (session: PrayerSession) => void;
  onShowWeek: (weekStart: string) => void;
}

/** The sessions of one week by day. The current week starts at today until it is expanded. */
export const WeekList = ({
  mosqueId,
  weekStart,
  today,
  query,
  onAdd,
  onSelect,
  onShowWeek,
}: WeekListProps) => {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const refreshControl = useRefreshControl(query.refetch);
  const [isExpanded, setIsExpanded] = useState(false);
  const sessions = query.data ?? [];
  const currentWeekStart = getWeekStart(today);
  const isPast = weekStart < currentWeekStart;
  const hasEarlierSessions = !isPast && sessions.some(({ date }) => date < today);
  const dates = listWeekDates(weekStart).filter((date) => isPast || isExpanded || date >= today);

  const openImport = () => router.push(`/admin/${mosqueId}/import`);

  const renderItem = ({ item }: { item: ScheduleItem }) =>
    item.type === 'day' ? (
      <DayHeading
        date={item.date}
        isToday={item.date === today}
        isEmpty={item.isEmpty}
        onAdd={item.date < today || isOffline ? undefined : () => onAdd(item.date)}
      />
    ) : (
      <RowGroupItem isFirst={item.isFirst} isLast={item.isLast}>
        <ScheduleRow session={item.session} onPress={() => onSelect(item.session)} />
      </RowGroupItem>
    );

  return (
    <FlashList
      data={sessions.length > 0 ? buildScheduleItems(dates, sessions) : []}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineBanner query={query} />
          {sessions.length > 0 && (
            <View style={styles.tools}>
              {hasEarlierSessions && (
                <Button
                  variant="tonal"
                  isCompact
                  label={t(isExpanded ? 'schedule.week.hideEarlier' : 'schedule.week.showEarlier')}
                  onPress={() => setIsExpanded(!isExpanded)}
                  style={styles.tool}
                />
              )}
              <Button
                variant="tonal"
                isCompact
                label={t('schedule.import')}
                onPress={openImport}
                style={styles.tool}
              />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={
        query.data ? (
          <EmptyWeek
            isPast={isPast}
            onImport={openImport}
            onShowCurrentWeek={() => onShowWeek(currentWeekStart)}
          />
        ) : (
          <QueryFallback query={query} skeleton={<SkeletonRows hasTile={false} />} />
        )
      }
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tool: { flexGrow: 1 },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
