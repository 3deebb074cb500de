import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DiscardPrompt } from '@/components/ui/DiscardPrompt';
import { Sheet } from '@/components/ui/Sheet';

interface UnsavedChangesGuardProps {
  isDirty: boolean;
}

/** Asks before the user goes back from a screen with unsaved input. */
export const UnsavedChangesGuard = ({ isDirty }: UnsavedChangesGuardProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    // A replacement is the screen's own step after a save, not the user leaving.
    if (action.type === 'REPLACE') {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return (
    pendingAction && (
      <Sheet title={t('common.discardTitle')} onClose={() => setPendingAction(null)}>
        <DiscardPrompt
          onDiscard={() => navigation.dispatch(pendingAction)}
          onKeepEditing={() => setPendingAction(null)}
        />
      </Sheet>
    )
  );
};
