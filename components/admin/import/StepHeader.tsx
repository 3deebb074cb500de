import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ScreenHeader } from '@/components/navigation/ScreenHeader';
import { AppText } from '@/components/ui/AppText';
import { radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useAnnouncement } from '@/hooks/useAnnouncement';

const STEPS = ['file', 'columns', 'capacity', 'preview'] as const;

export type ImportStep = (typeof STEPS)[number];

interface StepHeaderProps {
  step: ImportStep;
  subtitle: string;
  onBack: () => void;
}

export const StepHeader = ({ step, subtitle, onBack }: StepHeaderProps) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  const progressLabel = t('import.progress', {
    stepNumber: stepIndex + 1,
    stepCount: STEPS.length,
    stepName: t(`import.step.${step}`),
  });
  useAndroidBack(onBack);
  useAnnouncement(progressLabel);

  return (
    <>
      <ScreenHeader title={t('import.title')} subtitle={subtitle} onBack={onBack} />
      <View accessible role="group" aria-label={progressLabel} style={styles.steps}>
        {STEPS.map((name, index) => (
          <View key={name} style={styles.step}>
            <View
              style={[
                styles.bar,
                { backgroundColor: index <= stepIndex ? colors.accent : colors.border },
              ]}
            />
            <AppText
              variant={name === step ? 'captionStrong' : 'caption'}
              color={name === step ? 'text' : 'textSecondary'}
              numberOfLines={1}
              isCentered
            >
              {t(`import.step.${name}`)}
            </AppText>
          </View>
        ))}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  steps: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
  step: { flex: 1, gap: spacing.xs },
  bar: { height: sizes.meter, borderRadius: radii.round },
});
