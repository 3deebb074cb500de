import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { spacing } from '@/constants/theme';

interface ConfirmPanelProps {
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  dismissLabel?: string;
  mutation: { isPending: boolean; error: Error | null };
  isDestructive?: boolean;
  isAvailableOffline?: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

/** The body of a confirmation, for a sheet that has other steps too. */
export const ConfirmPanel = ({
  message,
  confirmLabel,
  dismissLabel,
  mutation,
  isDestructive = true,
  isAvailableOffline = false,
  onConfirm,
  onClose,
}: ConfirmPanelProps) => {
  const { t } = useTranslation();
  const ConfirmButton = isAvailableOffline ? Button : WriteButton;

  return (
    <>
      <AppText color="textSecondary" style={styles.message}>
        {message}
      </AppText>
      <ErrorNotice error={mutation.error} />
      <ConfirmButton
        variant={isDestructive ? 'dangerFilled' : 'filled'}
        label={confirmLabel}
        isLoading={mutation.isPending}
        onPress={onConfirm}
      />
      <Button
        variant="plain"
        label={dismissLabel ?? t('common.goBack')}
        onPress={onClose}
        style={styles.dismiss}
      />
    </>
  );
};

interface ConfirmSheetProps extends ConfirmPanelProps {
  title: string;
}

export const ConfirmSheet = ({ title, ...panelProps }: ConfirmSheetProps) => (
  <Sheet title={title} onClose={panelProps.onClose}>
    <ConfirmPanel {...panelProps} />
  </Sheet>
);

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
  dismiss: { marginTop: -spacing.sm },
});
