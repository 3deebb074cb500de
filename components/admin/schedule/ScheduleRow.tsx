import { useTranslation } from 'react-i18next';

import { SessionRowLayout } from '@/components/mosques/SessionRowLayout';
import { AppText } from '@/components/ui/AppText';
import { Meter } from '@/components/ui/Meter';
import { sizes } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import type { PrayerSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { getBookedSpots, isScheduled } from '@/lib/schedule';
import { isScarce } from '@/lib/timetable';

interface ScheduleRowProps {
  session: PrayerSession;
  onPress: () => void;
}

export const ScheduleRow = ({ session, onPress }: ScheduleRowProps) => {
  const { t } = useTranslation();
  const hasEnded = useClockSelector((now) => hasPassed(session.checkInClosesAt, now));
  const isCancelled = !isScheduled(session);
  const isGreyed = hasEnded || isCancelled;
  const { capacity } = session;
  const bookedSpots = getBookedSpots(session);
  const countColor = isScarce(session) ? 'accentText' : 'primary';

  return (
    <SessionRowLayout session={session} isGreyed={isGreyed} onPress={onPress}>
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
    </SessionRowLayout>
  );
};
