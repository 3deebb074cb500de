import { useCalendars, useLocales } from 'expo-localization';
import { createContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useColorScheme } from 'react-native';

import {
  DEFAULT_LANGUAGE,
  isLanguageCode,
  languages,
  type LanguageCode,
} from '@/constants/locales';
import { useServices } from '@/contexts/ServicesContext';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useRequiredContext } from '@/contexts/useRequiredContext';
import { createI18n } from '@/lib/i18n';
import { savePreferences, type Preferences } from '@/lib/preferences';

interface PreferencesContextValue {
  /** The user's choices, each of which can be `system`. */
  preferences: Preferences;
  language: LanguageCode;
  is24Hour: boolean;
  updatePreferences: (changes: Partial<Preferences>) => void;
}

const PreferencesContext = createContext<PreferencesContextValue | null>(null);

interface PreferencesProviderProps {
  initialPreferences: Preferences;
  children: ReactNode;
}

/** Resolves the preferences against the device, and applies the theme and the language. */
export const PreferencesProvider = ({ initialPreferences, children }: PreferencesProviderProps) => {
  const { localStore, display, crashReporter } = useServices();
  const [preferences, setPreferences] = useState(initialPreferences);
  const deviceScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const deviceLanguages = useLocales().map((locale) => locale.languageCode);
  const isDevice24Hour = useCalendars()[0].uses24hourClock ?? false;

  const scheme = preferences.theme === 'system' ? deviceScheme : preferences.theme;
  const language =
    [preferences.language, ...deviceLanguages].find(isLanguageCode) ?? DEFAULT_LANGUAGE;
  const is24Hour =
    preferences.timeFormat === 'system' ? isDevice24Hour : preferences.timeFormat === '24-hour';
  const i18n = useMemo(() => createI18n(language), [language]);

  useEffect(() => display.setColorScheme(preferences.theme), [display, preferences.theme]);
  useEffect(() => display.setLayoutDirection(languages[language].direction), [display, language]);

  const value = useMemo(() => {
    const updatePreferences = (changes: Partial<Preferences>) => {
      const nextPreferences = { ...preferences, ...changes };
      savePreferences(localStore, nextPreferences).catch(crashReporter.recordError);
      setPreferences(nextPreferences);
    };
    return { preferences, language, is24Hour, updatePreferences };
  }, [preferences, language, is24Hour, localStore, crashReporter]);

  return (
    <PreferencesContext value={value}>
      <I18nextProvider i18n={i18n}>
        <ThemeScope scheme={scheme}>{children}</ThemeScope>
      </I18nextProvider>
    </PreferencesContext>
  );
};

export const usePreferences = (): PreferencesContextValue =>
  useRequiredContext(PreferencesContext, 'PreferencesProvider');
