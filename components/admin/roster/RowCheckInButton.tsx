import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, type StyleProp, type ViewStyle } from 'react-native';

import { WriteButton } from '@/components/network/WriteButton';
import { useDoorCheckIn, useIsCheckingIn } from '@/hooks/useDoorMutations';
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
  const showErrorToast = useShowErrorToast();
  const { mutateAsync: checkIn } = useDoorCheckIn(sessionId);
  // The list recycles rows, so the mutation's own `isPending` may belong to another code.
  const isCheckingIn = useIsCheckingIn(code);

  const submitCheckIn = async () => {
    try {
      await checkIn(code);
      playHaptic('success');
      AccessibilityInfo.announceForAccessibility(t('door.roster.checkedInAnnouncement', { name }));
    } catch (error) {
      showErrorToast(name, error);
    }
  };

  return (
    <WriteButton
      variant="tonal"
      isCompact
      label={t('door.checkIn')}
      accessibilityLabel={t('door.roster.checkInLabel', { name })}
      isLoading={isCheckingIn}
      isDisabled={isDisabled}
      onPress={submitCheckIn}
      style={style}
    />
  );
};
