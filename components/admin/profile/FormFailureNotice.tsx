import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { Notice } from '@/components/ui/Notice';
import { getErrorBody } from '@/lib/api/errors';

interface FormFailureNoticeProps {
  error: Error | null;
}

/** Says in the footer why a long form was not saved, since the invalid field may be out of view. */
export const FormFailureNotice = ({ error }: FormFailureNoticeProps) => {
  const { t } = useTranslation();
  const { errors, isSubmitted } = useFormState();
  const invalidCount = Object.keys(errors).length;

  return isSubmitted && invalidCount > 0 ? (
    <Notice
      isAlert
      tone="danger"
      icon="alert-circle"
      message={t('profile.invalidFields', { count: invalidCount })}
    />
  ) : (
    <ErrorNotice error={getErrorBody(error)?.fields ? null : error} />
  );
};
