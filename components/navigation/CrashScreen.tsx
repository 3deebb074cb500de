import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Screen, useBottomPadding } from '@/components/navigation/Screen';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { spacing } from '@/constants/theme';
import { PreferencesProvider } from '@/contexts/PreferencesContext';
import { useServices } from '@/contexts/ServicesContext';
import { createOfflineCache } from '@/lib/cache/offlineCache';
import { loadPreferences, type Preferences } from '@/lib/preferences';

const CrashMessage = ({ retry }: Pick<ErrorBoundaryProps, 'retry'>) => {
  const { t } = useTranslation();
  const { localStore, crashReporter } = useServices();
  const paddingBottom = useBottomPadding(false);

  // A separate action, because offline the stored cache holds the only copy of the QR codes.
  const clearCacheAndRestart = () =>
    createOfflineCache(localStore).remove().then(retry, crashReporter.recordError);

  return (
    <Screen>
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <EmptyState
          icon="alert-circle-outline"
          title={t('notifications.crash.title')}
          message={t('notifications.crash.message')}
          action={{ label: t('notifications.crash.restart'), onPress: retry }}
        />
        <Button
          variant="plain"
          isCompact
          label={t('notifications.crash.clearCache')}
          caption={t('notifications.crash.clearCacheCaption')}
          onPress={clearCacheAndRestart}
        />
      </ScrollView>
    </Screen>
  );
};

/** The root error boundary. It replaces the root layout, and so provides its own preferences. */
export const CrashScreen = ({ error, retry }: ErrorBoundaryProps) => {
  const { localStore, crashReporter } = useServices();
  const [preferences, setPreferences] = useState<Preferences | null>(null);

  useEffect(() => crashReporter.recordError(error), [crashReporter, error]);

  useEffect(() => {
    void loadPreferences(localStore).then(setPreferences);
  }, [localStore]);

  return (
    preferences && (
      <PreferencesProvider initialPreferences={preferences}>
        <CrashMessage retry={retry} />
      </PreferencesProvider>
    )
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.lg },
});
