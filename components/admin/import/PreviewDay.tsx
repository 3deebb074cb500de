import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OUTCOME_TONES } from '@/components/admin/import/OutcomeCounts';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { tones } from '@/constants/colors';
import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { PreviewSession } from '@/lib/api/schema';

interface PreviewDayProps {
  date: string;
  sessions: PreviewSession[];
}

export const PreviewDay = ({ date, sessions }: PreviewDayProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatDate, formatTime } = useFormatter();

  const getOutcomeLabel = ({ outcome, previousLocalTime, isPast }: PreviewSession): string => {
    if (previousLocalTime) {
      return t('import.preview.previousTime', { time: formatTime(previousLocalTime) });
    }
    return isPast ? t('import.preview.passed') : t(`import.outcome.${outcome}`);
  };
  const explanations = new Set(
    sessions.flatMap(({ skipReason, prayer }) =>
      skipReason && skipReason !== 'in_past'
        ? t(`import.skipReason.${skipReason}`, { prayer: t(`common.prayer.${prayer}`) })
        : [],
    ),
  );

  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="subheadStrong" style={styles.inset}>
        {formatDate(date, 'long')}
      </AppText>
      <View style={styles.cells}>
        {sessions.map((session) => {
          const { foreground, background } = tones[OUTCOME_TONES[session.outcome]];
          return (
            <View
              key={`${session.prayer} ${session.localTime}`}
              accessible
              style={[styles.cell, { backgroundColor: colors[background] }]}
            >
              <AppText variant="caption">{t(`common.prayer.${session.prayer}`)}</AppText>
              <AppText variant="subheadStrong">{formatTime(session.localTime)}</AppText>
              <AppText variant="caption" color={foreground}>
                {getOutcomeLabel(session)}
              </AppText>
            </View>
          );
        })}
      </View>
      {[...explanations].map((explanation) => (
        <AppText key={explanation} variant="footnote" color="textSecondary" style={styles.inset}>
          {explanation}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  inset: { paddingHorizontal: spacing.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  cell: {
    minWidth: '32%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.tile,
  },
});
