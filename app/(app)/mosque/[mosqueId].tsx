import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { MosqueTimetable } from '@/components/mosques/MosqueTimetable';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMosque } from '@/hooks/useMosques';
import { useRefetchAt } from '@/hooks/useRefetchAt';

export default function MosqueDetailScreen() {
  const { t } = useTranslation();
  const { mosqueId } = useLocalSearchParams<{ mosqueId: string }>();
  const query = useMosque(mosqueId);
  useRefetchAt(query.data?.todayEndsAt, query.refetch);

  return query.data ? (
    <MosqueTimetable mosque={query.data} refetchMosque={query.refetch} />
  ) : (
    <FallbackScreen
      title={t('timetable.title')}
      query={query}
      skeleton={<SkeletonRows hasTile={false} />}
    />
  );
}
