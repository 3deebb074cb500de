import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MosqueTile } from '@/components/mosques/MosqueTile';
import { AppText } from '@/components/ui/AppText';
import { Row } from '@/components/ui/Row';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { MosqueListItem } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { getMosqueToday } from '@/lib/localDate';

interface MosqueRowProps {
  mosque: MosqueListItem;
}

const NextSessionLine = ({ mosque }: MosqueRowProps) => {
  const { t } = useTranslation();
  const { formatRelativeDate, formatSessionTime, formatSpotsLeft, joinDetails } = useFormatter();
  const session = mosque.nextSession;
  const today = useClockSelector((now) => getMosqueToday(mosque, now));
  const isOutdated = useClockSelector((now) => session && hasPassed(session.startsAt, now));

  if (!session) {
    return (
      <AppText variant="footnote" color="textSecondary">
        {t('mosques.noUpcomingTimes')}
      </AppText>
    );
  }
  return (
    !isOutdated && (
      <AppText variant="footnote" color="accentText">
        {joinDetails(
          session.date > today && formatRelativeDate(session.date, today, 'short'),
          `${t(`common.prayer.${session.prayer}`)} ${formatSessionTime(session)}`,
          formatSpotsLeft(session.spotsLeft),
        )}
      </AppText>
    )
  );
};

export const MosqueRow = ({ mosque }: MosqueRowProps) => {
  const { formatDistance, joinDetails } = useFormatter();

  return (
    <Row
      leading={<MosqueTile />}
      title={mosque.name}
      subtitle={joinDetails(
        mosque.area,
        mosque.distanceM !== null && formatDistance(mosque.distanceM),
      )}
      onPress={() => router.push(`/mosque/${mosque.id}`)}
    >
      <NextSessionLine mosque={mosque} />
    </Row>
  );
};
