import { useTranslation } from 'react-i18next';

import { ConfirmPanel } from '@/components/network/ConfirmSheet';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormatter } from '@/hooks/useFormatter';
import { useCancelSession, useDeleteSession } from '@/hooks/useSchedule';
import type { PrayerSession } from '@/lib/api/schema';
import type { SessionUsage } from '@/lib/schedule';

interface SessionRemovalPanelProps {
  action: 'cancel' | 'delete';
  session: PrayerSession;
  usage: SessionUsage;
  onBack: () => void;
  onDone: () => void;
}

/** The confirmation before a session is cancelled or deleted. */
export const SessionRemovalPanel = ({
  action,
  session,
  usage,
  onBack,
  onDone,
}: SessionRemovalPanelProps) => {
  const { t } = useTranslation();
  const { formatDate, formatSessionTime } = useFormatter();
  const showToast = useShowToast();
  const cancellation = useCancelSession(session.id);
  const deletion = useDeleteSession(session.id);
  const mutation = action === 'cancel' ? cancellation : deletion;
  const affectedCount = usage.bookedSpots + usage.waitlistedSpots;

  const finishRemoval = () => {
    onDone();
    showToast({ title: t(`schedule.${action}.saved`) });
  };

  return (
    <>
      {action === 'cancel' &&
        (affectedCount > 0 ? (
          <Notice
            tone="danger"
            icon="people"
            title={t('schedule.cancel.affected', { count: affectedCount })}
            message={t(
              usage.waitlistedSpots > 0
                ? 'schedule.cancel.affectedWithWaitlist'
                : 'schedule.cancel.affectedMessage',
            )}
          />
        ) : (
          <Notice icon="people" message={t('schedule.cancel.nobodyAffected')} />
        ))}
      <ConfirmPanel
        message={t(`schedule.${action}.message`, {
          prayer: t(`common.prayer.${session.prayer}`),
          date: formatDate(session.date, 'long'),
          time: formatSessionTime(session),
        })}
        confirmLabel={t(`schedule.${action}.action`)}
        dismissLabel={t('schedule.session.keep')}
        mutation={mutation}
        onConfirm={() => mutation.mutate(undefined, { onSuccess: finishRemoval })}
        onClose={onBack}
      />
    </>
  );
};
