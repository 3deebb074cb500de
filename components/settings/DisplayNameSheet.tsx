import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { FormSheet } from '@/components/ui/FormSheet';
import { useUpdateMe } from '@/hooks/useMe';

interface DisplayNameSheetProps {
  displayName: string;
  onClose: () => void;
}

export const DisplayNameSheet = ({ displayName, onClose }: DisplayNameSheetProps) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName } });
  const update = useUpdateMe();
  const submit = form.handleSubmit((values) => update.mutate(values, { onSuccess: onClose }));

  return (
    <FormSheet
      title={t('settings.nameTitle')}
      isDirty={form.formState.isDirty}
      onOpen={() => form.setFocus('displayName')}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={update.error} />
          <WriteButton
            label={t('common.saveChanges')}
            isLoading={update.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <DisplayNameField control={form.control} onSubmit={submit} />
    </FormSheet>
  );
};
