import { useTranslation } from 'react-i18next';

import { DEFAULT_LANGUAGE, isLanguageCode, languages } from '@/constants/locales';
import type { Direction } from '@/lib/bidi';

export const useDirection = (): Direction => {
  const { language } = useTranslation().i18n;
  return languages[isLanguageCode(language) ? language : DEFAULT_LANGUAGE].direction;
};
