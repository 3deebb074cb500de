import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChooseSessionButton } from '@/components/admin/roster/ChooseSessionButton';
import { RosterFallback } from '@/components/admin/roster/RosterFallback';
import { SessionChooserSheet } from '@/components/admin/roster/SessionChooserSheet';
import { SessionRoster } from '@/components/admin/roster/SessionRoster';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { EmptyState } from '@/components/ui/EmptyState';
import { useSessionSelection } from '@/hooks/useDoorSessions';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import type { Mosque, Role } from '@/lib/api/schema';

interface RosterPanelProps {
  mosque: Mosque;
  role: Role;
  initialSessionId?: string;
  onSelectSession: (sessionId: string) => void;
  onOpenSchedule?: () => void;
}

/** The Roster part of Mosque Admin. It fills its parent and has its own footer. */
export const RosterPanel = ({
  mosque,
  role,
  initialSessionId,
  onSelectSession,
  onOpenSchedule,
}: RosterPanelProps) => {
  const { t } = useTranslation();
  const { today, weekQuery, sessions, currentId, selectedId } = useSessionSelection(
    mosque,
    role,
    initialSessionId,
  );
  const [isChoosing, setIsChoosing] = useState(false);
  const refreshControl = useRefreshControl(weekQuery.refetch);
  const isVolunteer = role === 'volunteer';
  const openChooser = () => setIsChoosing(true);

  const renderContent = () => {
    if (selectedId) {
      return (
        <SessionRoster
          key={selectedId}
          sessionId={selectedId}
          listedSession={sessions.find(({ id }) => id === selectedId)}
          today={today}
          canExport={!isVolunteer}
          onChooseSession={openChooser}
          onShowCurrent={
            currentId && currentId !== selectedId ? () => onSelectSession(currentId) : undefined
          }
        />
      );
    }
    if (!weekQuery.data) {
      return <RosterFallback query={weekQuery} />;
    }
    return (
      <ScreenScroll refreshControl={refreshControl}>
        {isVolunteer ? (
          <EmptyState
            icon="calendar-outline"
            title={t('door.roster.noSessionsTodayTitle')}
            message={t('door.roster.noSessionsTodayMessage')}
          />
        ) : (
          <>
            <EmptyState
              icon="calendar-outline"
              title={t('door.roster.noSessionsTitle')}
              message={t('door.roster.noSessionsMessage')}
              action={
                onOpenSchedule && { label: t('door.roster.openSchedule'), onPress: onOpenSchedule }
              }
            />
            <ChooseSessionButton onPress={openChooser} />
          </>
        )}
      </ScreenScroll>
    );
  };

  return (
    <>
      {renderContent()}
      {isChoosing && (
        <SessionChooserSheet
          mosqueId={mosque.id}
          today={today}
          isTodayOnly={isVolunteer}
          initialDate={sessions.find(({ id }) => id === selectedId)?.date ?? today}
          selectedId={selectedId}
          onSelect={(sessionId) => {
            onSelectSession(sessionId);
            setIsChoosing(false);
          }}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
};
