import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { palettes, tones, type Tone } from '@/constants/colors';
import { motion, radii, sizes, spacing } from '@/constants/theme';
import { ThemeScope } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export interface ToastProps {
  title: string;
  body?: string;
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
}

export const Toast = ({
  title,
  body,
  icon = 'checkmark-circle',
  tone = 'success',
  onPress,
}: ToastProps) => {
  const insets = useSafeAreaInsets();
  useAnnouncement([title, body].filter(Boolean).join('. '));

  return (
    <ThemeScope scheme="dark">
      <Animated.View
        role="status"
        entering={FadeInUp.duration(motion.durationMs)}
        exiting={FadeOutUp.duration(motion.durationMs)}
        style={[styles.frame, { top: insets.top + spacing.xs }]}
      >
        <Touchable onPress={onPress} style={styles.toast}>
          <Icon name={icon} size={sizes.iconLarge} color={tones[tone].foreground} />
          <View style={styles.lines}>
            <AppText variant="subheadStrong">{title}</AppText>
            {body && <AppText variant="footnote">{body}</AppText>}
          </View>
        </Touchable>
      </Animated.View>
    </ThemeScope>
  );
};

const styles = StyleSheet.create({
  frame: { position: 'absolute', start: spacing.lg, end: spacing.lg },
  toast: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palettes.dark.outline,
    backgroundColor: palettes.dark.surfaceMuted,
    boxShadow: `0 6px 20px ${palettes.light.backdrop}`,
  },
  lines: { flex: 1 },
});
