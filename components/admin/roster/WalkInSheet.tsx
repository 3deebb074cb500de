import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PartySizeGrid } from '@/components/admin/roster/PartySizeGrid';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import type { AddWalkInMutation, WalkInRequest } from '@/hooks/useDoorMutations';
import { mayHaveBeenSaved } from '@/lib/api/errors';
import { LIMITS } from '@/lib/api/limits';
import { playHaptic } from '@/lib/haptics';

interface WalkInSheetProps {
  addWalkIn: AddWalkInMutation;
  spotsLeft: number;
  onClose: () => void;
}

export const WalkInSheet = ({ addWalkIn, spotsLeft, onClose }: WalkInSheetProps) => {
  const { t } = useTranslation();
  const { createUuid } = useServices();
  const [guestName, setGuestName] = useState('');
  const { variables: lastRequest, error, isPending } = addWalkIn;

  const submitRequest = (request: WalkInRequest) =>
    addWalkIn.mutate(request, {
      onSuccess: () => {
        playHaptic('success');
        onClose();
      },
      onError: () => playHaptic('error'),
    });

  // A failed retry leaves the outcome unknown, so the same party keeps its key after any error.
  const getIdempotencyKey = (spots: number) =>
    error && lastRequest?.body.spots === spots ? lastRequest.idempotencyKey : createUuid();

  return (
    <FormSheet
      title={t('door.walkIn.title')}
      isDirty={guestName.trim() !== '' && addWalkIn.isIdle}
      onClose={onClose}
    >
      {lastRequest && mayHaveBeenSaved(error) ? (
        <>
          <Notice
            isAlert
            tone="accent"
            icon="help-circle"
            title={t('door.walkIn.unansweredTitle', { count: lastRequest.body.spots })}
            message={t('door.walkIn.unansweredMessage')}
          />
          <WriteButton label={t('common.tryAgain')} onPress={() => submitRequest(lastRequest)} />
          <Button
            variant="plain"
            label={t('door.walkIn.addOther')}
            onPress={() => {
              setGuestName('');
              addWalkIn.reset();
            }}
          />
        </>
      ) : (
        <>
          <TextField
            label={t('door.walkIn.guestName')}
            value={guestName}
            onChangeText={setGuestName}
            maxLength={LIMITS.WalkInCreate.guestName.maxLength}
            autoCapitalize="words"
            autoCorrect={false}
            returnKeyType="done"
          />
          <ErrorNotice error={error} />
          <PartySizeGrid
            spotsLeft={spotsLeft}
            pendingSize={isPending ? lastRequest?.body.spots : undefined}
            onSelect={(spots) =>
              submitRequest({
                body: { spots, guestName: guestName.trim() },
                idempotencyKey: getIdempotencyKey(spots),
              })
            }
          />
        </>
      )}
    </FormSheet>
  );
};
