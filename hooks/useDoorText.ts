import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/hooks/useFormatter';
import type { PrayerSession, RosterEntry } from '@/lib/api/schema';
import type { DoorState } from '@/lib/doorSessions';

/** The wording that the roster and the scanner share. */
export const useDoorText = () => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime } = useFormatter();

  return {
    formatEntryName: ({ displayName, isWalkIn }: RosterEntry): string =>
      displayName ?? t(isWalkIn ? 'door.walkIn.label' : 'door.roster.deletedAccount'),

    formatDoorState: (session: PrayerSession, state: DoorState, today: string): string => {
      const localTime =
        state === 'early' ? session.checkInOpensLocalTime : session.checkInClosesLocalTime;
      const isLaterDay = state === 'early' && session.date > today;
      return t(isLaterDay ? 'door.state.earlyOnDate' : `door.state.${state}`, {
        time: formatSessionTime(session, localTime),
        date: formatDate(session.date, 'short'),
      });
    },
  };
};
