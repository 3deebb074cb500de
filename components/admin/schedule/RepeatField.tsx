import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ToggleButton } from '@/components/admin/schedule/ToggleButton';
import { Field } from '@/components/ui/Field';
import { sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { listRepeatDates, listWeekDates, WEEK_DAY_COUNT } from '@/lib/schedule';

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
  const { width, fontScale } = useWindowDimensions();
  const oneLineWidth =
    WEEK_DAY_COUNT * (sizes.touchTarget * fontScale + spacing.xs) + 2 * spacing.lg;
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
            label={formatDate(weekDate, 'weekdayCompact')}
            accessibilityLabel={formatDate(weekDate, 'long')}
            isChecked={checkedDates.includes(weekDate)}
            isDisabled={weekDate < today || weekDate === date}
            onPress={() => toggleWeekday(index)}
            style={width < oneLineWidth ? styles.wrappedDay : styles.day}
          />
        ))}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: { flex: 1 },
  wrappedDay: { flexBasis: '23.5%' },
});
