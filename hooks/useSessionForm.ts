import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormRules } from '@/hooks/useFormRules';
import { getErrorBody, getErrorCode, type ApiErrorCode } from '@/lib/api/errors';
import type { Prayer } from '@/lib/api/schema';
import { parseNumber } from '@/lib/digits';

export interface SessionValues {
  prayer: Prayer;
  date: string;
  localTime: string;
  capacity: string;
  note: string;
}

/** The refusals that concern one field, although the server's error names none. */
const FIELD_BY_ERROR_CODE: Partial<Record<ApiErrorCode, keyof SessionValues>> = {
  CAPACITY_BELOW_BOOKED: 'capacity',
  DUPLICATE_SESSION: 'localTime',
};

export const parseSessionValues = (values: SessionValues) => ({
  ...values,
  capacity: parseNumber(values.capacity),
  note: values.note.trim(),
});

export const useSessionForm = (defaultValues: SessionValues) => {
  const form = useForm({ defaultValues, mode: 'onTouched' });
  const getErrorMessage = useErrorMessage();
  const { showFieldErrors } = useFormRules();

  const getErrorField = (error: unknown) => {
    const code = getErrorCode(error);
    return code && FIELD_BY_ERROR_CODE[code];
  };

  return {
    form,

    /** Shows a failed write under the field that it concerns, if there is one. */
    showError: (error: Error) => {
      // With the keyboard open, the date and the time are scrolled out of view.
      Keyboard.dismiss();
      const fieldName = getErrorField(error);
      if (fieldName) {
        form.setError(fieldName, { message: getErrorMessage(error) });
      }
      showFieldErrors(form, error);
    },

    /** Returns `error` unless `showError` shows it under a field. */
    getFormError: (error: Error | null): Error | null => {
      const fieldNames = Object.keys(getErrorBody(error)?.fields ?? {});
      const isFieldError = getErrorField(error) ?? fieldNames.some((name) => name in defaultValues);
      return isFieldError ? null : error;
    },
  };
};
