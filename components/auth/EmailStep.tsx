import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { EmailField } from '@/components/auth/EmailField';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { useRequestSignInCode } from '@/hooks/useSignIn';
import { getErrorCode, isUnanswered } from '@/lib/api/errors';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export const EmailStep = ({ initialEmail, onCodeSent }: EmailStepProps) => {
  const { t } = useTranslation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const codeRequest = useRequestSignInCode();

  const submit = form.handleSubmit((values) => {
    if (codeRequest.isPending) {
      return;
    }
    const email = values.email.trim();
    codeRequest.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => {
        if (getErrorCode(error) === 'VALIDATION_FAILED') {
          form.setError('email', { message: t('errors.field.email') });
        }
      },
    });
  });

  return (
    <AuthScreen isOpening title={t('auth.appName')} subtitle={t('auth.tagline')}>
      <ErrorNotice error={form.formState.errors.email ? null : codeRequest.error} />
      <EmailField control={form.control} isOwnAddress onSubmit={submit} />
      <Button
        label={t(isUnanswered(codeRequest.error) ? 'common.tryAgain' : 'auth.sendCode')}
        isLoading={codeRequest.isPending}
        onPress={submit}
      />
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t('auth.emailFootnote')}
      </AppText>
    </AuthScreen>
  );
};
