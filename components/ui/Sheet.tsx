import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { AppText } from '@/components/ui/AppText';
import { IconButton } from '@/components/ui/IconButton';
import { SheetScroll } from '@/components/ui/SheetScroll';
import { motion, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const DISMISS_DISTANCE = 90;
const OPEN_DURATION_MS = 300;
const SLIDE_SPRING = { ...motion.spring, overshootClamping: true };

export interface SheetProps {
  title: string;
  /** Called after the user dismisses the sheet. The parent then stops rendering it. */
  onClose: () => void;
  /** Called once the sheet is up. Focus a field here: Android shows no keyboard for `autoFocus`. */
  onOpen?: () => void;
  /** Called before a dismissal. Returning false keeps the sheet open. */
  shouldClose?: () => boolean;
  /** Stays visible under the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Gives the full height to children that scroll by themselves, such as a long list. */
  isFullHeight?: boolean;
  children: ReactNode;
}

/**
 * A bottom sheet that is open while it is rendered. iOS presents one modal at a time, so a flow
 * with several steps changes the content of one sheet.
 */
export const Sheet = ({
  title,
  onClose,
  onOpen,
  shouldClose = () => true,
  footer,
  isFullHeight = false,
  children,
}: SheetProps) => {
  const { colors } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));

  const notifyOpen = useEffectEvent(() => onOpen?.());

  useEffect(() => {
    offset.set(withSpring(0, SLIDE_SPRING));
    const timer = setTimeout(() => notifyOpen(), OPEN_DURATION_MS);
    return () => clearTimeout(timer);
  }, [offset]);

  const requestClose = () => {
    offset.set(
      shouldClose()
        ? withTiming(windowHeight, { duration: motion.durationMs }, () => scheduleOnRN(onClose))
        : withSpring(0, SLIDE_SPRING),
    );
  };

  const dragGesture = Gesture.Pan()
    .activeOffsetY(spacing.sm)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      if (event.translationY > DISMISS_DISTANCE) {
        scheduleOnRN(requestClose);
      } else {
        offset.set(withSpring(0, SLIDE_SPRING));
      }
    });

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={requestClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Animated.View
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }, backdropStyle]}
        >
          <Pressable aria-hidden focusable={false} onPress={requestClose} style={styles.fill} />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.frame, { paddingTop: insets.top + spacing.lg }]}
        >
          <Animated.View
            onAccessibilityEscape={requestClose}
            style={[
              styles.panel,
              isFullHeight && styles.fill,
              {
                backgroundColor: colors.background,
                boxShadow: `0 -1px 0 ${colors.border}`,
                paddingBottom: insets.bottom + spacing.md,
              },
              panelStyle,
            ]}
          >
            <GestureDetector gesture={dragGesture}>
              <View style={styles.header}>
                <View style={[styles.handle, { backgroundColor: colors.border }]} />
                <View style={styles.titleRow}>
                  <AppText role="heading" variant="title" style={styles.fill}>
                    {title}
                  </AppText>
                  <IconButton
                    icon="close"
                    label={t('common.close')}
                    fill="surfaceMuted"
                    onPress={requestClose}
                  />
                </View>
              </View>
            </GestureDetector>
            {isFullHeight ? (
              <View style={[styles.fill, styles.content]}>{children}</View>
            ) : (
              <SheetScroll contentStyle={styles.content}>{children}</SheetScroll>
            )}
            {footer && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { flexShrink: 1, borderTopStartRadius: radii.sheet, borderTopEndRadius: radii.sheet },
  header: { gap: spacing.sm, paddingVertical: spacing.sm, paddingHorizontal: spacing.lg },
  handle: {
    alignSelf: 'center',
    width: sizes.touchTarget,
    height: sizes.meter,
    borderRadius: radii.round,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingStart: spacing.xs,
  },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
