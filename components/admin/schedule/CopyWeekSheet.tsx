import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ConfirmPanel } from '@/components/network/ConfirmSheet';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import type { ColorName } from '@/constants/colors';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatWeek } from '@/hooks/useFormatWeek';
import { useCopyWeek } from '@/hooks/useSchedule';
import type { SessionBatchResult } from '@/lib/api/schema';
import { addWeeks } from '@/lib/schedule';

interface FigureProps {
  value: string | number;
  label: string;
  variant: 'figure' | 'headline';
  color?: ColorName;
}

const Figure = ({ value, label, variant, color }: FigureProps) => (
  <View accessible style={styles.figure}>
    <AppText variant="overline" color="textSecondary" isCentered>
      {label}
    </AppText>
    <AppText variant={variant} color={color} isCentered>
      {value}
    </AppText>
  </View>
);

const CopySummary = ({ createdCount, skippedCount }: SessionBatchResult) => {
  const { t } = useTranslation();
  useAnnouncement(t('schedule.add.saved', { count: createdCount }));

  return (
    <>
      <Card style={styles.figures}>
        <Figure
          variant="figure"
          color="success"
          label={t('schedule.copy.created')}
          value={createdCount}
        />
        <Figure
          variant="figure"
          color="textSecondary"
          label={t('schedule.copy.skipped')}
          value={skippedCount}
        />
      </Card>
      {skippedCount > 0 && <Notice message={t('schedule.copy.skippedReasons')} />}
    </>
  );
};

interface CopyWeekSheetProps {
  mosqueId: string;
  sourceWeekStart: string;
  onShowWeek: (weekStart: string) => void;
  onClose: () => void;
}

export const CopyWeekSheet = ({
  mosqueId,
  sourceWeekStart,
  onShowWeek,
  onClose,
}: CopyWeekSheetProps) => {
  const { t } = useTranslation();
  const formatWeek = useFormatWeek();
  const copy = useCopyWeek(mosqueId, sourceWeekStart);
  const targetWeekStart = addWeeks(sourceWeekStart, 1);
  const resultTitle = t(copy.data?.createdCount ? 'schedule.copy.saved' : 'schedule.copy.none');

  return (
    <Sheet title={copy.data ? resultTitle : t('schedule.copy.action')} onClose={onClose}>
      {copy.data ? (
        <>
          <CopySummary {...copy.data} />
          <Button
            label={t('schedule.copy.showWeek', { week: formatWeek(targetWeekStart) })}
            onPress={() => onShowWeek(targetWeekStart)}
          />
        </>
      ) : (
        <>
          <Card style={styles.figures}>
            <Figure
              variant="headline"
              label={t('schedule.copy.from')}
              value={formatWeek(sourceWeekStart)}
            />
            <Icon name="arrow-forward" color="accentText" />
            <Figure
              variant="headline"
              label={t('schedule.copy.to')}
              value={formatWeek(targetWeekStart)}
            />
          </Card>
          <ConfirmPanel
            isDestructive={false}
            message={t('schedule.copy.message')}
            confirmLabel={t('schedule.copy.submit')}
            mutation={copy}
            onConfirm={() => copy.mutate()}
            onClose={onClose}
          />
        </>
      )}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.md },
  figure: { flex: 1, gap: spacing.xs },
});
