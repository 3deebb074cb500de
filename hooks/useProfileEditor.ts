import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '@/contexts/ToastContext';
import { useFormRules } from '@/hooks/useFormRules';
import { useUpdateMosque } from '@/hooks/useMosqueProfile';
import type { Mosque } from '@/lib/api/schema';
import { parseProfile, toProfileValues, type ProfileValues } from '@/lib/mosqueForm';
import { pickChanges } from '@/lib/pickChanges';

/** The state of the profile editor. Fields that the user has not edited follow `mosque`. */
export const useProfileEditor = (mosque: Mosque) => {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { showFieldErrors } = useFormRules();
  const update = useUpdateMosque(mosque.id);
  const form = useForm({
    values: useMemo(() => toProfileValues(mosque), [mosque]),
    resetOptions: { keepDirtyValues: true, keepErrors: true },
    mode: 'onTouched',
  });

  const resetForm = (savedMosque: Mosque) =>
    form.reset(toProfileValues(savedMosque), { keepDirtyValues: false, keepErrors: false });

  return {
    form,
    update,
    isDirty: Object.keys(form.formState.dirtyFields).length > 0,

    saveChanges: form.handleSubmit((values) =>
      update.mutate(pickChanges(parseProfile(values), mosque), {
        onSuccess: (savedMosque) => {
          const editsSinceSubmit = pickChanges(form.getValues(), values);
          resetForm(savedMosque);
          for (const [name, text] of Object.entries(editsSinceSubmit)) {
            form.setValue(name as keyof ProfileValues, text, { shouldDirty: true });
          }
          showToast({ title: t('profile.saved') });
        },
        onError: (error) => showFieldErrors(form, error),
      }),
    ),

    discardChanges: () => {
      resetForm(mosque);
      update.reset();
    },
  };
};

export type ProfileEditor = ReturnType<typeof useProfileEditor>;
