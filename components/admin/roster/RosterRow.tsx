import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RowCheckInButton } from '@/components/admin/roster/RowCheckInButton';
import { StatusChip } from '@/components/reservations/StatusChip';
import { AppText } from '@/components/ui/AppText';
import { Avatar } from '@/components/ui/Avatar';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Tile } from '@/components/ui/Tile';
import { radii } from '@/constants/theme';
import { useDoorText } from '@/hooks/useDoorText';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession, RosterEntry } from '@/lib/api/schema';
import { canStillCheckIn, type DoorState } from '@/lib/doorSessions';
import { formatCheckInCode } from '@/lib/format';

/** Below this window width, in units of the text size, the name needs the avatar's room. */
const MIN_WIDTH_FOR_AVATAR = 350;

interface RosterRowProps {
  entry: RosterEntry;
  session: PrayerSession;
  doorState: DoorState;
  /** Tells apart the people whom a search finds under one name. */
  isCodeShown: boolean;
  onRemove: (walkIn: RosterEntry) => void;
}

export const RosterRow = memo(function RosterRow({
  entry,
  session,
  doorState,
  isCodeShown,
  onRemove,
}: RosterRowProps) {
  const { t } = useTranslation();
  const { formatSessionTime, joinDetails } = useFormatter();
  const { formatEntryName } = useDoorText();
  const { width, fontScale } = useWindowDimensions();

  const { status, displayName, checkInCode, checkedInLocalTime, attendeeNote, isWalkIn } = entry;
  const name = formatEntryName(entry);
  const spots = t('common.spots', { count: entry.spots });
  const isExpected = status === 'reserved' && canStillCheckIn(doorState);
  const checkedInTime = status === 'checked_in' && checkedInLocalTime;

  const avatar = displayName ? (
    <Avatar name={displayName} />
  ) : (
    <Tile style={styles.unnamedAvatar}>
      <Icon name={isWalkIn ? 'walk' : 'person'} />
    </Tile>
  );

  const renderAction = () => {
    if (isExpected && checkInCode) {
      return (
        <RowCheckInButton
          sessionId={session.id}
          code={checkInCode}
          name={name}
          isDisabled={doorState === 'early'}
          style={styles.action}
        />
      );
    }
    if (isWalkIn && doorState === 'open') {
      return (
        <IconButton
          icon="trash-outline"
          label={t('door.walkIn.removeLabel', { name, spots })}
          fill="surface"
          onPress={() => onRemove(entry)}
        />
      );
    }
    return <StatusChip status={status} style={styles.action} />;
  };

  return (
    <Row
      title={name}
      subtitle={joinDetails(
        spots,
        isWalkIn && displayName && t('door.walkIn.label'),
        isExpected && t('common.status.reserved'),
        checkedInTime && formatSessionTime(session, checkedInTime),
      )}
      leading={width / fontScale >= MIN_WIDTH_FOR_AVATAR && avatar}
      trailing={renderAction()}
    >
      {isCodeShown && checkInCode && (
        <AppText variant="footnoteStrong" color="textSecondary">
          {formatCheckInCode(checkInCode)}
        </AppText>
      )}
      {attendeeNote !== '' && <AppText variant="footnote">{attendeeNote}</AppText>}
    </Row>
  );
});

const styles = StyleSheet.create({
  unnamedAvatar: { borderRadius: radii.round },
  action: { maxWidth: '45%' },
});
