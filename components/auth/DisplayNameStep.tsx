import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { DisplayNameField } from '@/components/auth/DisplayNameField';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { Button } from '@/components/ui/Button';
import { useUpdateMe } from '@/hooks/useMe';
import { useSignOut } from '@/hooks/useSignIn';

export const DisplayNameStep = () => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { displayName: '' } });
  const update = useUpdateMe();
  const signOut = useSignOut();
  const submit = form.handleSubmit((values) => update.mutate(values));

  return (
    <AuthScreen title={t('auth.nameTitle')} subtitle={t('auth.nameSubtitle')}>
      <DisplayNameField control={form.control} autoFocus onSubmit={submit} />
      <ErrorNotice error={update.error} />
      <WriteButton label={t('common.continue')} isLoading={update.isPending} onPress={submit} />
      <Button variant="plain" isCompact label={t('auth.changeAddress')} onPress={signOut.mutate} />
    </AuthScreen>
  );
};
