import { router } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MosqueFacts } from '@/components/admin/home/MosqueFacts';
import { ConfirmPanel } from '@/components/network/ConfirmSheet';
import { ErrorNotice } from '@/components/network/ErrorNotice';
import { WriteButton } from '@/components/network/WriteButton';
import { Button } from '@/components/ui/Button';
import { FormSheet } from '@/components/ui/FormSheet';
import { FormTextField } from '@/components/ui/FormTextField';
import { useShowToast } from '@/contexts/ToastContext';
import { useFormRules } from '@/hooks/useFormRules';
import { useMosqueDecision } from '@/hooks/useManagedMosques';
import { LIMITS } from '@/lib/api/limits';
import type { MosqueDecision } from '@/lib/api/managedMosques';
import type { ManagedMosque } from '@/lib/api/schema';

interface MosqueReviewSheetProps {
  mosque: ManagedMosque;
  onClose: () => void;
}

/** The operator's decisions on one mosque: approve or reject it, suspend or restore it. */
export const MosqueReviewSheet = ({ mosque, onClose }: MosqueReviewSheetProps) => {
  const { t } = useTranslation();
  const { createTextRules } = useFormRules();
  const showToast = useShowToast();
  const decision = useMosqueDecision(mosque.id);
  const form = useForm({ defaultValues: { reason: '' } });
  const [step, setStep] = useState<'review' | 'reject' | 'suspend'>('review');
  const { id, name, status } = mosque;

  const changeStep = (nextStep: typeof step) => {
    decision.reset();
    setStep(nextStep);
  };

  const submitDecision = (variables: MosqueDecision) =>
    decision.mutate(variables, {
      onSuccess: () => {
        onClose();
        showToast({ title: t(`admin.${variables.action}.done`, { name }) });
      },
    });

  const openProfile = () => {
    onClose();
    router.push(`/admin/${id}?tab=profile`);
  };

  const reviewActions = (
    <>
      <ErrorNotice error={decision.error} />
      {status !== 'approved' && (
        <WriteButton
          label={t(status === 'suspended' ? 'admin.approve.restore' : 'admin.approve.action')}
          isLoading={decision.isPending}
          onPress={() => submitDecision({ action: 'approve' })}
        />
      )}
      <Button variant="tonal" label={t('admin.manage')} onPress={openProfile} />
      {status === 'pending' && (
        <WriteButton
          variant="dangerPlain"
          label={t('admin.reject.action')}
          onPress={() => changeStep('reject')}
        />
      )}
      {status === 'approved' && (
        <WriteButton
          variant="dangerPlain"
          label={t('admin.suspend.action')}
          onPress={() => changeStep('suspend')}
        />
      )}
    </>
  );

  return (
    <FormSheet
      title={step === 'review' ? name : t(`admin.${step}.title`, { name })}
      isDirty={step === 'reject' && form.formState.isDirty}
      onClose={onClose}
      footer={step === 'review' && reviewActions}
    >
      {step === 'review' && <MosqueFacts mosque={mosque} />}
      {step === 'reject' && (
        <FormTextField
          control={form.control}
          name="reason"
          rules={createTextRules(LIMITS.MosqueRejection.reason)}
          label={t('admin.reject.reasonLabel')}
          maxLength={LIMITS.MosqueRejection.reason.maxLength}
          hasCounter
          multiline
          autoFocus
        />
      )}
      {step !== 'review' && (
        <ConfirmPanel
          message={t(`admin.${step}.message`)}
          confirmLabel={t(`admin.${step}.confirm`)}
          mutation={decision}
          onConfirm={
            step === 'reject'
              ? form.handleSubmit(({ reason }) => submitDecision({ action: 'reject', reason }))
              : () => submitDecision({ action: 'suspend' })
          }
          onClose={() => changeStep('review')}
        />
      )}
    </FormSheet>
  );
};
