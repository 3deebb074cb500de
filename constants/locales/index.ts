import { ar as arDateLocale } from 'date-fns/locale/ar';
import { enGB } from 'date-fns/locale/en-GB';

import { ar } from '@/constants/locales/ar';
import { en } from '@/constants/locales/en';

/**
 * `name` is the language's own name, which is never translated. `direction` replaces `i18n.dir()`,
 * which throws and catches an error on each call where `Intl.Locale` is missing, as in Hermes.
 */
export const languages = {
  en: { name: 'English', translation: en, dateLocale: enGB, direction: 'ltr' },
  ar: { name: 'العربية', translation: ar, dateLocale: arDateLocale, direction: 'rtl' },
} as const;

export type LanguageCode = keyof typeof languages;

export const DEFAULT_LANGUAGE: LanguageCode = 'en';

export const isLanguageCode = (code: unknown): code is LanguageCode =>
  typeof code === 'string' && Object.hasOwn(languages, code);
