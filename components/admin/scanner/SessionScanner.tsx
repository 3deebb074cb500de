import { useTranslation } from 'react-i18next';

import { NoAccessScreen } from '@/components/admin/NoAccessScreen';
import { Scanner } from '@/components/admin/scanner/Scanner';
import { FallbackScreen } from '@/components/network/FallbackScreen';
import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';
import { radii } from '@/constants/theme';
import { useDoorSession } from '@/hooks/useDoorSessions';
import { useMosque } from '@/hooks/useMosques';
import { useRosterTotals } from '@/hooks/useRoster';
import { getErrorCode } from '@/lib/api/errors';

const SKELETON_HEIGHT = 360;

interface SessionScannerProps {
  mosqueId: string;
  sessionId: string;
}

/** Loads what the scanner shows. The polled totals also reveal a missing or removed role. */
export const SessionScanner = ({ mosqueId, sessionId }: SessionScannerProps) => {
  const { t } = useTranslation();
  const mosqueQuery = useMosque(mosqueId);
  const sessionQuery = useDoorSession(sessionId);
  const totalsQuery = useRosterTotals(sessionId);

  if (getErrorCode(totalsQuery.error) === 'FORBIDDEN') {
    return <NoAccessScreen />;
  }
  if (mosqueQuery.data && sessionQuery.data && totalsQuery.data) {
    return (
      <Scanner mosque={mosqueQuery.data} session={sessionQuery.data} totals={totalsQuery.data} />
    );
  }
  return (
    <FallbackScreen
      title={t('door.scanner.title')}
      query={[mosqueQuery, sessionQuery].find(({ data }) => !data) ?? totalsQuery}
      skeleton={
        <Skeleton>
          <SkeletonBlock height={SKELETON_HEIGHT} radius={radii.sheet} />
        </Skeleton>
      }
    />
  );
};
