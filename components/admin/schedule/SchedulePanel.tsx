import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddSessionSheet } from '@/components/admin/schedule/AddSessionSheet';
import { CopyWeekSheet } from '@/components/admin/schedule/CopyWeekSheet';
import { SessionSheet } from '@/components/admin/schedule/SessionSheet';
import { WeekList } from '@/components/admin/schedule/WeekList';
import { WeekNavigator } from '@/components/admin/schedule/WeekNavigator';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { WriteButton } from '@/components/network/WriteButton';
import { ButtonRow, buttonRowStyles } from '@/components/ui/ButtonRow';
import { useRefetchOnFocus } from '@/hooks/useRefetchOnFocus';
import { SCHEDULE_QUERY_KEY, useWeekSessions } from '@/hooks/useSchedule';
import type { PrayerSession } from '@/lib/api/schema';
import { addWeeks, getWeekStart, isScheduled } from '@/lib/schedule';

type OpenSheet =
  | { type: 'add'; date: string }
  | { type: 'session'; session: PrayerSession }
  | { type: 'copy'; sourceWeekStart: string };

interface SchedulePanelProps {
  mosqueId: string;
  today: string;
  weekStart: string;
  onChangeWeek: (weekStart: string) => void;
  onOpenRoster: (sessionId: string) => void;
}

export const SchedulePanel = ({
  mosqueId,
  today,
  weekStart,
  onChangeWeek,
  onOpenRoster,
}: SchedulePanelProps) => {
  const { t } = useTranslation();
  const previousWeekStart = addWeeks(weekStart, -1);
  const query = useWeekSessions(mosqueId, weekStart);
  const { data: previousSessions = [] } = useWeekSessions(mosqueId, previousWeekStart);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const [lastCapacity, setLastCapacity] = useState<number>();
  useRefetchOnFocus(SCHEDULE_QUERY_KEY);

  const sessions = query.data ?? [];
  const currentWeekStart = getWeekStart(today);
  // An empty week is filled from the one before it; any other is copied into the one after it.
  const isEmpty = query.data?.length === 0;
  const sourceWeekStart = isEmpty ? previousWeekStart : weekStart;
  const canCopy =
    (isEmpty ? previousSessions : sessions).some(isScheduled) &&
    addWeeks(sourceWeekStart, 1) >= currentWeekStart;

  const closeSheet = () => setSheet(null);

  const showWeek = (date: string) => {
    closeSheet();
    onChangeWeek(getWeekStart(date));
  };

  const showSavedSession = ({ date, capacity }: Pick<PrayerSession, 'date' | 'capacity'>) => {
    setLastCapacity(capacity);
    showWeek(date);
  };

  return (
    <>
      <WeekNavigator weekStart={weekStart} today={today} onChange={onChangeWeek} />
      <WeekList
        key={weekStart}
        mosqueId={mosqueId}
        weekStart={weekStart}
        today={today}
        query={query}
        onAdd={(date) => setSheet({ type: 'add', date })}
        onSelect={(session) => setSheet({ type: 'session', session })}
        onShowWeek={onChangeWeek}
      />
      <ScreenFooter>
        <ButtonRow>
          {(canCopy || !query.data) && (
            <WriteButton
              variant="outlined"
              label={t(isEmpty ? 'schedule.copy.previousAction' : 'schedule.copy.action')}
              isDisabled={!canCopy}
              onPress={() => setSheet({ type: 'copy', sourceWeekStart })}
              style={buttonRowStyles.other}
            />
          )}
          <WriteButton
            variant={isEmpty ? 'outlined' : 'filled'}
            label={t('schedule.add.action')}
            onPress={() => setSheet({ type: 'add', date: weekStart > today ? weekStart : today })}
            style={buttonRowStyles.main}
          />
        </ButtonRow>
      </ScreenFooter>
      {sheet?.type === 'add' && (
        <AddSessionSheet
          mosqueId={mosqueId}
          today={today}
          initialDate={sheet.date}
          recentSessions={[...previousSessions, ...sessions]}
          lastCapacity={lastCapacity}
          onAdded={showSavedSession}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'session' && (
        <SessionSheet
          session={sheet.session}
          today={today}
          onOpenRoster={() => onOpenRoster(sheet.session.id)}
          onSaved={showSavedSession}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === 'copy' && (
        <CopyWeekSheet
          mosqueId={mosqueId}
          sourceWeekStart={sheet.sourceWeekStart}
          onShowWeek={showWeek}
          onClose={closeSheet}
        />
      )}
    </>
  );
};
