import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Section';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';

interface DayHeadingProps {
  date: string;
  isToday: boolean;
  isEmpty: boolean;
  /** Omitted when no session can be added to the day. */
  onAdd?: () => void;
}

export const DayHeading = ({ date, isToday, isEmpty, onAdd }: DayHeadingProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, joinDetails } = useFormatter();
  const dateText = formatDate(date, 'long');

  return (
    <View style={[styles.heading, isEmpty && styles.emptyHeading, { borderColor: colors.border }]}>
      <View style={styles.title}>
        <SectionTitle>{joinDetails(isToday && t('format.today'), dateText)}</SectionTitle>
        {isEmpty && (
          <AppText variant="subhead" color="textSecondary" style={styles.empty}>
            {t('schedule.empty.day')}
          </AppText>
        )}
      </View>
      {onAdd && (
        <Button
          variant="plain"
          isCompact
          icon="add"
          label={t('schedule.add.short')}
          accessibilityLabel={t('schedule.add.onDate', { date: dateText })}
          onPress={onAdd}
          style={styles.add}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  heading: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: spacing.sm,
  },
  emptyHeading: {
    minHeight: sizes.row + spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  title: { flex: 1, gap: spacing.xs / 2 },
  empty: { paddingHorizontal: spacing.xs },
  add: { gap: spacing.xs / 2, paddingHorizontal: spacing.xs },
});
