import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { ImportSettings } from '@/components/admin/import/importSettings';
import { JumuahTimes } from '@/components/admin/import/JumuahTimes';
import { ScreenScroll } from '@/components/navigation/ScreenScroll';
import { WriteButton } from '@/components/network/WriteButton';
import { FormTextField } from '@/components/ui/FormTextField';
import { Section } from '@/components/ui/Section';
import { useFormRules } from '@/hooks/useFormRules';
import { LIMITS } from '@/lib/api/limits';
import type { TimetablePreview } from '@/lib/api/schema';

interface CapacityStepProps {
  preview: TimetablePreview;
  control: Control<ImportSettings>;
  onContinue: () => void;
}

export const CapacityStep = ({ preview, control, onContinue }: CapacityStepProps) => {
  const { t } = useTranslation();
  const capacityRules = useFormRules().createIntegerRules(LIMITS.ImportedSession.capacity);
  const hasStatedJumuah = useWatch({ control, name: 'jumuahTimes' }).length > 0;
  const hasFileJumuah = preview.sessions.some(({ prayer }) => prayer === 'jumuah');
  const fileFootnoteKey = hasFileJumuah ? 'jumuahFromFile' : 'jumuahNone';

  return (
    <ScreenScroll footer={<WriteButton label={t('import.capacity.submit')} onPress={onContinue} />}>
      <FormTextField
        control={control}
        name="capacity"
        rules={capacityRules}
        label={t('import.capacity.label')}
        hint={t('import.capacity.hint')}
        keyboardType="number-pad"
      />
      <Section
        title={t('import.capacity.jumuahTitle')}
        footnote={t(`import.capacity.${hasStatedJumuah ? 'jumuahReplaces' : fileFootnoteKey}`)}
      >
        <JumuahTimes control={control} />
      </Section>
      {(hasStatedJumuah || hasFileJumuah) && (
        <FormTextField
          control={control}
          name="jumuahCapacity"
          rules={{ validate: (text) => text.trim() === '' || capacityRules.validate(text) }}
          label={t('import.capacity.jumuahCapacityLabel')}
          hint={t('import.capacity.jumuahCapacityHint')}
          keyboardType="number-pad"
        />
      )}
    </ScreenScroll>
  );
};
