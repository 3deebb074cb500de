import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { ArchCard } from '@/components/brand/ArchCard';
import { CheckInCode } from '@/components/reservations/CheckInCode';
import { statusAppearances, StatusChip } from '@/components/reservations/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { tones } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { Reservation } from '@/lib/api/schema';

const MAX_CARD_WIDTH = 330;
const QR_WIDTH_RATIO = 0.54;
/** On a short screen, a smaller code leaves room for the actions. */
const QR_HEIGHT_RATIO = 0.2;
const STATUS_ICON_SIZE = 56;

interface FactProps {
  label: string;
  value: string;
}

const Fact = ({ label, value }: FactProps) => (
  <View accessible style={styles.fact}>
    <AppText variant="caption" color="textSecondary" isCentered>
      {label}
    </AppText>
    <AppText variant="headline" isCentered>
      {value}
    </AppText>
  </View>
);

interface ReservationPassProps {
  reservation: Reservation;
}

export const ReservationPass = ({ reservation }: ReservationPassProps) => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime } = useFormatter();
  const screenSize = useWindowDimensions();
  const { session, mosque, spots, status, checkInCode, attendeeNote, waitlistPosition } =
    reservation;
  const width = Math.min(MAX_CARD_WIDTH, screenSize.width - 2 * spacing.xxl);
  const qrSize = Math.round(Math.min(width * QR_WIDTH_RATIO, screenSize.height * QR_HEIGHT_RATIO));
  const { icon, tone } = statusAppearances[status];

  const stub = (
    <>
      <View style={styles.facts}>
        <Fact label={t('reservations.date')} value={formatDate(session.date, 'short')} />
        <Fact label={t('reservations.time')} value={formatSessionTime(session)} />
        <Fact label={t('reservations.spots')} value={String(spots)} />
      </View>
      {attendeeNote !== '' && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('reservations.attendees', { attendeeNote })}
        </AppText>
      )}
    </>
  );

  return (
    <ArchCard width={width} stub={stub}>
      <View>
        <AppText role="heading" variant="titleLarge" isCentered>
          {t(`common.prayer.${session.prayer}`)}
        </AppText>
        <AppText variant="subhead" color="textSecondary" isCentered numberOfLines={2}>
          {mosque.name}
        </AppText>
      </View>
      <LayoutAnimationConfig skipEntering>
        <Animated.View key={status} entering={ZoomIn.springify()}>
          <StatusChip status={status} waitlistPosition={waitlistPosition} />
        </Animated.View>
      </LayoutAnimationConfig>
      {status === 'reserved' || status === 'checked_in' ? (
        checkInCode && <CheckInCode code={checkInCode} size={qrSize} />
      ) : (
        <View style={styles.explanation}>
          <Icon name={icon} size={STATUS_ICON_SIZE} color={tones[tone].foreground} />
          <AppText variant="subhead" color="textSecondary" isCentered>
            {t(`reservations.explanation.${status}`)}
          </AppText>
        </View>
      )}
    </ArchCard>
  );
};

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  fact: { flexGrow: 1, gap: spacing.xs / 2 },
  explanation: {
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xxxl,
    paddingHorizontal: spacing.sm,
  },
});
