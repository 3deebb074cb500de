import { useIsFocused } from 'expo-router';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { StatusBar } from 'expo-status-bar';
import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface ScreenProps {
  /** Drawn behind the content and under the status bar. */
  backdrop?: ReactNode;
  children: ReactNode;
}

/** The root of every screen: the background, the status bar and the top safe area. */
export const Screen = ({ backdrop, children }: ScreenProps) => {
  const { colors, scheme } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <View style={[styles.screen, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {isFocused && <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />}
      {backdrop}
      {children}
    </View>
  );
};

/** The padding that keeps the end of scrolling content clear of the tab bar or the home bar. */
export const useBottomPadding = (hasFooterBelow: boolean): number => {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);

  return spacing.lg + (hasFooterBelow ? 0 : (tabBarHeight ?? insets.bottom));
};

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
