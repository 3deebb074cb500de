import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { WriteButton } from '@/components/network/WriteButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Sheet } from '@/components/ui/Sheet';
import { typographyByDirection } from '@/constants/typography';
import { LIMITS } from '@/lib/api/limits';
import { parseCheckInCode } from '@/lib/scanning';

const CODE_LETTER_SPACING = 3;

interface CodeEntrySheetProps {
  /** A code that was not found, so that a typing mistake needs no retyping. */
  initialText: string;
  onSubmit: (text: string) => void;
  onClose: () => void;
}

export const CodeEntrySheet = ({ initialText, onSubmit, onClose }: CodeEntrySheetProps) => {
  const { t } = useTranslation();
  const { control, handleSubmit, setFocus } = useForm({ defaultValues: { text: initialText } });
  const submitForm = handleSubmit(({ text }) => onSubmit(text));

  return (
    <Sheet
      title={t('door.scanner.typeCode')}
      onOpen={() => setFocus('text')}
      onClose={onClose}
      footer={<WriteButton label={t('door.checkIn')} onPress={submitForm} />}
    >
      <FormTextField
        control={control}
        name="text"
        rules={{
          validate: (text) => parseCheckInCode(text) !== null || t('door.scanner.codeInvalid'),
        }}
        label={t('door.scanner.codeLabel')}
        hint={t('door.scanner.codeHint')}
        maxLength={LIMITS.DoorCheckIn.code.maxLength}

        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="go"
        onSubmitEditing={() => submitForm()}
        style={styles.input}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  input: {
    ...typographyByDirection.ltr.title,
    letterSpacing: CODE_LETTER_SPACING,
    textAlign: 'center',
    writingDirection: 'ltr',
  },
});
