import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EditSessionFields } from '@/components/admin/schedule/EditSessionFields';
import { SessionOverview, type SessionAction } from '@/components/admin/schedule/SessionOverview';
import { SessionRemovalPanel } from '@/components/admin/schedule/SessionRemovalPanel';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/contexts/ToastContext';
import { useRosterTotals } from '@/hooks/useRoster';
import { useUpdateSession } from '@/hooks/useSchedule';
import { parseSessionValues, useSessionForm } from '@/hooks/useSessionForm';
import { getErrorCode } from '@/lib/api/errors';
import type { PrayerSession } from '@/lib/api/schema';
import { pickChanges } from '@/lib/pickChanges';
import { getSessionUsage } from '@/lib/schedule';

interface SessionSheetProps {
  session: PrayerSession;
  today: string;
  onOpenRoster: () => void;
  onSaved: (session: PrayerSession) => void;
  onClose: () => void;
}

/** One session's overview, which leads to its editor and its confirmations in the same sheet. */
export const SessionSheet = ({
  session,
  today,
  onOpenRoster,
  onSaved,
  onClose,
}: SessionSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [action, setAction] = useState<SessionAction | null>(null);
  const usage = getSessionUsage(session, useRosterTotals(session.id).data);
  const update = useUpdateSession(session.id);
  const { prayer, date, localTime, capacity, note } = session;
  const { form, showError, getFormError } = useSessionForm({
    prayer,
    date,
    localTime,
    capacity: String(capacity),
    note,
  });
  const { isDirty } = form.formState;

  const saveChanges = form.handleSubmit((values) =>
    update.mutate(pickChanges(parseSessionValues(values), session), {
      onSuccess: (savedSession) => {
        onSaved(savedSession);
        showToast({ title: t('schedule.edit.saved') });
      },
      onError: showError,
    }),
  );

  return (
    <FormSheet
      title={t(action ? `schedule.${action}.title` : `common.prayer.${prayer}`)}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        action === 'edit' && (
          <>
            {getErrorCode(update.error) === 'SESSION_HAS_RESERVATIONS' ? (
              <Notice
                isAlert
                tone="danger"
                icon="alert-circle"
                message={t('schedule.edit.justReserved')}
              />
            ) : (
              <ErrorNotice error={getFormError(update.error)} />
            )}
            <WriteButton
              label={t('common.saveChanges')}
              isDisabled={!isDirty}
              isLoading={update.isPending}
              onPress={saveChanges}
            />
          </>
        )
      }
    >
      {action === null && (
        <SessionOverview
          session={session}
          usage={usage}
          onOpenRoster={onOpenRoster}
          onAction={setAction}
        />
      )}
      {action === 'edit' && (
        <EditSessionFields form={form} session={session} usage={usage} today={today} />
      )}
      {(action === 'cancel' || action === 'delete') && (
        <SessionRemovalPanel
          action={action}
          session={session}
          usage={usage}
          onBack={() => setAction(null)}
          onDone={onClose}
        />
      )}
    </FormSheet>
  );
};
