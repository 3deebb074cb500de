import { useTranslation } from 'react-i18next';

import { DATE_FIELD_NAMES } from '@/components/admin/import/DateFields';
import { DateQuestions } from '@/components/admin/import/DateQuestions';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import type { QueryStatus } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { getErrorBody } from '@/lib/api/errors';
import type { PreviewOptions } from '@/lib/api/timetableImport';

interface ReadingFallbackProps {
  query: QueryStatus;
  onChangeOptions: (changes: PreviewOptions) => void;
  onChooseAnotherFile: () => void;
}

/** What the columns step shows until the server has read the file. */
export const ReadingFallback = ({
  query,
  onChangeOptions,
  onChooseAnotherFile,
}: ReadingFallbackProps) => {
  const { t } = useTranslation();
  const { fields = {}, fileError } = getErrorBody(query.error) ?? {};
  const missingNames = DATE_FIELD_NAMES.filter((name) => fields[name] === 'required');

  if (missingNames.length > 0) {
    return <DateQuestions names={missingNames} onSubmit={onChangeOptions} />;
  }
  return (
    <ScreenScroll>
      {fileError ? (
        <EmptyState
          icon="alert-circle-outline"
          title={t(`import.fileError.${fileError}.title`)}
          message={t(`import.fileError.${fileError}.message`)}
          action={{ label: t('import.file.chooseAnother'), onPress: onChooseAnotherFile }}
        />
      ) : (
        <QueryFallback query={query} skeleton={<SkeletonRows hasTile={false} />} />
      )}
    </ScreenScroll>
  );
};
