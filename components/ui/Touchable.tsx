import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  /** Controls shrink under the finger; full-width rows fade. */
  feedback?: 'scale' | 'fade';
  style?: StyleProp<ViewStyle>;
}

export const Touchable = ({ feedback = 'scale', style, ...pressableProps }: TouchableProps) => {
  const pressProgress = useSharedValue(0);
  const feedbackStyle = useAnimatedStyle(() => {
    const progress = pressProgress.get();
    const scale = feedback === 'scale' ? 1 - progress * (1 - motion.pressedScale) : 1;
    return { opacity: 1 - progress * (1 - motion.pressedOpacity), transform: [{ scale }] };
  });

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, motion.spring))}
      onPressOut={() => pressProgress.set(withSpring(0, motion.spring))}
      style={[style, feedbackStyle]}
      {...pressableProps}
    />
  );
};
