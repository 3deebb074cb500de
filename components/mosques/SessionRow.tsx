import { router, type Href } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SessionAvailability } from '@/components/mosques/SessionAvailability';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { MosqueStatus, TimetableSession } from '@/lib/api/schema';
import { getZoneLabel } from '@/lib/format';
import { getSessionState, type SessionState } from '@/lib/timetable';

const AVAILABILITY_MIN_WIDTH = 80;
const MARKER_WIDTH = 3;

const getHref = (session: TimetableSession, state: SessionState): Href | null => {
  if (state === 'reserved' || state === 'waitlisted') {
    return `/reservation/${session.groupReservation?.id}`;
  }
  if (state === 'available' || state === 'waitlistOpen') {
    return `/reserve?mosqueId=${session.mosqueId}&sessionId=${session.id}`;
  }
  return null;
};

interface SessionRowProps {
  session: TimetableSession;
  mosqueStatus: MosqueStatus;
}

export const SessionRow = ({ session, mosqueStatus }: SessionRowProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const state = useClockSelector((now) => getSessionState(session, mosqueStatus, now));
  const href = getHref(session, state);
  const isReserved = state === 'reserved';
  const isGreyed = !isReserved && state !== 'available';
  const zoneLabel = getZoneLabel(session);
  const detail =
    state === 'groupHeld' && session.groupReservation
      ? t('timetable.bookedFor', { time: formatTime(session.groupReservation.localTime) })
      : session.note;
  const textProps = isGreyed
    ? ({ variant: 'body', color: 'textSecondary' } as const)
    : ({ variant: 'headline', color: 'text' } as const);

  return (
    <Touchable
      feedback="fade"
      disabled={href === null}
      onPress={() => href && router.push(href)}
      style={[
        styles.row,
        isGreyed && { backgroundColor: colors.surfaceDim },
        isReserved && { backgroundColor: colors.accentSoft },
      ]}
    >
      {isReserved && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
      <View style={styles.prayer}>
        <AppText {...textProps}>{t(`common.prayer.${session.prayer}`)}</AppText>
        {detail !== '' && (
          <AppText variant="footnote" color="textSecondary">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.time}>
        <AppText {...textProps} style={state === 'cancelled' && styles.cancelled}>
          {formatTime(session.localTime)}
        </AppText>
        {zoneLabel && (
          <AppText variant="caption" color="textSecondary">
            {zoneLabel}
          </AppText>
        )}
      </View>
      <View style={styles.availability}>
        <SessionAvailability session={session} state={state} />
      </View>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row + spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  marker: { position: 'absolute', start: 0, top: 0, bottom: 0, width: MARKER_WIDTH },
  prayer: { flexGrow: 1, flexBasis: '28%' },
  time: { alignItems: 'flex-end' },
  cancelled: { textDecorationLine: 'line-through' },
  availability: { minWidth: AVAILABILITY_MIN_WIDTH, alignItems: 'flex-end', gap: spacing.xs },
});
