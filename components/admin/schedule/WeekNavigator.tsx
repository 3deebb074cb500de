import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/constants/theme';
import { useFormatWeek } from '@/hooks/useFormatWeek';
import { playHaptic } from '@/lib/haptics';
import { addWeeks, countWeeksBetween, getLastSchedulableDate, getWeekStart } from '@/lib/schedule';

interface WeekNavigatorProps {
  weekStart: string;
  today: string;
  onChange: (weekStart: string) => void;
}

export const WeekNavigator = ({ weekStart, today, onChange }: WeekNavigatorProps) => {
  const { t } = useTranslation();
  const formatWeek = useFormatWeek();
  const currentWeekStart = getWeekStart(today);
  const weekOffset = countWeeksBetween(currentWeekStart, weekStart);
  const nextWeekStart = addWeeks(weekStart, 1);

  const getCaption = () => {
    switch (weekOffset) {
      case -1:
        return t('schedule.week.last');
      case 0:
        return t('schedule.week.current');
      case 1:
        return t('schedule.week.next');
      default:
        return t(weekOffset > 0 ? 'schedule.week.ahead' : 'schedule.week.ago', {
          count: Math.abs(weekOffset),
        });
    }
  };

  const showWeek = (date: string) => {
    playHaptic('selection');
    onChange(date);
  };

  return (
    <Card style={styles.card}>
      <IconButton
        icon="chevron-back"
        label={t('schedule.week.showPrevious')}
        fill="surfaceMuted"
        onPress={() => showWeek(addWeeks(weekStart, -1))}
      />
      <Touchable
        disabled={weekOffset === 0}
        accessibilityHint={t('schedule.week.showCurrent')}
        onPress={() => showWeek(currentWeekStart)}
        style={styles.lines}
      >
        <AppText variant="overline" color="accentText" isCentered>
          {getCaption()}
        </AppText>
        <AppText variant="title" isCentered numberOfLines={1} adjustsFontSizeToFit>
          {formatWeek(weekStart)}
        </AppText>
      </Touchable>
      <IconButton
        icon="chevron-forward"
        label={t('schedule.week.showNext')}
        fill="surfaceMuted"
        isDisabled={nextWeekStart > getLastSchedulableDate(today)}
        onPress={() => showWeek(nextWeekStart)}
      />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginHorizontal: spacing.lg,
    marginBottom: spacing.md,
    padding: spacing.md,
  },
  lines: { flex: 1, gap: spacing.xs / 2 },
});
