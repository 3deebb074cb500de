import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MosqueStatusChip } from '@/components/mosques/MosqueStatusChip';
import { MosqueTile } from '@/components/mosques/MosqueTile';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/Chip';
import { Meter } from '@/components/ui/Meter';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { ManagedMosque, PrayerSession } from '@/lib/api/schema';

const BUTTON_MIN_WIDTH = 110;

interface SessionCountProps {
  session: PrayerSession;
  today: string;
}

const SessionCount = ({ session, today }: SessionCountProps) => {
  const { t } = useTranslation();
  const { formatRelativeDate, formatSessionTime, joinDetails } = useFormatter();
  const { capacity, spotsLeft } = session;
  const bookedSpots = capacity - spotsLeft;

  return (
    <View accessible style={styles.count}>
      <AppText variant="subheadStrong">
        {joinDetails(
          t(`common.prayer.${session.prayer}`),
          `${formatRelativeDate(session.date, today, 'short')} ${formatSessionTime(session)}`,
        )}
      </AppText>
      <View style={styles.figure}>
        <AppText variant="figure">{bookedSpots}</AppText>
        <AppText variant="subhead" color="textSecondary">
          {t('admin.ofCapacity', { count: capacity })}
        </AppText>
      </View>
      <Meter
        total={capacity}
        segments={[{ value: bookedSpots, color: 'primary' }]}
        style={styles.meter}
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
          <View style={styles.buttons}>
            {role !== 'volunteer' && (
              <Button
                variant={currentSession ? 'tonal' : 'filled'}
                isCompact
                icon="calendar-outline"
                label={t(currentSession ? 'admin.schedule' : 'admin.addTimes')}
                onPress={() => router.push(`/admin/${id}?tab=schedule`)}
                style={styles.button}
              />
            )}
            {currentSession && (
              <Button
                isCompact
                icon="people-outline"
                label={t('admin.roster')}
                onPress={() => router.push(`/admin/${id}?tab=roster`)}
                style={styles.button}
              />
            )}
          </View>
        </View>
      </RowGroup>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.lg },
  body: { gap: spacing.lg, padding: spacing.lg },
  count: { gap: spacing.xs },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  meter: { height: spacing.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, flexBasis: BUTTON_MIN_WIDTH },
});
