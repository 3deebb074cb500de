import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { StatusChip } from '@/components/reservations/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { ChipRow } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { sizes, spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { Reservation } from '@/lib/api/schema';

interface ReservationRowProps {
  reservation: Reservation;
}

export const ReservationRow = ({ reservation }: ReservationRowProps) => {
  const { t } = useTranslation();
  const { formatDate, formatSessionName, joinDetails } = useFormatter();
  const { id, session, mosque, spots, status, waitlistPosition } = reservation;

  return (
    <Row
      leading={
        <Tile style={styles.date}>
          <AppText variant="overline" color="textSecondary">
            {formatDate(session.date, 'weekdayShort')}
          </AppText>
          <AppText variant="titleSmall">{formatDate(session.date, 'dayOfMonth')}</AppText>
          <AppText variant="caption" color="textSecondary">
            {formatDate(session.date, 'month')}
          </AppText>
        </Tile>
      }
      title={formatSessionName(session)}
      subtitle={joinDetails(mosque.name, t('common.spots', { count: spots }))}
      onPress={() => router.push(`/reservation/${id}`)}
    >
      <ChipRow>
        <StatusChip status={status} waitlistPosition={waitlistPosition} />
      </ChipRow>
    </Row>
  );
};

const styles = StyleSheet.create({
  date: { minWidth: sizes.control, padding: spacing.xs, paddingTop: spacing.sm },
});
