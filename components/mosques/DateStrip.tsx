import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { TAB_ROLE } from '@/constants/accessibility';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import { playHaptic } from '@/lib/haptics';

interface DateStripProps {
  dates: string[];
  today: string;
  selectedDate: string;
  onSelect: (date: string) => void;
}

/** A row of days that scrolls under the screen's side margins. */
export const DateStrip = ({ dates, today, selectedDate, onSelect }: DateStripProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate } = useFormatter();

  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.days}
    >
      {dates.map((date) => {
        const isSelected = date === selectedDate;
        return (
          <Touchable
            key={date}
            role={TAB_ROLE}
            aria-label={formatDate(date, 'long')}
            aria-selected={isSelected}
            onPress={() => {
              playHaptic('selection');
              onSelect(date);
            }}
            style={[styles.day, { backgroundColor: isSelected ? colors.button : colors.surface }]}
          >
            <AppText variant="caption" color={isSelected ? 'buttonLabel' : 'textSecondary'}>
              {date === today ? t('format.today') : formatDate(date, 'weekdayShort')}
            </AppText>
            <AppText variant="titleSmall" color={isSelected ? 'buttonLabel' : 'text'}>
              {formatDate(date, 'dayOfMonth')}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  strip: { flexGrow: 0, marginHorizontal: -spacing.lg },
  days: { gap: spacing.sm, paddingHorizontal: spacing.lg },
  day: {
    minWidth: sizes.touchTarget + spacing.xs,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
  },
});
