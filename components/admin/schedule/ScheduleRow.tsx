import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { getZoneLabel } from '@/lib/format';
import { getBookedSpots, isScheduled } from '@/lib/schedule';
import { isScarce } from '@/lib/timetable';

const COUNT_MIN_WIDTH = 76;

interface ScheduleRowProps {
  session: PrayerSession;
  onPress: () => void;
}

export const ScheduleRow = ({ session, onPress }: ScheduleRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const hasEnded = useClockSelector((now) => hasPassed(session.checkInClosesAt, now));
  const isCancelled = !isScheduled(session);
  const isGreyed = hasEnded || isCancelled;
  const zoneLabel = getZoneLabel(session);
  const { capacity } = session;
  const bookedSpots = getBookedSpots(session);
  const countColor = isScarce(session) ? 'accentText' : 'primary';
  const variant = isGreyed ? 'body' : 'headline';
  const color = isGreyed ? 'textSecondary' : 'text';

  return (
    <Touchable
      feedback="fade"
      onPress={() => onPress()}
      style={[styles.row, isGreyed && { backgroundColor: colors.surfaceDim }]}
    >
      <View style={styles.name}>
        <AppText variant={variant} color={color}>
          {t(`common.prayer.${session.prayer}`)}
        </AppText>
        {session.note !== '' && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {session.note}
          </AppText>
        )}
      </View>
      <View style={styles.start}>
        <AppText variant={variant} color={color} style={isCancelled && styles.struck}>
          {formatTime(session.localTime)}
        </AppText>
        {zoneLabel && (
          <AppText variant="caption" color="textSecondary">
            {zoneLabel}
          </AppText>
        )}
      </View>
      <View style={styles.count}>
        <AppText
          variant={isGreyed ? 'footnote' : 'footnoteStrong'}
          color={isGreyed ? 'textSecondary' : countColor}
        >
          {isCancelled
            ? t('timetable.cancelled')
            : t('schedule.session.count', { bookedSpots, capacity })}
        </AppText>
        {!isGreyed && (
          <Meter
            total={capacity}
            segments={[{ value: bookedSpots, color: countColor }]}
            style={{ width: sizes.control }}
          />
        )}
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  name: { flexGrow: 1, flexBasis: '28%' },
  start: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
  count: { minWidth: COUNT_MIN_WIDTH, alignItems: 'flex-end', gap: spacing.xs },
});
