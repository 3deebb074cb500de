import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MosqueAdmin } from '@/components/admin/MosqueAdmin';
import { NoAccessScreen } from '@/components/admin/NoAccessScreen';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMe } from '@/hooks/useMe';
import { useMosque } from '@/hooks/useMosques';
import { getMosqueRole } from '@/lib/roles';

export default function MosqueAdminScreen() {
  const { t } = useTranslation();
  const { mosqueId } = useLocalSearchParams<{ mosqueId: string }>();
  const userQuery = useMe();
  const mosqueQuery = useMosque(mosqueId);
  const role = getMosqueRole(userQuery.data, mosqueId);

  if (role && mosqueQuery.data) {
    return <MosqueAdmin mosque={mosqueQuery.data} role={role} />;
  }
  // A cached user may lack a role that was granted since, so the refusal waits for the refetch.
  if (!role && userQuery.data && !userQuery.isFetching) {
    return <NoAccessScreen />;
  }
  return (
    <FallbackScreen
      title={t('schedule.frame.title')}
      query={role ? mosqueQuery : userQuery}
      skeleton={<SkeletonRows hasTile={false} />}
    />
  );
}
