import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SessionAvailability } from '@/components/mosques/SessionAvailability';
import { SessionRowLayout } from '@/components/mosques/SessionRowLayout';
import { useClockSelector } from '@/contexts/ClockContext';
import { useFormatter } from '@/hooks/useFormatter';
import type { MosqueStatus, TimetableSession } from '@/lib/api/schema';
import { getSessionState, type SessionState } from '@/lib/timetable';

const getPath = (session: TimetableSession, state: SessionState): string | null => {
  if (state === 'reserved' || state === 'waitlisted') {
    return `/reservation/${session.groupReservation?.id}`;
  }
  if (state === 'available' || state === 'waitlistOpen') {
    return `/reserve?mosqueId=${session.mosqueId}&sessionId=${session.id}`;
  }
  return null;
};

interface SessionRowProps {
  session: TimetableSession;
  mosqueStatus: MosqueStatus;
}

export const SessionRow = ({ session, mosqueStatus }: SessionRowProps) => {
  const { t } = useTranslation();
  const { formatSessionTime } = useFormatter();
  const state = useClockSelector((now) => getSessionState(session, mosqueStatus, now));
  const path = getPath(session, state);
  const heldTime = state === 'groupHeld' ? session.groupReservation?.localTime : undefined;

  return (
    <SessionRowLayout
      session={session}
      detail={heldTime && t('timetable.bookedFor', { time: formatSessionTime(session, heldTime) })}
      isGreyed={state !== 'reserved' && state !== 'available'}
      isHighlighted={state === 'reserved'}
      onPress={path ? () => router.push(path) : undefined}
    >
      <SessionAvailability session={session} state={state} />
    </SessionRowLayout>
  );
};
