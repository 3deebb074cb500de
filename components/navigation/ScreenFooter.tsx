import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenFooterProps {
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Holds a screen's main actions above the home bar, and rises with the keyboard. */
export const ScreenFooter = ({ onHeightChange, children }: ScreenFooterProps) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={({ nativeEvent }) => onHeightChange?.(nativeEvent.layout.height)}
        style={[
          styles.footer,
          { backgroundColor: colors.background, paddingBottom: insets.bottom + spacing.sm },
        ]}
      >
        <LinearGradient
          colors={[`${colors.background}00`, colors.background]}
          style={styles.fade}
        />
        {children}
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  fade: {
    position: 'absolute',
    top: -spacing.lg,
    start: 0,
    end: 0,
    height: spacing.lg,
    pointerEvents: 'none',
  },
});
