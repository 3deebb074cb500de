import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';
import { getZoneLabel } from '@/lib/format';

const PRAYER_COLUMN_WIDTH = 72;
const LAST_COLUMN_MIN_WIDTH = 80;
const MARKER_WIDTH = 3;

interface SessionRowLayoutProps {
  session: PrayerSession;
  /** The line under the prayer's name. */
  detail?: string;
  isGreyed: boolean;
  isHighlighted?: boolean;
  /** The row is disabled without it. */
  onPress?: () => void;
  /** The last column. */
  children: ReactNode;
}

/** The prayer and time columns that the timetable and the administrator's schedule share. */
export const SessionRowLayout = ({
  session,
  detail = session.note,
  isGreyed,
  isHighlighted = false,
  onPress,
  children,
}: SessionRowLayoutProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatTime } = useFormatter();
  const { fontScale } = useWindowDimensions();
  const zoneLabel = getZoneLabel(session);
  const variant = isGreyed ? 'body' : 'headline';
  const color = isGreyed ? 'textSecondary' : 'text';

  return (
    <Touchable
      feedback="fade"
      disabled={!onPress}
      onPress={() => onPress?.()}
      style={[
        styles.row,
        isGreyed && { backgroundColor: colors.surfaceDim },
        isHighlighted && { backgroundColor: colors.accentSoft },
      ]}
    >
      {isHighlighted && <View style={[styles.marker, { backgroundColor: colors.accent }]} />}
      <View style={{ flexGrow: 1, flexBasis: PRAYER_COLUMN_WIDTH * fontScale }}>
        <AppText variant={variant} color={color}>
          {t(`common.prayer.${session.prayer}`)}
        </AppText>
        {detail !== '' && (
          <AppText variant="footnote" color="textSecondary" numberOfLines={3}>
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.time}>
        <AppText
          variant={variant}
          color={color}
          style={session.status === 'cancelled' && styles.cancelled}
        >
          {formatTime(session.localTime)}
        </AppText>
        {zoneLabel && (
          <AppText variant="caption" color="textSecondary">
            {zoneLabel}
          </AppText>
        )}
      </View>
      <View style={styles.lastColumn}>{children}</View>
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
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  marker: { position: 'absolute', start: 0, top: 0, bottom: 0, width: MARKER_WIDTH },
  time: { alignItems: 'flex-end' },
  cancelled: { textDecorationLine: 'line-through' },
  lastColumn: {
    marginStart: 'auto',
    minWidth: LAST_COLUMN_MIN_WIDTH,
    alignItems: 'flex-end',
    gap: spacing.xs,
  },
});
