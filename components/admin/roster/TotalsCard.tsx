import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ExportButton } from '@/components/admin/roster/ExportButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FigureMeter } from '@/components/ui/FigureMeter';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { PrayerSession, RosterTotals } from '@/lib/api/schema';

interface FiguresProps {
  totals: RosterTotals;
  /** Until check-in opens, the headline counts reservations. */
  isBeforeCheckIn: boolean;
}

const Figures = ({ totals, isBeforeCheckIn }: FiguresProps) => {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const { capacity, bookedSpots, checkedInSpots, expectedSpots, spotsLeft } = totals;
  const figure = isBeforeCheckIn ? bookedSpots : checkedInSpots;
  const caption = isBeforeCheckIn
    ? t('admin.ofCapacity', { count: capacity })
    : t('door.totals.checkedInOf', { count: bookedSpots });
  // The light scheme's `primary` is too close to its `success` to tell the segments apart.
  const isLight = scheme === 'light';

  return (
    <View style={styles.figures}>
      <FigureMeter
        figure={figure}
        caption={caption}
        total={capacity}
        segments={[
          { value: checkedInSpots, color: 'success' },
          { value: expectedSpots, color: isLight ? 'accent' : 'primary' },
        ]}
      />
      <View style={styles.legend}>
        <AppText variant="footnote" color="success">
          {t('door.totals.inside', { spots: checkedInSpots })}
        </AppText>
        <AppText variant="footnote" color={isLight ? 'accentText' : 'primary'}>
          {t('door.totals.expected', { spots: expectedSpots })}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {t('door.totals.left', { spots: spotsLeft, capacity })}
        </AppText>
      </View>
      {totals.waitlistedSpots > 0 && (
        <AppText variant="footnote" color="textSecondary">
          {t('door.totals.waitlist', { count: totals.waitlistedSpots })}
        </AppText>
      )}
    </View>
  );
};

interface TotalsCardProps extends FiguresProps {
  session: PrayerSession;
  title: string;
  canExport: boolean;
  onChooseSession: () => void;
}

export const TotalsCard = ({
  session,
  title,
  totals,
  isBeforeCheckIn,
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
      <Figures totals={totals} isBeforeCheckIn={isBeforeCheckIn} />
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
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
