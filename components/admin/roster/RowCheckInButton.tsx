import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useServices } from '@/contexts/ServicesContext';
import { useDoorCheckIn, useIsCheckingIn } from '@/hooks/useDoorMutations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import { playHaptic } from '@/lib/haptics';

interface RowCheckInButtonProps {
  sessionId: string;
  code: string;
  name: string;
  isDisabled: boolean;
  style: StyleProp<ViewStyle>;
}

export const RowCheckInButton = ({
  sessionId,
  code,
  name,
  isDisabled,
  style,
}: RowCheckInButtonProps) => {
  const { t } = useTranslation();
  const { display } = useServices();
  const isOffline = useIsOffline();
  const showErrorToast = useShowErrorToast();
  const { mutateAsync: checkIn } = useDoorCheckIn(sessionId);
  // The list recycles rows, so the mutation's own `isPending` may belong to another code.
  const isCheckingIn = useIsCheckingIn(code);

  const submitCheckIn = async () => {
    try {
      await checkIn(code);
      playHaptic('success');
      display.announce(t('door.roster.checkedInAnnouncement', { name }));
    } catch (error) {
      showErrorToast(name, error);
    }
  };

  const label = t('door.roster.checkInLabel', { name });

  // The footer states the reason once. As a caption on every row it would crowd out the names.
  return (
    <Button
      variant="tonal"
      isCompact
      label={t('door.checkIn')}
      accessibilityLabel={isOffline ? `${label}, ${t('common.needsConnection')}` : label}
      isLoading={isCheckingIn}
      isDisabled={isDisabled || isOffline}
      onPress={submitCheckIn}
      style={style}
    />
  );
};
