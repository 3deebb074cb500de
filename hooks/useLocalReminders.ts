import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useClock } from '@/contexts/ClockContext';
import { useServices } from '@/contexts/ServicesContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useMe } from '@/hooks/useMe';
import { usePermission } from '@/hooks/usePermission';
import { useReservationList } from '@/hooks/useReservations';
import type { Reservation } from '@/lib/api/schema';
import { getReminderTime, needsReminder } from '@/lib/reminders';
import type { LocalReminder } from '@/types/services';

/** Schedules on the device the reminders that no push will deliver, again after each sync. */
export const useLocalReminders = (isPushExpected: boolean): void => {
  const { t } = useTranslation();
  const { formatSessionTime } = useFormatter();
  const { notifications, crashReporter, getDeviceTime } = useServices();
  const clock = useClock();
  const { state: permissionState } = usePermission('notifications');
  const remindersOn = useMe().data?.remindersOn;
  const { data: reservations, dataUpdatedAt: syncedAt } = useReservationList();

  useEffect(() => {
    // Until all three have loaded, the reminders of the previous launch stay scheduled.
    if (!reservations || remindersOn === undefined || permissionState === undefined) {
      return;
    }
    const now = clock.getTime();
    const deviceClockErrorMs = getDeviceTime() - now;
    const toReminder = (reservation: Reservation): LocalReminder => ({
      id: reservation.id,
      title: t('notifications.reminderTitle', {
        prayer: t(`common.prayer.${reservation.session.prayer}`),
        time: formatSessionTime(reservation.session),
      }),
      body: t('notifications.reminderBody', {
        count: reservation.spots,
        mosque: reservation.mosque.name,
      }),
      triggerAt: getReminderTime(reservation) + deviceClockErrorMs,
    });

    const isEnabled = remindersOn && permissionState === 'granted' && !isPushExpected;
    const reminders = reservations
      .filter((reservation) => isEnabled && needsReminder(reservation, now))
      .map(toReminder);
    notifications.replaceReminders(reminders).catch(crashReporter.recordError);
  }, [
    reservations,
    syncedAt,
    remindersOn,
    permissionState,
    isPushExpected,
    t,
    formatSessionTime,
    clock,
    getDeviceTime,
    notifications,
    crashReporter,
  ]);
};
