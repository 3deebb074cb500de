import type { FieldValues, Path, UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorBody } from '@/lib/api/errors';
import { parseNumber } from '@/lib/digits';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface NumberLimits {
  minimum: number;
  maximum: number;
}

/** react-hook-form rules for text inputs. Pass them the generated `LIMITS` of the request. */
export const useFormRules = () => {
  const { t } = useTranslation();

  const createNumberRules = ({ minimum, maximum }: NumberLimits, isInteger: boolean) => ({
    validate: (text: string) => {
      const value = parseNumber(text);
      const isValid =
        value >= minimum && value <= maximum && (!isInteger || Number.isInteger(value));
      const messageKey = isInteger ? 'errors.field.integerRange' : 'errors.field.numberRange';
      return isValid || t(messageKey, { minimum, maximum });
    },
  });

  return {
    emailRules: {
      validate: (text: string) => EMAIL_PATTERN.test(text.trim()) || t('errors.field.email'),
    },

    createTextRules: ({ minLength = 0 }: TextLimits) => ({
      validate: (text: string) => {
        const { length } = text.trim();
        return (
          length >= minLength || t(length ? 'errors.field.too_short' : 'errors.field.required')
        );
      },
    }),

    createIntegerRules: (limits: NumberLimits) => createNumberRules(limits, true),

    createDecimalRules: (limits: NumberLimits) => createNumberRules(limits, false),

    /** Shows the server's field errors under the form's fields of the same names. */
    showFieldErrors: <Values extends FieldValues>(form: UseFormReturn<Values>, error: unknown) => {
      for (const [name, reason] of Object.entries(getErrorBody(error)?.fields ?? {})) {
        if (name in form.getValues()) {
          form.setError(name as Path<Values>, { message: t(`errors.field.${reason}`) });
        }
      }
    },
  };
};
