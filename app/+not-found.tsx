import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';

export default function NotFoundScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenScroll contentContainerStyle={{ justifyContent: 'center' }}>
        <EmptyState
          icon="compass-outline"
          title={t('common.notFoundTitle')}
          message={t('common.notFoundMessage')}
          action={{ label: t('common.findMosque'), onPress: () => router.replace('/') }}
        />
      </ScreenScroll>
    </Screen>
  );
}
