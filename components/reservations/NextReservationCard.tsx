import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Lattice } from '@/components/brand/Lattice';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palettes } from '@/constants/colors';
import { radii, sizes, spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useDirection } from '@/hooks/useDirection';
import { useFormatter } from '@/hooks/useFormatter';
import { useReservationList } from '@/hooks/useReservations';
import type { Reservation } from '@/lib/api/schema';
import { getMinutesUntil } from '@/lib/clock';
import { findNextReservation } from '@/lib/reservations';

const colors = palettes.dark;

interface CardContentProps {
  reservation: Reservation;
}

const CardContent = ({ reservation: { id, session, mosque, spots } }: CardContentProps) => {
  const { t } = useTranslation();
  const { formatDuration, joinDetails } = useFormatter();
  // A gradient's coordinates are not mirrored with the layout.
  const startX = useDirection() === 'rtl' ? 1 : 0;
  const minutesLeft = useClockSelector((now) => getMinutesUntil(session.startsAt, now));
  const prayer = t(`common.prayer.${session.prayer}`);

  return (
    <Touchable
      accessibilityHint={t('mosques.showCodeHint')}
      onPress={() => router.push(`/reservation/${id}`)}
      style={styles.card}
    >
      <Lattice />
      <LinearGradient
        colors={[colors.background, `${colors.background}00`]}
        start={{ x: startX, y: 1 }}
        end={{ x: 1 - startX, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={styles.content}>
        <View style={styles.lines}>
          <AppText variant="overline" color="accentText">
            {t('mosques.nextPrayer')}
          </AppText>
          <AppText variant="title">
            {minutesLeft > 0
              ? t('mosques.startsIn', { prayer, duration: formatDuration(minutesLeft) })
              : t('mosques.hasStarted', { prayer })}
          </AppText>
          <AppText variant="footnote" color="textSecondary" numberOfLines={2}>
            {joinDetails(mosque.name, t('common.spots', { count: spots }))}
          </AppText>
        </View>
        <View style={styles.badge}>
          <Icon name="qr-code" size={sizes.iconLarge} color="buttonLabel" />
        </View>
      </View>
    </Touchable>
  );
};

/** Opens the next reservation's QR code in one tap. Renders nothing when there is none. */
export const NextReservationCard = () => {
  const { data: reservations = [] } = useReservationList();
  const nextId = useClockSelector((now) => findNextReservation(reservations, now)?.id);
  const reservation = reservations.find(({ id }) => id === nextId);

  return (
    reservation && (
      <ThemeScope scheme="dark">
        <CardContent reservation={reservation} />
      </ThemeScope>
    )
  );
};

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  content: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.xl },
  lines: { flex: 1, gap: spacing.xs },
  badge: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.button,
  },
});
