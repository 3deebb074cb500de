import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useShowToast } from '@/contexts/ToastContext';
import { useRemoveWalkIn } from '@/hooks/useDoorMutations';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import type { RosterEntry } from '@/lib/api/schema';
import { SECOND_MS } from '@/lib/clock';

const UNDO_DURATION_MS = 15 * SECOND_MS;

interface WalkInUndoNoticeProps {
  entry: RosterEntry;
  onDismiss: () => void;
}

/** Confirms the latest walk-in. After it has gone, the walk-in's row can still remove it. */
export const WalkInUndoNotice = ({ entry, onDismiss }: WalkInUndoNoticeProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showErrorToast = useShowErrorToast();
  const { mutateAsync: removeWalkIn, isPending } = useRemoveWalkIn(entry);

  useEffect(() => {
    const timer = setTimeout(onDismiss, UNDO_DURATION_MS);
    return () => clearTimeout(timer);
  }, [onDismiss]);

  const undoWalkIn = () =>
    removeWalkIn(undefined, { onSuccess: onDismiss }).then(
      () => showToast({ title: t('door.walkIn.removed') }),
      (error: unknown) => showErrorToast(t('door.walkIn.notRemoved'), error),
    );

  return (
    <Notice
      isAlert
      tone="success"
      icon="checkmark-circle"
      message={
        isPending ? t('door.walkIn.removing') : t('door.walkIn.added', { count: entry.spots })
      }
      action={isPending ? undefined : { label: t('door.walkIn.undo'), onPress: undoWalkIn }}
    />
  );
};
