import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { ReserveForm } from '@/components/reservations/ReserveForm';
import { ReserveHelpSheet } from '@/components/reservations/ReserveHelpSheet';
import { SessionUnavailable } from '@/components/reservations/SessionUnavailable';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { useMosque } from '@/hooks/useMosques';
import { useTimetable } from '@/hooks/useTimetable';

const SKELETON_CARD_HEIGHTS = [124, 204, 52];

export default function ReserveSpotScreen() {
  const { t } = useTranslation();
  const { mosqueId, sessionId } = useLocalSearchParams<{ mosqueId: string; sessionId: string }>();
  const mosqueQuery = useMosque(mosqueId);
  const timetableQuery = useTimetable(mosqueId);
  const [isHelpOpen, setIsHelpOpen] = useState(false);

  if (!mosqueQuery.data || !timetableQuery.data) {
    return (
      <FallbackScreen
        title={t('reserve.title')}
        query={mosqueQuery.data ? timetableQuery : mosqueQuery}
        skeleton={
          <Skeleton>
            {SKELETON_CARD_HEIGHTS.map((height) => (
              <SkeletonBlock key={height} height={height} radius={radii.card} />
            ))}
          </Skeleton>
        }
      />
    );
  }

  const session = timetableQuery.data.find(({ id }) => id === sessionId);
  return (
    <Screen>
      <ScreenHeader
        title={t('reserve.title')}
        action={{ icon: 'help', label: t('reserve.help.open'), onPress: () => setIsHelpOpen(true) }}
      />
      {session ? (
        <ReserveForm
          mosque={mosqueQuery.data}
          session={session}
          banner={<OfflineBanner query={timetableQuery} />}
        />
      ) : (
        <SessionUnavailable reason="missing" />
      )}
      {isHelpOpen && <ReserveHelpSheet onClose={() => setIsHelpOpen(false)} />}
    </Screen>
  );
}
