import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/admin/roster/ExportButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Meter } from '@/components/ui/Meter';
import { SkeletonBlock } from '@/components/ui/Skeleton';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import type { PrayerSession, RosterTotals } from '@/lib/api/schema';

const FIGURES_HEIGHT = 92;

interface FiguresProps {
  totals: RosterTotals;
}

const Figures = ({ totals }: FiguresProps) => {
  const { t } = useTranslation();
  const { capacity, bookedSpots, checkedInSpots, expectedSpots, spotsLeft } = totals;

  return (
    <View style={styles.figures}>
      <View
        accessible
        aria-label={t('door.totals.summary', { checkedIn: checkedInSpots, count: bookedSpots })}
        style={styles.headline}
      >
        <AppText variant="figure">{checkedInSpots}</AppText>
        <AppText variant="subhead" color="textSecondary" style={styles.shrink}>
          {t('door.totals.checkedInOf', { count: bookedSpots })}
        </AppText>
      </View>
      <Meter
        total={capacity}
        segments={[
          { value: checkedInSpots, color: 'success' },
          { value: expectedSpots, color: 'primary' },
        ]}
        style={styles.meter}
      />
      <View style={styles.legend}>
        <AppText variant="footnote" color="success">
          {t('door.totals.inside', { spots: checkedInSpots })}
        </AppText>
        <AppText variant="footnote" color="primary">
          {t('door.totals.expected', { spots: expectedSpots })}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('door.totals.left', { spots: spotsLeft, capacity })}
        </AppText>
      </View>
      {totals.waitlistedSpots > 0 && (
        <AppText variant="footnote" color="accentText">
          {t('door.totals.waitlist', { count: totals.waitlistedSpots })}
        </AppText>
      )}
    </View>
  );
};

interface TotalsCardProps {
  session: PrayerSession;
  title: string;
  /** Undefined until the first poll. */
  totals: RosterTotals | undefined;
  canExport: boolean;
  onChooseSession: () => void;
}

export const TotalsCard = ({
  session,
  title,
  totals,
  canExport,
  onChooseSession,
}: TotalsCardProps) => {
  const { t } = useTranslation();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          aria-label={t('door.chooser.open', { session: title })}
          onPress={() => onChooseSession()}
          style={styles.chooser}
        >
          <AppText variant="subheadStrong" style={styles.shrink}>
            {title}
          </AppText>
          <Icon name="chevron-down" color="textSecondary" />
        </Touchable>
        {canExport && <ExportButton session={session} />}
      </View>
      {totals ? <Figures totals={totals} /> : <SkeletonBlock height={FIGURES_HEIGHT} />}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: spacing.xs, paddingBottom: spacing.lg },
  header: { flexDirection: 'row', justifyContent: 'space-between', marginEnd: -spacing.md },
  chooser: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  shrink: { flexShrink: 1 },
  figures: { gap: spacing.sm, marginTop: -spacing.xs },
  headline: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  meter: { height: spacing.sm },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
