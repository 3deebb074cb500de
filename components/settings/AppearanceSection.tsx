import { useTranslation } from 'react-i18next';

import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { IconTile } from '@/components/ui/IconTile';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { isLanguageCode, languages } from '@/constants/locales';
import { usePreferences } from '@/contexts/PreferencesContext';

const THEMES = ['system', 'light', 'dark'] as const;
const TIME_FORMATS = ['system', '12-hour', '24-hour'] as const;
const LANGUAGE_OPTIONS = Object.keys(languages)
  .filter(isLanguageCode)
  .map((value) => ({ value, label: languages[value].name }));

export const AppearanceSection = () => {
  const { t } = useTranslation();
  const { preferences, updatePreferences } = usePreferences();

  return (
    <Section title={t('settings.appearance')}>
      <RowGroup>
        <ChoiceRow
          leading={<IconTile icon="contrast" />}
          title={t('settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`settings.option.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => updatePreferences({ theme })}
        />
        <ChoiceRow
          leading={<IconTile icon="language" />}
          title={t('settings.language')}
          options={[{ value: 'system', label: t('settings.option.system') }, ...LANGUAGE_OPTIONS]}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
        <ChoiceRow
          leading={<IconTile icon="time" />}
          title={t('settings.timeFormat')}
          options={TIME_FORMATS.map((value) => ({ value, label: t(`settings.option.${value}`) }))}
          value={preferences.timeFormat}
          onChange={(timeFormat) => updatePreferences({ timeFormat })}
        />
      </RowGroup>
    </Section>
  );
};
