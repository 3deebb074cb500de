import { Stack } from 'expo-router';

import { DisplayNameStep } from '@/components/auth/DisplayNameStep';
import { AppStack } from '@/components/navigation/AppStack';
import { NotificationSync } from '@/components/notifications/NotificationSync';
import { useLanguageSync } from '@/hooks/useLanguageSync';
import { useMe } from '@/hooks/useMe';

/** A link to any screen opens it above the tabs. */
export const unstable_settings = { anchor: '(tabs)' };

export default function SignedInLayout() {
  const { data: user } = useMe();
  useLanguageSync();

  if (user?.displayName === null) {
    return <DisplayNameStep />;
  }
  return (
    <>
      <AppStack>
        <Stack.Screen name="(tabs)" />
      </AppStack>
      <NotificationSync />
    </>
  );
}
