import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { PreviewDay } from '@/components/admin/import/PreviewDay';
import {
  countOutcome,
  findInitialWeekIndex,
  type PreviewWeek,
} from '@/components/admin/import/previewWeeks';
import { useDateRangeFormatter } from '@/components/admin/import/useDateRangeFormatter';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';

const NOTABLE_OUTCOMES = ['new', 'changed', 'skipped'] as const;

interface WeekPagerProps {
  weeks: PreviewWeek[];
}

export const WeekPager = ({ weeks }: WeekPagerProps) => {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const formatDateRange = useDateRangeFormatter();
  const [weekIndex, setWeekIndex] = useState(() => findInitialWeekIndex(weeks));
  const [isListOpen, setIsListOpen] = useState(false);
  const week = weeks[weekIndex];

  if (!week) {
    return null;
  }
  const dates = [...new Set(week.sessions.map(({ date }) => date))];
  const summarizeWeek = ({ sessions }: PreviewWeek): string =>
    joinDetails(
      ...NOTABLE_OUTCOMES.map((outcome) => {
        const total = countOutcome(sessions, outcome);
        return total > 0 && t(`import.outcomeTotal.${outcome}`, { total });
      }),
    );

  return (
    <View style={styles.pager}>
      <View style={styles.controls}>
        <IconButton
          icon="chevron-back"
          label={t('import.preview.previousWeek')}
          fill="surface"
          isDisabled={weekIndex === 0}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
        <Touchable style={styles.title} onPress={() => setIsListOpen(true)}>
          <AppText variant="headline" isCentered style={styles.range}>
            {formatDateRange(week.firstDate, week.lastDate)}
          </AppText>
          <Icon name="chevron-down" size={sizes.iconSmall} />
        </Touchable>
        <IconButton
          icon="chevron-forward"
          label={t('import.preview.nextWeek')}
          fill="surface"
          isDisabled={weekIndex === weeks.length - 1}
          onPress={() => setWeekIndex(weekIndex + 1)}
        />
      </View>
      {dates.map((date) => (
        <PreviewDay
          key={date}
          date={date}
          sessions={week.sessions.filter((session) => session.date === date)}
        />
      ))}
      {isListOpen && (
        <ChoiceSheet
          title={t('import.preview.chooseWeek')}
          options={weeks.map((option, index) => ({
            value: index,
            label: formatDateRange(option.firstDate, option.lastDate),
            detail: summarizeWeek(option),
          }))}
          value={weekIndex}
          onChange={setWeekIndex}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  pager: { gap: spacing.md },
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  range: { flexShrink: 1 },
});
