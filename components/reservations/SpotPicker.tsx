import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Arch } from '@/components/brand/Arch';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Stepper } from '@/components/ui/Stepper';
import { motion, spacing } from '@/constants/theme';

const LARGE_ARCH_WIDTH = 40;
const SMALL_ARCH_WIDTH = 22;
const MAX_LARGE_ARCH_COUNT = 5;
const UNSELECTED_SCALE = 0.6;

interface SpotArchProps {
  width: number;
  isSelected: boolean;
  isAvailable: boolean;
}

const SpotArch = ({ width, isSelected, isAvailable }: SpotArchProps) => {
  const fillStyle = useAnimatedStyle(() => ({
    opacity: withSpring(isSelected ? 1 : 0, motion.spring),
    transform: [{ scale: withSpring(isSelected ? 1 : UNSELECTED_SCALE, motion.spring) }],
  }));

  return (
    <View>
      <Arch width={width} stroke={isAvailable ? 'outline' : 'border'} />
      <Animated.View style={[StyleSheet.absoluteFill, fillStyle]}>
        <Arch width={width} stroke="accent" fill="accent" />
      </Animated.View>
    </View>
  );
};

interface SpotPickerProps {
  spots: number;
  maximumSpots: number;
  perBookingLimit: number;
  spotsLeft: number;
  onChange: (spots: number) => void;
}

export const SpotPicker = ({
  spots,
  maximumSpots,
  perBookingLimit,
  spotsLeft,
  onChange,
}: SpotPickerProps) => {
  const { t } = useTranslation();
  const archCount = Math.max(perBookingLimit, maximumSpots);
  const archWidth = archCount > MAX_LARGE_ARCH_COUNT ? SMALL_ARCH_WIDTH : LARGE_ARCH_WIDTH;

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.arches}>
        {Array.from({ length: archCount }, (_, index) => (
          <SpotArch
            key={index}
            width={archWidth}
            isSelected={index < spots}
            isAvailable={index < maximumSpots}
          />
        ))}
      </View>
      <Stepper
        label={t('reserve.spotsLabel')}
        value={spots}
        minimum={1}
        maximum={maximumSpots}
        onChange={onChange}
      />
      <AppText variant="footnote" color="textSecondary" isCentered>
        {t('reserve.availability', { spotsLeft, limit: perBookingLimit })}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  arches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
