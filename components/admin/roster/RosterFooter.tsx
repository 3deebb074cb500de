import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { WalkInSheet } from '@/components/admin/roster/WalkInSheet';
import { WalkInUndoNotice } from '@/components/admin/roster/WalkInUndoNotice';
import { ScreenFooter } from '@/components/navigation/ScreenFooter';
import { WriteButton } from '@/components/network/WriteButton';
import { ButtonRow, buttonRowStyles } from '@/components/ui/ButtonRow';
import { Notice } from '@/components/ui/Notice';
import { useAddWalkIn } from '@/hooks/useDoorMutations';
import { mayHaveBeenSaved } from '@/lib/api/errors';
import type { PrayerSession } from '@/lib/api/schema';
import { canStillCheckIn, type DoorState } from '@/lib/doorSessions';

interface RosterFooterProps {
  session: PrayerSession;
  doorState: DoorState;
  spotsLeft: number;
  /** Hides the buttons, but not an open sheet. */
  isHidden: boolean;
}

export const RosterFooter = ({ session, doorState, spotsLeft, isHidden }: RosterFooterProps) => {
  const { t } = useTranslation();
  const [isAddingWalkIn, setIsAddingWalkIn] = useState(false);
  // It outlives the sheet, so that a request with no answer can still be retried with its key.
  const addWalkIn = useAddWalkIn(session.id);
  const isUnresolved = mayHaveBeenSaved(addWalkIn.error);

  const openSheet = () => {
    if (!isUnresolved && !addWalkIn.isPending) {
      addWalkIn.reset();
    }
    setIsAddingWalkIn(true);
  };

  return (
    <>
      {!isHidden && canStillCheckIn(doorState) && (
        <ScreenFooter>
          {addWalkIn.data && (
            <WalkInUndoNotice entry={addWalkIn.data} onDismiss={addWalkIn.reset} />
          )}
          {addWalkIn.isError && !isAddingWalkIn && (
            <Notice
              tone="accent"
              icon="alert-circle"
              message={t(isUnresolved ? 'door.walkIn.unconfirmed' : 'door.walkIn.notAdded')}
              action={{ label: t('door.walkIn.review'), onPress: () => setIsAddingWalkIn(true) }}
            />
          )}
          <ButtonRow>
            <WriteButton
              variant="outlined"
              label={t('door.walkIn.label')}
              isDisabled={doorState !== 'open'}
              onPress={openSheet}
              style={buttonRowStyles.other}
            />
            <WriteButton
              icon="scan-outline"
              label={t('door.roster.scan')}
              onPress={() =>
                router.push({
                  pathname: '/admin/[mosqueId]/scan',
                  params: { mosqueId: session.mosqueId, sessionId: session.id },
                })
              }
              style={buttonRowStyles.main}
            />
          </ButtonRow>
        </ScreenFooter>
      )}
      {isAddingWalkIn && (
        <WalkInSheet
          addWalkIn={addWalkIn}
          spotsLeft={spotsLeft}
          onClose={() => {
            if (addWalkIn.isError && !isUnresolved) {
              addWalkIn.reset();
            }
            setIsAddingWalkIn(false);
          }}
        />
      )}
    </>
  );
};
