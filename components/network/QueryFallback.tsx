import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/components/network/OfflineBanner';
import { EmptyState } from '@/components/ui/EmptyState';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useIsOffline } from '@/hooks/useIsOffline';

interface QueryFallbackProps {
  query: QueryStatus;
  skeleton: ReactNode;
}

/** What a screen shows while its query has no data: offline, an error, or the skeleton. */
export const QueryFallback = ({ query, skeleton }: QueryFallbackProps) => {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isOffline = useIsOffline();

  if (isOffline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('common.needsConnection')}
        message={t('common.notCached')}
      />
    );
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('common.loadFailed')}
        message={getErrorMessage(query.error)}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    );
  }
  return skeleton;
};
