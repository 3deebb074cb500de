import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { ScreenTitle } from '@/components/navigation/ScreenTitle';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { QueryFallback } from '@/components/network/QueryFallback';
import { AboutSection } from '@/components/settings/AboutSection';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceSection } from '@/components/settings/AppearanceSection';
import { MosqueRequestSection } from '@/components/settings/MosqueRequestSection';
import { ProfileSection } from '@/components/settings/ProfileSection';
import { ReminderSection } from '@/components/settings/ReminderSection';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMe, useMosqueRequests } from '@/hooks/useMe';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { queryKeys } from '@/lib/api/queryKeys';

export default function SettingsScreen() {
  const { t } = useTranslation();
  const userQuery = useMe();
  const requestsQuery = useMosqueRequests();
  const refreshControl = useRefreshControl(() =>
    Promise.all([userQuery.refetch(), requestsQuery.refetch()]),
  );
  const user = userQuery.data;
  useRefetchOnFocus(queryKeys.me);
  useRefetchOnFocus(queryKeys.mosqueRequests);

  return (
    <Screen>
      <ScreenScroll refreshControl={refreshControl}>
        <ScreenTitle>{t('settings.title')}</ScreenTitle>
        <OfflineBanner query={userQuery} />
        {user ? (
          <>
            <ProfileSection user={user} />
            <ReminderSection user={user} />
          </>
        ) : (
          <QueryFallback query={userQuery} skeleton={<SkeletonRows rowCount={2} />} />
        )}
        <AppearanceSection />
        {user && <MosqueRequestSection user={user} requestsQuery={requestsQuery} />}
        <AboutSection />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  );
}
