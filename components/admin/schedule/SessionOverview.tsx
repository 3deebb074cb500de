import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FigureMeter } from '@/components/ui/FigureMeter';
import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';
import { isScheduled, type SessionUsage } from '@/lib/schedule';

export type SessionAction = 'edit' | 'cancel' | 'delete';

interface SessionOverviewProps {
  session: PrayerSession;
  usage: SessionUsage;
  onOpenRoster: () => void;
  onAction: (action: SessionAction) => void;
}

/** A session's numbers, and the actions that the server allows on it. */
export const SessionOverview = ({
  session,
  usage,
  onOpenRoster,
  onAction,
}: SessionOverviewProps) => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime, joinDetails } = useFormatter();
  const hasEnded = useClockSelector((now) => hasPassed(session.checkInClosesAt, now));
  const isChangeable = isScheduled(session) && !hasEnded;
  const { bookedSpots, waitlistedSpots, hasReservations } = usage;
  const { capacity } = session;

  return (
    <>
      <Card>
        <View>
          <AppText variant="subheadStrong">
            {joinDetails(formatDate(session.date, 'long'), formatSessionTime(session))}
          </AppText>
          {session.note !== '' && (
            <AppText variant="subhead" color="textSecondary">
              {session.note}
            </AppText>
          )}
        </View>
        {isScheduled(session) ? (
          <FigureMeter
            figure={bookedSpots}
            caption={t(hasEnded ? 'schedule.session.attended' : 'admin.ofCapacity', {
              count: capacity,
            })}
            total={capacity}
            segments={[{ value: bookedSpots, color: 'primary' }]}
          />
        ) : (
          <Chip
            tone="danger"
            icon="close-circle"
            label={t('timetable.cancelled')}
            style={styles.chip}
          />
        )}
        {waitlistedSpots > 0 && (
          <Chip
            tone="accent"
            icon="hourglass"
            label={t('schedule.session.waiting', { count: waitlistedSpots })}
            style={styles.chip}
          />
        )}
      </Card>
      <RowGroup>
        <Row
          leading={<IconTile icon="people" color="green" />}
          title={t('schedule.session.openRoster')}
          onPress={onOpenRoster}
        />
        {isChangeable && (
          <Row
            leading={<IconTile icon="pencil" />}
            title={t('schedule.edit.title')}
            onPress={() => onAction('edit')}
          />
        )}
        {isChangeable && (
          <Row
            leading={<IconTile icon="ban" color="gold" />}
            title={t('schedule.cancel.action')}
            onPress={() => onAction('cancel')}
          />
        )}
        {!hasReservations && (
          <Row
            leading={<IconTile icon="trash" color="red" />}
            title={t('schedule.delete.action')}
            titleColor="danger"
            onPress={() => onAction('delete')}
          />
        )}
      </RowGroup>
      {hasReservations && isChangeable && (
        <AppText variant="footnote" color="textSecondary" style={styles.footnote}>
          {t('errors.SESSION_HAS_RESERVATIONS')}
        </AppText>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start' },
  footnote: { marginTop: -spacing.sm, paddingHorizontal: spacing.xs },
});
