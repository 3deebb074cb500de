import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { languages } from '@/constants/locales';
import { usePreferences } from '@/contexts/PreferencesContext';
import { createFormatter, type Formatter } from '@/lib/format';

export const useFormatter = (): Formatter => {
  const { i18n } = useTranslation();
  const { language, is24Hour } = usePreferences();

  return useMemo(
    () => createFormatter(i18n, languages[language].dateLocale, is24Hour),
    [i18n, language, is24Hour],
  );
};
