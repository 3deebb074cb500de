import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { RosterFallback } from '@/components/admin/roster/RosterFallback';
import { RosterFooter } from '@/components/admin/roster/RosterFooter';
import { RosterList } from '@/components/admin/roster/RosterList';
import { TotalsCard } from '@/components/admin/roster/TotalsCard';
import { OfflineBanner } from '@/components/network/OfflineBanner';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { useClockSelector } from '@/contexts/ClockContext';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useDoorSession } from '@/hooks/useDoorSessions';
import { useDoorText } from '@/hooks/useDoorText';
import { useFormatter } from '@/hooks/useFormatter';
import { useRoster } from '@/hooks/useRoster';
import { getErrorCode } from '@/lib/api/errors';
import type { PrayerSession } from '@/lib/api/schema';
import { getDoorState } from '@/lib/doorSessions';

interface SessionRosterProps {
  sessionId: string;
  /** The session as the week's list has it, which shows at once. */
  listedSession?: PrayerSession;
  today: string;
  canExport: boolean;
  onChooseSession: () => void;
  /** Absent while this session is the current one. */
  onShowCurrent?: () => void;
}

export const SessionRoster = ({
  sessionId,
  listedSession,
  today,
  canExport,
  onChooseSession,
  onShowCurrent,
}: SessionRosterProps) => {
  const { t } = useTranslation();
  const { formatDoorState } = useDoorText();
  const { formatSessionTitle } = useFormatter();
  const [typedText, setTypedText] = useState('');
  const searchText = useDebouncedValue(typedText.trim());
  const sessionQuery = useDoorSession(sessionId, listedSession);
  const roster = useRoster(sessionId, searchText);
  // With the keyboard open, the totals and the footer would leave no room for a result.
  const isKeyboardVisible = useKeyboardState(({ isVisible }) => isVisible);

  const { data: session } = sessionQuery;
  const { totalsQuery } = roster;
  const { data: totals } = totalsQuery;
  const doorState = useClockSelector((now) => session && getDoorState(session, now));

  if (!session || !doorState || !totals || getErrorCode(totalsQuery.error) === 'FORBIDDEN') {
    const query = session ? { ...totalsQuery, refetch: roster.rowsQuery.refetch } : sessionQuery;
    return <RosterFallback query={query} onChooseSession={onChooseSession} />;
  }
  const nextAction = onShowCurrent && {
    label: t('door.roster.showCurrent'),
    onPress: onShowCurrent,
  };

  return (
    <>
      <RosterList
        session={session}
        doorState={doorState}
        roster={roster}
        isSearching={searchText !== ''}
        onClearSearch={() => setTypedText('')}
        header={
          <>
            <OfflineBanner query={totalsQuery} />
            {!isKeyboardVisible && (
              <TotalsCard
                session={session}
                title={formatSessionTitle(session, today)}
                totals={totals}
                isBeforeCheckIn={doorState === 'early'}
                canExport={canExport}
                onChooseSession={onChooseSession}
              />
            )}
            {doorState !== 'open' && (
              <Notice
                icon={doorState === 'cancelled' ? 'close-circle-outline' : 'time-outline'}
                tone={doorState === 'cancelled' ? 'danger' : 'accent'}
                message={formatDoorState(session, doorState, today)}
                action={doorState === 'early' ? undefined : nextAction}
              />
            )}
            <SearchField
              value={typedText}
              onChangeText={setTypedText}
              placeholder={t('door.roster.search')}
            />
          </>
        }
      />
      <RosterFooter
        session={session}
        doorState={doorState}
        spotsLeft={totals.spotsLeft}
        isHidden={isKeyboardVisible}
      />
    </>
  );
};
