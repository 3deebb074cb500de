import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormFailureNotice } from '@/components/admin/profile/FormFailureNotice';
import { MosqueDetailFields } from '@/components/admin/profile/MosqueDetailFields';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { UnsavedChangesGuard } from '@/components/navigation/UnsavedChangesGuard';
import { WriteButton } from '@/components/network/WriteButton';
import { InfoRow } from '@/components/ui/InfoRow';
import { Notice } from '@/components/ui/Notice';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFormRules } from '@/hooks/useFormRules';
import { useDeviceTimezone, useRegisterMosque } from '@/hooks/useMosqueProfile';
import { mayHaveBeenSaved } from '@/lib/api/errors';
import type { Mosque } from '@/lib/api/schema';
import { parseMosqueDetails, type MosqueDetailValues } from '@/lib/mosqueForm';

interface RegistrationFormProps {
  onRegistered: (mosque: Mosque) => void;
}

export const RegistrationForm = ({ onRegistered }: RegistrationFormProps) => {
  const { t } = useTranslation();
  const { showFieldErrors } = useFormRules();
  const registration = useRegisterMosque();
  const timezone = useDeviceTimezone();
  const form = useForm<MosqueDetailValues>({
    defaultValues: { name: '', area: '', addressText: '', lat: '', lng: '', timezone },
    mode: 'onTouched',
  });

  const sendRequest = form.handleSubmit((values) =>
    registration.mutate(parseMosqueDetails(values), {
      onSuccess: onRegistered,
      onError: (error) => showFieldErrors(form, error),
    }),
  );

  return (
    <FormProvider {...form}>
      <ScreenScroll
        footer={
          <>
            {mayHaveBeenSaved(registration.error) ? (
              <Notice
                isAlert
                tone="accent"
                icon="alert-circle"
                message={t('profile.register.outcomeUnknown')}
              />
            ) : (
              <FormFailureNotice error={registration.error} />
            )}
            <WriteButton
              label={t('profile.register.submit')}
              isLoading={registration.isPending}
              onPress={sendRequest}
            />
          </>
        }
      >
        <RowGroup>
          <InfoRow
            icon="shield-checkmark"
            title={t('profile.register.introTitle')}
            body={t('profile.register.introBody')}
          />
        </RowGroup>
        <MosqueDetailFields />
      </ScreenScroll>
      <UnsavedChangesGuard isDirty={form.formState.isDirty} />
    </FormProvider>
  );
};
