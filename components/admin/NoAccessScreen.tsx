import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { navigateBack, ScreenHeader } from '@/components/navigation/ScreenHeader';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';

/** Replaces a staff screen for a user who lacks the role that it needs. */
export const NoAccessScreen = () => {
  const { t } = useTranslation();

  return (
    <Screen>
      <ScreenHeader title={t('schedule.frame.title')} />
      <ScreenScroll>
        <EmptyState
          icon="lock-closed-outline"
          title={t('schedule.frame.noAccessTitle')}
          message={t('schedule.frame.noAccessMessage')}
          action={{ label: t('common.goBack'), onPress: navigateBack }}
        />
      </ScreenScroll>
    </Screen>
  );
};
