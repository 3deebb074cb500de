import { useTranslation } from 'react-i18next';

import { OutcomeCounts } from '@/components/admin/import/OutcomeCounts';
import { navigateBack, ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { TimetableImportResult } from '@/lib/api/schema';

interface ImportResultProps {
  mosqueName: string;
  result: TimetableImportResult;
}

export const ImportResult = ({ mosqueName, result }: ImportResultProps) => {
  const { t } = useTranslation();
  useAnnouncement(t('import.result.title'));
  const counts = {
    new: result.createdCount,
    changed: result.changedCount,
    unchanged: result.unchangedCount,
    skipped: result.skippedCount,
  };

  return (
    <>
      <ScreenHeader title={t('import.title')} subtitle={mosqueName} />
      <ScreenScroll footer={<Button label={t('common.done')} onPress={navigateBack} />}>
        <EmptyState
          icon="checkmark"
          title={t('import.result.title')}
          message={t('import.result.message')}
        />
        <OutcomeCounts getCount={(outcome) => counts[outcome]} />
      </ScreenScroll>
    </>
  );
};
