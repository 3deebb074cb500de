import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CoordinateFields } from '@/components/admin/profile/CoordinateFields';
import { TimezoneField } from '@/components/admin/profile/TimezoneField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useFormRules } from '@/hooks/useFormRules';
import { LIMITS } from '@/lib/api/limits';
import type { MosqueDetailValues } from '@/lib/mosqueForm';

const { name, area, addressText } = LIMITS.MosqueCreate;

/** The fields that the registration request and the profile editor share. Needs a `FormProvider`. */
export const MosqueDetailFields = () => {
  const { t } = useTranslation();
  const { control, setFocus } = useFormContext<MosqueDetailValues>();
  const { createTextRules } = useFormRules();

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        rules={createTextRules(name)}
        label={t('profile.name')}
        placeholder={t('profile.namePlaceholder')}
        maxLength={name.maxLength}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('area')}
      />
      <FormTextField
        control={control}
        name="area"
        label={t('profile.area')}
        placeholder={t('profile.areaPlaceholder')}
        maxLength={area.maxLength}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('addressText')}
      />
      <FormTextField
        control={control}
        name="addressText"
        rules={createTextRules({ ...addressText, minLength: 1 })}
        label={t('profile.address')}
        placeholder={t('profile.addressPlaceholder')}
        maxLength={addressText.maxLength}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <CoordinateFields />
      <TimezoneField />
    </>
  );
};
