import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Meter } from '@/components/ui/Meter';
import { sizes } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { TimetableSession } from '@/lib/api/schema';
import { isScarce, type SessionState } from '@/lib/timetable';

interface SessionAvailabilityProps {
  session: TimetableSession;
  state: SessionState;
}

/** The last column of a timetable row. */
export const SessionAvailability = ({ session, state }: SessionAvailabilityProps) => {
  const { t } = useTranslation();
  const { formatSpotsLeft } = useFormatter();
  const { capacity, spotsLeft, groupReservation } = session;

  switch (state) {
    case 'reserved':
      return (
        <Chip
          tone="primary"
          icon="bookmark"
          label={t('common.spots', { count: groupReservation?.spots })}
        />
      );
    case 'waitlisted':
      return <Chip tone="accent" icon="hourglass" label={t('common.status.waitlisted')} />;
    case 'passed':
    case 'cancelled':
    case 'mosqueUnavailable':
      return (
        <AppText variant="footnote" color="textSecondary">
          {t(`timetable.${state}`)}
        </AppText>
      );
    case 'available': {
      const color = isScarce(session) ? 'accentText' : 'success';
      return (
        <>
          <AppText variant="footnoteStrong" color={color}>
            {formatSpotsLeft(spotsLeft)}
          </AppText>
          <Meter
            total={capacity}
            segments={[{ value: capacity - spotsLeft, color }]}
            style={styles.meter}
          />
        </>
      );
    }
    default:
      return (
        <>
          <AppText variant="footnote" color="textSecondary">
            {formatSpotsLeft(spotsLeft)}
          </AppText>
          {state === 'waitlistOpen' && (
            <AppText variant="footnoteStrong" color="primary">
              {t('timetable.joinWaitlist')}
            </AppText>
          )}
        </>
      );
  }
};

const styles = StyleSheet.create({
  meter: { width: sizes.control },
});
