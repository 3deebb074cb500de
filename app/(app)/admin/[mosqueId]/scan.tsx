import { Redirect, useLocalSearchParams } from 'expo-router';

import { SessionScanner } from '@/components/admin/scanner/SessionScanner';
import { ThemeScope } from '@/contexts/ThemeContext';

export default function ScanScreen() {
  const { mosqueId, sessionId } = useLocalSearchParams<{ mosqueId: string; sessionId?: string }>();

  if (!sessionId) {
    return (
      <Redirect href={{ pathname: '/admin/[mosqueId]', params: { mosqueId, tab: 'roster' } }} />
    );
  }
  return (
    <ThemeScope scheme="dark">
      <SessionScanner mosqueId={mosqueId} sessionId={sessionId} />
    </ThemeScope>
  );
}
