import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ToggleButton } from '@/components/admin/schedule/ToggleButton';
import { Field } from '@/components/ui/Field';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { listRepeatDates, listWeekDates } from '@/lib/schedule';

interface RepeatFieldProps {
  /** The session's own date, which is always checked. */
  date: string;
  today: string;
  weekdayIndexes: number[];
  onChange: (weekdayIndexes: number[]) => void;
}

export const RepeatField = ({ date, today, weekdayIndexes, onChange }: RepeatFieldProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const checkedDates = listRepeatDates(date, weekdayIndexes, today);

  const toggleWeekday = (weekdayIndex: number) =>
    onChange(
      weekdayIndexes.includes(weekdayIndex)
        ? weekdayIndexes.filter((index) => index !== weekdayIndex)
        : [...weekdayIndexes, weekdayIndex],
    );

  return (
    <Field label={t('schedule.form.repeat')}>
      <View style={styles.days}>
        {listWeekDates(date).map((weekDate, index) => (
          <ToggleButton
            key={index}
            role="checkbox"
            label={formatDate(weekDate, 'weekdayShort')}
            accessibilityLabel={formatDate(weekDate, 'long')}
            isChecked={checkedDates.includes(weekDate)}
            isDisabled={weekDate < today || weekDate === date}
            onPress={() => toggleWeekday(index)}
            style={styles.day}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  // Seven touch targets do not fit a narrow screen, where the row wraps after the fourth or fifth.
  day: { flexGrow: 1, flexBasis: 0, maxWidth: '25%' },
});
