import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/network/ConfirmSheet';
import { useShowToast } from '@/contexts/ToastContext';
import { useRemoveWalkIn } from '@/hooks/useDoorMutations';
import type { RosterEntry } from '@/lib/api/schema';

interface RemoveWalkInSheetProps {
  entry: RosterEntry;
  onClose: () => void;
}

export const RemoveWalkInSheet = ({ entry, onClose }: RemoveWalkInSheetProps) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const removeWalkIn = useRemoveWalkIn(entry);
  const name = entry.displayName ?? t('door.walkIn.unnamed');

  return (
    <ConfirmSheet
      title={t('door.walkIn.removeTitle')}
      message={t('door.walkIn.removeMessage', { name, count: entry.spots })}
      confirmLabel={t('door.walkIn.remove')}
      mutation={removeWalkIn}
      onConfirm={() =>
        removeWalkIn.mutate(undefined, {
          onSuccess: () => {
            onClose();
            showToast({ title: t('door.walkIn.removed') });
          },
        })
      }
      onClose={onClose}
    />
  );
};
