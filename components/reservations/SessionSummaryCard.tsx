import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { spacing } from '@/constants/theme';
import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession } from '@/lib/api/schema';

interface SessionSummaryCardProps {
  mosqueName: string;
  session: PrayerSession;
}

export const SessionSummaryCard = ({ mosqueName, session }: SessionSummaryCardProps) => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime } = useFormatter();

  return (
    <Card>
      <View style={styles.names}>
        <AppText variant="footnote" color="textSecondary">
          {mosqueName}
        </AppText>
        <AppText variant="titleLarge">{t(`common.prayer.${session.prayer}`)}</AppText>
        {session.note !== '' && (
          <AppText variant="subhead" color="textSecondary">
            {session.note}
          </AppText>
        )}
      </View>
      <View style={styles.facts}>
        <View style={styles.fact}>
          <Icon name="calendar-outline" color="accentText" />
          <AppText variant="subhead">{formatDate(session.date, 'medium')}</AppText>
        </View>
        <View style={styles.fact}>
          <Icon name="time-outline" color="accentText" />
          <AppText variant="subhead">{formatSessionTime(session)}</AppText>
        </View>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  names: { gap: spacing.xs },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl, rowGap: spacing.sm },
  fact: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
