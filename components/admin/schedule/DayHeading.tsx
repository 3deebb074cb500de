import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SectionTitle } from '@/components/ui/Section';
import { sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import { joinDetails } from '@/lib/format';

interface DayHeadingProps {
  date: string;
  isToday: boolean;
  /** Omitted when no session can be added to the day. */
  onAdd?: () => void;
}

export const DayHeading = ({ date, isToday, onAdd }: DayHeadingProps) => {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const dateText = formatDate(date, 'long');

  return (
    <View style={styles.heading}>
      <View style={styles.title}>
        <SectionTitle>{joinDetails(isToday && t('format.today'), dateText)}</SectionTitle>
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
  title: { flex: 1 },
  add: { gap: spacing.xs / 2, paddingHorizontal: spacing.xs },
});
