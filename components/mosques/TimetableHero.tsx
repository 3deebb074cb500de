import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Countdown } from '@/components/mosques/Countdown';
import { AppText } from '@/components/ui/AppText';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';

/** The countdown's height, so that the rows do not move when it loads or the date changes. */
const MIN_HEIGHT = 144;

interface TimetableHeroProps {
  date: string;
  today: string;
  hijriOffsetDays: number;
  nextSession: PrayerSession | undefined;
  isLoaded: boolean;
}

/** Counts down to the next prayer. On another day, it names that day instead. */
export const TimetableHero = ({
  date,
  today,
  hijriOffsetDays,
  nextSession,
  isLoaded,
}: TimetableHeroProps) => {
  const { t } = useTranslation();
  const { formatDate, formatHijriDate, joinDetails } = useFormatter();

  const renderHeadline = () => {
    if (nextSession && (date === today || date === nextSession.date)) {
      return <Countdown session={nextSession} />;
    }
    if (date === today && isLoaded) {
      return (
        <AppText variant="titleLight" color="textOnSky" isCentered>
          {t('timetable.noUpcomingTimes')}
        </AppText>
      );
    }
    return (
      <View aria-hidden>
        <AppText variant="titleLight" color="textOnSky" isCentered>
          {formatDate(date, 'weekday')}
        </AppText>
        <AppText variant="countdown" color="textOnSky" isCentered>
          {formatDate(date, 'dayMonth')}
        </AppText>
      </View>
    );
  };

  return (
    <View style={styles.hero}>
      {renderHeadline()}
      <AppText variant="subhead" color="textOnSky" isCentered>
        {joinDetails(formatDate(date, 'long'), formatHijriDate(date, hijriOffsetDays))}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: {
    minHeight: MIN_HEIGHT,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
  },
});
