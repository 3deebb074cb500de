import { ar as arDateLocale } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import { ar } from '@/constants/locales/ar';
import { en } from '@/constants/locales/en';

/** `name` is the language's own name, which is never translated. */
export const languages = {
  en: { name: 'English', translation: en, dateLocale: enGB },
  ar: { name: 'العربية', translation: ar, dateLocale: arDateLocale },
};

export type LanguageCode = keyof typeof languages;

export const DEFAULT_LANGUAGE: LanguageCode = 'en';

export const isLanguageCode = (code: unknown): code is LanguageCode =>
  typeof code === 'string' && Object.hasOwn(languages, code);
