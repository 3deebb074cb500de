import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';
import { getMinutesUntil } from '@/lib/clock';

/** The average width of a countdown character, in points at its full size. */
const CHARACTER_WIDTH = 36;

interface CountdownProps {
  session: PrayerSession;
}

export const Countdown = ({ session }: CountdownProps) => {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const duration = formatDuration(
    useClockSelector((now) => getMinutesUntil(session.startsAt, now)),
  );
  const prayer = t(`common.prayer.${session.prayer}`);
  const fitsFullSize = duration.length * CHARACTER_WIDTH * fontScale <= width;

  return (
    <View
      accessible
      role="timer"
      aria-label={t('timetable.countdownLabel', { prayer, duration })}
      style={styles.countdown}
    >
      <AppText variant="titleLight" color="textOnSky" isCentered>
        {prayer}
      </AppText>
      <AppText variant={fitsFullSize ? 'countdown' : 'figure'} color="textOnSky" isCentered>
        {duration}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  countdown: { alignItems: 'center' },
});
