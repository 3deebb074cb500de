// Hermes has no Intl.PluralRules, which i18next reads when it initializes.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import { languages, type LanguageCode } from '@/constants/locales';
import { isolateText } from '@/lib/bidi';

export const createI18n = (language: LanguageCode): i18n => {
  const { translation, direction } = languages[language];
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: { [language]: { translation } },
    initAsync: false,
    // React Native renders no markup, so a value only needs protection from reordering.
    interpolation: { escape: (value) => isolateText(value, direction) },
  });
  return instance;
};
