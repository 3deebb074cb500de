import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { ImportFlow } from '@/components/admin/import/ImportFlow';
import { NoAccessScreen } from '@/components/admin/NoAccessScreen';
import { Screen } from '@/components/navigation/Screen';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { SkeletonRows } from '@/components/ui/Skeleton';
import { useMe } from '@/hooks/useMe';
import { useMosque } from '@/hooks/useMosques';
import { getMosqueRole } from '@/lib/roles';

export default function ImportTimetableScreen() {
  const { t } = useTranslation();
  const { mosqueId } = useLocalSearchParams<{ mosqueId: string }>();
  const query = useMosque(mosqueId);
  const { data: user } = useMe();
  const role = getMosqueRole(user, mosqueId);

  if (user && role !== 'admin' && role !== 'operator') {
    return <NoAccessScreen />;
  }
  if (!query.data) {
    return <FallbackScreen title={t('import.title')} query={query} skeleton={<SkeletonRows />} />;
  }
  return (
    <Screen>
      <ImportFlow mosque={query.data} />
    </Screen>
  );
}
