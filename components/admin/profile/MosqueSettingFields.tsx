import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/ui/Field';
import { FormTextField } from '@/components/ui/FormTextField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useFormatter } from '@/hooks/useFormatter';
import { useFormRules } from '@/hooks/useFormRules';
import { LIMITS } from '@/lib/api/limits';
import { LEFT_TO_RIGHT_MARK } from '@/lib/bidi';
import type { ProfileValues } from '@/lib/mosqueForm';

const { maxSpotsPerBooking, checkInRadiusM, hijriOffsetDays } = LIMITS.MosqueUpdate;

const HIJRI_OFFSET_OPTIONS = Array.from(
  { length: hijriOffsetDays.maximum - hijriOffsetDays.minimum + 1 },
  (_, index) => {
    const offset = hijriOffsetDays.minimum + index;
    const label = offset < 0 ? `−${-offset}` : `+${offset}`;
    return { value: String(offset), label: offset === 0 ? '0' : LEFT_TO_RIGHT_MARK + label };
  },
);

interface MosqueSettingFieldsProps {
  today: string;
}

/** The fields that only the profile editor has. Needs a `FormProvider`. */
export const MosqueSettingFields = ({ today }: MosqueSettingFieldsProps) => {
  const { t } = useTranslation();
  const { formatHijriDate } = useFormatter();
  const { createIntegerRules } = useFormRules();
  const { control } = useFormContext<ProfileValues>();
  const {
    field: { value: hijriOffset, onChange: setHijriOffset },
  } = useController({ control, name: 'hijriOffsetDays' });

  return (
    <>
      <FormTextField
        control={control}
        name="maxSpotsPerBooking"
        rules={createIntegerRules(maxSpotsPerBooking)}
        label={t('profile.bookingLimit')}
        hint={t('profile.bookingLimitHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormTextField
        control={control}
        name="checkInRadiusM"
        rules={createIntegerRules(checkInRadiusM)}
        label={t('profile.radius')}
        hint={t('profile.radiusHint')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <Field
        label={t('profile.hijriOffset')}
        hint={t('profile.hijriOffsetHint', { date: formatHijriDate(today, Number(hijriOffset)) })}
      >
        <SegmentedControl
          options={HIJRI_OFFSET_OPTIONS}
          value={hijriOffset}
          onChange={setHijriOffset}
        />
      </Field>
    </>
  );
};
