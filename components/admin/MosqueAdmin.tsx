import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RosterPanel } from '@/components/admin/roster/RosterPanel';
import { Screen } from '@/components/navigation/Screen';
import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { Mosque, Role } from '@/lib/api/schema';

const TABS = ['profile', 'schedule', 'roster'] as const;

interface MosqueAdminProps {
  mosque: Mosque;
  role: Role;
}

export const MosqueAdmin = ({ mosque, role }: MosqueAdminProps) => {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ tab?: string; sessionId?: string }>();
  const isVolunteer = role === 'volunteer';
  const tab = isVolunteer ? 'roster' : (TABS.find((name) => name === params.tab) ?? 'schedule');

  return (
    <Screen>
      <ScreenHeader title={mosque.name} />
      {!isVolunteer && (
        <View style={styles.tabs}>
          <SegmentedControl
            options={TABS.map((value) => ({ value, label: t(`schedule.frame.tab.${value}`) }))}
            value={tab}
            onChange={(nextTab) => router.setParams({ tab: nextTab })}
          />
        </View>
      )}
      {tab === 'roster' && (
        <RosterPanel
          key={params.sessionId}
          mosque={mosque}
          role={role}
          initialSessionId={params.sessionId}
          onOpenSchedule={() => router.setParams({ tab: 'schedule' })}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
