import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import { useClockSelector } from '@/contexts/ClockContext';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useNotificationPrompt } from '@/hooks/useNotificationPrompt';
import type { Reservation } from '@/lib/api/schema';
import { hasPassed } from '@/lib/clock';

interface NotificationPromptProps {
  reservation: Reservation;
}

/** Explains the notification permission beside a reservation that can still cause a message. */
export const NotificationPrompt = ({
  reservation: { status, session },
}: NotificationPromptProps) => {
  const { t } = useTranslation();
  const { isVisible, accept, dismiss } = useNotificationPrompt();
  const isOffline = useIsOffline();
  const hasStarted = useClockSelector((now) => hasPassed(session.startsAt, now));

  // Offline, the screen already has its notices, and no push token can be registered.
  if (!isVisible || isOffline || hasStarted || (status !== 'reserved' && status !== 'waitlisted')) {
    return null;
  }
  return (
    <View style={styles.row}>
      <View style={styles.notice}>
        <Notice
          tone="accent"
          icon="notifications-outline"
          message={t(`notifications.permissionReason.${status}`)}
          action={{ label: t('common.allow'), onPress: accept }}
        />
      </View>
      <IconButton icon="close" label={t('notifications.notNow')} onPress={dismiss} />
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  notice: { flex: 1 },
});
