import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useIsOffline } from '@/hooks/useIsOffline';

export interface QueryStatus {
  error: Error | null;
  /** Zero when the query has never loaded. */
  dataUpdatedAt: number;
  isFetching: boolean;
  refetch: () => Promise<unknown>;
}

interface OfflineBannerProps {
  query: QueryStatus;
}

/** Marks cached data that could not be refreshed, with the time at which it was loaded. */
export const OfflineBanner = ({ query }: OfflineBannerProps) => {
  const { t } = useTranslation();
  const { formatDeviceTime } = useFormatter();
  const isOffline = useIsOffline();
  // react-query stamps its data with the uncorrected device clock.
  const time = useClockSelector(() => formatDeviceTime(query.dataUpdatedAt, Date.now()));

  if (query.dataUpdatedAt === 0) {
    return null;
  }

  if (isOffline) {
    return <Notice icon="cloud-offline-outline" message={t('common.offline', { time })} />;
  }
  return (
    query.error && (
      <Notice
        icon="alert-circle-outline"
        message={t('common.refreshFailed', { time })}
        action={{ label: t('common.tryAgain'), onPress: query.refetch }}
      />
    )
  );
};
