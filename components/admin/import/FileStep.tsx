import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { WriteButton } from '@/components/network/WriteButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { TextField } from '@/components/ui/TextField';
import { useServices } from '@/contexts/ServicesContext';
import type { PickedFile } from '@/types/services';

const MAX_FILE_BYTES = 2 * 1024 * 1024;
const PASTE_FIELD_HEIGHT = 220;
/** Spares the server from guessing the encoding of a short text. */
const BYTE_ORDER_MARK = '\uFEFF';

interface FileStepProps {
  /** Null until the user chooses to paste. */
  pastedText: string | null;
  onChangePastedText: (text: string) => void;
  onChoose: (file: PickedFile) => void;
}

const isTooLarge = (file?: PickedFile | null): boolean => (file?.sizeBytes ?? 0) > MAX_FILE_BYTES;

export const FileStep = ({ pastedText, onChangePastedText, onChoose }: FileStepProps) => {
  const { t } = useTranslation();
  const { files } = useServices();
  const loadFile = useMutation({
    mutationFn: async (text?: string) =>
      text === undefined
        ? files.pickSpreadsheet()
        : files.createTextFile(t('import.file.pastedName'), BYTE_ORDER_MARK + text),
    onSuccess: (file) => {
      if (file && !isTooLarge(file)) {
        onChoose(file);
      }
    },
  });
  const isPasting = pastedText !== null;

  const footer = (
    <>
      {(loadFile.isError || isTooLarge(loadFile.data)) && (
        <Notice
          isAlert
          tone="danger"
          icon="alert-circle"
          message={t(loadFile.isError ? 'import.file.openFailed' : 'import.file.tooLarge')}
        />
      )}
      {isPasting && (
        <WriteButton
          label={t('import.file.readRows')}
          isDisabled={pastedText.trim() === ''}
          onPress={() => loadFile.mutate(pastedText)}
        />
      )}
      <WriteButton
        variant={isPasting ? 'plain' : 'filled'}
        icon="document-outline"
        label={t('import.file.choose')}
        isLoading={loadFile.isPending}
        onPress={() => loadFile.mutate(undefined)}
      />
      {!isPasting && (
        <Button
          variant="plain"
          icon="clipboard-outline"
          label={t('import.file.paste')}
          onPress={() => onChangePastedText('')}
        />
      )}
    </>
  );

  return (
    <ScreenScroll footer={footer}>
      {isPasting ? (
        <TextField
          label={t('import.file.pasteLabel')}
          hint={t('import.file.pasteHint')}
          value={pastedText}
          onChangeText={onChangePastedText}
          multiline
          autoFocus={pastedText === ''}
          autoCorrect={false}
          autoCapitalize="none"
          style={styles.pasteField}
        />
      ) : (
        <EmptyState
          icon="calendar-outline"
          title={t('import.file.title')}
          message={t('import.file.message')}
        />
      )}
    </ScreenScroll>
  );
};

const styles = StyleSheet.create({
  pasteField: { height: PASTE_FIELD_HEIGHT },
});
