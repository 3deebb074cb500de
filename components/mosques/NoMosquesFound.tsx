import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';

interface NoMosquesFoundProps {
  isSearching: boolean;
  onClearSearch: () => void;
}

export const NoMosquesFound = ({ isSearching, onClearSearch }: NoMosquesFoundProps) => {
  const { t } = useTranslation();

  return isSearching ? (
    <EmptyState
      icon="search"
      title={t('mosques.emptyTitle')}
      message={t('mosques.noMatchMessage')}
      action={{ label: t('mosques.showAll'), onPress: onClearSearch }}
    />
  ) : (
    <EmptyState
      icon="moon-outline"
      title={t('mosques.emptyTitle')}
      message={t('mosques.noMosquesMessage')}
      action={{ label: t('mosques.register'), onPress: () => router.push('/register-mosque') }}
    />
  );
};
