import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import type { PermissionState } from '@/types/services';

interface CameraPromptProps {
  /** `granted` means that the camera failed to start. */
  permissionState: PermissionState;
  onResolve: () => void;
}

const promptKeys = {
  undetermined: { name: 'permission', action: 'door.scanner.allowCamera' },
  denied: { name: 'denied', action: 'door.scanner.allowCamera' },
  blocked: { name: 'denied', action: 'common.openSettings' },
  granted: { name: 'unavailable', action: 'common.tryAgain' },
} as const;

/** Says why the camera is not running, and offers the step that starts it. */
export const CameraPrompt = ({ permissionState, onResolve }: CameraPromptProps) => {
  const { t } = useTranslation();
  const { name, action } = promptKeys[permissionState];

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={t(`door.scanner.${name}Title`)}
        message={t(`door.scanner.${name}Message`)}
        action={{ label: t(action), onPress: onResolve }}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
