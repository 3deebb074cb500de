import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ProfilePanel } from '@/components/admin/profile/ProfilePanel';
import { RosterPanel } from '@/components/admin/roster/RosterPanel';
import { SchedulePanel } from '@/components/admin/schedule/SchedulePanel';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useProfileEditor } from '@/hooks/useProfileEditor';
import type { Mosque, Role } from '@/lib/api/schema';
import { getMosqueToday } from '@/lib/localDate';
import { getWeekStart } from '@/lib/schedule';

const TABS = ['profile', 'schedule', 'roster'] as const;

const showTab = (tab: (typeof TABS)[number], sessionId?: string) =>
  router.setParams({ tab, sessionId });

interface MosqueAdminProps {
  mosque: Mosque;
  role: Role;
}

/** Holds the profile's input, the schedule's week and the roster's session across changes of tab. */
export const MosqueAdmin = ({ mosque, role }: MosqueAdminProps) => {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string; sessionId?: string }>();
  const today = useClockSelector((now) => getMosqueToday(mosque, now));
  const profileEditor = useProfileEditor(mosque);
  const [chosenWeekStart, setChosenWeekStart] = useState<string>();
  const isVolunteer = role === 'volunteer';
  const tab = isVolunteer ? 'roster' : (TABS.find((name) => name === params.tab) ?? 'schedule');

  return (
    <Screen>
      <ScreenHeader
        title={mosque.name}
        subtitle={
          mosque.status === 'approved' ? undefined : t(`schedule.frame.status.${mosque.status}`)
        }
        subtitleColor="danger"
      />
      {!isVolunteer && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`schedule.frame.tab.${value}`) }))}
            value={tab}
            onChange={(nextTab) => showTab(nextTab, params.sessionId)}
          />
        </View>
      )}
      {tab === 'profile' && (
        <ProfilePanel mosqueId={mosque.id} role={role} today={today} editor={profileEditor} />
      )}
      {tab === 'schedule' && (
        <SchedulePanel
          mosqueId={mosque.id}
          today={today}
          weekStart={chosenWeekStart ?? getWeekStart(today)}
          onChangeWeek={setChosenWeekStart}
          onOpenRoster={(sessionId) => showTab('roster', sessionId)}
        />
      )}
      {tab === 'roster' && (
        <RosterPanel
          key={params.sessionId}
          mosque={mosque}
          role={role}
          initialSessionId={params.sessionId}
          onSelectSession={(sessionId) => showTab('roster', sessionId)}
          onOpenSchedule={isVolunteer ? undefined : () => showTab('schedule')}
        />
      )}
      <UnsavedChangesGuard isDirty={profileEditor.isDirty} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
