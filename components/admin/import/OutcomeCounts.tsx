import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { tones, type Tone } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import type { ImportOutcome } from '@/lib/api/schema';

const OUTCOMES: ImportOutcome[] = ['new', 'changed', 'unchanged', 'skipped'];

export const OUTCOME_TONES: Record<ImportOutcome, Tone> = {
  new: 'success',
  changed: 'accent',
  unchanged: 'primary',
  skipped: 'neutral',
};

interface OutcomeCountsProps {
  getCount: (outcome: ImportOutcome) => number;
}

export const OutcomeCounts = ({ getCount }: OutcomeCountsProps) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      {OUTCOMES.map((outcome) => {
        const total = getCount(outcome);
        return (
          <View
            key={outcome}
            accessible
            role="group"
            aria-label={t(`import.outcomeTotal.${outcome}`, { total })}
            style={styles.count}
          >
            <AppText variant="title" color={tones[OUTCOME_TONES[outcome]].foreground}>
              {total}
            </AppText>
            <AppText variant="caption" color="textSecondary">
              {t(`import.outcome.${outcome}`)}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, padding: spacing.lg },
  count: { flexGrow: 1, alignItems: 'center' },
});
