import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { usePreferences } from '@/contexts/PreferencesContext';
import { createFormatter, type Formatter } from '@/lib/format';

export const useFormatter = (): Formatter => {
  const { t } = useTranslation();
  const { language, is24Hour } = usePreferences();

  return useMemo(() => createFormatter(t, language, is24Hour), [t, language, is24Hour]);
};
