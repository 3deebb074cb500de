import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { sizes } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useExportRoster } from '@/hooks/useDoorMutations';
import { useShowErrorToast } from '@/hooks/useShowErrorToast';
import type { PrayerSession } from '@/lib/api/schema';

interface ExportButtonProps {
  session: PrayerSession;
}

export const ExportButton = ({ session }: ExportButtonProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const showErrorToast = useShowErrorToast();
  const { mutate: exportRoster, isPending } = useExportRoster(session);

  if (isPending) {
    return (
      <ActivityIndicator
        accessible
        accessibilityLabel={t('common.loading')}
        color={colors.primary}
        style={styles.spinner}
      />
    );
  }
  return (
    <IconButton
      icon="share-outline"
      label={t('door.roster.export')}
      fill="surface"
      onPress={() =>
        exportRoster(undefined, {
          onError: (error) => showErrorToast(t('door.roster.exportFailed'), error),
        })
      }
    />
  );
};

const styles = StyleSheet.create({
  spinner: { width: sizes.touchTarget, height: sizes.touchTarget },
});
