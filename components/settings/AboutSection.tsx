import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/ui/IconTile';
import { Row } from '@/components/ui/Row';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useServices } from '@/contexts/ServicesContext';

export const AboutSection = () => {
  const { t } = useTranslation();
  const { appVersion } = useServices();

  return (
    <Section title={t('settings.about')}>
      <RowGroup>
        <Row
          leading={<IconTile icon="shield-checkmark" />}
          title={t('settings.privacy.title')}
          onPress={() => router.push('/privacy')}
        />
        <Row
          leading={<IconTile icon="information-circle" color="slate" />}
          title={t('settings.version')}
          value={appVersion}
        />
      </RowGroup>
    </Section>
  );
};
