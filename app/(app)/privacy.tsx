import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { InfoRow } from '@/components/ui/InfoRow';
import { RowGroup } from '@/components/ui/RowGroup';

const TOPICS = [
  { name: 'stored', icon: 'server' },
  { name: 'mosque', icon: 'people' },
  { name: 'location', icon: 'location' },
  { name: 'phone', icon: 'phone-portrait' },
  { name: 'crashes', icon: 'bug' },
  { name: 'deletion', icon: 'trash' },
] as const;

export default function PrivacyScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('settings.privacy.title')} />
      <ScreenScroll>
        <RowGroup>
          {TOPICS.map(({ name, icon }) => (
            <InfoRow
              key={name}
              icon={icon}
              title={t(`settings.privacy.${name}.title`)}
              body={t(`settings.privacy.${name}.body`)}
            />
          ))}
        </RowGroup>
      </ScreenScroll>
    </Screen>
  );
}
