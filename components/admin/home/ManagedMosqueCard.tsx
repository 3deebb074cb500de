import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MosqueStatusChip } from '@/components/mosques/MosqueStatusChip';
import { MosqueTile } from '@/components/mosques/MosqueTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ButtonRow, buttonRowStyles } from '@/components/ui/ButtonRow';
import { ChipRow } from '@/components/ui/Chip';
import { FigureMeter } from '@/components/ui/FigureMeter';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { ManagedMosque, PrayerSession } from '@/lib/api/schema';
import { getBookedSpots } from '@/lib/schedule';

interface SessionCountProps {
  session: PrayerSession;
  today: string;
}

const SessionCount = ({ session, today }: SessionCountProps) => {
  const { t } = useTranslation();
  const { formatSessionTitle } = useFormatter();
  const bookedSpots = getBookedSpots(session);

  return (
    <View style={styles.count}>
      <AppText variant="subheadStrong">{formatSessionTitle(session, today)}</AppText>
      <FigureMeter
        figure={bookedSpots}
        caption={t('admin.ofCapacity', { count: session.capacity })}
        total={session.capacity}
        segments={[{ value: bookedSpots, color: 'primary' }]}
      />
    </View>
  );
};

interface ManagedMosqueCardProps {
  mosque: ManagedMosque;
}

export const ManagedMosqueCard = ({ mosque }: ManagedMosqueCardProps) => {
  const { t } = useTranslation();
  const { joinDetails } = useFormatter();
  const { id, name, role, status, currentSession } = mosque;

  const openRoster = (session: PrayerSession) => {
    // A volunteer can open only today's sessions.
    const isAccessible = role !== 'volunteer' || session.date <= mosque.today;
    router.push(`/admin/${id}?tab=roster${isAccessible ? `&sessionId=${session.id}` : ''}`);
  };

  return (
    <View style={styles.card}>
      <RowGroup>
        <Row
          leading={<MosqueTile />}
          title={name}
          subtitle={joinDetails(mosque.area, t(`admin.role.${role}`))}
          onPress={() => router.push(`/admin/${id}`)}
        >
          {status !== 'approved' && (
            <ChipRow>
              <MosqueStatusChip status={status} />
            </ChipRow>
          )}
        </Row>
        <View style={styles.body}>
          {currentSession ? (
            <SessionCount session={currentSession} today={mosque.today} />
          ) : (
            <AppText variant="subhead" color="textSecondary">
              {t('admin.noSessions')}
            </AppText>
          )}
          <ButtonRow>
            {role !== 'volunteer' && (
              <Button
                variant={currentSession ? 'tonal' : 'filled'}
                isCompact
                icon="calendar-outline"
                label={t(currentSession ? 'admin.schedule' : 'admin.addTimes')}
                onPress={() => router.push(`/admin/${id}?tab=schedule`)}
                style={buttonRowStyles.other}
              />
            )}
            {currentSession && (
              <Button
                isCompact
                icon="people-outline"
                label={t('admin.roster')}
                onPress={() => openRoster(currentSession)}
                style={buttonRowStyles.other}
              />
            )}
          </ButtonRow>
        </View>
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  body: { gap: spacing.lg, padding: spacing.lg },
  count: { gap: spacing.xs },
});
