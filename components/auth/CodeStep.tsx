import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AuthScreen } from '@/components/auth/AuthScreen';
import { CodeInput, SIGN_IN_CODE_LENGTH } from '@/components/auth/CodeInput';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { Button } from '@/components/ui/Button';
import { useClock, useClockSelector } from '@/contexts/ClockContext';
import { useShowToast } from '@/contexts/ToastContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useRequestSignInCode, useVerifySignInCode } from '@/hooks/useSignIn';
import { getErrorCode, isUnanswered } from '@/lib/api/errors';
import { SECOND_MS } from '@/lib/clock';

const RESEND_DELAY_MS = 30 * SECOND_MS;

interface CodeStepProps {
  email: string;
  onChangeAddress: () => void;
}

export const CodeStep = ({ email, onChangeAddress }: CodeStepProps) => {
  const { t } = useTranslation();
  const clock = useClock();
  const showToast = useShowToast();
  const verification = useVerifySignInCode();
  const codeRequest = useRequestSignInCode();
  const [code, setCode] = useState('');
  const [sentAt, setSentAt] = useState(clock.getTime);
  const secondsUntilResend = useClockSelector((now) =>
    Math.max(0, Math.ceil((sentAt + RESEND_DELAY_MS - now) / SECOND_MS)),
  );
  const isCodeWrong = getErrorCode(verification.error) === 'INVALID_SIGN_IN_CODE';
  useAndroidBack(onChangeAddress);

  const verifyCode = (enteredCode: string) => {
    codeRequest.reset();
    verification.mutate({ email, code: enteredCode });
  };

  const changeCode = (nextCode: string) => {
    if (verification.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    verification.reset();
    if (nextCode.length === SIGN_IN_CODE_LENGTH) {
      verifyCode(nextCode);
    }
  };

  const resendCode = () => {
    verification.reset();
    codeRequest.mutate(email, {
      onSuccess: () => {
        setCode('');
        setSentAt(clock.getTime());
        showToast({ title: t('auth.codeResent') });
      },
    });
  };

  return (
    <AuthScreen title={t('auth.codeTitle')} subtitle={t('auth.codeSubtitle', { email })}>
      <CodeInput
        value={code}
        error={isCodeWrong ? t('errors.INVALID_SIGN_IN_CODE') : undefined}
        onChange={changeCode}
      />
      <ErrorNotice error={isCodeWrong ? null : (verification.error ?? codeRequest.error)} />
      <Button
        label={t(isUnanswered(verification.error) ? 'common.tryAgain' : 'auth.signIn')}
        isLoading={verification.isPending}
        isDisabled={code.length < SIGN_IN_CODE_LENGTH || isCodeWrong}
        onPress={() => verifyCode(code)}
      />
      <View style={styles.links}>
        <Button
          variant="plain"
          isCompact
          label={
            secondsUntilResend > 0
              ? t('auth.resendIn', { seconds: secondsUntilResend })
              : t('auth.resend')
          }
          isDisabled={secondsUntilResend > 0}
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button
          variant="plain"
          isCompact
          label={t('auth.changeAddress')}
          onPress={onChangeAddress}
        />
      </View>
    </AuthScreen>
  );
};

const styles = StyleSheet.create({
  links: { alignItems: 'center' },
});
