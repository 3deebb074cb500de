import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { toImportedSessions, type ImportSettings } from '@/components/admin/import/importSettings';
import { OutcomeCounts } from '@/components/admin/import/OutcomeCounts';
import { countOutcome, countWrites, groupByWeek } from '@/components/admin/import/previewWeeks';
import { RowErrors } from '@/components/admin/import/RowErrors';
import { WeekPager } from '@/components/admin/import/WeekPager';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { QueryFallback } from '@/components/network/QueryFallback';
import { WriteButton } from '@/components/network/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import {
  useImportTimetable,
  useTimetablePreview,
  type TimetableUpload,
} from '@/hooks/useTimetableImport';
import { isUnanswered } from '@/lib/api/errors';
import type { TimetableImportResult } from '@/lib/api/schema';
import type { PreviewOptions } from '@/lib/api/timetableImport';

const SKELETON_HEIGHTS = [76, 44, 180, 180];

interface PreviewStepProps {
  upload: TimetableUpload;
  options: PreviewOptions;
  settings: ImportSettings;
  onImported: (result: TimetableImportResult) => void;
}

export const PreviewStep = ({ upload, options, settings, onImported }: PreviewStepProps) => {
  const { t } = useTranslation();
  const query = useTimetablePreview(upload, options);
  const importMutation = useImportTimetable(upload.mosqueId, onImported);
  const weeks = useMemo(() => groupByWeek(query.data?.sessions ?? []), [query.data]);

  if (!query.data) {
    const skeleton = (
      <Skeleton>
        {SKELETON_HEIGHTS.map((height, index) => (
          <SkeletonBlock key={index} height={height} radius={radii.card} />
        ))}
      </Skeleton>
    );
    return (
      <ScreenScroll>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScreenScroll>
    );
  }

  const { sessions, rowErrors, middayOverlapCount } = query.data;
  const writeCount = countWrites(sessions);
  const footer = (
    <>
      {isUnanswered(importMutation.error) ? (
        <Notice isAlert tone="accent" icon="help-circle" message={t('import.preview.unanswered')} />
      ) : (
        <ErrorNotice error={importMutation.error} />
      )}
      {!importMutation.error && countOutcome(sessions, 'changed') > 0 && (
        <AppText variant="footnote" color="textSecondary" isCentered>
          {t('import.preview.holdersNotified')}
        </AppText>
      )}
      <WriteButton
        label={
          writeCount > 0
            ? t('import.preview.submit', { count: writeCount })
            : t('import.preview.nothingToImport')
        }
        isDisabled={writeCount === 0}
        isLoading={importMutation.isPending}
        onPress={() => importMutation.mutate(toImportedSessions(settings, sessions))}
      />
    </>
  );

  return (
    <ScreenScroll footer={footer}>
      <OutcomeCounts getCount={(outcome) => countOutcome(sessions, outcome)} />
      {writeCount === 0 && (
        <Notice
          message={t(
            sessions.every(({ isPast }) => isPast)
              ? 'import.preview.allPassed'
              : 'import.preview.noChanges',
          )}
        />
      )}
      {middayOverlapCount > 0 && (
        <Notice
          tone="accent"
          icon="alert-circle"
          message={t('import.preview.middayOverlap', { count: middayOverlapCount })}
        />
      )}
      <RowErrors rowErrors={rowErrors} />
      <WeekPager weeks={weeks} />
    </ScreenScroll>
  );
};
