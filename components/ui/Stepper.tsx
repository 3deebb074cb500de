import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { sizes, spacing } from '@/constants/theme';
import { playHaptic } from '@/lib/haptics';

const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface StepperProps {
  /** The accessible name. */
  label: string;
  value: number;
  minimum: number;
  maximum: number;
  onChange: (value: number) => void;
}

export const Stepper = ({ label, value, minimum, maximum, onChange }: StepperProps) => {
  const { t } = useTranslation();

  const changeBy = (step: number) => {
    const nextValue = value + step;
    if (nextValue >= minimum && (step < 0 || nextValue <= maximum)) {
      playHaptic('selection');
      onChange(nextValue);
    }
  };

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={t('common.decrease')}
        fill="surfaceMuted"
        size={sizes.control}
        isDisabled={value <= minimum}
        onPress={() => changeBy(-1)}
      />
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={minimum}
        aria-valuemax={maximum}
        aria-valuenow={value}
        aria-valuetext={String(value)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) =>
          changeBy(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={styles.value}
      >
        <AppText variant="figure" isCentered>
          {value}
        </AppText>
      </View>
      <IconButton
        icon="add"
        label={t('common.increase')}
        fill="surfaceMuted"
        size={sizes.control}
        isDisabled={value >= maximum}
        onPress={() => changeBy(1)}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: spacing.lg },
  value: { minWidth: sizes.control + spacing.xxl },
});
