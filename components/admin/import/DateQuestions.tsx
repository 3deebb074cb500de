import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateFields, type DateFieldName } from '@/components/admin/import/DateFields';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { WriteButton } from '@/components/network/WriteButton';
import { Notice } from '@/components/ui/Notice';
import type { PreviewOptions } from '@/lib/api/timetableImport';

interface DateQuestionsProps {
  names: DateFieldName[];
  onSubmit: (answers: PreviewOptions) => void;
}

export const DateQuestions = ({ names, onSubmit }: DateQuestionsProps) => {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<PreviewOptions>({});

  return (
    <ScreenScroll
      footer={
        <WriteButton
          label={t('common.continue')}
          isDisabled={names.some((name) => answers[name] === undefined)}
          onPress={() => onSubmit(answers)}
        />
      }
    >
      <Notice
        tone="primary"
        icon="help-circle"
        title={t('import.dates.questionTitle')}
        message={t('import.dates.questionMessage')}
      />
      <DateFields
        names={names}
        values={answers}
        onChange={(changes) => setAnswers({ ...answers, ...changes })}
      />
    </ScreenScroll>
  );
};
