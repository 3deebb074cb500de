import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import type { PermissionState } from '@/types/services';

interface CameraPromptProps {
  /** `granted` means that the camera failed to start. */
  permissionState: PermissionState;
  /** Leaves the room to the results of typed codes. */
  isCompact: boolean;
  onResolve: () => void;
}

const promptKeys = {
  undetermined: { name: 'permission', actionKey: 'door.scanner.allowCamera' },
  denied: { name: 'denied', actionKey: 'door.scanner.allowCamera' },
  blocked: { name: 'denied', actionKey: 'common.openSettings' },
  granted: { name: 'unavailable', actionKey: 'common.tryAgain' },
} as const;

/** Says why the camera is not running, and offers the step that starts it. */
export const CameraPrompt = ({ permissionState, isCompact, onResolve }: CameraPromptProps) => {
  const { t } = useTranslation();
  const { name, actionKey } = promptKeys[permissionState];
  const title = t(`door.scanner.${name}Title`);
  const action = { label: t(actionKey), onPress: onResolve };

  if (isCompact) {
    return (
      <View style={styles.fill}>
        <Notice icon="camera-outline" message={title} action={action} />
      </View>
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyState
        icon="camera-outline"
        title={title}
        message={t(`door.scanner.${name}Message`)}
        action={action}
      />
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'center' },
});
