import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateStrip } from '@/components/mosques/DateStrip';
import { QueryFallback } from '@/components/network/QueryFallback';
import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OptionList } from '@/components/ui/OptionList';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { spacing } from '@/constants/theme';
import { useClock } from '@/contexts/ClockContext';
import { useDoorWeek } from '@/hooks/useDoorSessions';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormatWeek } from '@/hooks/useFormatWeek';
import type { PrayerSession } from '@/lib/api/schema';
import { selectTodaySessions } from '@/lib/doorSessions';
import { listDates } from '@/lib/localDate';
import { addWeeks, getBookedSpots, WEEK_DAY_COUNT } from '@/lib/schedule';

/** Six rows, so that the days stay under the finger when a day has fewer sessions. */
const MIN_LIST_HEIGHT = 336;

interface SessionChooserSheetProps {
  mosqueId: string;
  today: string;
  isTodayOnly: boolean;
  initialDate: string;
  selectedId: string | undefined;
  onSelect: (sessionId: string) => void;
  onClose: () => void;
}

export const SessionChooserSheet = ({
  mosqueId,
  today,
  isTodayOnly,
  initialDate,
  selectedId,
  onSelect,
  onClose,
}: SessionChooserSheetProps) => {
  const { t } = useTranslation();
  const clock = useClock();
  const { formatSessionName } = useFormatter();
  const formatWeek = useFormatWeek();
  const [firstDate, setFirstDate] = useState(today);
  const [date, setDate] = useState(isTodayOnly || initialDate < today ? today : initialDate);
  const weekQuery = useDoorWeek(mosqueId, firstDate);

  const shiftWeek = (weekCount: number) => {
    const nextDate = addWeeks(firstDate, weekCount);
    setFirstDate(nextDate);
    setDate(nextDate);
  };

  const toOption = (session: PrayerSession) => ({
    value: session.id,
    label: formatSessionName(session),
    detail:
      session.status === 'cancelled'
        ? t('common.status.cancelled')
        : t('door.chooser.reserved', {
            reserved: getBookedSpots(session),
            capacity: session.capacity,
          }),
  });

  const renderOptions = () => {
    if (!weekQuery.data) {
      return <QueryFallback query={weekQuery} skeleton={<SkeletonRows hasTile={false} />} />;
    }
    const sessions =
      date === today
        ? selectTodaySessions(weekQuery.data, today, clock.getTime())
        : weekQuery.data.filter((session) => session.date === date);

    return sessions.length === 0 ? (
      <Notice icon="calendar-outline" message={t('door.chooser.noSessions')} />
    ) : (
      <OptionList options={sessions.map(toOption)} value={selectedId ?? null} onChange={onSelect} />
    );
  };

  return (
    <Sheet title={t('door.chooser.title')} onClose={onClose}>
      {isTodayOnly ? (
        <Section footnote={t('door.chooser.todayOnly')}>{renderOptions()}</Section>
      ) : (
        <>
          <View style={styles.pager}>
            <IconButton
              icon="chevron-back"
              label={t('door.chooser.previousWeek')}
              onPress={() => shiftWeek(-1)}
            />
            <AppText variant="headline" isCentered style={styles.range}>
              {formatWeek(firstDate)}
            </AppText>
            <IconButton
              icon="chevron-forward"
              label={t('door.chooser.nextWeek')}
              onPress={() => shiftWeek(1)}
            />
          </View>
          <DateStrip
            key={firstDate}
            dates={listDates(firstDate, WEEK_DAY_COUNT)}
            today={today}
            selectedDate={date}
            onSelect={setDate}
          />
          <View style={styles.list}>{renderOptions()}</View>
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  pager: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  range: { flex: 1 },
  list: { minHeight: MIN_LIST_HEIGHT },
});
